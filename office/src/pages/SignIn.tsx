import { accountApi } from '../api/account';
import { problemText } from '../api/base';
import { Button } from '../components/Button';
import { CenteredPage } from '../components/CenteredPage';
import { startSignIn } from '../session/sign-in';

export function SignIn({ problem }: { problem?: string }) {
  const providers = accountApi.useProvidersQuery();
  const shownProblem = providers.error ? problemText(providers.error) : problem;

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
      {providers.error && <Button onClick={providers.refetch}>Try again</Button>}
      {providers.data?.items.map(({ id, name }) => (
        <Button key={id} look="main" onClick={() => startSignIn(id)}>
          Continue with {name}
        </Button>
      ))}
    </CenteredPage>
  );
}
