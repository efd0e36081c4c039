import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

type Props<Data> = {
  query: { data: Data | null | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading, error and not-found (null) states, or `children` with its data. */
export function QueryContent<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  if (query.data === null) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('common.states.notFoundTitle')}
        message={t('common.states.notFoundMessage')}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.states.loadFailedTitle')}
      message={t('common.states.loadFailedMessage')}
      action={{ label: t('common.actions.retry'), onPress: query.refetch }}
    />
  );
}
