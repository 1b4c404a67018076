import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getUnsentItems,
  type QueueEntry,
  type QueueItem,
} from '../../models/syncQueue';
import {useIsOnline, useUserServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {ListRow} from '../ui/ListRow';
import {useComponentName} from '../welds/useComponentName';
import {WeldTile} from '../welds/WeldTile';
import {getRejectionKind} from './failureKinds';
import {QueuedPhotoTile} from './QueuedPhotoTile';
import {QueueItemStatus} from './QueueItemStatus';
import {RecoveryActions} from './RecoveryActions';

function QueueItemRow({item}: {item: QueueItem}) {
  const {t} = useTranslation();
  const {sync} = useUserServices();
  const isOnline = useIsOnline();
  const getComponentName = useComponentName();
  const {entry, photo, upload} = item;
  const weldNo = entry.input.unitWeldNo;
  const photoNo = photo && entry.photos.indexOf(photo) + 1;
  const canRetry =
    isOnline &&
    upload.state !== 'uploading' &&
    entry.upload.state !== 'uploading';

  return (
    <ListRow
      leading={
        photo ? (
          <QueuedPhotoTile photo={photo} />
        ) : (
          <WeldTile weld={entry.input} />
        )
      }
      title={
        photo
          ? t('sync.photoTitle', {photoNo, weldNo})
          : getComponentName(entry.input)
      }
      trailing={
        canRetry && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.retry')}
            aria-label={
              photo
                ? t('sync.retryPhoto', {photoNo, weldNo})
                : t('sync.retryWeld', {weldNo})
            }
            onPress={() => sync.retryWeld(entry.id)}
          />
        )
      }
    >
      <QueueItemStatus item={item} />
    </ListRow>
  );
}

/** The unsent record and photos of one weld, and the remedy if any was rejected. */
export const QueueEntryRows = memo(function Rows({entry}: {entry: QueueEntry}) {
  const {t} = useTranslation();
  const items = getUnsentItems(entry);
  const rejection = items
    .map(item => item.upload)
    .find(upload => upload.state === 'rejected');
  const weldNo = entry.input.unitWeldNo;

  return (
    <>
      {items.map(item => (
        <QueueItemRow key={item.id} item={item} />
      ))}
      {rejection && (
        <RecoveryActions
          weldId={entry.id}
          title={t('sync.rejectedTitle', {weldNo})}
          remedy={t(`sync.remedies.${getRejectionKind(rejection.code)}`)}
          deleteTitle={t('sync.deleteTitle', {weldNo})}
          deleteMessage={t(
            entry.serverWeld
              ? 'sync.deletePhotosMessage'
              : 'sync.deleteMessage',
          )}
        />
      )}
    </>
  );
});
