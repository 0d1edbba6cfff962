import { useState } from 'react';
import { ReportSheet } from '@/components/ReportSheet';
import { Button } from '@/components/ui/Button';
import { eventTexts } from '@/constants/texts/events';

export function ReportEventButton({ eventId }: { eventId: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="link"
        icon="flag-outline"
        label={eventTexts.report}
        onPress={() => setOpen(true)}
      />
      <ReportSheet visible={open} target="event" targetId={eventId} onClose={() => setOpen(false)} />
    </>
  );
}
