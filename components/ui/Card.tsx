import {StyleSheet, View, type ViewProps} from 'react-native';

import {useTheme} from '../../stylesheets/theme';
import {RADIUS, TONE_COLORS, type Tone} from '../../stylesheets/tokens';

export function Card({
  tone = 'accent',
  style,
  ...props
}: ViewProps & {tone?: Tone}) {
  const {colors} = useTheme();
  const backgroundColor = colors[TONE_COLORS[tone].background];
  return <View {...props} style={[styles.card, {backgroundColor}, style]} />;
}

const styles = StyleSheet.create({card: {padding: 14, borderRadius: RADIUS}});
