import type { Scout } from '@job-scouting/contract/scouts';
import type { ScreenProps } from '@/app/navigation/routes';
import { ContactRows } from '@/components/ContactRows';
import { QueryView } from '@/components/data/QueryView';
import { DisclosureNote } from '@/components/scouts/DisclosureNote';
import { partyName } from '@/components/scouts/party';
import { PartyPicture } from '@/components/scouts/PartyPicture';
import { ScoutActions } from '@/components/scouts/ScoutActions';
import { ScoutLetter } from '@/components/scouts/ScoutLetter';
import { ScoutStatusLine } from '@/components/scouts/ScoutStatusPill';
import { usePartyMenu } from '@/components/scouts/usePartyMenu';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import { scoutTexts } from '@/constants/texts/scouts';
import { useOpenedScout } from '@/hooks/useOpenedScout';
import { useSide } from '@/hooks/useSide';

/** One scout, for either side. A seeker's visit marks it read. */
export default function ScoutScreen({ route }: ScreenProps<'Scout'>) {
  const query = useOpenedScout(route.params.id);
  return (
    <QueryView query={query}>{(scout) => <ScoutDetail scout={scout} onRefresh={query.refetch} />}</QueryView>
  );
}

function ScoutDetail({ scout, onRefresh }: { scout: Scout; onRefresh: () => unknown }) {
  const side = useSide();
  const menu = usePartyMenu(scout);
  return (
    <Screen onRefresh={onRefresh} action={<ScoutActions scout={scout} />}>
      <Hero
        title={scout.position}
        subtitle={partyName(scout, side)}
        leading={<PartyPicture scout={scout} size={56} />}
      >
        <ScoutStatusLine scout={scout} color="onBrand" />
      </Hero>
      {side === 'seeker' && !scout.company.verified && (
        <Callout
          tone="warning"
          icon="alert-circle"
          title={scoutTexts.unverifiedTitle}
          text={scoutTexts.unverified}
        />
      )}
      {side === 'company' && scout.seeker?.email ? (
        <Card>
          <ContactRows seeker={scout.seeker} />
        </Card>
      ) : null}
      <DisclosureNote scout={scout} />
      <ScoutLetter scout={scout} />
      {menu.rows}
      {menu.sheets}
    </Screen>
  );
}
