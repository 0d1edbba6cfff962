import { useEffect } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Loading } from '@/components/ui/EmptyState';
import { finishSignIn } from '@/store/finishSignIn';
import { useAppDispatch } from '@/store/hooks';

/** Where the provider's page leads back to. A session replaces this screen; a failure returns to Welcome. */
export default function SignInReturnScreen({ route, navigation }: ScreenProps<'SignInReturn'>) {
  const dispatch = useAppDispatch();
  const { code, state, error } = route.params ?? {};
  useEffect(() => {
    void dispatch(finishSignIn({ code, state, error })).then((params) => {
      if (params) navigation.reset({ routes: [{ name: 'Welcome', params }] });
    });
  }, [dispatch, navigation, code, state, error]);
  return <Loading />;
}
