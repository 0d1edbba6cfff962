import { isOpen } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { scoutTexts } from '@/constants/texts/scouts';
import { useScoutStatus } from '@/hooks/useScoutStatus';
import { formatDateTime } from '@/utils/dates';
import { LinkedText } from './LinkedText';
import { SCOUT_LOOKS } from './ScoutStatusPill';

/** What the company wrote, when, and until when it could be answered. */
export function ScoutLetter({ scout }: { scout: Scout }) {
  const status = useScoutStatus(scout);
  const endedAt = status === 'expired' ? scout.expiresAt : scout.respondedAt;
  return (
    <Card>
      <Text variant="title" role="heading">
        {scoutTexts.letter}
      </Text>
      <LinkedText>{scout.message}</LinkedText>
      {scout.sender && (
        <Row gap="md">
          <IconDisc name="person" tone="info" />
          <View style={{ flex: 1 }}>
            <Text variant="strong">{scout.sender.name}</Text>
            {scout.sender.title ? <Text variant="small">{scout.sender.title}</Text> : null}
          </View>
        </Row>
      )}
      <Column gap="xs">
        <IconText icon="calendar-outline" color="secondary">
          {scoutTexts.sentOn(formatDateTime(scout.createdAt))}
        </IconText>
        {isOpen(status) && (
          <IconText icon="time-outline" color="secondary">
            {scoutTexts.expiresOn(formatDateTime(scout.expiresAt))}
          </IconText>
        )}
        {!isOpen(status) && endedAt ? (
          <IconText icon={SCOUT_LOOKS[status].icon} color="secondary">
            {scoutTexts.endedOn(scoutTexts.statuses.company[status], formatDateTime(endedAt))}
          </IconText>
        ) : null}
      </Column>
    </Card>
  );
}
