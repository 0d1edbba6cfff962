import type { ComponentType } from 'react';
import type { Audience } from '../navigation/audience';
import { ScreenStack } from '../navigation/ScreenStack';
import type { RoleRoutes } from '../navigation/tables';
import { AccountMenu } from './AccountMenu';
import { LiveSession } from './LiveSession';
import OperatorScreen from './onboarding/OperatorScreen';
import RoleCheckScreen from './onboarding/RoleCheckScreen';
import recruiterRoutes from './recruiter/routes';
import { createRoleTabs } from './RoleTabs';
import { accountScreens, memberScreens } from './routes';
import seekerRoutes from './seeker/routes';

function roleStack(role: RoleRoutes) {
  const screens = { Tabs: createRoleTabs(role), ...memberScreens, ...role.screens };
  return function RoleStack() {
    return <ScreenStack screens={screens} />;
  };
}

const STACKS: Record<Exclude<Audience, 'signedOut'>, ComponentType> = {
  newcomer: () => (
    <ScreenStack screens={{ RoleCheck: RoleCheckScreen, ...accountScreens }} headerRight={<AccountMenu />} />
  ),
  operator: () => (
    <ScreenStack screens={{ Operator: OperatorScreen, ...accountScreens }} headerRight={<AccountMenu />} />
  ),
  seeker: roleStack(seekerRoutes),
  recruiter: roleStack(recruiterRoutes),
};

export default function SignedInApp({ audience }: { audience: keyof typeof STACKS }) {
  const Screens = STACKS[audience];
  return (
    <LiveSession>
      <Screens />
    </LiveSession>
  );
}
