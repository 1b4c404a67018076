import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useTheme} from '../../stylesheets/theme';
import type {ColorName} from '../../stylesheets/tokens';

type Props = {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
};

/** A decorative icon. The text or control beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  strokeWidth = 2,
}: Props) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
