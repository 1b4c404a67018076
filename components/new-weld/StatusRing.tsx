import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '../../stylesheets/theme';
import {
  MAX_BAR_FONT_SCALE,
  TONE_COLORS,
  type Tone,
} from '../../stylesheets/tokens';
import {Text} from '../ui/Text';
import {useAnnouncement} from '../ui/useAnnouncement';

const SIZE = 244;
const STROKE_WIDTH = 18;
const MAX_LARGE_VALUE_LENGTH = 5;
const CENTER = SIZE / 2;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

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
  const circle = {
    cx: CENTER,
    cy: CENTER,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors[background]} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={`${
                CIRCUMFERENCE * Math.min(fraction, 1)
              } ${CIRCUMFERENCE}`}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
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
            value.length <= MAX_LARGE_VALUE_LENGTH && styles.largeValue,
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
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 32,
  },
  value: {fontVariant: ['tabular-nums']},
  largeValue: {fontSize: 52, lineHeight: 58},
});
