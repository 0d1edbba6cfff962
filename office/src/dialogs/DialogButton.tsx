import { useDispatch } from 'react-redux';
import { Button, type ButtonProps } from '../components/Button';
import { dialogOpened, type OpenDialog } from './state';

interface Props extends Pick<ButtonProps, 'look' | 'icon'> {
  label: string;
  /** What it acts on. It tells the rows' buttons apart for a screen reader. */
  on?: string;
  opens: OpenDialog;
}

export function DialogButton({ label, on, opens, ...look }: Props) {
  const dispatch = useDispatch();
  return (
    <Button {...look} aria-label={on && `${label} ${on}`} onClick={() => dispatch(dialogOpened(opens))}>
      {label}
    </Button>
  );
}
