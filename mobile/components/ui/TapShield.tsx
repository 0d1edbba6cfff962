import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP = 400;

const listeners = new Set<() => void>();
let paused = false;
let timer: ReturnType<typeof setTimeout> | undefined;

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setPaused(value: boolean) {
  paused = value;
  listeners.forEach((listener) => listener());
}

/** Call it when a tap puts other controls under the finger, so that a double tap presses none of them. */
export function pauseTaps(): void {
  clearTimeout(timer);
  timer = setTimeout(() => setPaused(false), DOUBLE_TAP);
  setPaused(true);
}

/** Takes the taps during a pause. One covers the app, and one each open sheet. */
export function TapShield() {
  const isUp = useSyncExternalStore(subscribe, () => paused);
  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
