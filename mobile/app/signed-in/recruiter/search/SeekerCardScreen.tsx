import { useEffect } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { ContactRows } from '@/components/ContactRows';
import { Missing, shownData } from '@/components/data/QueryView';
import { InterestedPill } from '@/components/favorites/InterestedPill';
import { ReportButton } from '@/components/ReportButton';
import { ScoutStatusLine } from '@/components/scouts/ScoutStatusPill';
import { FavoriteHeart } from '@/components/seekers/FavoriteHeart';
import { ScoutButton } from '@/components/seekers/ScoutButton';
import { SeekerCard } from '@/components/seekers/SeekerCard';
import { UnverifiedNote } from '@/components/seekers/UnverifiedNote';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { searchTexts } from '@/constants/texts/search';
import { seekerTexts } from '@/constants/texts/seekers';
import { useRecordViewMutation } from '@/store/api/favorites';
import { useSeekerQuery } from '@/store/api/search';
import { LatestNote } from '../hiring/LatestNote';
import { PassButton } from './PassButton';

/** One seeker in full, with all that the company can do about them. */
export default function SeekerCardScreen({ route }: ScreenProps<'SeekerCard'>) {
  const query = useSeekerQuery(route.params.publicCode);
  const result = shownData(query);
  const shownCode = result?.seeker.publicCode;
  const [recordView] = useRecordViewMutation();
  useEffect(() => {
    if (shownCode) void recordView(shownCode);
  }, [recordView, shownCode]);
  if (!result) return <Missing query={query} />;
  const { seeker, favorite, scout, interested, passed } = result;

  return (
    <Screen worksOffline onRefresh={query.refetch} action={<ScoutButton seeker={seeker} scout={scout} />}>
      <UnverifiedNote />
      <SeekerCard seeker={seeker} corner={<FavoriteHeart seeker={seeker} saved={favorite} />}>
        {interested && <InterestedPill />}
      </SeekerCard>
      <IconText icon="heart-outline" color="secondary">
        {seekerTexts.favoriteNote}
      </IconText>
      {seeker.fullName === undefined ? (
        <IconText icon="lock-closed-outline" color="secondary">
          {seekerTexts.revealNote}
        </IconText>
      ) : (
        <Card edge="action">
          <Text variant="title" role="heading">
            {seekerTexts.contacts}
          </Text>
          <ContactRows seeker={seeker} />
        </Card>
      )}
      {scout && (
        <Card>
          <Text variant="title" role="heading">
            {seekerTexts.lastScout}
          </Text>
          <Text>{scout.position}</Text>
          <ScoutStatusLine scout={scout} />
        </Card>
      )}
      <LatestNote publicCode={seeker.publicCode} />
      {passed && (
        <Callout
          tone="neutral"
          icon="close-circle"
          title={searchTexts.passed}
          text={searchTexts.passedNote}
        />
      )}
      <Row wrap>
        <PassButton seeker={seeker} passed={passed} />
        <ReportButton variant="secondary" target="seeker" targetId={seeker.publicCode} />
      </Row>
    </Screen>
  );
}
