import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';

import {useLayout} from '../../stylesheets/layout';
import {createStyles, useTheme} from '../../stylesheets/theme';
import {
  LARGE_TOUCH_TARGET,
  MAX_FONT_SCALES,
  RADIUS,
  SOLID_COLORS,
  TOUCH_TARGET,
  type ColorName,
} from '../../stylesheets/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onSolid',
  secondary: 'accent',
  /** For use on a card, where `secondary` would disappear. */
  onCard: 'text',
  create: 'onCreate',
  destructive: 'onSolid',
  destructiveSecondary: 'failed',
  link: 'accent',
} satisfies Record<string, ColorName>;

/** On a narrow screen, a longer label needs the icon's room. */
const MAX_LABEL_LENGTH_WITH_ICON = 20;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** Sized for a list row instead of a main action. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows progress and ignores taps. */
  isBusy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  'aria-label': ariaLabel,
  style,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {isNarrow} = useLayout();
  const hasIconRoom = !isNarrow || label.length <= MAX_LABEL_LENGTH_WITH_ICON;
  const labelColor = isDisabled ? 'secondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && hasIconRoom && icon && (
        <Icon icon={icon} color={labelColor} size={20} />
      )}
      <Text
        variant={isCompact || isNarrow ? 'strong' : 'heading'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALES.subtitle}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: LARGE_TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  compact: {minHeight: TOUCH_TARGET, paddingHorizontal: 14},
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.tint},
  onCard: {backgroundColor: colors.background},
  create: {
    backgroundColor: colors.create,
    borderRadius: LARGE_TOUCH_TARGET / 2,
  },
  destructive: {backgroundColor: SOLID_COLORS.failed},
  destructiveSecondary: {backgroundColor: colors.failedBackground},
  link: {paddingHorizontal: 0},
  disabled: {backgroundColor: colors.separator},
}));
