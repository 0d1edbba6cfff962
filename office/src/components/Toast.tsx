import { SECOND } from '@job-scouting/contract/time';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { toastShown, selectToast } from '../toast';

export function Toast() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast.text) return;
    const timer = setTimeout(() => dispatch(toastShown('')), 6 * SECOND);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return <div role="status">{toast.text && <p className="toast">{toast.text}</p>}</div>;
}
