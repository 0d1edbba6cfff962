// A browser keeps inputs clear of its keyboard by itself, so the library and its animations stay out of the first load.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const useKeyboardState = <Part>(select: (state: { isVisible: boolean }) => Part) =>
  select({ isVisible: false });
