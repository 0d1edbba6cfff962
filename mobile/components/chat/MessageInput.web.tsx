import type { TextStyle } from 'react-native';
import { Input } from '@/components/form/Input';
import type { MessageInputProps } from './MessageInput';

/** Safari ends the composition before it reports the Enter that confirmed it, and marks the key this way. */
const IME_KEY_CODE = 229;
const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

/** In a browser, Enter sends and Shift+Enter starts a new line. */
export function MessageInput({ onSend, style, ...props }: MessageInputProps) {
  return (
    <Input
      {...props}
      multiline
      numberOfLines={1}
      style={[style, GROWS_WITH_TEXT]}
      onKeyPress={(event) => {
        const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
        if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
        event.preventDefault();
        onSend();
      }}
    />
  );
}
