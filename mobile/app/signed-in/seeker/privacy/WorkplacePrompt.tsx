import { useState } from 'react';
import { Card, CardLink } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { useProfileQuery } from '@/store/api/profile';
import { showToast } from '@/utils/toast';
import { PictureLine } from './CompanyLine';
import { WorkplaceSheet } from './WorkplaceSheet';

/** For a seeker who became visible without being asked. It stays until it is answered. */
export function WorkplacePrompt() {
  const { data: profile } = useProfileQuery();
  const [asking, setAsking] = useState(false);
  const isDue = profile?.visible && profile.workplaceAnswered === false;
  if (!profile || !(isDue || asking)) return null;

  function finish() {
    setAsking(false);
    showToast('success', texts.workplaceSaved);
  }
  return (
    <>
      <Card edge="heading" onPress={() => setAsking(true)}>
        <PictureLine
          picture={<IconDisc name="eye-off-outline" tone="info" />}
          title={texts.workplace}
          note={texts.workplacePrompt}
        />
        <CardLink label={texts.answerWorkplace} />
      </Card>
      {asking && (
        <WorkplaceSheet
          title={texts.workplaceTitle}
          confirmLabel={texts.saveWorkplace}
          profile={profile}
          onAnswered={finish}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
