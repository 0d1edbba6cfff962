import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useUser } from '@/hooks/useUser';
import { audienceOf } from '../navigation/audience';
import { takeKeptLink } from '../navigation/keptLink';
import { actionFor } from '../navigation/linking';

/** Opens the link that came before sign-in, if this role has such a screen. */
export function useKeptLink() {
  const navigation = useNavigation();
  const audience = audienceOf(useUser());
  useEffect(() => {
    void takeKeptLink().then((path) => {
      const action = path && actionFor(audience, path);
      if (action) navigation.dispatch(action);
    });
  }, [audience, navigation]);
}
