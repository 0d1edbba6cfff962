import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { GroupTitle, SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { navigationTexts } from '@/constants/texts/navigation';
import { settingsTexts as texts } from '@/constants/texts/settings';
import { useUser } from '@/hooks/useUser';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { THEME_CHOICES, themeChosen } from '@/store/preferences';
import { signOut } from '@/store/signOut';
import { AboutLinks } from './AboutLinks';
import { DataDownload } from './DataDownload';
import { DeletionRequest, DeletionStatus } from './Deletion';
import { NotificationSettings } from './NotificationSettings';
import { SignOutEverywhere } from './SignOutEverywhere';

const THEMES = THEME_CHOICES.map((id) => ({ id, label: texts.themes[id] }));

/** Notifications, the theme, the account's data, signing out, and the operator's links. */
export default function SettingsScreen() {
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.preferences.theme);
  const user = useUser();
  if (!user) return null;
  const { role, deletionRequestedAt } = user;
  return (
    // The key returns to the top after a request, where its status is.
    <Screen key={deletionRequestedAt}>
      {deletionRequestedAt ? (
        <DeletionStatus requestedAt={deletionRequestedAt} />
      ) : (
        (role === 'seeker' || role === 'recruiter') && <NotificationSettings role={role} />
      )}
      <Column>
        <GroupTitle title={texts.theme} />
        <SegmentedTabs tabs={THEMES} value={theme} onChange={(choice) => dispatch(themeChosen(choice))} />
      </Column>
      <SettingsGroup title={texts.yourData}>
        <DataDownload />
        {deletionRequestedAt ? null : <DeletionRequest role={role} />}
      </SettingsGroup>
      <SettingsGroup title={texts.account}>
        <SignOutEverywhere />
        <SettingsRow
          icon="log-out-outline"
          tone="danger"
          title={navigationTexts.signOut}
          onPress={() => dispatch(signOut())}
        />
      </SettingsGroup>
      <AboutLinks />
    </Screen>
  );
}
