import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import { useInputStyles } from '@/components/form/Field';
import { TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimeInputProps } from './DateTimeInput';

const DATE = { type: 'date', max: '2999-12-31', pattern: 'yyyy-MM-dd' };
const DATE_AND_TIME = { type: 'datetime-local', max: '2999-12-31T23:59', pattern: "yyyy-MM-dd'T'HH:mm" };

export function DateTimeInput({ label, value, invalid, dateOnly, onChange }: DateTimeInputProps) {
  const styles = useInputStyles();
  const colors = useTheme();
  const { type, max, pattern } = dateOnly ? DATE : DATE_AND_TIME;
  // A half-typed time is no instant yet. It stays here until it is one, or the field is left.
  const [typed, setTyped] = useState<string>();
  return (
    <View style={[styles.box, invalid && styles.invalid, { paddingVertical: 0 }]}>
      <input
        type={type}
        aria-label={label}
        aria-invalid={invalid}
        min={format(new Date(1971, 0), pattern)}
        max={max}
        value={typed ?? format(value, pattern)}
        onBlur={() => setTyped(undefined)}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.value && target.validity.valid) onChange(parseISO(target.value).toISOString());
        }}
        style={{
          flexGrow: 1,
          minWidth: 0,
          border: 0,
          background: 'none',
          font: `${TYPE.body.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
          color: colors.body,
          colorScheme: colors.dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
