import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useTheme} from '../../stylesheets/theme';
import {TONE_COLORS, type Tone} from '../../stylesheets/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

type Props = {
  icon?: LucideIcon;
  /** Takes the icon's position, for example a `FittingDrawing` of width 112. */
  drawing?: ReactNode;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
};

/** Fills the space of content that is absent, and says what to do next. */
export function EmptyState({
  icon,
  drawing,
  tone = 'accent',
  title,
  message,
  children,
}: Props) {
  const {colors} = useTheme();
  const {color, background} = TONE_COLORS[tone];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View
        style={[
          styles.circle,
          drawing ? styles.large : styles.small,
          {backgroundColor: colors[background]},
        ]}
      >
        {icon ? (
          <Icon icon={icon} color={color} size={48} strokeWidth={1.7} />
        ) : (
          drawing
        )}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.column}>
        {message}
      </Text>
      {children ? (
        <View style={[styles.column, styles.actions]}>{children}</View>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 32,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: 999,
  },
  large: {width: 168, height: 168},
  small: {width: 112, height: 112},
  column: {width: '100%', maxWidth: 400},
  actions: {gap: 8, marginTop: 12},
});
