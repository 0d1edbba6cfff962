import type { ScoutStatus } from '@job-scouting/contract/scout-states';
import type { ScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/data/QueryView';
import { EventCard } from '@/components/events/EventCard';
import { NextInterview } from '@/components/hiring/NextInterview';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Headings';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { eventTexts } from '@/constants/texts/events';
import { navigationTexts } from '@/constants/texts/navigation';
import { ownCompanyTexts as texts } from '@/constants/texts/ownCompany';
import { scoutFormTexts } from '@/constants/texts/scoutForm';
import { scoutTexts } from '@/constants/texts/scouts';
import { useRestriction } from '@/hooks/useWriteObstacle';
import { useFavoritesInfiniteQuery } from '@/store/api/favorites';
import { useDashboardQuery } from '@/store/api/home';
import { useOwnCompanyQuery } from '@/store/api/ownCompany';
import { HiringFunnel } from '../hiring/HiringFunnel';
import { COMPANY_MENU } from '../menu';
import { SavedSearches } from '../search/SavedSearches';
import { CompanyStanding } from './CompanyStanding';
import { InterestedSeekers } from './InterestedSeekers';
import { ScoutCounts } from './ScoutCounts';
import { UnreadChats } from './UnreadChats';

const INTERESTED_SHOWN = 3;

export default function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const query = useDashboardQuery();
  const { data: company, refetch: refetchCompany } = useOwnCompanyQuery();
  const interested = useFavoritesInfiniteQuery({ waiting: true, limit: INTERESTED_SHOWN });
  const waiting = interested.data?.pages[0]?.items ?? [];
  const restricted = useRestriction();
  const openScouts = (status?: ScoutStatus) => navigation.navigate('Scouts', { status });
  return (
    <QueryView query={query}>
      {({ scouts, unreadChats, upcomingEvents, quota }) => (
        <Screen onRefresh={() => Promise.all([query.refetch(), refetchCompany(), interested.refetch()])}>
          {company && (
            <Hero
              title={company.name}
              subtitle={
                company.verified && !restricted ? scoutFormTexts.quota(quota.left, quota.limit) : undefined
              }
              leading={<CompanyLogo company={company} />}
            />
          )}
          {company && <CompanyStanding company={company} />}
          <InterestedSeekers favorites={waiting} />
          {!restricted && waiting.length === 0 && !Object.values(scouts).some(Boolean) && (
            <Button
              icon="search"
              label={scoutTexts.emptyAction.company}
              onPress={() => navigation.navigate('Search')}
            />
          )}
          <NextInterview />
          <UnreadChats count={unreadChats} onPress={() => openScouts()} />
          <SavedSearches />
          <SectionTitle title={texts.scouts} onSeeAll={() => openScouts()} />
          <ScoutCounts counts={scouts} onOpen={openScouts} />
          <SectionTitle title={texts.upcoming} onSeeAll={() => navigation.navigate('CompanyEvents')} />
          {upcomingEvents.map((event) => (
            <EventCard key={event.id} event={event} />
          ))}
          {upcomingEvents.length === 0 && <Text color="secondary">{texts.noUpcoming}</Text>}
          <Button
            variant="secondary"
            icon="add"
            needsConnection
            label={eventTexts.create}
            onPress={() => navigation.navigate('EventEditor')}
          />
          <HiringFunnel />
          <SettingsGroup title={texts.manage}>
            {COMPANY_MENU.map(({ screen, icon }) => (
              <SettingsRow
                key={screen}
                icon={icon}
                title={navigationTexts.titles[screen]}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </SettingsGroup>
        </Screen>
      )}
    </QueryView>
  );
}
