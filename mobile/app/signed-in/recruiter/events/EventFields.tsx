import { EVENT_KINDS, EVENT_MODES, type EventInput, type EventValues } from '@job-scouting/contract/events';
import { LIMITS } from '@job-scouting/contract/limits';
import { shift, type Instant } from '@job-scouting/contract/time';
import { useController, type Control } from 'react-hook-form';
import { DateTimeInput } from '@/components/events/DateTimeInput';
import { Field, FormSection } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { eventEditorTexts as texts } from '@/constants/texts/eventEditor';
import { eventTexts } from '@/constants/texts/events';
import { useField } from '@/hooks/useField';
import { deviceZone } from '@/utils/timeZone';

const KINDS = EVENT_KINDS.map((id) => ({ id, label: eventTexts.kinds[id] }));
const MODES = EVENT_MODES.map((id) => ({ id, label: eventTexts.modes[id] }));

interface Props {
  control: Control<EventInput, unknown, EventValues>;
}

export function EventFields({ control }: Props) {
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: mode } = useController({ control, name: 'mode' });
  return (
    <>
      <FormSection title={texts.what}>
        <TextField control={control} name="title" label={texts.title} limit={LIMITS.title} />
        <Field label={texts.kind}>
          <SegmentedTabs tabs={KINDS} value={kind.value} onChange={kind.onChange} />
        </Field>
        <TextField
          control={control}
          name="description"
          label={texts.description}
          limit={LIMITS.description}
          multiline
        />
      </FormSection>
      <TimeFields control={control} />
      <FormSection title={texts.where}>
        <Field label={texts.mode}>
          <SegmentedTabs tabs={MODES} value={mode.value} onChange={mode.onChange} />
        </Field>
        {mode.value === 'online' ? (
          <TextField
            key="link"
            control={control}
            name="onlineUrl"
            label={texts.onlineUrl}
            hint={texts.onlineUrlHint}
            inputMode="url"
          />
        ) : (
          <TextField key="place" control={control} name="place" label={texts.place} />
        )}
        <TextField control={control} name="capacity" label={texts.capacity} inputMode="numeric" />
      </FormSection>
    </>
  );
}

function TimeFields({ control }: Props) {
  const { field: start, fieldState: startState } = useField({
    control,
    name: 'startsAt',
    label: texts.startsAt,
  });
  const { field: end, fieldState: endState } = useField({ control, name: 'endsAt', label: texts.endsAt });
  // The event keeps its length.
  const moveStart = (instant: Instant) => {
    start.onChange(instant);
    end.onChange(shift(instant, Date.parse(end.value) - Date.parse(start.value)));
  };
  return (
    <FormSection title={texts.when}>
      <Field label={texts.startsAt} error={startState.error?.message}>
        <DateTimeInput
          label={texts.startsAt}
          value={start.value}
          invalid={startState.invalid}
          onChange={moveStart}
        />
      </Field>
      <Field label={texts.endsAt} error={endState.error?.message} hint={texts.zone(deviceZone())}>
        <DateTimeInput
          label={texts.endsAt}
          value={end.value}
          invalid={endState.invalid}
          onChange={end.onChange}
        />
      </Field>
    </FormSection>
  );
}
