import ImageIcon from 'lucide-react-native/icons/image';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Snowflake from 'lucide-react-native/icons/snowflake';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Weld} from '../../models/api';
import type {SyncState} from '../../models/syncQueue';
import {getOutcome, isPositionInaccurate} from '../../models/weld';
import {useFormat} from '../../translation/useFormat';
import {IconLine} from '../ui/ListRow';
import {OutcomeBadge} from './OutcomeBadge';
import {ResultRow} from './ResultRow';
import {SYNC_STATE_STYLES} from './syncStateStyles';
import {useComponentName} from './useComponentName';
import {useCoolingEnd} from './useCoolingEnd';
import {WeldTile} from './WeldTile';

type Props = {
  weld: Weld;
  timeZone: string;
  /** Omitted for a weld that is not in this phone's queue. */
  syncState?: SyncState;
  onPress?: (weldId: string) => void;
};

export const WeldRow = memo(function Row({
  weld,
  timeZone,
  syncState,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const {formatNumber, formatTime} = useFormat(timeZone);
  const getComponentName = useComponentName();
  const welderName = weld.welderName ?? t('common.formerMember');
  return (
    <ResultRow
      leading={<WeldTile weld={weld} />}
      title={getComponentName(weld)}
      subtitle={`${formatTime(weld.startedAt)} · ${welderName}`}
      badge={
        <OutcomeBadge outcome={getOutcome(weld)} errorCode={weld.errorCode} />
      }
      figures={`${formatNumber(weld.nominalVoltageV)} V · ${weld.durationS} s`}
      onPress={onPress && (() => onPress(weld.id))}
    >
      <StatusLines weld={weld} timeZone={timeZone} syncState={syncState} />
    </ResultRow>
  );
});

function StatusLines({weld, timeZone, syncState}: Omit<Props, 'onPress'>) {
  const {t} = useTranslation();
  const {formatTime} = useFormat(timeZone);
  const coolingEndMs = useCoolingEnd(weld);
  return (
    <>
      {syncState && (
        <IconLine
          isStrong
          icon={SYNC_STATE_STYLES[syncState].icon}
          color={SYNC_STATE_STYLES[syncState].tone}
          text={t(`welds.syncStates.${syncState}`)}
        />
      )}
      {!syncState && weld.receivedPhotoCount < weld.photoCount && (
        <IconLine
          isStrong
          icon={ImageIcon}
          text={t('welds.photosReceived', {
            received: weld.receivedPhotoCount,
            count: weld.photoCount,
          })}
        />
      )}
      {coolingEndMs !== null && (
        <IconLine
          isStrong
          icon={Snowflake}
          color="accent"
          text={t('welds.coolingUntil', {time: formatTime(coolingEndMs)})}
        />
      )}
      {isPositionInaccurate(weld.gpsAccuracyM) && (
        <IconLine
          isStrong
          icon={LocateOff}
          color="warning"
          text={t('welds.inaccuratePosition', {
            accuracy: Math.ceil(weld.gpsAccuracyM ?? 0),
          })}
        />
      )}
      {weld.note !== null && <IconLine icon={StickyNote} text={weld.note} />}
    </>
  );
}
