import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';

import type {SyncState} from '../../models/syncQueue';
import {Badge} from '../ui/Badge';
import {useUnsentCount} from './useUnsentCount';

export const SYNC_STATE_APPEARANCE = {
  local: {icon: Smartphone, tone: 'warning'},
  uploading: {icon: CloudUpload, tone: 'accent'},
  error: {icon: CloudAlert, tone: 'failed'},
  synced: {icon: CloudCheck, tone: 'ok'},
} as const;

export function WeldSyncBadge({syncState}: {syncState: SyncState}) {
  const {t} = useTranslation();
  return (
    <Badge
      {...SYNC_STATE_APPEARANCE[syncState]}
      label={t(`sync.states.${syncState}`)}
    />
  );
}

/** Whether this phone has sent everything of a project. */
export function SyncBadge({projectId}: {projectId: string}) {
  const {t} = useTranslation();
  const count = useUnsentCount(projectId);
  return count === 0 ? (
    <WeldSyncBadge syncState="synced" />
  ) : (
    <Badge
      icon={CloudUpload}
      tone="warning"
      label={t('sync.toSend', {count})}
    />
  );
}
