import { EmptyState } from '@/components/ui/EmptyState';
import { inboxTexts as texts } from '@/constants/texts/inbox';
import { openOutside } from '@/utils/openOutside';
import type { WebPageProps } from './WebPage';

/** Most sites refuse to be framed, so a browser shows the address and opens it in a tab. */
export function WebPage({ url }: WebPageProps) {
  return (
    <EmptyState
      icon="globe-outline"
      title={texts.leavesApp}
      text={url}
      action={{ label: texts.openLink, icon: 'open-outline', onPress: () => openOutside(url) }}
    />
  );
}
