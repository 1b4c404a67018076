import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {RADIUS} from '../../stylesheets/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  icon: LucideIcon;
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** One option of a single choice that needs a line of explanation. */
export function ChoiceCard({
  icon,
  title,
  description,
  isSelected,
  onPress,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      <View style={styles.titleRow}>
        <Icon icon={icon} color="accent" />
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        {isSelected && <Icon icon={CircleCheck} color="accent" size={20} />}
      </View>
      {description !== undefined && (
        <Text variant="detail" color="secondary">
          {description}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    gap: 4,
    padding: 12,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.surface},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
}));
