import type { NotificationToggles } from '@job-scouting/contract/inbox';
import { Platform } from 'react-native';
import { QueryView } from '@/components/data/QueryView';
import type { IconName } from '@/components/ui/Icon';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { notificationTexts } from '@/constants/texts/notifications';
import { settingsTexts as texts } from '@/constants/texts/settings';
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
  return (
    <QueryView query={useTogglesQuery()}>
      {(toggles) => (
        <SettingsGroup title={texts.notifications} note={texts.notificationsNote}>
          {TOGGLES[role].map((name) => (
            <SettingsRow
              key={name}
              {...texts.toggles[name]}
              icon={ICONS[name]}
              checked={toggles[name]}
              needsConnection
              onPress={() => setToggles({ [name]: !toggles[name] })}
            />
          ))}
          {role === 'seeker' && Platform.OS !== 'web' && <DetailsSwitch />}
        </SettingsGroup>
      )}
    </QueryView>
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
