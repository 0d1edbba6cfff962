import type { MyAreaTab, ScreenProps } from '@/app/navigation/routes';
import { CompanyCard } from '@/components/companies/CompanyCard';
import { QueryView } from '@/components/data/QueryView';
import { EventCard } from '@/components/events/EventCard';
import { NextInterview } from '@/components/hiring/NextInterview';
import { SectionTitle } from '@/components/ui/Headings';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { homeTexts as texts } from '@/constants/texts/home';
import { useHomeQuery } from '@/store/api/home';
import { WorkplacePrompt } from '../privacy/WorkplacePrompt';
import { Carousel } from './Carousel';
import { HomeHero } from './HomeHero';

const EQUAL_HEIGHT = { flexGrow: 1 };

export default function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const query = useHomeQuery();
  const openMyArea = (tab: MyAreaTab) => () => navigation.navigate('MyArea', { tab });
  return (
    <Screen onRefresh={query.refetch}>
      <HomeHero />
      <WorkplacePrompt />
      <QueryView query={query}>
        {({ newScouts, newFavorites, upcomingEvents, featuredCompanies }) => (
          <>
            <Row wrap gap="md" style={{ alignItems: 'stretch' }}>
              <StatTile
                icon="paper-plane"
                tone="info"
                value={newScouts}
                label={texts.newScouts}
                onPress={openMyArea('scouts')}
              />
              <StatTile
                icon="heart"
                tone="danger"
                value={newFavorites}
                label={texts.newFavorites}
                onPress={openMyArea('favorites')}
              />
            </Row>
            <NextInterview />
            <SectionTitle title={texts.events} onSeeAll={() => navigation.navigate('Events')} />
            <Carousel items={upcomingEvents} empty={texts.noEvents}>
              {(event) => <EventCard event={event} style={EQUAL_HEIGHT} />}
            </Carousel>
            <SectionTitle title={texts.companies} onSeeAll={() => navigation.navigate('Companies')} />
            <Carousel items={featuredCompanies} empty={texts.noCompanies}>
              {(company) => <CompanyCard company={company} style={EQUAL_HEIGHT} />}
            </Carousel>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
