import { SECOND } from '@job-scouting/contract/time';
import Toast from 'react-native-toast-message';
import type { Tone } from '@/constants/theme';
import { signalResult } from './signalResult';

const DURATION = 4 * SECOND;

let latest: { show: () => void; at: number } | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(tone: Tone, text: string, onPress?: () => void): void {
  function show() {
    Toast.show({ type: 'app', text1: text, props: { tone, onPress }, autoHide: false });
    // The library restarts its own timer only after a render, so the last toast's could hide this one.
    clearTimeout(timer);
    timer = setTimeout(hideToast, DURATION);
  }
  latest = { show, at: Date.now() };
  show();
  signalResult(tone, text);
}

export function hideToast(): void {
  clearTimeout(timer);
  latest = undefined;
  Toast.hide();
}

/** A toast shown over a sheet would vanish with it, so the screen below takes it over. */
export function handOverToast(sheetOpenedAt: number): void {
  if (latest && latest.at >= sheetOpenedAt) latest.show();
}
