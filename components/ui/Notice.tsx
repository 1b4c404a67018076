import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {useLayout} from '../../stylesheets/layout';
import {
  MAX_BAR_FONT_SCALE,
  PAGE_MARGIN,
  TONE_COLORS,
  TOUCH_TARGET,
  type Tone,
} from '../../stylesheets/tokens';
import {Card} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: {label: string; onPress: () => void};
  /** Runs from edge to edge under the header, with its action on the same line if there is room. */
  isStrip?: boolean;
  /** For a notice that does not scroll. Large text grows less in it. */
  isPinned?: boolean;
};

/** A message that stays on the screen for as long as its cause does. */
export function Notice({
  tone,
  icon,
  title,
  message,
  action,
  isStrip = false,
  isPinned = isStrip,
}: Props) {
  const {color} = TONE_COLORS[tone];
  const {hasLargeText} = useLayout();
  const isActionInline = isStrip && !hasLargeText;
  const fontLimit = isPinned ? MAX_BAR_FONT_SCALE : undefined;
  const actionLink = action && (
    <Touchable
      onPress={action.onPress}
      style={[styles.action, !isActionInline && styles.actionBelow]}
    >
      <Text
        maxFontSizeMultiplier={fontLimit}
        variant="label"
        color={color}
        style={styles.underlined}
      >
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Card
      tone={tone}
      aria-live="polite"
      style={[styles.notice, isStrip && styles.strip]}
    >
      <Icon icon={icon} color={color} size={20} />
      <View style={[styles.texts, isStrip && styles.stripTexts]}>
        {title !== undefined && (
          <Text maxFontSizeMultiplier={fontLimit} variant="strong">
            {title}
          </Text>
        )}
        <Text
          maxFontSizeMultiplier={fontLimit}
          variant="detail"
          color={isStrip ? color : 'text'}
        >
          {message}
        </Text>
        {!isActionInline && actionLink}
      </View>
      {isActionInline && actionLink}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: 12},
  strip: {
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 0,
    borderRadius: 0,
  },
  texts: {flex: 1, gap: 2},
  stripTexts: {paddingVertical: 10},
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingVertical: 12,
    justifyContent: 'center',
  },
  actionBelow: {alignSelf: 'flex-start', marginTop: -6, marginBottom: -12},
  underlined: {textDecorationLine: 'underline'},
});
