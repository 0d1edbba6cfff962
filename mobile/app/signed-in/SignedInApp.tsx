import { lazy, type ComponentType } from 'react';
import type { Audience } from '../navigation/audience';
import { ScreenStack } from '../navigation/ScreenStack';
import type { RoleRoutes } from '../navigation/tables';
import { AccountMenu } from './AccountMenu';
import { LiveSession } from './LiveSession';
import OperatorScreen from './onboarding/OperatorScreen';
import RoleCheckScreen from './onboarding/RoleCheckScreen';
import { createRoleTabs } from './RoleTabs';
import { accountScreens, memberScreens } from './routes';

/** A role's screens load when it signs in. */
function lazyRole(load: () => Promise<{ default: RoleRoutes }>) {
  return lazy(async () => {
    const role = (await load()).default;
    const screens = { Tabs: createRoleTabs(role), ...memberScreens, ...role.screens };
    return { default: () => <ScreenStack screens={screens} /> };
  });
}

const STACKS: Record<Exclude<Audience, 'signedOut'>, ComponentType> = {
  newcomer: () => (
    <ScreenStack screens={{ RoleCheck: RoleCheckScreen, ...accountScreens }} headerRight={<AccountMenu />} />
  ),
  operator: () => (
    <ScreenStack screens={{ Operator: OperatorScreen, ...accountScreens }} headerRight={<AccountMenu />} />
  ),
  seeker: lazyRole(() => import('./seeker/routes')),
  recruiter: lazyRole(() => import('./recruiter/routes')),
};

export default function SignedInApp({ audience }: { audience: keyof typeof STACKS }) {
  const Screens = STACKS[audience];
  return (
    <LiveSession>
      <Screens />
    </LiveSession>
  );
}
