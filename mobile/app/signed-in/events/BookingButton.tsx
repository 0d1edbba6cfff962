import { bookingRefusal, eventRefusal } from '@job-scouting/contract/event-rules';
import type { CompanyEvent } from '@job-scouting/contract/events';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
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
    if (!(await book(event.id)).error) showToast('success', texts.bookedToast);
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
  const [cancel, { isLoading }] = useCancelBookingMutation();
  const [asking, setAsking] = useState(false);
  const look = { label: texts.cancelBooking, needsConnection: true };
  const confirm = async () => {
    const { error } = await cancel(event.id);
    setAsking(false);
    if (!error) showToast('success', texts.bookingCancelled);
  };
  return (
    <>
      <Button
        {...look}
        variant="dangerOutline"
        disabled={event.myTicket?.status !== 'booked' || !!eventRefusal(event, now())}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={texts.cancelBookingTitle}
        text={texts.cancelBookingText}
        confirm={{ ...look, label: texts.giveUpSeat, variant: 'danger', busy: isLoading, onPress: confirm }}
        cancelLabel={texts.keepBooking}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
