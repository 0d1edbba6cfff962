import type { Scout } from '@job-scouting/contract/scouts';
import { ClosedNote } from '@/components/scouts/ClosedNote';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Row } from '@/components/ui/Layout';
import { chatTexts } from '@/constants/texts/chat';
import { commonTexts } from '@/constants/texts/common';
import { copyText } from '@/utils/clipboard';
import type { useComposerLock } from './useComposerLock';

/** Why the input below is disabled. */
export function ComposerNote({ scout, lock }: { scout: Scout; lock: ReturnType<typeof useComposerLock> }) {
  if (lock.closeReason) return <ClosedNote scout={scout} reason={lock.closeReason} />;
  if (!lock.holdUp) return null;
  return (
    <Row spread aria-live="polite">
      <IconText icon="sync" color="secondary">
        {lock.holdUp}
      </IconText>
      <Button
        variant="link"
        compact
        label={commonTexts.retry}
        aria-label={chatTexts.reconnect}
        onPress={() => lock.retry()}
      />
    </Row>
  );
}

/** For what was being typed when the conversation closed. */
export function DraftActions({ draft, onDiscard }: { draft: string; onDiscard: () => void }) {
  return (
    <Row wrap>
      <Button
        variant="link"
        compact
        icon="copy-outline"
        label={chatTexts.copyDraft}
        onPress={() => copyText(draft)}
      />
      <Button
        variant="link"
        compact
        icon="trash-outline"
        label={chatTexts.discardDraft}
        onPress={onDiscard}
      />
    </Row>
  );
}
