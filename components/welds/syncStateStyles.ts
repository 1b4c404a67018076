import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type {SyncState} from '../../models/syncQueue';

export const SYNC_STATE_STYLES: Record<
  SyncState,
  {tone: 'accent' | 'failed' | 'ok'; icon: LucideIcon}
> = {
  local: {tone: 'accent', icon: Smartphone},
  uploading: {tone: 'accent', icon: CloudUpload},
  error: {tone: 'failed', icon: CloudAlert},
  synced: {tone: 'ok', icon: CloudCheck},
};
