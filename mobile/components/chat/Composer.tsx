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
import { useOnline } from '@/hooks/useOnline';
import { useSide } from '@/hooks/useSide';
import { makeStyles } from '@/hooks/useTheme';
import { useThreadState } from '@/hooks/useThread';
import { useProfileQuery } from '@/store/api/profile';
import type { Thread } from '@/utils/chat/thread';
import { ComposerNote } from './ComposerNote';
import { IdentityWarning } from './IdentityWarning';
import { MessageInput } from './MessageInput';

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
  const closeReason = useThreadState(thread, 'closeReason') ?? scout.closeReason;
  const link = useThreadState(thread, 'link');
  const interrupted = !useOnline() || link === 'interrupted';
  const anonymous = useSide() === 'seeker' && scout.seeker?.fullName === undefined;
  const { data: profile } = useProfileQuery(undefined, { skip: !anonymous });

  const text = draft.trim();
  const length = countCharacters(text);
  const tooLong = length > LIMITS.chatMessage;
  // Without the profile, the seeker's own name would pass unnoticed.
  const editable = !closeReason && !interrupted && !(anonymous && !profile);
  const sendable = editable && !isBlank(text) && !tooLong;

  function send() {
    setFindings([]);
    onSend(text);
    setDraft('');
  }

  function checkAndSend() {
    if (!sendable) return;
    const found = anonymous && profile ? findIdentifyingText(text, profile) : [];
    if (found.length > 0) return setFindings(found);
    send();
    input.current?.focus();
  }

  const placeholder = anonymous ? chatTexts.anonymousPlaceholder : chatTexts.placeholder;
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() }]}>
      <View style={styles.column}>
        <ComposerNote closeReason={closeReason} interrupted={interrupted} onRetry={() => thread.retry()} />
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
