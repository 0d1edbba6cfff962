import { qrCodeIn } from '@job-scouting/contract/addresses';
import { CameraView, useCameraPermissions, type BarcodeScanningResult } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking, Platform, StyleSheet, View } from 'react-native';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { commonTexts } from '@/constants/texts/common';
import { qrTexts as texts } from '@/constants/texts/qr';
import { RADIUS } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';

/** Asks for the camera, and reports the first of our codes that it sees. */
export function Viewfinder({ onCode }: { onCode: (code: string) => void }) {
  const styles = useStyles();
  const [permission, askPermission, readPermission] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  const [foreign, setForeign] = useState(false);
  // The camera reports a code on every frame that shows it.
  const taken = useRef(false);
  const denied = permission?.granted === false;

  // The person may come back from settings with the camera allowed.
  useEffect(() => {
    if (!denied) return;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => watch.remove();
  }, [denied, readPermission]);

  function take({ data }: BarcodeScanningResult) {
    if (taken.current) return;
    const code = qrCodeIn(data);
    setForeign(!code);
    if (!code) return;
    taken.current = true;
    onCode(code);
  }

  if (denied) {
    // A page cannot open the browser's settings, so its text says where they are.
    const { text, ...button } =
      Platform.OS === 'web'
        ? { text: texts.deniedInBrowser, label: commonTexts.retry, onPress: askPermission }
        : { text: texts.denied, label: texts.openSettings, onPress: () => Linking.openSettings() };
    return (
      <EmptyState
        icon="camera-outline"
        title={texts.deniedTitle}
        text={text}
        action={{ ...button, variant: 'secondary' }}
      />
    );
  }
  if (broken) {
    const action = {
      variant: 'secondary',
      label: commonTexts.retry,
      onPress: () => setBroken(false),
    } as const;
    return <EmptyState icon="camera-outline" title={texts.brokenTitle} text={texts.broken} action={action} />;
  }
  return (
    <>
      <View style={styles.finder}>
        {permission ? (
          <CameraView
            testID="camera"
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={take}
            onMountError={() => setBroken(true)}
          />
        ) : (
          <Loading />
        )}
      </View>
      {foreign ? (
        <Callout tone="warning" icon="alert-circle" text={texts.foreign} />
      ) : (
        <Text centered>{texts.aim}</Text>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  finder: { aspectRatio: 4 / 3, borderRadius: RADIUS.lg, overflow: 'hidden', backgroundColor: colors.border },
}));
