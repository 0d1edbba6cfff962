import { isOpen } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import type { ScreenProps } from '@/app/navigation/routes';
import { ContactRows } from '@/components/ContactRows';
import { QueryView } from '@/components/data/QueryView';
import { ClosedNote } from '@/components/scouts/ClosedNote';
import { CompanyChangeNote } from '@/components/scouts/CompanyChangeNote';
import { DisclosureNote } from '@/components/scouts/DisclosureNote';
import { formatSignature, partyName } from '@/components/scouts/party';
import { PartyPicture } from '@/components/scouts/PartyPicture';
import { ScoutActions } from '@/components/scouts/ScoutActions';
import { ScoutLetter } from '@/components/scouts/ScoutLetter';
import { ScoutStatusLine } from '@/components/scouts/ScoutStatusPill';
import { usePartyMenu } from '@/components/scouts/usePartyMenu';
import { TermsCard } from '@/components/terms/TermsCard';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { scoutTexts } from '@/constants/texts/scouts';
import { useScoutOpening } from '@/hooks/useScoutOpening';
import { useSide } from '@/hooks/useSide';
import { useScoutQuery } from '@/store/api/scouts';

/** One scout, for either side. A seeker's visit marks it read. */
export default function ScoutScreen({ route }: ScreenProps<'Scout'>) {
  const query = useScoutQuery(route.params.id);
  return (
    <QueryView query={query}>{(scout) => <ScoutDetail scout={scout} onRefresh={query.refetch} />}</QueryView>
  );
}

function ScoutDetail({ scout, onRefresh }: { scout: Scout; onRefresh: () => unknown }) {
  const side = useSide();
  const menu = usePartyMenu(scout);
  useScoutOpening(scout);
  const sender = scout.author?.name || (scout.sender && formatSignature(scout.sender));
  return (
    <Screen
      worksOffline={!isOpen(scout.status)}
      onRefresh={onRefresh}
      action={<ScoutActions scout={scout} />}
    >
      <Hero
        title={scout.position}
        subtitle={partyName(scout, side)}
        leading={<PartyPicture scout={scout} size={56} />}
      >
        {sender ? (
          <Text variant="small" color="onBrand">
            {scoutTexts.from(sender)}
          </Text>
        ) : null}
        <ScoutStatusLine scout={scout} color="onBrand" />
      </Hero>
      {side === 'seeker' && <CompanyChangeNote scout={scout} />}
      {scout.closeReason && (
        <Card>
          <ClosedNote scout={scout} reason={scout.closeReason} />
        </Card>
      )}
      {side === 'company' && scout.seeker?.email !== undefined ? (
        <Card>
          <ContactRows seeker={scout.seeker} />
        </Card>
      ) : null}
      <TermsCard terms={scout.terms} />
      <ScoutLetter scout={scout} />
      <DisclosureNote scout={scout} />
      {menu.rows}
      {menu.sheets}
    </Screen>
  );
}
