import type { ScreenProps } from '@/app/navigation/routes';
import { Missing } from '@/components/data/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { useHiddenFromQuery } from '@/store/api/hiding';
import { useBlocksInfiniteQuery } from '@/store/api/privacy';
import { useProfileQuery } from '@/store/api/profile';
import { HiddenCompanies } from './HiddenCompanies';
import { HiddenNames } from './HiddenNames';
import { KeepingCard } from './KeepingCard';
import { PrivacyHero } from './PrivacyHero';

const LINKS = [
  { screen: 'Blocks', icon: 'ban-outline', title: texts.blocks },
  { screen: 'OwnCard', icon: 'eye-outline', title: texts.ownCard },
  { screen: 'Disclosures', icon: 'lock-open-outline', title: texts.disclosures },
] as const;

/** Who cannot find the seeker and why, and the way to everything else that decides what companies learn. */
export default function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const query = useHiddenFromQuery();
  const { data: profile } = useProfileQuery();
  const blocks = useBlocksInfiniteQuery().data?.pages[0]?.items ?? [];
  const hiddenFrom = query.data;
  return (
    <Screen onRefresh={query.refetch}>
      {profile && <PrivacyHero profile={profile} />}
      {hiddenFrom ? (
        <>
          <HiddenCompanies {...hiddenFrom} blocks={blocks} />
          <KeepingCard companies={hiddenFrom.keepingCard} />
          <HiddenNames names={hiddenFrom.names} />
        </>
      ) : (
        <Missing query={query} />
      )}
      <SettingsGroup>
        {LINKS.map(({ screen, ...row }) => (
          <SettingsRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
