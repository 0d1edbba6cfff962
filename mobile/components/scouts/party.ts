import type { Message } from '@job-scouting/contract/chat';
import type { Side } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import type { Signature } from '@job-scouting/contract/signatures';
import { seekerName } from '@/components/seekers/seekerName';
import { chatTexts } from '@/constants/texts/chat';
import { commonTexts } from '@/constants/texts/common';

/** What `side` calls the other party. */
export function partyName({ company, seeker }: Scout, side: Side): string {
  if (side === 'seeker') return company.name;
  return seeker ? seekerName(seeker) : commonTexts.deletedUser;
}

export const formatSignature = ({ name, title }: Signature) => [name, title].filter(Boolean).join(' · ');

export interface Reader {
  id: string | undefined;
  side: Side;
}

/** Who wrote a message or a letter: to colleagues by name, and to the seeker by signature, if it has one. */
export function writerName(
  { from, author, sender }: Pick<Message, 'from' | 'author'> & Partial<Pick<Message, 'sender'>>,
  reader: Reader,
): string | undefined {
  if (from !== reader.side) return sender ? formatSignature(sender) : undefined;
  if (from === 'seeker' || author?.id === reader.id) return chatTexts.writers.you;
  return author ? author.name || sender?.name || chatTexts.writers.unnamed : chatTexts.writers.unknown;
}
