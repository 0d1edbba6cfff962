import { Linking } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { showToast } from './toast';

/** Hands a web, mail or phone address to the device's own app for it. A browser opens a new tab. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => showToast('danger', commonTexts.noApp(url)));
}
