import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useLayout} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme';
import {
  MAX_BAR_FONT_SCALE,
  TONE_COLORS,
  type Tone,
} from '../../stylesheets/tokens';
import {Text} from '../ui/Text';
import {useAnnouncement} from '../ui/useAnnouncement';

const REGULAR_RING = {size: 244, strokeWidth: 18};
const SMALL_RING = {size: 208, strokeWidth: 12};
const MAX_LARGE_VALUE_LENGTH = 5;

type Props = {
  tone: Tone;
  /** The filled share of the ring, from 0 to 1. */
  fraction?: number;
  /** Drawn above the title, in place of `value`. */
  icon?: ReactNode;
  title: string;
  value?: string;
  caption?: string;
};

export function StatusRing({
  tone,
  fraction = 0,
  icon,
  title,
  value,
  caption,
}: Props) {
  const {colors} = useTheme();
  useAnnouncement(title);
  const {color, background} = TONE_COLORS[tone];
  const {hasLargeText, isShort} = useLayout();
  const isSmall = isShort && !hasLargeText;
  const {size, strokeWidth} = isSmall ? SMALL_RING : REGULAR_RING;
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
  };
  return (
    <View
      style={[
        styles.ring,
        {width: size, height: size, paddingHorizontal: strokeWidth + 12},
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[background]} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={`${
                circumference * Math.min(fraction, 1)
              } ${circumference}`}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {icon}
      <Text
        variant="heading"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
      {value !== undefined && (
        <Text
          variant="display"
          allowFontScaling={false}
          style={[
            styles.value,
            !isSmall &&
              value.length <= MAX_LARGE_VALUE_LENGTH &&
              styles.largeValue,
          ]}
        >
          {value}
        </Text>
      )}
      {caption !== undefined && (
        <Text
          variant="detail"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  value: {fontVariant: ['tabular-nums']},
  largeValue: {fontSize: 52, lineHeight: 58},
});
