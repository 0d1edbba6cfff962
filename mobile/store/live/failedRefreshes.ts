import { createSlice } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

const initialState = { onScreen: 0, retries: 0 };

/** Joins the queries that show old data after a failure to the one banner that says so. */
export const failedRefreshesSlice = createSlice({
  name: 'failedRefreshes',
  initialState,
  reducers: {
    failureShown: (state) => void state.onScreen++,
    failureGone: (state) => void state.onScreen--,
    retryAsked: (state) => void state.retries++,
  },
  selectors: { selectRetries: (state) => state.retries },
});

const { failureShown, failureGone } = failedRefreshesSlice.actions;
export const { retryAsked } = failedRefreshesSlice.actions;

/** Keeps the banner up while `failed`, and answers its Retry. */
export function useFailedRefresh(failed: boolean, retry: () => void) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!failed) return;
    dispatch(failureShown());
    return () => void dispatch(failureGone());
  }, [dispatch, failed]);

  const retries = useSelector(failedRefreshesSlice.selectors.selectRetries);
  const answered = useRef(retries);
  useEffect(() => {
    if (failed && answered.current !== retries) retry();
    answered.current = retries;
  }, [failed, retries, retry]);
}
