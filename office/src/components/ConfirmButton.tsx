import { type ReactNode, useState } from 'react';
import { useDispatch } from 'react-redux';
import { type Problem, problemText } from '../api/base';
import { toastShown } from '../toast';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';

interface Props {
  verb: string;
  /** What the verb acts on. It tells the rows' buttons apart for a screen reader. */
  subject: string;
  look: ButtonProps['look'];
  /** What follows from confirming. */
  children: ReactNode;
  act: () => Promise<{ error?: Problem }>;
  done: string;
}

/** A row's action, behind a question: rows move up afterwards, so a second click would hit another one. */
export function ConfirmButton(props: Props) {
  // The question keeps the row as it was pressed, so a refresh cannot change what is being confirmed.
  const [asked, setAsked] = useState<Props>();
  const { verb, subject, look } = props;
  return (
    <>
      <Button
        look={look === 'main' ? look : 'plain'}
        aria-label={`${verb} ${subject}`}
        onClick={() => setAsked(props)}
      >
        {verb}
      </Button>
      {asked && <Question {...asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}

function Question({ verb, subject, look, children, act, done, onClose }: Props & { onClose: () => void }) {
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();

  async function confirm() {
    setBusy(true);
    const { error } = await act();
    setBusy(false);
    setProblem(error);
    if (error) return;
    dispatch(toastShown(done));
    onClose();
  }

  return (
    <Dialog
      title={`${verb} ${subject}?`}
      onClose={onClose}
      actions={
        <Button look={look} busy={busy} onClick={confirm}>
          {verb}
        </Button>
      }
    >
      {children}
      {problem && <p role="alert">{problemText(problem)}</p>}
    </Dialog>
  );
}
