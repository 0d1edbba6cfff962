import type { Scout } from '@job-scouting/contract/scouts';
import { DisclosureNote } from '@/components/scouts/DisclosureNote';
import { ScoutLetter } from '@/components/scouts/ScoutLetter';
import { TermsCard } from '@/components/terms/TermsCard';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Callout } from '@/components/ui/Callout';
import { chatTexts } from '@/constants/texts/chat';
import { SPACE } from '@/constants/theme';
import { useThreadState } from '@/hooks/useThread';
import type { Thread } from '@/utils/chat/thread';

/** What lies above the oldest message on screen: more to load, or the scout that began it all. */
export function ThreadStart({ scout, thread }: { scout: Scout; thread: Thread }) {
  const history = useThreadState(thread, 'history');
  const older = useThreadState(thread, 'older');
  const link = useThreadState(thread, 'link');

  if (history && history.firstSeq > 1) {
    return (
      <Button
        variant="link"
        label={chatTexts.loadOlder}
        busy={older === 'loading'}
        needsConnection
        onPress={() => thread.loadOlder()}
      />
    );
  }
  if (!history && link === 'opening') return <Loading />;
  return (
    <Column gap="md" style={{ paddingVertical: SPACE.md }}>
      <TermsCard terms={scout.terms} />
      <ScoutLetter scout={scout} />
      {history ? (
        <DisclosureNote scout={scout} />
      ) : (
        <Callout tone="neutral" icon="cloud-offline" text={chatTexts.notLoaded} />
      )}
    </Column>
  );
}
