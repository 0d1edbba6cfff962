import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Tone } from '@/constants/theme';

const HAPTICS: Partial<Record<Tone, NotificationFeedbackType>> = {
  success: NotificationFeedbackType.Success,
  danger: NotificationFeedbackType.Error,
};

/** Lets a toast be felt and heard. iOS has no live regions, so VoiceOver must be told. */
export function signalResult(tone: Tone, text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  if (Platform.OS !== 'web' && HAPTICS[tone]) notificationAsync(HAPTICS[tone]).catch(() => undefined);
}
