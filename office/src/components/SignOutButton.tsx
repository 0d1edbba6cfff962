import { useDispatch } from 'react-redux';
import { accountApi } from '../api/account';
import { signedOut } from '../session/session';
import { Button } from './Button';

export function SignOutButton() {
  const dispatch = useDispatch();
  const [revoke, { isLoading }] = accountApi.useSignOutMutation();
  // The token is forgotten here even when the server cannot be told.
  const signOut = () => revoke().then(() => dispatch(signedOut()));
  return (
    <Button icon="log-out-outline" busy={isLoading} onClick={signOut}>
      Sign out
    </Button>
  );
}
