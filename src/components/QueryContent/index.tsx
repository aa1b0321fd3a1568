import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../design-system';
import { LoadFailedState } from './LoadFailedState';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children?: (data: Data) => ReactElement;
}

/** Shows the loading or failed state of a query, and the children once it has succeeded. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) {
    return <LoadingState label={t('common.loading')} />;
  }
  if (query.isError) {
    return <LoadFailedState onRetry={() => void query.refetch()} />;
  }
  return children?.(query.data);
}
