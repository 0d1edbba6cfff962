import type { InterviewInput, InterviewValues } from '@job-scouting/contract/interviews';
import { LIMITS } from '@job-scouting/contract/limits';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateTimeInput } from '@/components/events/DateTimeInput';
import { Field, messageOf } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { proposalTexts as texts } from '@/constants/texts/candidates';
import { commonTexts } from '@/constants/texts/common';
import { SPACE } from '@/constants/theme';
import { useField } from '@/hooks/useField';
import { now } from '@/utils/dates';
import { formatZone } from '@/utils/timeZone';

export function SlotsField({ control }: { control: Control<InterviewInput, unknown, InterviewValues> }) {
  const {
    field: { value: slots, onChange },
    fieldState: { error },
  } = useField({ control, name: 'slots', label: texts.times });
  const add = () => onChange([...slots, addBusinessDays(slots.at(-1) ?? now(), 1).toISOString()]);
  return (
    <Field label={texts.times} hint={texts.timesHint(formatZone(slots))} error={messageOf(error)}>
      <Column>
        {slots.map((slot, index) => (
          <Row key={index} wrap style={slots.length > 1 && styles.removable}>
            <Column style={styles.time}>
              <DateTimeInput
                label={texts.time(index + 1)}
                value={slot}
                invalid={!!error && slot <= now()}
                onChange={(time) => onChange(slots.map((each, at) => (at === index ? time : each)))}
              />
            </Column>
            {slots.length > 1 && (
              <IconButton
                icon="close"
                color="secondary"
                label={commonTexts.remove(texts.time(index + 1))}
                onPress={() => onChange(slots.filter((_, at) => at !== index))}
              />
            )}
          </Row>
        ))}
      </Column>
      {slots.length < LIMITS.interviewSlots && (
        <Row>
          <Button compact variant="link" icon="add" label={texts.addTime} onPress={add} />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The cross lies in the card's padding, or a small phone would have no room for it.
  removable: { justifyContent: 'flex-end', gap: 0, marginRight: -SPACE.md },
  // Any narrower, and a browser cuts off AM or PM.
  time: { flexBasis: 220, flexGrow: 1 },
});
