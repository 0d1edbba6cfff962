import type { CompanyScoutFilters } from '@job-scouting/contract/hiring';
import type { ScoutStatus } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { byId, PagedList } from '@/components/data/PagedList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { scoutTexts } from '@/constants/texts/scouts';
import { useSide } from '@/hooks/useSide';
import { useScoutsInfiniteQuery } from '@/store/api/scouts';
import { ScoutRow } from './ScoutRow';

export type Filters = Partial<CompanyScoutFilters & { status: ScoutStatus[] }>;

interface Props {
  /** Holds the filters' controls. */
  header: ReactNode;
  filters: Filters;
  onClearFilters: () => void;
}

const renderScout = (scout: Scout) => <ScoutRow scout={scout} />;

/** Either side's scouts with their last messages. */
export function ScoutList({ header, filters, onClearFilters }: Props) {
  const navigation = useNavigation();
  const side = useSide();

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
    text: filters.q ? scoutTexts.noName : scoutTexts.noMatch,
    action: { label: scoutTexts.showAll, variant: 'secondary', onPress: onClearFilters },
  };
  return (
    <PagedList
      query={useScoutsInfiniteQuery(filters)}
      renderItem={renderScout}
      keyOf={byId}
      empty={Object.values(filters).some(Boolean) ? noMatch : noneYet}
      header={header}
    />
  );
}
