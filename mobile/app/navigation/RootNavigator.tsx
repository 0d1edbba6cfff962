import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { lazy, useMemo, useState } from 'react';
import type { Palette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useUser } from '@/hooks/useUser';
import { useAppSelector } from '@/store/hooks';
import { signedOutScreens } from '../signed-out/routes';
import { audienceOf } from './audience';
import { createLaunchLink, linkingFor } from './linking';
import type { StackParams } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { ScreenStack } from './ScreenStack';

const SignedInApp = lazy(() => import('../signed-in/SignedInApp'));

const NEW_SEEKER_START = { routes: [{ name: 'Tabs' }, { name: 'Profile' }] };

function navigationTheme({ dark, action, page, card, heading, border }: Palette) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: { primary: action, background: page, card, text: heading, border, notification: action },
  };
}

/** Starts afresh whenever the audience changes, so no screen or history outlives its account. */
export function RootNavigator() {
  const colors = useTheme();
  const audience = audienceOf(useUser());
  const isNew = useAppSelector((state) => state.session?.isNew);
  const container = useNavigationContainerRef<StackParams>();
  const [takeLaunchLink] = useState(createLaunchLink);
  const [hadAccount, setHadAccount] = useState(false);
  if (audience !== 'signedOut' && !hadAccount) setHadAccount(true);
  const linking = useMemo(
    () => linkingFor(audience, takeLaunchLink, hadAccount),
    [audience, takeLaunchLink, hadAccount],
  );
  return (
    <NavigationContainer
      key={audience}
      ref={container}
      linking={linking}
      theme={useMemo(() => navigationTheme(colors), [colors])}
      initialState={audience === 'seeker' && isNew ? NEW_SEEKER_START : undefined}
      documentTitle={{ enabled: false }}
    >
      <ScreenBoundary>
        {audience === 'signedOut' ? (
          <ScreenStack screens={signedOutScreens} />
        ) : (
          <SignedInApp audience={audience} />
        )}
      </ScreenBoundary>
    </NavigationContainer>
  );
}
