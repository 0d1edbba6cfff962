import { eventRefusal } from '@job-scouting/contract/event-rules';
import type { CompanyEvent } from '@job-scouting/contract/events';
import { skipToken } from '@reduxjs/toolkit/query';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/data/QueryView';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import { eventEditorTexts as texts } from '@/constants/texts/eventEditor';
import { eventTexts } from '@/constants/texts/events';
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
  // Kept here, since the form goes as soon as the app hears that its event has.
  const [removed, setRemoved] = useState(false);
  useEffect(() => {
    if (!removed) return;
    const beneath = navigation.getState().routes.at(-2);
    navigation.pop(beneath?.name === 'Event' ? 2 : 1);
  }, [navigation, removed]);

  if (!id) return <EventForm />;
  return (
    <QueryView query={query}>
      {(event) => <EventForm key={id} event={event} onRemoved={() => setRemoved(true)} />}
    </QueryView>
  );
}

function EventForm({ event, onRemoved }: { event?: CompanyEvent; onRemoved?: () => void }) {
  const navigation = useNavigation();
  const form = useSchemaForm(eventForm, draftOf(event), {
    draft: `event:${event?.id ?? 'new'}`,
    followsServer: !!event,
  });
  const [createEvent] = useCreateEventMutation();
  const [editEvent] = useEditEventMutation();
  const [publishEvent] = usePublishEventMutation();
  // The form stays open if more is typed during a save, and the next save must reach the same event.
  const [id, setId] = useState(event?.id);

  const save = (publish: boolean) =>
    form.submit(
      async (input, clientId) => {
        const saved = await (id ? editEvent({ ...input, id }) : createEvent({ ...input, clientId })).unwrap();
        setId(saved.id);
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
      {event && (
        <RemoveEventButton
          event={event}
          onDone={() => {
            form.discard();
            onRemoved?.();
          }}
        />
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}
