import type { CompanyScoutFilters } from '@job-scouting/contract/hiring';
import { SCOUT_STATUSES, type ScoutStatus } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { byId, PagedList } from '@/components/data/PagedList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { FilterPill, PillRow } from '@/components/ui/Pills';
import { hiringTexts } from '@/constants/texts/hiring';
import { scoutTexts } from '@/constants/texts/scouts';
import { useSide } from '@/hooks/useSide';
import { useScoutsInfiniteQuery } from '@/store/api/scouts';
import { ScoutRow } from './ScoutRow';

interface Filter {
  /** Undefined shows every state. */
  status: ScoutStatus | undefined;
  onStatusChange: (status: ScoutStatus | undefined) => void;
}

interface Props extends Filter {
  header?: ReactNode;
  /** A company's further filters, whose controls are in `header`. */
  filters?: Partial<CompanyScoutFilters>;
  onClearFilters?: () => void;
}

const renderScout = (scout: Scout) => <ScoutRow scout={scout} />;

/** Either side's scouts with their last messages, filtered by state. `header` scrolls above the filters. */
export function ScoutList({ header, status, onStatusChange, filters = {}, onClearFilters }: Props) {
  const navigation = useNavigation();
  const side = useSide();
  const query = useScoutsInfiniteQuery({ ...filters, status: status && [status] });
  const isNarrowed = Object.values(filters).some(Boolean);

  const noneYet: EmptyStateProps = {
    icon: 'paper-plane-outline',
    title: scoutTexts.emptyTitle,
    text: scoutTexts.empty[side],
    action: {
      label: scoutTexts.emptyAction[side],
      onPress: () =>
        side === 'seeker'
          ? navigation.navigate('Profile')
          : navigation.navigate('Tabs', { screen: 'Search' }),
    },
  };
  const noMatch: EmptyStateProps = {
    icon: 'funnel-outline',
    title: scoutTexts.noMatchTitle,
    text: scoutTexts.noMatch,
    ...(isNarrowed && hiringTexts.noMatch),
    action: {
      label: scoutTexts.showAll,
      variant: 'secondary',
      onPress() {
        onStatusChange(undefined);
        onClearFilters?.();
      },
    },
  };
  return (
    <PagedList
      query={query}
      renderItem={renderScout}
      keyOf={byId}
      empty={status || isNarrowed ? noMatch : noneYet}
      header={
        <>
          {header}
          <StatusFilter status={status} onStatusChange={onStatusChange} />
        </>
      }
    />
  );
}

function StatusFilter({ status, onStatusChange }: Filter) {
  const labels = scoutTexts.statuses[useSide()];
  const row = useRef<ScrollView>(null);
  // The dashboard can choose a state whose pill lies past the edge of the screen.
  const nearEnd = status !== undefined && SCOUT_STATUSES.indexOf(status) >= SCOUT_STATUSES.length / 2;
  useEffect(() => {
    if (nearEnd) row.current?.scrollToEnd();
    else row.current?.scrollTo({ x: 0 });
  }, [nearEnd]);

  return (
    <PillRow ref={row}>
      <FilterPill label={scoutTexts.all} active={!status} onPress={() => onStatusChange(undefined)} />
      {SCOUT_STATUSES.map((each) => (
        <FilterPill
          key={each}
          label={labels[each]}
          active={each === status}
          onPress={() => onStatusChange(each === status ? undefined : each)}
        />
      ))}
    </PillRow>
  );
}
