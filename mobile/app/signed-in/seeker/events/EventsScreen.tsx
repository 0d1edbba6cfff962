import { EVENT_MODES, type CompanyEvent } from '@job-scouting/contract/events';
import { useState } from 'react';
import { byId, PagedList } from '@/components/data/PagedList';
import { EventCard } from '@/components/events/EventCard';
import { ListHeading } from '@/components/ui/Headings';
import { FilterPill, PillRow } from '@/components/ui/Pills';
import { eventTexts as texts } from '@/constants/texts/events';
import { useEventsInfiniteQuery } from '@/store/api/events';
import { DateFilter } from './DateFilter';
import { boundsOf, type Period } from './periods';

const renderEvent = (event: CompanyEvent) => <EventCard event={event} />;

export default function EventsScreen() {
  const [mode, setMode] = useState<CompanyEvent['mode']>();
  const [period, setPeriod] = useState<Period>();
  const query = useEventsInfiniteQuery({ mode, ...(period && boundsOf(period)) });
  const clear = () => {
    setMode(undefined);
    setPeriod(undefined);
  };
  return (
    <PagedList
      query={query}
      renderItem={renderEvent}
      keyOf={byId}
      empty={
        mode || period
          ? {
              icon: 'search-outline',
              title: texts.noMatchTitle,
              text: texts.noMatch,
              action: { label: texts.clearFilters, variant: 'secondary', onPress: clear },
            }
          : { icon: 'calendar-outline', title: texts.emptyTitle, text: texts.empty }
      }
      header={
        <>
          <ListHeading title={texts.listTitle} subtitle={texts.listSubtitle} />
          <PillRow>
            {EVENT_MODES.map((id) => (
              <FilterPill
                key={id}
                label={texts.modes[id]}
                active={mode === id}
                onPress={() => setMode(mode === id ? undefined : id)}
              />
            ))}
            <DateFilter value={period} onChange={setPeriod} />
          </PillRow>
        </>
      }
    />
  );
}
