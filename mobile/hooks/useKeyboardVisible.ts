import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function onKeyboardChange(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useKeyboardVisible(): boolean {
  return useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
}
