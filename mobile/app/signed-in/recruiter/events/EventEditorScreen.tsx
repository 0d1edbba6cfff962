import { eventRefusal } from '@job-scouting/contract/event-rules';
import type { CompanyEvent } from '@job-scouting/contract/events';
import { skipToken } from '@reduxjs/toolkit/query';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { popPast } from '@/app/navigation/popPast';
import type { ScreenProps } from '@/app/navigation/routes';
import { Missing, shownData } from '@/components/data/QueryView';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import { eventEditorTexts as texts } from '@/constants/texts/eventEditor';
import { eventTexts } from '@/constants/texts/events';
import { useLastKnown } from '@/hooks/useLastKnown';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  useEventQuery,
  usePublishEventMutation,
  useCreateEventMutation,
  useEditEventMutation,
} from '@/store/api/events';
import { now } from '@/utils/dates';
import { draftOf, eventForm } from './eventDraft';
import { EventFields } from './EventFields';
import { RemoveEventButton } from './RemoveEventButton';

export default function EventEditorScreen({ route, navigation }: ScreenProps<'EventEditor'>) {
  const id = route.params?.id;
  const query = useEventQuery(id ?? skipToken);
  useLayoutEffect(
    () => navigation.setOptions({ title: id ? texts.editTitle : eventTexts.create }),
    [id, navigation],
  );
  const stored = shownData(query);
  const event = useLastKnown(stored);
  if (id && !event) return <Missing query={query} />;
  return (
    <EventForm event={event} isDeleted={!!id && !stored} onRemoved={() => popPast(navigation, 'Event')} />
  );
}

interface Props {
  event: CompanyEvent | undefined;
  isDeleted: boolean;
  onRemoved: () => void;
}

function EventForm({ event, isDeleted, onRemoved }: Props) {
  const navigation = useNavigation();
  const form = useSchemaForm(eventForm, draftOf(event), {
    draft: `event:${event?.id ?? 'new'}`,
    followsServer: !!event,
  });
  const [createEvent] = useCreateEventMutation();
  const [editEvent] = useEditEventMutation();
  const [publishEvent] = usePublishEventMutation();
  // The form stays open if more is typed during a save, and the next save must reach the same event.
  const [createdId, setCreatedId] = useState<string>();
  const id = createdId ?? (isDeleted ? undefined : event?.id);

  const save = (publish: boolean) =>
    form.submit(
      async (input, clientId) => {
        const saved = await (id ? editEvent({ ...input, id }) : createEvent({ ...input, clientId })).unwrap();
        if (!id) setCreatedId(saved.id);
        if (publish) await publishEvent(saved.id).unwrap();
      },
      { toast: publish ? texts.published : texts.saved, leave: () => navigation.goBack() },
    );

  if (event && eventRefusal(event, now())) {
    return <EmptyState icon="calendar-outline" title={texts.lockedTitle} text={texts.locked} />;
  }
  const isDraft = event?.status !== 'published';
  return (
    <Screen
      action={
        <Button
          label={isDraft ? texts.publish : texts.save}
          busy={form.saving}
          needsConnection
          onPress={save(isDraft)}
        />
      }
    >
      {isDeleted && <Callout tone="warning" icon="trash" text={texts.deleted} />}
      {event?.bookedCount ? <Callout icon="notifications" text={texts.guestsAreTold} /> : null}
      <EventFields control={form.control} />
      {isDraft && (
        <Button
          label={texts.saveDraft}
          variant="secondary"
          disabled={form.saving}
          needsConnection
          onPress={save(false)}
        />
      )}
      {event && !isDeleted && <RemoveEventButton event={event} onDone={() => form.abandon(onRemoved)} />}
      <LeaveGuard form={form} />
    </Screen>
  );
}
