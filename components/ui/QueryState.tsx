import type {FetchStatus} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ApiError} from '../../services/api/ApiError';
import {useErrorText} from '../../translation/useErrorText';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {SkeletonRows} from './SkeletonRows';

type Props = {
  query: {
    error: Error | null;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
};

/** Stands in for a query that has no data: loading, offline, not allowed or failed. */
export function QueryState({query, skeleton = <SkeletonRows />}: Props) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();

  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error === null || query.fetchStatus === 'fetching') {
    return skeleton;
  }
  if (query.error instanceof ApiError && query.error.status === 403) {
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('common.noAccessTitle')}
        message={getErrorText(query.error)}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="failed"
      title={t('common.loadFailedTitle')}
      message={getErrorText(query.error)}
    >
      <Button
        icon={RefreshCw}
        label={t('common.tryAgain')}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
