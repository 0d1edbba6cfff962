import { bookingRefusal } from '@job-scouting/contract/event-rules';
import type { CompanyEvent } from '@job-scouting/contract/events';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { eventTexts as texts } from '@/constants/texts/events';
import { useBookEventMutation, useCancelBookingMutation } from '@/store/api/events';
import { now } from '@/utils/dates';
import { showToast } from '@/utils/toast';

const REFUSALS = {
  FULL: texts.full,
  EVENT_STARTED: texts.bookingClosed,
  EVENT_CANCELLED: texts.bookingClosed,
};

export function BookButton({ event }: { event: CompanyEvent }) {
  const [book, { isLoading }] = useBookEventMutation();
  const refusal = bookingRefusal(event, now());
  const onPress = async () => {
    const { error } = await book(event.id);
    // A second tap, or a repeat after a lost reply, finds the seat that the first one took.
    if (!error || error.code === 'ALREADY_BOOKED') showToast('success', texts.bookedToast);
  };
  return (
    <Button
      label={refusal ? REFUSALS[refusal] : texts.book}
      disabled={!!refusal}
      busy={isLoading}
      needsConnection
      onPress={onPress}
    />
  );
}

export function CancelBookingButton({ event }: { event: CompanyEvent }) {
  const [cancel] = useCancelBookingMutation();
  return (
    <ConfirmButton
      compact
      label={texts.cancelBooking}
      texts={texts.cancelling}
      act={() => cancel(event.id)}
    />
  );
}
