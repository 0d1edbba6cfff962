import type { CompanyDetail } from '@job-scouting/contract/companies';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { CompanyFacts } from '@/components/companies/CompanyFacts';
import { CompanyMenu } from '@/components/companies/CompanyMenu';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { companyTexts as texts } from '@/constants/texts/companies';
import { RADIUS, SPACE } from '@/constants/theme';
import { useSide } from '@/hooks/useSide';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { openOutside } from '@/utils/openOutside';

const RING = 2;

/** Carries on from the header to the page's edges. */
export function CompanyHero({ company }: { company: CompanyDetail }) {
  const styles = useStyles();
  const isSeeker = useSide() === 'seeker';
  return (
    <LinearGradient colors={useTheme().hero} style={styles.hero}>
      <Row spread style={styles.top}>
        <View style={styles.ring}>
          <CompanyLogo company={company} size={64} />
        </View>
        {isSeeker && <CompanyMenu company={company} onBrand />}
      </Row>
      <Text variant="display" color="onBrand" role="heading">
        {company.name}
      </Text>
      <CompanyFacts company={company} />
      {company.website ? <Website url={company.website} /> : null}
    </LinearGradient>
  );
}

function Website({ url }: { url: string }) {
  const styles = useStyles();
  const { host } = new URL(url);
  return (
    <Touchable
      role="link"
      aria-label={texts.website(host)}
      onPress={() => openOutside(url)}
      style={styles.website}
    >
      <Icon name="globe-outline" size={18} color="onBrand" />
      <Text variant="label" color="onBrand" numberOfLines={1}>
        {host}
      </Text>
      <Icon name="open-outline" size={16} color="onBrand" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: {
    minHeight: 200,
    gap: SPACE.md,
    marginTop: -SPACE.lg,
    marginHorizontal: -SPACE.lg,
    marginBottom: SPACE.xs,
    padding: SPACE.xl,
    borderBottomLeftRadius: RADIUS.xl,
    borderBottomRightRadius: RADIUS.xl,
  },
  /** Sets off a logo that is as dark as the hero. */
  ring: { borderWidth: RING, borderRadius: RADIUS.md + RING, borderColor: colors.onBrand },
  top: { alignItems: 'flex-start' },
  website: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.brandGlass,
  },
}));
