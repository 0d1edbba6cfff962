import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';
import { useInputStyles } from '@/components/form/Field';
import { TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ label, value, invalid, onChange }: DateTimeInputProps) {
  const styles = useInputStyles();
  const colors = useTheme();
  // A half-typed time is no instant yet. It stays here until it is one, or the field is left.
  const [typed, setTyped] = useState<string>();
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <input
        type="datetime-local"
        aria-label={label}
        aria-invalid={invalid}
        max="2999-12-31T23:59"
        value={typed ?? format(value, "yyyy-MM-dd'T'HH:mm")}
        onBlur={() => setTyped(undefined)}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.value && target.validity.valid) onChange(new Date(target.value).toISOString());
        }}
        style={{
          flexGrow: 1,
          border: 0,
          background: 'none',
          font: `${TYPE.body.fontSize}px system-ui`,
          color: colors.body,
          colorScheme: colors.dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
