import type { ScreenProps, StackParams } from './routes';

/** Goes back, and past the screen beneath too if it is this one. */
export function popPast(
  navigation: Pick<ScreenProps<'Tabs'>['navigation'], 'pop' | 'getState'>,
  screen: keyof StackParams,
) {
  navigation.pop(navigation.getState().routes.at(-2)?.name === screen ? 2 : 1);
}
