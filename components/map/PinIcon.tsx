import {View} from 'react-native';

import type {Outcome} from '../../models/weld';
import {createStyles} from '../../stylesheets/theme';
import {SOLID_COLORS, TOUCH_TARGET} from '../../stylesheets/tokens';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {OUTCOME_STYLES} from '../welds/outcomeStyles';

export const PIN_SIZE = TOUCH_TARGET;

type Props = {outcome: Outcome; isInaccurate: boolean};

export function PinIcon({outcome, isInaccurate}: Props) {
  const styles = useStyles();
  const {tone, icon} = OUTCOME_STYLES[outcome];
  return (
    <View style={styles.target}>
      <View
        testID="pin-face"
        style={[styles.pin, {backgroundColor: SOLID_COLORS[tone]}]}
      >
        <Icon icon={icon} color="onSolid" size={17} strokeWidth={3} />
      </View>
      {isInaccurate && (
        <View style={styles.flag}>
          <Text
            variant="captionStrong"
            color="onCreate"
            allowFontScaling={false}
          >
            !
          </Text>
        </View>
      )}
    </View>
  );
}

export function OwnPositionIcon() {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.pin, styles.ownPosition]} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: colors.onSolid,
    borderRadius: 16,
    boxShadow: `0 1px 3px ${colors.scrim}`,
  },
  ownPosition: {width: 20, height: 20, backgroundColor: colors.primary},
  flag: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.create,
  },
}));
