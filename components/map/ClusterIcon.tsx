import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import type {PinCounts} from '../../models/pinClusters';
import {createStyles, useTheme} from '../../stylesheets/theme';
import {SOLID_COLORS} from '../../stylesheets/tokens';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {OUTCOME_STYLES} from '../welds/outcomeStyles';

export const CLUSTER_SIZE = 52;
const CENTER = CLUSTER_SIZE / 2;
const RING_RADIUS = 19;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** One failure among thousands must still be seen. */
const MIN_ARC_WEIGHT = 0.1;
const ARC_ORDER = ['failed', 'aborted', 'invalid', 'ok'] as const;

function listArcs(counts: PinCounts, pinCount: number) {
  const shares = ARC_ORDER.filter(outcome => counts[outcome] > 0).map(
    outcome => ({
      outcome,
      weight: Math.max(MIN_ARC_WEIGHT, counts[outcome] / pinCount),
    }),
  );
  const totalWeight = shares.reduce((sum, {weight}) => sum + weight, 0);
  let end = 0;
  return shares.map(({outcome, weight}) => {
    const length = (weight / totalWeight) * RING_LENGTH;
    end += length;
    return {outcome, length, start: end - length};
  });
}

/** A count inside a ring that is divided by outcome. */
export const ClusterIcon = memo(function Cluster(counts: PinCounts) {
  const styles = useStyles();
  const {colors} = useTheme();
  const pinCount = counts.ok + counts.failed + counts.aborted + counts.invalid;
  return (
    <View style={styles.cluster}>
      <Svg
        width={CLUSTER_SIZE}
        height={CLUSTER_SIZE}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS + 4}
          fill={colors.onSolid}
        />
        {listArcs(counts, pinCount).map(({outcome, length, start}) => (
          <Circle
            key={outcome}
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={SOLID_COLORS[OUTCOME_STYLES[outcome].tone]}
            strokeWidth={5}
            strokeDasharray={[length, RING_LENGTH - length]}
            // A circle's stroke begins at three o'clock; the arcs begin at twelve.
            strokeDashoffset={RING_LENGTH / 4 - start}
          />
        ))}
      </Svg>
      <Text variant="label" color="onCreate" allowFontScaling={false}>
        {pinCount < 1000 ? pinCount : `${Math.floor(pinCount / 1000)}k`}
      </Text>
      {counts.failed + counts.aborted > 0 && (
        <View style={styles.failure}>
          <Icon icon={X} color="onSolid" size={11} strokeWidth={4} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({colors}) => ({
  cluster: {
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  failure: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.onSolid,
    borderRadius: 10,
    backgroundColor: SOLID_COLORS.failed,
  },
}));
