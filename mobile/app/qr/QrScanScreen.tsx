import { qrCodeIn } from '@job-scouting/contract/addresses';
import { CameraView, useCameraPermissions, type BarcodeScanningResult } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { qrTexts as texts } from '@/constants/texts/qr';
import { RADIUS } from '@/constants/theme';

export default function QrScanScreen({ navigation }: ScreenProps<'QrScan'>) {
  const [permission, askPermission, readPermission] = useCameraPermissions();
  const [foreign, setForeign] = useState(false);
  // The camera reports a code on every frame that shows it.
  const taken = useRef(false);

  // The person may come back from settings with the camera allowed.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => watch.remove();
  }, [readPermission]);

  function take({ data }: BarcodeScanningResult) {
    if (taken.current) return;
    const code = qrCodeIn(data);
    setForeign(!code);
    if (!code) return;
    taken.current = true;
    navigation.replace('QrCode', { code });
  }

  if (!permission) return <Loading />;
  if (!permission.granted) {
    const action = permission.canAskAgain
      ? { label: texts.allowCamera, onPress: askPermission }
      : { label: texts.openSettings, onPress: () => Linking.openSettings() };
    return (
      <Screen>
        <EmptyState icon="camera-outline" title={texts.cameraTitle} text={texts.camera} action={action} />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.finder}>
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={take}
        />
      </View>
      <Text centered>{texts.aim}</Text>
      {foreign ? <Notice tone="warning" icon="alert-circle" text={texts.foreign} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  finder: { aspectRatio: 1, borderRadius: RADIUS.lg, overflow: 'hidden' },
});
