import type { CompanyEvent } from '@job-scouting/contract/events';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { eventEditorTexts as texts } from '@/constants/texts/eventEditor';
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
  if (status !== 'draft') {
    return (
      <ConfirmButton
        label={texts.cancel}
        texts={texts.cancelling}
        act={() => cancelEvent(id)}
        onDone={onDone}
      />
    );
  }

  async function remove() {
    const { error } = await deleteDraft(id);
    // A repeat after a lost reply finds it gone.
    return error?.code === 'NOT_FOUND' ? {} : { error };
  }
  return <ConfirmButton label={texts.deleteDraft} texts={texts.deleting} act={remove} onDone={onDone} />;
}
