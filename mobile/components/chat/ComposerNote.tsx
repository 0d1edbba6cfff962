import type { CloseReason } from '@job-scouting/contract/scout-states';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';
import { commonTexts } from '@/constants/texts/common';

interface Props {
  closeReason: CloseReason | null;
  interrupted: boolean;
  onRetry: () => void;
}

/** Why the input below is disabled. */
export function ComposerNote({ closeReason, interrupted, onRetry }: Props) {
  if (closeReason) {
    return (
      <Row gap="md" aria-live="polite">
        <IconDisc name="lock-closed" size={36} />
        <View style={{ flex: 1 }}>
          <Text variant="label">{chatTexts.closed}</Text>
          <Text variant="small">{chatTexts.closeReasons[closeReason]}</Text>
        </View>
      </Row>
    );
  }
  if (!interrupted) return null;
  return (
    <Row spread aria-live="polite">
      <IconText icon="sync" color="secondary">
        {chatTexts.reconnecting}
      </IconText>
      <Button
        variant="link"
        compact
        label={commonTexts.retry}
        aria-label={chatTexts.reconnect}
        onPress={onRetry}
      />
    </Row>
  );
}
