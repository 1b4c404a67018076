import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../ServicesContext';
import {Notice} from '../ui/Notice';
import {useUnsentCount} from './useUnsentCount';

/** A strip for the top of a screen. It renders nothing while the phone is online. */
export function OfflineNotice() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const hasUnsentWelds = useUnsentCount() > 0;
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      isStrip
      tone="warning"
      icon={CloudOff}
      message={t(hasUnsentWelds ? 'sync.offlineWithUnsent' : 'sync.offline')}
    />
  );
}
