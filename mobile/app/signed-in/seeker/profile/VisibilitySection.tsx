import { useWatch } from 'react-hook-form';
import { FormSection } from '@/components/form/Field';
import { SwitchField } from '@/components/form/SwitchField';
import { profileTexts } from '@/constants/texts/profile';
import type { ProfileControl } from './profileForm';
import { VisibilityCallout } from './VisibilityCallout';

/** The notice tells the saved state, so that an unsaved switch never passes for being hidden. */
export function VisibilitySection({ control, saved }: { control: ProfileControl; saved: boolean }) {
  const chosen = useWatch({ control, name: 'visible' });
  const pending = chosen ? profileTexts.willShow : profileTexts.willHide;
  return (
    <FormSection>
      <SwitchField
        control={control}
        name="visible"
        label={profileTexts.visibleSwitch}
        hint={chosen === saved ? undefined : pending}
      />
      <VisibilityCallout visible={saved} />
    </FormSection>
  );
}
