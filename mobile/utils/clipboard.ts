import { setStringAsync } from 'expo-clipboard';
import { commonTexts } from '@/constants/texts/common';
import { showToast } from './toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast('success', commonTexts.copied);
  else showToast('danger', commonTexts.notCopied);
}
