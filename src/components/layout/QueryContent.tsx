import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { Column, StateMessage } from '@/components/common';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
    data: Data | undefined;
    refetch: () => Promise<unknown>;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data whenever it has any, and otherwise its offline, error or loading state. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <StateMessage
        icon="cloud-offline"
        color="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <StateMessage
        icon="alert-circle"
        color="negative"
        title={t('common.loadFailedTitle')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <Column gap="md" accessible aria-busy aria-label={t('common.loading')}>
      {skeleton}
    </Column>
  );
}
