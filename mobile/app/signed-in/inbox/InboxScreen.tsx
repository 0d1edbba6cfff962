import type { InboxMessage } from '@job-scouting/contract/inbox';
import { byId, PagedList } from '@/components/data/PagedList';
import { Button } from '@/components/ui/Button';
import { ListHeading } from '@/components/ui/Headings';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { inboxTexts as texts } from '@/constants/texts/inbox';
import { TARGET } from '@/constants/theme';
import { useCountsQuery } from '@/store/api/account';
import { useInboxInfiniteQuery, useMarkAllReadMutation } from '@/store/api/inbox';
import { InboxCard } from './InboxCard';

const renderMessage = (message: InboxMessage) => <InboxCard message={message} />;

/** Every notice that the account was sent, newest first. */
export default function InboxScreen() {
  const unread = useCountsQuery().data?.unreadInbox;
  const [markAllRead, { isLoading }] = useMarkAllReadMutation();
  return (
    <PagedList
      query={useInboxInfiniteQuery()}
      renderItem={renderMessage}
      keyOf={byId}
      header={
        <Column gap="xs">
          <Row spread wrap style={{ minHeight: TARGET }}>
            <ListHeading title={texts.title} count={unread} />
            {unread ? (
              <Button
                compact
                variant="link"
                label={texts.markAllRead}
                busy={isLoading}
                needsConnection
                allowed="whileDeleting"
                onPress={markAllRead}
              />
            ) : null}
          </Row>
          <Text color="secondary">{texts.subtitle}</Text>
        </Column>
      }
      empty={{ icon: 'mail-open-outline', title: texts.emptyTitle, text: texts.empty }}
    />
  );
}
