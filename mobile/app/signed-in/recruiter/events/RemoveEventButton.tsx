import type { CompanyEvent } from '@job-scouting/contract/events';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { eventEditorTexts } from '@/constants/texts/eventEditor';
import { useCancelEventMutation, useDeleteDraftMutation } from '@/store/api/events';

/** Deletes a draft, and cancels an event that seekers have seen. */
export function RemoveEventButton({
  event: { id, status },
  onDone,
}: {
  event: CompanyEvent;
  onDone: () => void;
}) {
  const [cancelEvent] = useCancelEventMutation();
  const [deleteDraft] = useDeleteDraftMutation();
  const [texts, remove] =
    status === 'draft'
      ? [eventEditorTexts.deleting, deleteDraft]
      : [eventEditorTexts.cancelling, cancelEvent];
  return <ConfirmButton label={texts.confirm} texts={texts} act={() => remove(id)} onDone={onDone} />;
}
