import { useState } from 'react';
import { DateTimeInput } from '@/components/events/DateTimeInput';
import { Field } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { FilterPill, PillFace } from '@/components/ui/Pills';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { eventTexts as texts } from '@/constants/texts/events';
import { formatDate, now } from '@/utils/dates';
import { oneDay, PRESETS, type Period } from './periods';

interface Props {
  value: Period | undefined;
  onChange: (period: Period | undefined) => void;
}

/** A pill that opens a sheet with the usual periods, and a picker for any one day. */
export function DateFilter({ value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const [day, setDay] = useState(now);
  const choose = (period: Period | undefined) => {
    onChange(period);
    setOpen(false);
  };
  return (
    <>
      <Touchable
        aria-label={value ? `${texts.date}: ${value.label}` : texts.date}
        onPress={() => setOpen(true)}
      >
        <PillFace label={value?.label ?? texts.date} active={!!value} trailingIcon="chevron-down" />
      </Touchable>
      <Sheet
        visible={open}
        title={texts.date}
        onClose={() => setOpen(false)}
        footer={<Button label={texts.showDay(formatDate(day))} onPress={() => choose(oneDay(day))} />}
      >
        <Row wrap style={{ rowGap: 0 }}>
          {[undefined, ...PRESETS].map((period) => {
            const label = period?.label ?? texts.anyDate;
            return (
              <FilterPill
                key={label}
                label={label}
                active={period === value}
                onPress={() => choose(period)}
              />
            );
          })}
        </Row>
        <Field label={texts.day}>
          <DateTimeInput dateOnly label={texts.day} value={day} onChange={setDay} />
        </Field>
      </Sheet>
    </>
  );
}
