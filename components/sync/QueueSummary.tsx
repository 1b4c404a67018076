import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {getUnsentItems, type QueueEntry} from '../../models/syncQueue';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {useFormat} from '../../translation/useFormat';
import {useUserServices} from '../ServicesContext';
import {Card} from '../ui/Card';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_MEGABYTES = 0.1;

export function QueueSummary({entries}: {entries: QueueEntry[]}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {photoProgress, sentItemCount} = useStore(
    useUserServices().sync.activity,
  );

  const items = entries.flatMap(getUnsentItems);
  const isSending =
    sentItemCount > 0 || items.some(({upload}) => upload.state === 'uploading');
  const totalCount = sentItemCount + items.length;
  const partialCount = Object.values(photoProgress).reduce(
    (sum, fraction) => sum + fraction,
    0,
  );
  const remainingBytes = items.reduce(
    (sum, {id, photo}) =>
      sum + (photo?.byteCount ?? 0) * (1 - (photoProgress[id] ?? 0)),
    0,
  );
  const megabytes = Math.max(
    MIN_SHOWN_MEGABYTES,
    remainingBytes / BYTES_PER_MEGABYTE,
  );
  const title = isSending
    ? t('sync.sendingCount', {
        position: Math.min(sentItemCount + 1, totalCount),
        total: totalCount,
      })
    : t('sync.weldsToSend', {count: entries.length});

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <Text variant="detail" color="secondary">
          {t('sync.megabytesLeft', {megabytes: formatNumber(megabytes)})}
        </Text>
      </View>
      {isSending && (
        <ProgressBar
          label={title}
          fraction={(sentItemCount + partialCount) / totalCount}
        />
      )}
      <Text variant="detail" color="secondary">
        {t('sync.safe')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, marginHorizontal: PAGE_MARGIN, marginTop: PAGE_MARGIN},
  title: {flexShrink: 1},
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
