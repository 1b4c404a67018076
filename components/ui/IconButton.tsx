import type {LucideIcon} from 'lucide-react-native';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {
  FLOATING_SHADOW,
  RADIUS,
  TOUCH_TARGET,
  type ColorName,
} from '../../stylesheets/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  plain: 'accent',
  /** In the header. */
  bar: 'onSolid',
  /** The yellow create action in the header. */
  create: 'onCreate',
  /** Over a photo or the camera. */
  overlay: 'onSolid',
  /** Over a thumbnail, of which it hides little. */
  thumbnail: 'onSolid',
  /** Over the map. */
  floating: 'text',
} satisfies Record<string, ColorName>;

type Props = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  style?: StyleProp<ViewStyle>;
};

const MAX_BADGE_COUNT = 99;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.face, styles[variant]]}>
        <Icon
          icon={icon}
          color={ICON_COLORS[variant]}
          size={variant === 'thumbnail' ? 18 : 24}
        />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="captionStrong"
            color="onCreate"
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  face: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  bar: {},
  create: {width: 38, height: 38, backgroundColor: colors.create},
  overlay: {backgroundColor: colors.scrim},
  thumbnail: {width: 34, height: 34, backgroundColor: colors.scrim},
  floating: {
    borderRadius: RADIUS,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 10,
    alignItems: 'center',
    backgroundColor: colors.create,
  },
}));
