import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { profileTexts } from '@/constants/texts/profile';
import { useHideFrom } from '../privacy/useHideFrom';
import type { ProfileControl } from './profileForm';
import { useProfileCheck } from './useProfileCheck';

function Offer({ name }: { name: string }) {
  return (
    <Callout icon="business" text={profileTexts.introNames(name)}>
      <Button compact variant="secondary" {...useHideFrom(name)} />
    </Callout>
  );
}

/** Offers to hide from each listed company that the intro names, unless the employer field is about to. */
export function IntroOffers({ control }: { control: ProfileControl }) {
  const { namedInIntro = [], employers = [] } = useProfileCheck(control, (draft) => ({
    intro: draft.intro,
    schoolOrEmployer: draft.hideFromEmployer && draft.intro ? draft.schoolOrEmployer : '',
  }));
  return namedInIntro
    .filter(({ id }) => !employers.some((employer) => employer.id === id))
    .map(({ id, name }) => <Offer key={id} name={name} />);
}
