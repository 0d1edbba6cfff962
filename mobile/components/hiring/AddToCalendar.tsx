import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { calendarTexts as texts } from '@/constants/texts/interviews';
import { useSide } from '@/hooks/useSide';
import { useEventCalendarMutation, useInterviewCalendarMutation } from '@/store/api/interviews';

/** Hands a calendar file to the share sheet. A seeker first sees what the entry will give away. */
export function AddToCalendar({ kind, id }: { kind: 'interview' | 'event'; id: string }) {
  const isSeeker = useSide() === 'seeker';
  const [save, { isLoading }] = {
    interview: useInterviewCalendarMutation(),
    event: useEventCalendarMutation(),
  }[kind];
  const [asking, setAsking] = useState(false);
  const [details, setDetails] = useState(!isSeeker);
  const download = { needsConnection: true, allowed: 'whileDeleting', busy: isLoading } as const;

  async function add() {
    if (!(await save({ id, details })).error) setAsking(false);
  }
  return (
    <>
      <Button
        {...download}
        compact
        variant="secondary"
        icon="calendar-outline"
        label={texts.add}
        onPress={isSeeker ? () => setAsking(true) : add}
      />
      <Sheet
        visible={asking}
        title={texts.add}
        onClose={() => setAsking(false)}
        footer={<Button {...download} label={texts.confirm} onPress={add} />}
      >
        {details ? (
          <Callout tone="warning" icon="eye" text={texts.detailed} />
        ) : (
          <Callout text={texts.discreet} />
        )}
        <SettingsGroup>
          <SettingsRow
            icon="business-outline"
            title={texts.details}
            checked={details}
            onPress={() => setDetails(!details)}
          />
        </SettingsGroup>
      </Sheet>
    </>
  );
}
