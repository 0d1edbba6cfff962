import type { InboxMessage } from '@job-scouting/contract/inbox';
import { byId, PagedList } from '@/components/data/PagedList';
import { ListHeading } from '@/components/ui/Headings';
import { inboxTexts as texts } from '@/constants/texts/inbox';
import { useCountsQuery } from '@/store/api/account';
import { useInboxInfiniteQuery } from '@/store/api/inbox';
import { InboxCard } from './InboxCard';

const renderMessage = (message: InboxMessage) => <InboxCard message={message} />;

/** Every notice that the account was sent, newest first. */
export default function InboxScreen() {
  const unread = useCountsQuery().data?.unreadInbox;
  return (
    <PagedList
      query={useInboxInfiniteQuery()}
      renderItem={renderMessage}
      keyOf={byId}
      header={<ListHeading title={texts.title} subtitle={texts.subtitle} count={unread} />}
      empty={{ icon: 'mail-open-outline', title: texts.emptyTitle, text: texts.empty }}
    />
  );
}
