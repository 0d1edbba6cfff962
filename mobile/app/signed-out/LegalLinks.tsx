import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { settingsTexts } from '@/constants/texts/settings';
import { welcomeTexts } from '@/constants/texts/welcome';
import { useAboutQuery } from '@/store/api/reference';
import { openOutside } from '@/utils/openOutside';

export function LegalLinks() {
  const { termsUrl, privacyUrl } = useAboutQuery().data ?? {};
  if (!termsUrl && !privacyUrl) return null;
  return (
    <>
      {termsUrl ? (
        <Text variant="caption" centered>
          {welcomeTexts.agreement}
        </Text>
      ) : null}
      <Row wrap style={{ justifyContent: 'center', marginVertical: -12 }}>
        {termsUrl ? (
          <Button variant="link" compact label={settingsTexts.terms} onPress={() => openOutside(termsUrl)} />
        ) : null}
        {privacyUrl ? (
          <Button
            variant="link"
            compact
            label={settingsTexts.privacy}
            onPress={() => openOutside(privacyUrl)}
          />
        ) : null}
      </Row>
    </>
  );
}
