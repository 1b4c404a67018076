import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {
  LARGE_TOUCH_TARGET,
  PAGE_MARGIN,
  type ColorName,
} from '../../stylesheets/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

type Props = {
  /** Usually a `Tile` or an `Avatar`. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** Stacked and aligned right. A row that holds a button here takes no `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListRow({
  leading,
  title,
  subtitle,
  children,
  trailing,
  hasChevron = false,
  onPress,
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon icon={ChevronRight} color="secondary" size={20} />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

type IconLineProps = {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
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
  return (
    <View style={styles.iconLine}>
      <Icon icon={icon} color={color} size={14} />
      <Text
        variant={isStrong ? 'captionStrong' : 'detail'}
        color={color}
        numberOfLines={2}
        style={styles.iconLineText}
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
  pressed: {backgroundColor: colors.surface},
  texts: {flex: 1, gap: 1},
  trailing: {maxWidth: '42%', alignItems: 'flex-end', gap: 6},
  iconLine: {flexDirection: 'row', alignItems: 'center', gap: 5},
  iconLineText: {flexShrink: 1},
}));
