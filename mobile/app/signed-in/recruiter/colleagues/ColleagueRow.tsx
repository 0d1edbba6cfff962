import type { Member } from '@job-scouting/contract/accounts';
import { useState } from 'react';
import { LastRecruiterWarning } from '@/components/LastRecruiterWarning';
import { StatusPill, Tag } from '@/components/ui/Badges';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmWriteSheet } from '@/components/ui/ConfirmWriteSheet';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colleagueTexts } from '@/constants/texts/colleagues';
import { useLargeText } from '@/hooks/useLargeText';
import { useRemoveMemberMutation } from '@/store/api/colleagues';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';
import { formatDate } from '@/utils/dates';

export function ColleagueRow({ member }: { member: Member }) {
  const dispatch = useAppDispatch();
  const [removeMember] = useRemoveMemberMutation();
  const [asking, setAsking] = useState(false);
  const largeText = useLargeText();
  const name = member.name || colleagueTexts.unnamed;
  const texts = member.isMe ? colleagueTexts.leave : colleagueTexts.remove;

  return (
    <Card>
      <Row wrap gap="md">
        <IconDisc name="person" size={44} />
        <Column gap="xs" grow style={largeText && { minWidth: '70%' }}>
          <Row wrap>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            {member.isMe && <Tag label={colleagueTexts.you} />}
            {member.deletionRequested && (
              <StatusPill label={colleagueTexts.beingDeleted} icon="hourglass" tone="warning" />
            )}
          </Row>
          <Text variant="caption">{colleagueTexts.joined(formatDate(member.joinedAt))}</Text>
        </Column>
        <Button
          compact
          variant="dangerOutline"
          label={texts.label}
          aria-label={member.isMe ? undefined : `${texts.label} ${name}`}
          needsConnection
          onPress={() => setAsking(true)}
        />
      </Row>
      {asking && (
        <ConfirmWriteSheet
          texts={{ ...texts, title: texts.title(name) }}
          act={() => removeMember(member.id)}
          onDone={() => member.isMe && dispatch(signedOut())}
          onClose={() => setAsking(false)}
        >
          {member.isMe && <LastRecruiterWarning />}
        </ConfirmWriteSheet>
      )}
    </Card>
  );
}
