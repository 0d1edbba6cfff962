import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Room that the content leaves for the home bar, and that the keyboard may cover. */
  spare: number;
}

/** Shrinks its content to the room above the keyboard, wherever the header and banner have put it. */
export function KeyboardSpace({ children, spare }: Props) {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={{ flex: 1 }}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top - spare} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
