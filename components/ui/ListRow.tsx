import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {useLayout} from '../../stylesheets/layout';
import {createStyles} from '../../stylesheets/theme';
import {
  LARGE_TOUCH_TARGET,
  PAGE_MARGIN,
  TYPOGRAPHY,
  type ColorName,
} from '../../stylesheets/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

type Props = {
  /** Usually a `Tile` or an `Avatar`. */
  leading?: ReactNode;
  title: string;
  /** At the end of the title's line, where it leaves the other lines their width. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** Aligned right, or below large text. A row that holds a button here takes no `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

const getMaxLineCount = (hasLargeText: boolean) => (hasLargeText ? 4 : 2);

export function ListRow({
  leading,
  title,
  titleAccessory,
  subtitle,
  children,
  trailing,
  hasChevron = false,
  onPress,
}: Props) {
  const styles = useStyles();
  const {hasLargeText} = useLayout();
  const lineCount = getMaxLineCount(hasLargeText);
  const titleText = (
    <Text variant="heading" numberOfLines={lineCount} style={styles.shrinking}>
      {title}
    </Text>
  );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {titleAccessory ? (
          <View style={styles.titleLine}>
            {titleText}
            {titleAccessory}
          </View>
        ) : (
          titleText
        )}
        {subtitle !== undefined && (
          <Text variant="detail" color="secondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
        {children}
        {trailing && hasLargeText ? (
          <View style={styles.below}>{trailing}</View>
        ) : null}
      </View>
      {trailing && !hasLargeText ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
      {hasChevron && <Icon icon={ChevronRight} color="secondary" size={20} />}
    </>
  );
  const rowStyle = [styles.row, hasLargeText && styles.topAligned];
  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

type IconLineProps = {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  /** For a status, which is never truncated. */
  isStrong?: boolean;
};

/** A short line of a row or card that begins with a small icon. */
export function IconLine({
  icon,
  text,
  color = 'secondary',
  isStrong = false,
}: IconLineProps) {
  const styles = useStyles();
  const {fontScale, hasLargeText} = useLayout();
  const variant = isStrong ? 'captionStrong' : 'detail';
  const lineHeight = TYPOGRAPHY[variant].lineHeight * fontScale;
  return (
    <View style={styles.iconLine}>
      <View style={[styles.firstLine, {height: lineHeight}]}>
        <Icon icon={icon} color={color} size={hasLargeText ? 20 : 14} />
      </View>
      <Text
        variant={variant}
        color={color}
        numberOfLines={isStrong ? undefined : getMaxLineCount(hasLargeText)}
        style={styles.shrinking}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: LARGE_TOUCH_TARGET,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  topAligned: {alignItems: 'flex-start'},
  pressed: {backgroundColor: colors.surface},
  texts: {flex: 1, gap: 2},
  trailing: {maxWidth: '42%', alignItems: 'flex-end', gap: 6},
  below: {alignItems: 'flex-start', gap: 6, paddingTop: 6},
  titleLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
  },
  iconLine: {flexDirection: 'row', gap: 5},
  firstLine: {justifyContent: 'center'},
  shrinking: {flexShrink: 1},
}));
