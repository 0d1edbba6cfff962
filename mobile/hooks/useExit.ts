import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { BesideContext } from './useInView';

/** Takes a way out of this screen, and runs it once the screen is in front and not `busy`, so that it closes no other. */
export function useExit(busy: boolean) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const beside = useContext(BesideContext);
  const [exit, setExit] = useState<{ run: () => void }>();
  const taken = useRef(exit);
  useEffect(() => {
    // Asked again, since a Back that was waiting may just have been let through.
    if (busy || taken.current === exit || !(beside || navigation.isFocused())) return;
    taken.current = exit;
    exit?.run();
  }, [beside, busy, exit, focused, navigation]);
  return (run: () => void) => setExit({ run });
}
