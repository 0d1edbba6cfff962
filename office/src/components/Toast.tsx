import { SECOND } from '@job-scouting/contract/time';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { notified, selectNotice } from '../notice';

export function Toast() {
  const dispatch = useDispatch();
  const notice = useSelector(selectNotice);

  useEffect(() => {
    if (!notice.text) return;
    const timer = setTimeout(() => dispatch(notified('')), 6 * SECOND);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  return <div role="status">{notice.text && <p className="toast">{notice.text}</p>}</div>;
}
