import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '@/constants/theme';
import { useWriteObstacle, type WriteException } from '@/hooks/useWriteObstacle';

export interface WriteProps {
  /** For a control that writes: it is disabled offline, while a deletion is pending and while suspended. */
  needsConnection?: boolean;
  /** The exception that the write's endpoint declares. */
  allowed?: WriteException;
}

export interface TouchableProps extends Omit<PressableProps, 'style'>, WriteProps {
  style?: StyleProp<ViewStyle>;
}

/** In a browser, Space presses only a plain button. People expect it of switches, radios and tabs too. */
function pressOnSpace({ role = 'button' }: TouchableProps) {
  if (Platform.OS !== 'web' || role === 'button') return undefined;
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== ' ') return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}

/** The base of every control: a button role, a thumb-sized target and a pressed state. */
export function Touchable({ style, needsConnection, allowed, ...props }: TouchableProps) {
  const obstacle = useWriteObstacle(allowed);
  const reason = needsConnection ? obstacle : undefined;
  const disabled = props.disabled || !!reason;
  return (
    <Pressable
      role="button"
      {...props}
      {...pressOnSpace(props)}
      accessibilityHint={reason ?? props.accessibilityHint}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
