import type { CompanyRecord } from '@job-scouting/contract/companies';
import { Image } from 'expo-image';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ownCompanyTexts as texts } from '@/constants/texts/ownCompany';
import { RADIUS } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { pickImage } from '@/utils/pickImage';
import type { useLogoChoice } from './useLogoChoice';

const SIZE = 64;

interface Props {
  company: CompanyRecord;
  logo: ReturnType<typeof useLogoChoice>;
  disabled: boolean;
}

export function LogoPicker({ company, logo: { choice, choose }, disabled }: Props) {
  const styles = useStyles();
  const logoUrl = choice === undefined ? company.logoUrl : choice;
  async function pick() {
    const file = await pickImage();
    if (file) choose(file);
  }
  return (
    <Column>
      <Row wrap>
        {choice ? (
          <Image
            source={choice}
            accessibilityLabel={texts.newLogo}
            contentFit="contain"
            style={styles.preview}
          />
        ) : (
          <CompanyLogo company={{ ...company, logoUrl }} size={SIZE} />
        )}
        <Button compact variant="secondary" label={texts.chooseLogo} disabled={disabled} onPress={pick} />
        {logoUrl ? (
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={texts.removeLogo}
            disabled={disabled}
            onPress={() => choose(null)}
          />
        ) : null}
      </Row>
      {choice !== undefined && <Text variant="caption">{texts.logoWaits}</Text>}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  /** Grey shows a white logo as well as a black one. The server then chooses its ground. */
  preview: { width: SIZE, height: SIZE, borderRadius: RADIUS.md, backgroundColor: colors.outline },
}));
