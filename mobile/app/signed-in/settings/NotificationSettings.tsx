import type { NotificationToggles } from '@job-scouting/contract/inbox';
import { Platform } from 'react-native';
import { Missing } from '@/components/data/QueryView';
import type { IconName } from '@/components/ui/Icon';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { commonTexts } from '@/constants/texts/common';
import { notificationTexts } from '@/constants/texts/notifications';
import { settingsTexts as texts } from '@/constants/texts/settings';
import { useOnline } from '@/hooks/useOnline';
import { useSetTogglesMutation, useTogglesQuery } from '@/store/api/inbox';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { notificationDetailsChosen } from '@/store/preferences';
import { selectDiscreet } from '@/store/pushAccount';

type Toggle = keyof NotificationToggles;

const ICONS: Record<Toggle, IconName> = {
  scouts: 'paper-plane-outline',
  messages: 'chatbubble-outline',
  favorites: 'heart-outline',
  events: 'calendar-outline',
};

const TOGGLES: Record<'seeker' | 'recruiter', Toggle[]> = {
  seeker: ['scouts', 'messages', 'favorites', 'events'],
  recruiter: ['scouts', 'messages'],
};

export function NotificationSettings({ role }: { role: keyof typeof TOGGLES }) {
  const [setToggles] = useSetTogglesMutation();
  const query = useTogglesQuery();
  const toggles = query.data;
  const online = useOnline();
  if (!toggles && query.isError && online) return <Missing query={query} />;
  // The rows are there before their switches, so that "Sign out" does not move under a finger.
  return (
    <SettingsGroup
      title={texts.notifications}
      note={online ? texts.notificationsNote : commonTexts.offlineAction}
    >
      {TOGGLES[role].map((name) => (
        <SettingsRow
          key={name}
          {...texts.toggles[name]}
          icon={ICONS[name]}
          checked={toggles?.[name]}
          needsConnection
          onPress={toggles && (() => setToggles({ [name]: !toggles[name] }))}
        />
      ))}
      {role === 'seeker' && Platform.OS !== 'web' && <DetailsSwitch />}
    </SettingsGroup>
  );
}

function DetailsSwitch() {
  const dispatch = useAppDispatch();
  const discreet = useAppSelector(selectDiscreet);
  return (
    <SettingsRow
      {...notificationTexts.details}
      icon="eye-outline"
      checked={!discreet}
      onPress={() => dispatch(notificationDetailsChosen(discreet))}
    />
  );
}
