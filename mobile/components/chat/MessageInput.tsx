import { Input, type InputProps } from '@/components/form/Input';

export interface MessageInputProps extends InputProps {
  /** For a browser's Enter key. */
  onSend: () => void;
}

/** On a phone, Return starts a new line and only the button sends. */
export function MessageInput({ onSend, ...props }: MessageInputProps) {
  return <Input {...props} multiline submitBehavior="newline" />;
}
