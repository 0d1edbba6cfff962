import { commonTexts } from '@/constants/texts/common';
import { useWriteObstacle } from '@/hooks/useWriteObstacle';
import { Button, type ButtonProps } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Omit<SheetProps, 'footer'> {
  text?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
}

/** Asks before something that is hard to undo. */
export function ConfirmSheet({ text, confirm, cancelLabel = commonTexts.cancel, children, ...sheet }: Props) {
  // The sheet may cover the banner that would say so.
  const obstacle = useWriteObstacle(confirm.allowed);
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {confirm.needsConnection && obstacle ? (
            <Text variant="caption" centered>
              {obstacle}
            </Text>
          ) : null}
          <Button {...confirm} />
          <Button variant="secondary" label={cancelLabel} onPress={sheet.onClose} />
        </>
      }
    >
      {text ? <Text>{text}</Text> : null}
      {children}
    </Sheet>
  );
}
