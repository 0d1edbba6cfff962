import { useSelector } from 'react-redux';
import { accountApi } from '../api/account';
import { problemText } from '../api/base';
import { Button } from '../components/Button';
import { CenteredPage } from '../components/CenteredPage';
import { selectDialog } from '../dialogs/state';
import { selectEnded } from '../session/session';
import { startSignIn } from '../session/sign-in';

export function SignIn({ problem }: { problem?: string }) {
  const providers = accountApi.useProvidersQuery();
  const lastProblem = useSelector(selectEnded) ? 'Your session has ended. Sign in again.' : problem;
  const shownProblem = providers.error ? problemText(providers.error) : lastProblem;
  const unfinished = useSelector(selectDialog);

  // Browsers give the hashing that sign-in needs only to such pages.
  if (!isSecureContext) {
    return (
      <CenteredPage title="Back office">
        <p role="alert">Open the back office over https, or on the computer that runs the server.</p>
      </CenteredPage>
    );
  }
  return (
    <CenteredPage title="Back office">
      <p>Sign in with your operator account.</p>
      {shownProblem && <p role="alert">{shownProblem}</p>}
      {unfinished && <p>What you were doing is kept, and opens again afterwards.</p>}
      {providers.error && <Button onClick={providers.refetch}>Try again</Button>}
      {providers.data?.items.map(({ id, name }) => (
        <Button key={id} look="main" onClick={() => startSignIn(id)}>
          Continue with {name}
        </Button>
      ))}
    </CenteredPage>
  );
}
