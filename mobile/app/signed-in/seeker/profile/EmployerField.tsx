import { distinctNames } from '@job-scouting/contract/company-names';
import { isBlank } from '@job-scouting/contract/text';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Callout } from '@/components/ui/Callout';
import { profileTexts as texts } from '@/constants/texts/profile';
import type { ProfileControl } from './profileForm';
import { useProfileCheck } from './useProfileCheck';

function WhoItHidesFrom({ control }: { control: ProfileControl }) {
  const hides = useWatch({ control, name: 'hideFromEmployer' });
  const { employers } = useProfileCheck(control, ({ schoolOrEmployer }) => ({ schoolOrEmployer }));
  if (!employers) return null;
  const names = distinctNames(employers.map(({ name }) => name));
  if (!hides) return <Callout tone="warning" icon="eye" text={texts.employerCanFind(names)} />;
  if (names.length === 0) return <Callout tone="neutral" icon="eye-off" text={texts.employerUnknown} />;
  return <Callout tone="success" icon="eye-off" text={texts.hidesFrom(names)} />;
}

export function EmployerField({ control }: { control: ProfileControl }) {
  const isTyped = useWatch({ control, name: 'schoolOrEmployer', compute: (text) => !isBlank(text) });
  return (
    <>
      <TextField
        control={control}
        name="schoolOrEmployer"
        label={texts.schoolOrEmployer}
        hint={texts.schoolHint}
      />
      {isTyped && (
        <View aria-live="polite">
          <WhoItHidesFrom control={control} />
        </View>
      )}
      <SwitchField control={control} name="hideFromEmployer" label={texts.hideFromEmployer} />
    </>
  );
}
