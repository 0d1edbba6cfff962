import type { Counts } from '@job-scouting/contract/home';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';
import type { ScreenProps, StackParams, TabParams } from './routes';

export type ScreenTable = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

export type TabTable = {
  [Name in keyof TabParams]?: {
    screen: ComponentType<ScreenProps<Name>>;
    icon: IconName;
    activeIcon: IconName;
    badge?: (counts: Counts) => number;
  };
};

/** A row of the avatar menu, which opens a screen that needs no parameters. */
export interface MenuEntry {
  screen: {
    [Name in keyof StackParams]: undefined extends StackParams[Name] ? Name : never;
  }[keyof StackParams];
  icon: IconName;
}

/** What a role adds to the screens that every signed-in account has. */
export interface RoleRoutes {
  tabs: TabTable;
  screens: ScreenTable;
  menu: MenuEntry[];
  /** The name whose initials the header's avatar shows. */
  useDisplayName: () => string | undefined;
}
