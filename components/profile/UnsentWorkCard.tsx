import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Dialog} from '../ui/Dialog';
import {Text} from '../ui/Text';
import {useUnsentWork} from './useUnsentWork';

/** Offers the two ways to clear unsent work before a deletion request. */
export function UnsentWorkCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {weldCount, discardAll} = useUnsentWork();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useMutation({mutationFn: discardAll});
  return (
    <Card tone="warning" style={styles.card}>
      <Text variant="strong">{t('sync.unsentWelds', {count: weldCount})}</Text>
      <Text variant="detail" style={styles.message}>
        {t('deletion.unsentMessage')}
      </Text>
      <Button
        isCompact
        label={t('deletion.openQueue')}
        onPress={() => navigation.navigate('SyncQueue')}
      />
      <Button
        isCompact
        variant="onCard"
        label={t('deletion.discardUnsent')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('deletion.discardTitle')}
          message={t('deletion.discardMessage')}
          error={discard.isError ? t('errors.unknown') : undefined}
          confirmLabel={t('common.discard')}
          isBusy={discard.isPending}
          onConfirm={() => discard.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  message: {marginTop: -6, marginBottom: 4},
});
