import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';

import {Badge} from '../ui/Badge';
import {useUnsentCount} from './useUnsentCount';

/** Whether this phone has sent everything of a project. */
export function SyncBadge({projectId}: {projectId: string}) {
  const {t} = useTranslation();
  const count = useUnsentCount(projectId);
  return count === 0 ? (
    <Badge icon={CloudCheck} tone="ok" label={t('welds.syncStates.synced')} />
  ) : (
    <Badge
      icon={CloudUpload}
      tone="warning"
      label={t('sync.toSend', {count})}
    />
  );
}
