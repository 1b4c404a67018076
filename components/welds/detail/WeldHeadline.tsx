import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Weld} from '../../../models/api';
import type {SyncState} from '../../../models/syncQueue';
import {getOutcome} from '../../../models/weld';
import {createStyles} from '../../../stylesheets/theme';
import {RADIUS} from '../../../stylesheets/tokens';
import {useFormat} from '../../../translation/useFormat';
import {useCurrentProject} from '../../projects/ProjectProvider';
import {Badge} from '../../ui/Badge';
import {Text} from '../../ui/Text';
import {OutcomeBadge} from '../OutcomeBadge';
import {SYNC_STATE_STYLES} from '../syncStateStyles';
import {useComponentName} from '../useComponentName';

type Props = {weld: Weld; syncState: SyncState};

/** The fitting and its result, beside the box with the weld's date and number. */
export function WeldHeadline({weld, syncState}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate, formatTime, formatWeekday} = useFormat(
    useCurrentProject().timeZone,
  );
  const getComponentName = useComponentName();
  // On other phones, a weld whose photos are still to come is not synced either.
  const isAwaitingPhotos =
    syncState === 'synced' && weld.receivedPhotoCount < weld.photoCount;

  return (
    <View style={styles.headline}>
      <View style={styles.summary}>
        <Text role="heading" variant="title">
          {getComponentName(weld)}
        </Text>
        <View style={styles.badges}>
          <OutcomeBadge outcome={getOutcome(weld)} errorCode={weld.errorCode} />
          {isAwaitingPhotos ? (
            <Badge
              tone="warning"
              icon={SYNC_STATE_STYLES.uploading.icon}
              label={t('weldDetail.photosPending')}
            />
          ) : (
            <Badge
              {...SYNC_STATE_STYLES[syncState]}
              label={t(`welds.syncStates.${syncState}`)}
            />
          )}
        </View>
      </View>
      <View accessible style={styles.box}>
        <View style={styles.date}>
          <Text variant="captionStrong" color="accent">
            {formatWeekday(weld.startedAt)}
          </Text>
          <Text variant="caption">{formatDate(weld.startedAt)}</Text>
          <Text variant="captionStrong" color="accent">
            {formatTime(weld.startedAt)}
          </Text>
        </View>
        <View style={styles.number}>
          <Text variant="heading" color="onSolid">
            {weld.unitWeldNo}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 12,
  },
  // The summary takes the spare width, unless the box has wrapped onto its own line.
  summary: {flexGrow: 1000, flexShrink: 1, flexBasis: 165, gap: 8},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    padding: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  date: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
  number: {
    minWidth: 60,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 9,
    backgroundColor: colors.primary,
  },
}));
