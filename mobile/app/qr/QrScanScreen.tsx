import { qrCodeIn } from '@job-scouting/contract/addresses';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { qrTexts as texts } from '@/constants/texts/qr';
import { Viewfinder } from './Viewfinder';

function codeTyped(text: string): string | null {
  const plain = text.normalize('NFKC').replace(/[\s-]/g, '');
  return /^[0-9a-z]+$/i.test(plain) ? plain : qrCodeIn(plain);
}

/** Takes a code from the camera, or typed. */
export default function QrScanScreen({ navigation }: ScreenProps<'QrScan'>) {
  // The camera must not keep running under the next screen.
  const focused = useIsFocused();
  const [typed, setTyped] = useState('');
  const [refusedText, setRefusedText] = useState<string>();
  const refused = typed === refusedText;
  const open = (code: string) => navigation.navigate('QrCode', { code });

  function submit() {
    const code = codeTyped(typed);
    if (code) open(code);
    else setRefusedText(typed);
  }

  return (
    <Screen
      action={<Button label={texts.submit} onPress={submit} disabled={!typed.trim()} needsConnection />}
    >
      {focused && <Viewfinder onCode={open} />}
      <Field label={texts.code} hint={texts.codeHint} error={refused ? texts.notACode : undefined}>
        <Input
          aria-label={texts.code}
          value={typed}
          invalid={refused}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      </Field>
    </Screen>
  );
}
