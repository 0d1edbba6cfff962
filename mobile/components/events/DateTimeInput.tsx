import type { Instant } from '@job-scouting/contract/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { SelectFace } from '@/components/form/SelectField';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { eventEditorTexts as texts } from '@/constants/texts/eventEditor';
import { useTheme } from '@/hooks/useTheme';
import { formatDate, formatTime } from '@/utils/dates';

export interface DateTimeInputProps {
  label: string;
  value: Instant;
  invalid?: boolean;
  /** Leaves out the time of day. */
  dateOnly?: boolean;
  onChange: (value: Instant) => void;
}

/** Android has no picker for both at once. */
const PARTS = [
  { mode: 'date', icon: 'calendar-outline', name: texts.dateOf, show: formatDate },
  { mode: 'time', icon: 'time-outline', name: texts.timeOf, show: formatTime },
] as const;

export function DateTimeInput({ label, value, invalid = false, dateOnly, onChange }: DateTimeInputProps) {
  const { dark } = useTheme();
  const picker = {
    value: new Date(value),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString()),
  };
  return (
    <Row wrap>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          mode={dateOnly ? 'date' : 'datetime'}
          accessibilityLabel={label}
          themeVariant={dark ? 'dark' : 'light'}
        />
      ) : (
        PARTS.slice(0, dateOnly ? 1 : 2).map(({ mode, icon, name, show }) => (
          <Touchable
            key={mode}
            aria-label={`${name(label)}, ${show(value)}`}
            onPress={() => DateTimePickerAndroid.open({ ...picker, mode, is24Hour: true })}
          >
            <SelectFace text={show(value)} placeholder={label} icon={icon} invalid={invalid} />
          </Touchable>
        ))
      )}
    </Row>
  );
}
