import { hidingIn, type Profile } from '@job-scouting/contract/profiles';
import { useWatch } from 'react-hook-form';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { profileTexts } from '@/constants/texts/profile';
import type { ProfileControl } from './profileForm';

interface Props extends Pick<ButtonProps, 'busy' | 'onPress'> {
  control: ProfileControl;
  profile: Profile;
}

/** A suspended seeker can save only to hide. */
export function SaveButton({ control, profile, ...button }: Props) {
  const hides = useWatch({ control, compute: (draft) => hidingIn(draft, profile) !== undefined });
  return (
    <Button
      {...button}
      label={profileTexts.save}
      needsConnection
      allowed={hides ? 'whileSuspended' : undefined}
    />
  );
}
