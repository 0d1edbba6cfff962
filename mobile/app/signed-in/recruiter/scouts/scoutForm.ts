import { text } from '@job-scouting/contract/fields';
import { LIMITS } from '@job-scouting/contract/limits';
import { scoutInput } from '@job-scouting/contract/scouts';
import { isBlank } from '@job-scouting/contract/text';
import * as z from 'zod';
import { termsField } from '@/components/terms/termsForm';
import { scoutFormTexts } from '@/constants/texts/scoutForm';

/** The personal line, then the position's letter. */
export function wholeLetter({ line, message }: { line: string; message: string }): string {
  return [line, message].filter((part) => !isBlank(part)).join('\n\n');
}

export const scoutForm = z
  .object({
    /** The position that filled the fields below, or "". */
    positionId: z.string(),
    position: scoutInput.shape.position,
    terms: termsField,
    line: text(LIMITS.scoutMessage),
    message: text(LIMITS.scoutMessage),
  })
  .superRefine((values, context) => {
    const [problem] = scoutInput.shape.message.safeParse(wholeLetter(values)).error?.issues ?? [];
    if (!problem) return;
    const [field, message] = isBlank(values.line)
      ? ['message', problem.message]
      : ['line', scoutFormTexts.lineTooLong];
    context.addIssue({ code: 'custom', path: [field], message });
  });
