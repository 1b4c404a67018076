import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Snowflake from 'lucide-react-native/icons/snowflake';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useTranslation} from 'react-i18next';

import type {Weld} from '../../../models/api';
import {getItems, type SyncState} from '../../../models/syncQueue';
import {useFormat} from '../../../translation/useFormat';
import {useCurrentProject} from '../../projects/ProjectProvider';
import {getRejectionKind} from '../../sync/failureKinds';
import {useQueuedWelds} from '../../sync/useQueuedWelds';
import {Notice} from '../../ui/Notice';
import {useCoolingEnd} from '../useCoolingEnd';

type Props = {weld: Weld; syncState: SyncState};

/** What a reader must know before the weld's figures. */
export function WeldNotices({weld, syncState}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormat(useCurrentProject().timeZone);
  const coolingEndMs = useCoolingEnd(weld);
  const rejectionCode = useQueuedWelds(weld.projectId)
    .filter(({id}) => id === weld.id)
    .flatMap(getItems)
    .map(({upload}) => upload)
    .find(upload => upload.state === 'rejected')?.code;
  return (
    <>
      {syncState === 'error' && (
        <Notice
          tone="failed"
          icon={CloudAlert}
          title={
            rejectionCode &&
            t(`sync.reasons.${getRejectionKind(rejectionCode)}`)
          }
          message={t('weldDetail.notSent')}
          action={{
            label: t('weldDetail.openQueue'),
            onPress: () => navigation.navigate('SyncQueue'),
          }}
        />
      )}
      {weld.invalidReason !== null && (
        <Notice
          tone="neutral"
          icon={Ban}
          title={t('weldDetail.history.invalidation')}
          message={weld.invalidReason}
        />
      )}
      {weld.note !== null && (
        <Notice tone="accent" icon={StickyNote} message={weld.note} />
      )}
      {coolingEndMs !== null && (
        <Notice
          tone="accent"
          icon={Snowflake}
          message={t('welds.coolingUntil', {time: formatTime(coolingEndMs)})}
        />
      )}
    </>
  );
}
