import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { useInputStyles } from './Field';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box that is not tied to a form. */
export function Input({ invalid, style, onFocus, onBlur, ...props }: InputProps) {
  const styles = useInputStyles();
  const colors = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      aria-invalid={invalid}
      {...props}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}
