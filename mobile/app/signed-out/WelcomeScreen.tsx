import { REFUSALS } from '@job-scouting/contract/errors';
import { LinearGradient } from 'expo-linear-gradient';
import { Image } from 'expo-image';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '@/app/navigation/routes';
import logo from '@/assets/favicon.png';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { commonTexts } from '@/constants/texts/common';
import { welcomeTexts as texts } from '@/constants/texts/welcome';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { LegalLinks } from './LegalLinks';
import { ProviderButtons } from './ProviderButtons';
import { useScannedCode } from './useScannedCode';

const PROMISES: [IconName, string][] = [
  ['lock-closed', texts.promises.hidden],
  ['chatbubbles', texts.promises.chat],
  ['gift', texts.promises.free],
];

/** Below this height, the list of promises would push the ways in off the screen. */
const ROOMY_HEIGHT = 700;

/** The promise of the product, and the ways in. */
export default function WelcomeScreen({ route: { params }, navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const failure = params?.failure && texts.failures[params.failure];
  const scanned = useScannedCode(params?.qrCode, navigation);

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <LinearGradient colors={useTheme().hero} style={styles.hero}>
          <Column gap="lg" style={styles.column}>
            <Row gap="md">
              <View aria-hidden>
                <Image source={logo} style={styles.logo} />
              </View>
              <Text variant="section" color="onBrand">
                {commonTexts.appName}
              </Text>
            </Row>
            <Column>
              <Text variant="display" color="onBrand" role="heading">
                {texts.headline}
              </Text>
              <Text color="onBrandMuted">{texts.lead}</Text>
            </Column>
            {roomy && (
              <Column>
                {PROMISES.map(([icon, promise]) => (
                  <Row key={icon} gap="md">
                    <View style={styles.disc}>
                      <Icon name={icon} size={16} color="onBrand" />
                    </View>
                    <Text variant="label" color="onBrand">
                      {promise}
                    </Text>
                  </Row>
                ))}
              </Column>
            )}
          </Column>
        </LinearGradient>
        <View style={[styles.panel, { paddingBottom: bottom + SPACE.xxl }]}>
          <Column gap="md" style={styles.column}>
            {failure ? <Callout tone="warning" icon="alert-circle" text={failure} /> : null}
            {scanned === 'valid' && <Callout tone="success" icon="qr-code" text={texts.qrPending} />}
            {scanned === 'invalid' && (
              <Callout tone="warning" icon="qr-code" title={REFUSALS.QR_INVALID} text={texts.qrLapsed} />
            )}
            <Text variant="small" centered>
              {texts.personalAccount}
            </Text>
            <ProviderButtons
              qrCode={scanned === 'invalid' ? undefined : params?.qrCode}
              lastTryFailed={params?.failure === 'failed'}
            />
            <Button
              variant="link"
              icon="qr-code-outline"
              label={texts.scanQr}
              onPress={() => navigation.navigate('QrScan')}
            />
            <LegalLinks />
          </Column>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  page: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  hero: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xxl, paddingBottom: 2 * SPACE.xxl },
  logo: { width: 44, height: 44, borderRadius: RADIUS.md },
  disc: { padding: SPACE.sm, borderRadius: RADIUS.round, backgroundColor: colors.brandGlass },
  panel: {
    marginTop: -SPACE.xxl,
    padding: SPACE.xxl,
    borderTopLeftRadius: SPACE.xxl,
    borderTopRightRadius: SPACE.xxl,
    backgroundColor: colors.card,
  },
}));
