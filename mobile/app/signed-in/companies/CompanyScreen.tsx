import type { CompanyDetail } from '@job-scouting/contract/companies';
import type { CompanyEvent } from '@job-scouting/contract/events';
import type { ScreenProps } from '@/app/navigation/routes';
import { CompanyFacts } from '@/components/companies/CompanyFacts';
import { byId, PagedList } from '@/components/data/PagedList';
import { QueryView } from '@/components/data/QueryView';
import { EventCard } from '@/components/events/EventCard';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Headings';
import { Hero } from '@/components/ui/Hero';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { companyTexts as texts } from '@/constants/texts/companies';
import { useSide } from '@/hooks/useSide';
import { useCompanyQuery } from '@/store/api/companies';
import { useEventsInfiniteQuery } from '@/store/api/events';
import { CompanyActions } from './CompanyActions';

const renderEvent = (event: CompanyEvent) => <EventCard event={event} />;

export default function CompanyScreen({ route }: ScreenProps<'Company'>) {
  const query = useCompanyQuery(route.params.id);
  const events = useEventsInfiniteQuery({ companyId: route.params.id });
  const refetch = () => Promise.all([query.refetch(), events.refetch()]);
  return (
    <QueryView query={query}>
      {(company) => (
        <PagedList
          query={{ ...events, refetch }}
          renderItem={renderEvent}
          keyOf={byId}
          empty={{ icon: 'calendar-outline', title: texts.noEventsTitle, text: texts.noEvents }}
          header={<Introduction company={company} />}
        />
      )}
    </QueryView>
  );
}

function Introduction({ company }: { company: CompanyDetail }) {
  const side = useSide();
  return (
    <>
      <Hero title={company.name} leading={<CompanyLogo company={company} size={64} />}>
        <CompanyFacts company={company} />
      </Hero>
      {!company.verified && <Callout tone="warning" icon="alert-circle" text={texts.unverifiedNote} />}
      {company.favoritedMe && <Callout icon="heart" title={texts.favoritedTitle} text={texts.favorited} />}
      {company.blocked && (
        <Callout tone="danger" icon="ban" title={texts.blockedTitle} text={texts.blocked} />
      )}
      <Passage title={texts.about} text={company.description || texts.noDescription} />
      {company.culture ? <Passage title={texts.culture} text={company.culture} /> : null}
      {side === 'seeker' && <CompanyActions company={company} />}
      <SectionTitle title={texts.events} />
    </>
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
