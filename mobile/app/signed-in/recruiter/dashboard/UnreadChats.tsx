import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ownCompanyTexts as texts } from '@/constants/texts/ownCompany';

export function UnreadChats({ count, onPress }: { count: number; onPress: () => void }) {
  return (
    <Card edge={count ? 'action' : undefined} onPress={onPress}>
      <Row gap="md">
        <IconDisc name="chatbubbles" tone={count ? 'success' : 'neutral'} />
        <Column gap="xs" grow>
          <Text variant="strong">{texts.unreadChats}</Text>
          <Text variant="small">{count ? texts.unreadCount(count) : texts.noUnread}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
