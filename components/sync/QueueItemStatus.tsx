import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {QueueItem} from '../../models/syncQueue';
import {useFormat} from '../../translation/useFormat';
import {useDeviceTime} from '../hooks/useDeviceTime';
import {useIsOnline, useUserServices} from '../ServicesContext';
import {IconLine} from '../ui/ListRow';
import {Text} from '../ui/Text';
import {getFailureKind, getRejectionKind} from './failureKinds';

function StatusLine({text, isFailure}: {text: string; isFailure?: boolean}) {
  return isFailure ? (
    <IconLine isStrong icon={CircleAlert} color="failed" text={text} />
  ) : (
    <Text variant="detail" color="secondary">
      {text}
    </Text>
  );
}

function RetryCountdown({nextAttemptMs}: {nextAttemptMs: number}) {
  const {t} = useTranslation();
  const timeMs = useDeviceTime(1000);
  const seconds = Math.max(1, Math.ceil((nextAttemptMs - timeMs) / 1000));
  return (
    <StatusLine
      text={
        seconds < 60
          ? t('sync.nextTrySeconds', {seconds})
          : t('sync.nextTryMinutes', {minutes: Math.ceil(seconds / 60)})
      }
    />
  );
}

function SendingStatus({itemId}: {itemId: string}) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const fraction = useStore(
    useUserServices().sync.activity,
    ({photoProgress}) => photoProgress[itemId],
  );
  return (
    <StatusLine
      text={
        fraction === undefined
          ? t('sync.sending')
          : t('sync.sendingPercent', {
              percent: formatPercent(Math.floor(fraction * 100) / 100),
            })
      }
    />
  );
}

export function QueueItemStatus({item}: {item: QueueItem}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {entry, photo, upload} = item;

  switch (upload.state) {
    case 'uploading':
      return <SendingStatus itemId={item.id} />;
    case 'rejected':
      return (
        <StatusLine
          isFailure
          text={t(`sync.reasons.${getRejectionKind(upload.code)}`)}
        />
      );
    case 'error':
      return (
        <>
          <StatusLine
            isFailure
            text={t(`sync.failures.${getFailureKind(upload.code)}`)}
          />
          <RetryCountdown nextAttemptMs={upload.nextAttemptMs} />
        </>
      );
    default:
      if (photo && entry.upload.state !== 'synced') {
        return <StatusLine text={t('sync.waitingForWeld')} />;
      }
      return (
        <StatusLine
          text={t(isOnline ? 'sync.waiting' : 'sync.waitingForNetwork')}
        />
      );
  }
}
