import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useLayout} from '../../stylesheets/layout';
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
  const {isShort} = useLayout();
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
          isShort && (drawing ? styles.reducedLarge : styles.reducedSmall),
          {backgroundColor: colors[background]},
        ]}
      >
        {icon ? (
          <Icon
            icon={icon}
            color={color}
            size={isShort ? 36 : 48}
            strokeWidth={1.7}
          />
        ) : (
          <View style={isShort && styles.reducedDrawing}>{drawing}</View>
        )}
      </View>
      <Text
        role="heading"
        variant={isShort ? 'subtitle' : 'title'}
        align="center"
      >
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
    padding: 24,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: 999,
  },
  large: {width: 168, height: 168},
  small: {width: 112, height: 112},
  // On a short screen the picture gives way, so that the action stays in view.
  reducedLarge: {width: 104, height: 104, marginBottom: 4},
  reducedSmall: {width: 76, height: 76, marginBottom: 4},
  reducedDrawing: {transform: [{scale: 0.62}]},
  column: {width: '100%', maxWidth: 360},
  actions: {gap: 8, marginTop: 12},
});
