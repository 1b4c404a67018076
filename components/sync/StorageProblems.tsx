import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {QueueState} from '../../services/sync/queue';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {Notice} from '../ui/Notice';
import {RecoveryActions} from './RecoveryActions';

type Props = Pick<QueueState, 'hasLoadFailed' | 'unreadableIds'>;

export function StorageProblems({hasLoadFailed, unreadableIds}: Props) {
  const {t} = useTranslation();
  return (
    <>
      {hasLoadFailed && (
        <View style={styles.notice}>
          <Notice
            tone="failed"
            icon={TriangleAlert}
            title={t('sync.loadFailedTitle')}
            message={t('sync.loadFailed')}
          />
        </View>
      )}
      {unreadableIds.map(weldId => (
        <RecoveryActions
          key={weldId}
          weldId={weldId}
          title={t('sync.unreadableTitle')}
          remedy={t('sync.unreadable')}
          deleteTitle={t('sync.deleteUnreadableTitle')}
          deleteMessage={t('sync.deleteMessage')}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: PAGE_MARGIN, marginTop: PAGE_MARGIN},
});
