import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { ContactRows } from '@/components/ContactRows';
import { Missing, shownData } from '@/components/data/QueryView';
import { ReportSheet } from '@/components/ReportSheet';
import { ScoutStatusLine } from '@/components/scouts/ScoutStatusPill';
import { FavoriteHeart } from '@/components/seekers/FavoriteHeart';
import { ScoutButton } from '@/components/seekers/ScoutButton';
import { SeekerCard } from '@/components/seekers/SeekerCard';
import { UnverifiedNote } from '@/components/seekers/UnverifiedNote';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { seekerTexts } from '@/constants/texts/seekers';
import { useSeekerQuery } from '@/store/api/search';

export default function SeekerCardScreen({ route }: ScreenProps<'SeekerCard'>) {
  const query = useSeekerQuery(route.params.publicCode);
  const [reporting, setReporting] = useState(false);
  const result = shownData(query);
  if (!result) return <Missing query={query} />;
  const { seeker, favorite, scout } = result;

  return (
    <Screen onRefresh={query.refetch} action={<ScoutButton seeker={seeker} scout={scout} />}>
      <UnverifiedNote />
      <SeekerCard seeker={seeker} corner={<FavoriteHeart seeker={seeker} saved={favorite} />} />
      {seeker.fullName === undefined ? (
        <Callout text={seekerTexts.revealNote} />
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
      <IconText icon="heart-outline" color="secondary">
        {seekerTexts.favoriteNote}
      </IconText>
      <Button
        compact
        variant="secondary"
        icon="flag-outline"
        label={seekerTexts.report}
        onPress={() => setReporting(true)}
      />
      <ReportSheet
        visible={reporting}
        target="seeker"
        targetId={seeker.publicCode}
        onClose={() => setReporting(false)}
      />
    </Screen>
  );
}
