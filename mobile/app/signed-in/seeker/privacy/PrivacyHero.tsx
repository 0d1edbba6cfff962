import type { Profile } from '@job-scouting/contract/profiles';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { useUser } from '@/hooks/useUser';
import { useHideProfileMutation } from '@/store/api/hiding';
import { showToast } from '@/utils/toast';

export function PrivacyHero({ profile }: { profile: Profile }) {
  const [hideProfile, { isLoading }] = useHideProfileMutation();
  const suspended = useUser()?.suspended;
  if (!profile.visible || suspended) return <Hero title={texts.hidden} subtitle={texts.hiddenLine} />;

  async function hide() {
    if (!(await hideProfile({ visible: false })).error) showToast('success', texts.hiddenNow);
  }
  return (
    <Hero title={texts.visible} subtitle={texts.visibleLine(profile.publicCode)}>
      <Button
        compact
        variant="secondary"
        icon="eye-off-outline"
        label={texts.hideNow}
        busy={isLoading}
        needsConnection
        onPress={hide}
        style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
      />
    </Hero>
  );
}
