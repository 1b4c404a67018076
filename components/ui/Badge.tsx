import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {useLayout} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme';
import {TONE_COLORS, type Tone} from '../../stylesheets/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

type Props = {label: string; tone: Tone; icon?: LucideIcon};

export function Badge({label, tone, icon}: Props) {
  const {colors} = useTheme();
  const {hasLargeText} = useLayout();
  const {color, background} = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && (
        <Icon
          icon={icon}
          color={color}
          size={hasLargeText ? 20 : 14}
          strokeWidth={2.6}
        />
      )}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
  },
  label: {flexShrink: 1},
});
