import { commonTexts } from '@/constants/texts/common';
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
  return (
    <Sheet
      {...sheet}
      footer={
        <>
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
