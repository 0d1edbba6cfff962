import { useSelector } from 'react-redux';
import { accountApi } from './api/account';
import { problemText } from './api/base';
import { Button } from './components/Button';
import { CenteredPage } from './components/CenteredPage';
import { SignOutButton } from './components/SignOutButton';
import { Layout } from './Layout';
import { SignIn } from './pages/SignIn';
import { selectToken } from './session/session';

/** Lets operators in, and tells everyone else what to do. */
export function App({ signInProblem }: { signInProblem?: string }) {
  const token = useSelector(selectToken);
  const me = accountApi.useMeQuery(undefined, { skip: !token });

  if (!token) return <SignIn problem={signInProblem} />;
  if (me.data?.role === 'operator') return <Layout />;
  if (me.data) {
    return (
      <CenteredPage title="This account is not an operator">
        <p>
          The back office is for staff. Job seekers and recruiters use <a href="/app/">the app</a>.
        </p>
        {me.data.role ? (
          <p>If you are staff, sign in with an account that has no role in the app.</p>
        ) : (
          <>
            <p>If you are staff, ask whoever runs the server to run this, then load the page again:</p>
            <code>job-scouting operator grant {me.data.id}</code>
          </>
        )}
        <SignOutButton />
      </CenteredPage>
    );
  }
  if (!me.error) return <p className="empty">Loading…</p>;
  return (
    <CenteredPage title="The back office could not open">
      <p role="alert">{problemText(me.error)}</p>
      <Button look="main" onClick={me.refetch}>
        Try again
      </Button>
    </CenteredPage>
  );
}
