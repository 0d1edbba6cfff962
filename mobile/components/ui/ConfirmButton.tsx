import { useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmWriteSheet, type ConfirmedWrite } from './ConfirmWriteSheet';

/** A button that asks before a write that cannot be undone. */
export function ConfirmButton({
  texts,
  act,
  onDone,
  ...button
}: ConfirmedWrite & Omit<ButtonProps, 'onPress'>) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="dangerOutline" needsConnection {...button} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmWriteSheet
          {...{ texts, act, onDone }}
          allowed={button.allowed}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
