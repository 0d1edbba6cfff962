import { Linking } from 'react-native';
import { settingsTexts } from '@/constants/texts/settings';
import { showToast } from './toast';

/** Hands a web, mail or phone address to the device's own app for it. A browser opens a new tab. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => showToast('danger', settingsTexts.noApp(url)));
}
