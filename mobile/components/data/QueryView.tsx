import type { ReactNode } from 'react';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { commonTexts } from '@/constants/texts/common';
import { useOnline } from '@/hooks/useOnline';
import { errorText, isGone } from '@/utils/apiError';

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** What was loaded, unless the server has since said that it is no longer ours to see. */
export function shownData<Data>(query: QueryState<Data>): Data | undefined {
  return isGone(query.error) ? undefined : query.currentData;
}

/** Stands in for data that has not come: a spinner, or the reason with a retry. */
export function Missing({ query }: { query: QueryState<unknown> }) {
  const online = useOnline();
  const action = { label: commonTexts.retry, onPress: query.refetch };
  if (isGone(query.error)) {
    return <EmptyState icon="eye-off-outline" title={commonTexts.goneTitle} text={commonTexts.gone} />;
  }
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={commonTexts.unreachableTitle}
        text={commonTexts.unreachable}
        action={action}
      />
    );
  }
  if (query.isFetching || !query.error) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={commonTexts.failedTitle}
      text={errorText(query.error)}
      action={action}
    />
  );
}

/** Draws one query's data, or its loading, failed, gone or offline state. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}) {
  const data = shownData(query);
  return data === undefined ? <Missing query={query} /> : children(data);
}
