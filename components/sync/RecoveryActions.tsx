import {useMutation} from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {useUserServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Dialog} from '../ui/Dialog';
import {InlineError} from '../ui/InlineError';
import {Text} from '../ui/Text';

type Props = {
  weldId: string;
  title: string;
  remedy: string;
  deleteTitle: string;
  deleteMessage: string;
};

/** For a weld that will not upload by itself: what to do, share, and delete. */
export function RecoveryActions({
  weldId,
  title,
  remedy,
  deleteTitle,
  deleteMessage,
}: Props) {
  const {t} = useTranslation();
  const {sync} = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const share = useMutation({mutationFn: () => sync.shareWeld(weldId)});
  const discard = useMutation({mutationFn: () => sync.discardWeld(weldId)});

  return (
    <Card tone="failed" style={styles.card}>
      <Text variant="strong">{title}</Text>
      <Text variant="detail">{remedy}</Text>
      {share.isError && <InlineError message={t('sync.shareFailed')} />}
      <View style={styles.actions}>
        <Button
          isCompact
          variant="onCard"
          icon={Share2}
          label={t('sync.share')}
          isBusy={share.isPending}
          onPress={() => share.mutate()}
          style={styles.action}
        />
        <Button
          isCompact
          variant="onCard"
          icon={Trash2}
          label={t('sync.delete')}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
      </View>
      {isConfirming && (
        <Dialog
          isDestructive
          title={deleteTitle}
          message={deleteMessage}
          error={discard.isError ? t('sync.deleteFailed') : undefined}
          confirmLabel={t('sync.confirmDelete')}
          cancelLabel={t('sync.keep')}
          isBusy={discard.isPending}
          onConfirm={() => discard.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, marginHorizontal: PAGE_MARGIN, marginTop: 12, marginBottom: 4},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8},
  action: {flexGrow: 1},
});
