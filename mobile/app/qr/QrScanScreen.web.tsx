import { qrCodeIn } from '@job-scouting/contract/addresses';
import { qrCodeParams } from '@job-scouting/contract/qr';
import * as z from 'zod';
import type { ScreenProps } from '@/app/navigation/routes';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { qrTexts as texts } from '@/constants/texts/qr';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const codeOrLink = z.object({
  code: z
    .string()
    .overwrite((typed) => qrCodeIn(typed) ?? typed)
    .pipe(qrCodeParams.shape.code),
});

/** In a browser, expo-camera would fetch its decoder from a third party, so the code is typed instead. */
export default function QrScanScreen({ navigation }: ScreenProps<'QrScan'>) {
  const form = useSchemaForm(codeOrLink, { code: '' });
  const open = form.submit(({ code }) => navigation.navigate('QrCode', { code }));
  return (
    <Screen action={<Button label={texts.submit} onPress={open} needsConnection />}>
      <Notice tone="info" icon="qr-code" text={texts.useOwnCamera} />
      <TextField
        control={form.control}
        name="code"
        label={texts.code}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => open()}
      />
    </Screen>
  );
}
