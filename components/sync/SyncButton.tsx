import {useNavigation} from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../ServicesContext';
import {IconButton} from '../ui/IconButton';
import {useUnsentCount} from './useUnsentCount';

/** The header action that opens the Sync queue. */
export function SyncButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const count = useUnsentCount();
  const onlineIcon = count > 0 ? CloudUpload : CloudCheck;
  return (
    <IconButton
      variant="bar"
      icon={isOnline ? onlineIcon : CloudOff}
      label={count > 0 ? t('sync.titleWithCount', {count}) : t('sync.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}
