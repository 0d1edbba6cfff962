import { findIdentifyingText, type Finding } from '@job-scouting/contract/identifying-text';
import { LIMITS } from '@job-scouting/contract/limits';
import type { Scout } from '@job-scouting/contract/scouts';
import { countCharacters, isBlank } from '@job-scouting/contract/text';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';
import { CONTENT_WIDTH, RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDraft } from '@/hooks/useDraft';
import { makeStyles } from '@/hooks/useTheme';
import type { Thread } from '@/utils/chat/thread';
import { ComposerNote, DraftActions } from './ComposerNote';
import { IdentityWarning } from './IdentityWarning';
import { MessageInput } from './MessageInput';
import { useComposerLock } from './useComposerLock';

/** The counter appears this many characters before the limit. */
const COUNTER_MARGIN = 200;

interface Props {
  scout: Scout;
  thread: Thread;
  onSend: (text: string) => void;
}

/** The draft is read here and nowhere above, so a keystroke draws nothing else again. */
export function Composer({ scout, thread, onSend }: Props) {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useDraft(`chat:${scout.conversationId}`);
  const [findings, setFindings] = useState<Finding[]>([]);
  const lock = useComposerLock(scout, thread);
  const { closeReason, anonymous, identity, editable } = lock;

  const text = draft.trim();
  const length = countCharacters(text);
  const tooLong = length > LIMITS.chatMessage;
  const sendable = editable && !isBlank(text) && !tooLong;

  function send() {
    setFindings([]);
    onSend(text);
    setDraft('');
  }

  function checkAndSend() {
    if (!sendable) return;
    const found = identity ? findIdentifyingText(text, identity) : [];
    if (found.length > 0) return setFindings(found);
    send();
    input.current?.focus();
  }

  const placeholder = anonymous ? chatTexts.anonymousPlaceholder : chatTexts.placeholder;
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() }]}>
      <View style={styles.column}>
        <ComposerNote scout={scout} lock={lock} />
        {length > LIMITS.chatMessage - COUNTER_MARGIN && (
          <Text
            variant="caption"
            color={tooLong ? 'danger' : 'secondary'}
            aria-live="polite"
            style={styles.counter}
          >
            {chatTexts.length(length, LIMITS.chatMessage)}
          </Text>
        )}
        <Row style={styles.row}>
          <MessageInput
            ref={input}
            aria-label={closeReason ? chatTexts.closed : chatTexts.message}
            aria-disabled={!editable}
            readOnly={!editable}
            placeholder={closeReason ? chatTexts.closedPlaceholder : placeholder}
            value={draft}
            invalid={tooLong}
            onChangeText={setDraft}
            style={[styles.input, !editable && styles.locked]}
            onSend={checkAndSend}
          />
          <IconButton
            icon="arrow-up"
            label={chatTexts.send}
            color="onAction"
            fill="action"
            disabled={!sendable}
            onPress={checkAndSend}
          />
        </Row>
        {closeReason && text ? <DraftActions draft={draft} onDiscard={() => setDraft('')} /> : null}
      </View>
      <IdentityWarning
        findings={sendable ? findings : []}
        companyName={scout.company.name}
        onSend={send}
        onEdit={() => setFindings([])}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border, backgroundColor: colors.card },
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  row: { alignItems: 'flex-end' },
  counter: { textAlign: 'right' },
  input: {
    flex: 1,
    minHeight: TARGET,
    maxHeight: 132,
    lineHeight: 22,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.xl,
  },
  locked: {
    backgroundColor: colors.subtle,
    borderColor: colors.border,
    color: colors.secondary,
    boxShadow: 'none',
  },
}));
