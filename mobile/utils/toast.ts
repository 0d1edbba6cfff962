import { SECOND } from '@job-scouting/contract/time';
import Toast from 'react-native-toast-message';
import type { Tone } from '@/constants/theme';
import { signalResult } from './signalResult';

const DURATION = 4 * SECOND;

let latest: { show: () => void; at: number } | undefined;

export function showToast(tone: Tone, text: string, onPress?: () => void): void {
  const show = () =>
    Toast.show({ type: 'app', text1: text, props: { tone, onPress }, visibilityTime: DURATION });
  latest = { show, at: Date.now() };
  show();
  signalResult(tone, text);
}

export function hideToast(): void {
  latest = undefined;
  Toast.hide();
}

/** A toast shown over a sheet would vanish with it, so the screen below takes it over. */
export function handOverToast(sheetOpenedAt: number): void {
  if (latest && latest.at >= sheetOpenedAt && Date.now() < latest.at + DURATION) latest.show();
}
