import type { CompanyDetail } from '@job-scouting/contract/companies';
import type { CompanyEvent } from '@job-scouting/contract/events';
import type { ScreenProps } from '@/app/navigation/routes';
import { byId, PagedList } from '@/components/data/PagedList';
import { QueryView } from '@/components/data/QueryView';
import { EventCard } from '@/components/events/EventCard';
import { PositionSummary } from '@/components/terms/PositionSummary';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Headings';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { companyTexts as texts } from '@/constants/texts/companies';
import { useCompanyQuery } from '@/store/api/companies';
import { useEventsInfiniteQuery } from '@/store/api/events';
import { CompanyHero } from './CompanyHero';
import { FavoritedCard } from './FavoritedCard';

const renderEvent = (event: CompanyEvent) => <EventCard event={event} />;

export default function CompanyScreen({ route }: ScreenProps<'Company'>) {
  const query = useCompanyQuery(route.params.id);
  const events = useEventsInfiniteQuery({ companyId: route.params.id });
  const refetch = () => Promise.all([query.refetch(), events.refetch()]);
  return (
    <QueryView query={query}>
      {(company) =>
        company.gone ? (
          <GonePage company={company} />
        ) : (
          <PagedList
            query={{ ...events, refetch }}
            renderItem={renderEvent}
            keyOf={byId}
            empty={{
              icon: 'calendar-outline',
              title: texts.noEventsTitle,
              text: company.blocked ? texts.eventsHidden : texts.noEvents,
            }}
            header={<Introduction company={company} />}
          />
        )
      }
    </QueryView>
  );
}

function Introduction({ company }: { company: CompanyDetail }) {
  return (
    <>
      <CompanyHero company={company} />
      {!company.verified && <Callout tone="warning" icon="alert-circle" text={texts.unverifiedNote} />}
      {company.blocked && (
        <Callout tone="danger" icon="ban" title={texts.blockedTitle} text={texts.blocked} />
      )}
      {company.favoritedMe && <FavoritedCard company={company} />}
      <Passage title={texts.about} text={company.description || texts.noDescription} />
      {company.culture ? <Passage title={texts.culture} text={company.culture} /> : null}
      {company.positions.length > 0 && <SectionTitle title={texts.positions} />}
      {company.positions.map((position) => (
        <Card key={position.id}>
          <PositionSummary position={position} />
        </Card>
      ))}
      <SectionTitle title={texts.events} />
    </>
  );
}

function GonePage({ company }: { company: CompanyDetail }) {
  return (
    <Screen>
      <CompanyHero company={company} />
      <EmptyState icon="exit-outline" title={texts.goneTitle} text={texts.goneNote} />
    </Screen>
  );
}

function Passage({ title, text }: { title: string; text: string }) {
  return (
    <Card>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
