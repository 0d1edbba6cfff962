import type { Profile } from '@job-scouting/contract/profiles';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { useUser } from '@/hooks/useUser';
import { useRestriction } from '@/hooks/useWriteObstacle';
import { useHideProfileMutation } from '@/store/api/hiding';
import { showToast } from '@/utils/toast';

const HERO_BUTTON = { compact: true, variant: 'secondary', style: { alignSelf: 'flex-start' } } as const;

export function PrivacyHero({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const restricted = useRestriction();
  const [hideProfile, { isLoading }] = useHideProfileMutation();
  const suspended = useUser()?.suspended;
  if (!profile.visible || suspended) {
    return (
      <Hero title={texts.hidden} subtitle={texts.hiddenLine}>
        {!restricted && (
          <Button
            {...HERO_BUTTON}
            icon="eye-outline"
            label={texts.showAgain}
            onPress={() => navigation.navigate('Profile', undefined, { pop: true })}
          />
        )}
      </Hero>
    );
  }

  async function hide() {
    if (!(await hideProfile({ visible: false })).error) showToast('success', texts.hiddenNow);
  }
  return (
    <Hero title={texts.visible} subtitle={texts.visibleLine(profile.publicCode)}>
      <Button
        {...HERO_BUTTON}
        icon="eye-off-outline"
        label={texts.hideNow}
        busy={isLoading}
        needsConnection
        onPress={hide}
      />
    </Hero>
  );
}
