import { Hero } from '@/components/ui/Hero';
import { IconText } from '@/components/ui/IconText';
import { profileTexts } from '@/constants/texts/profile';

const { title, subtitle, ...promises } = profileTexts.firstSteps;

const PROMISES = [
  ['eye-off-outline', promises.hidden],
  ['shield-checkmark-outline', promises.employer],
  ['lock-closed-outline', promises.name],
] as const;

/** What a new seeker should do first, and why it is safe. */
export function FirstSteps() {
  return (
    <Hero title={title} subtitle={subtitle}>
      {PROMISES.map(([icon, promise]) => (
        <IconText key={icon} icon={icon} iconColor="onBrand" color="onBrand">
          {promise}
        </IconText>
      ))}
    </Hero>
  );
}
