import type { CompanyEvent } from '@job-scouting/contract/events';
import type { ScreenProps } from '@/app/navigation/routes';
import { byId, PagedList } from '@/components/data/PagedList';
import { EventCard } from '@/components/events/EventCard';
import { HostActions } from '@/components/events/HostActions';
import { Button } from '@/components/ui/Button';
import { ListHeading } from '@/components/ui/Headings';
import { ActionBar } from '@/components/ui/Screen';
import { eventTexts as texts } from '@/constants/texts/events';
import { useCompanyEventsInfiniteQuery } from '@/store/api/events';

const renderEvent = (event: CompanyEvent) => (
  <EventCard event={event} footer={<HostActions event={event} />} />
);

export default function CompanyEventsScreen({ navigation }: ScreenProps<'CompanyEvents'>) {
  return (
    <>
      <PagedList
        query={useCompanyEventsInfiniteQuery()}
        renderItem={renderEvent}
        keyOf={byId}
        empty={{ icon: 'calendar-outline', title: texts.ownEmptyTitle, text: texts.ownEmpty }}
        header={<ListHeading title={texts.ownTitle} subtitle={texts.ownSubtitle} />}
      />
      <ActionBar>
        <Button
          icon="add"
          needsConnection
          label={texts.create}
          onPress={() => navigation.navigate('EventEditor')}
        />
      </ActionBar>
    </>
  );
}
