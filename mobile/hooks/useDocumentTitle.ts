import { useEffect } from 'react';
import { Platform } from 'react-native';
import { shortCount } from '@/components/ui/Badges';
import { commonTexts } from '@/constants/texts/common';

/** Puts a count into a browser tab's title. The title ends up in the history, so it never holds a name. */
export function useDocumentTitle(unread: number | undefined) {
  useEffect(() => {
    if (Platform.OS !== 'web' || !unread) return;
    document.title = `(${shortCount(unread)}) ${commonTexts.appName}`;
    return () => void (document.title = commonTexts.appName);
  }, [unread]);
}
