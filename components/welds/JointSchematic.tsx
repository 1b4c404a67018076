import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import type {Weld} from '../../models/api';
import {useLayout} from '../../stylesheets/layout';
import {createStyles, useTheme} from '../../stylesheets/theme';
import {RADIUS} from '../../stylesheets/tokens';
import {useFormat} from '../../translation/useFormat';
import {Card} from '../ui/Card';
import {LabeledValue, ValueGrid} from '../ui/LabeledValue';
import {Text} from '../ui/Text';

const HEIGHT = 156;
const REGULAR_FITTING = {width: 120, terminalInset: 12, coilCount: 6};
const NARROW_FITTING = {width: 92, terminalInset: 3, coilCount: 4};
const TERMINAL_WIDTH = 9;
const COIL_INSET = 11;
const COIL_SPACING = 7;
const PIPE_TOP = 76;
const PIPE_HEIGHT = 38;
const COIL_YS = [PIPE_TOP - 4, PIPE_TOP + PIPE_HEIGHT + 4];
/** The values have fixed positions on the drawing, which leaves little room to grow. */
const MAX_FONT_SCALE = 1.15;
const VALUE_NAMES = [
  'voltage',
  'fusionTime',
  'energy',
  'diameter',
  'ambient',
] as const;

type Props = {
  weld: Pick<
    Weld,
    'ambientTempC' | 'diameterMm' | 'durationS' | 'energyKJ' | 'nominalVoltageV'
  >;
};

/** A section through an electrofusion joint, with the unit's values drawn on it. Large text gets a list instead. */
export function JointSchematic({weld}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {hasLargeText} = useLayout();
  const {formatNumber} = useFormat();
  const formatValue = (value: number | null, unit: string) =>
    value === null ? null : `${formatNumber(value)} ${unit}`;
  const voltage = formatValue(weld.nominalVoltageV, 'V');
  const readings = {
    fusionTime: formatValue(weld.durationS, 's'),
    energy: formatValue(weld.energyKJ, 'kJ'),
    diameter: weld.diameterMm === null ? null : `Ø ${weld.diameterMm} mm`,
    ambient: formatValue(weld.ambientTempC, '°C'),
  };

  if (hasLargeText) {
    const values = {voltage, ...readings};
    return (
      <Card>
        <ValueGrid>
          {VALUE_NAMES.map(name => (
            <LabeledValue
              key={name}
              label={t(`welds.${name}`)}
              value={values[name] ?? t('welds.notRecorded')}
            />
          ))}
        </ValueGrid>
      </Card>
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.pipe} />
      <Fitting />
      <View style={styles.voltage}>
        <Text
          variant="heading"
          aria-label={`${t('welds.voltage')} ${voltage}`}
          allowFontScaling={false}
        >
          {voltage}
        </Text>
      </View>
      <View style={[styles.values, styles.upperValues]}>
        <Reading label={t('welds.fusionTime')} value={readings.fusionTime} />
        <Reading
          align="right"
          label={t('welds.energy')}
          value={readings.energy}
        />
      </View>
      <View style={[styles.values, styles.lowerValues]}>
        <Reading
          isOnPipe
          label={t('welds.diameter')}
          value={readings.diameter}
        />
        <Reading
          isOnPipe
          align="right"
          label={t('welds.ambient')}
          value={readings.ambient}
        />
      </View>
    </View>
  );
}

function Fitting() {
  const {colors} = useTheme();
  const {width, terminalInset, coilCount} = useLayout().isNarrow
    ? NARROW_FITTING
    : REGULAR_FITTING;
  const cableX = terminalInset + TERMINAL_WIDTH / 2;
  const coilXs = Array.from(
    {length: coilCount},
    (_, index) => COIL_INSET + index * COIL_SPACING,
  ).flatMap(x => [x, width - x]);
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <Rect
          x={width / 2 - 2}
          y={PIPE_TOP}
          width={4}
          height={PIPE_HEIGHT}
          fill={colors.surface}
        />
        <G fill={colors.accent}>
          <Rect y={PIPE_TOP - 13} width={width} height={13} rx={4} />
          <Rect y={PIPE_TOP + PIPE_HEIGHT} width={width} height={13} rx={4} />
          <Rect
            x={terminalInset}
            y={50}
            width={TERMINAL_WIDTH}
            height={16}
            rx={3}
          />
          <Rect
            x={width - terminalInset - TERMINAL_WIDTH}
            y={50}
            width={TERMINAL_WIDTH}
            height={16}
            rx={3}
          />
        </G>
        <Path
          d={`M${cableX} 50V36q0-8 8-8h2M${width - cableX} 50V36q0-8-8-8h-2`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
        />
        <G fill={colors.create}>
          {COIL_YS.flatMap(y =>
            coilXs.map(x => <Circle key={`${x} ${y}`} cx={x} cy={y} r={2} />),
          )}
        </G>
      </Svg>
    </View>
  );
}

type ReadingProps = {
  label: string;
  value: string | null;
  align?: 'right';
  isOnPipe?: boolean;
};

function Reading({label, value, align, isOnPipe = false}: ReadingProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={isOnPipe && styles.onPipe}>
      <Text
        variant="captionStrong"
        color="accent"
        align={align}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
      <Text
        variant="heading"
        align={align}
        aria-label={value === null ? t('welds.notRecorded') : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value ?? '–'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    height: HEIGHT,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  pipe: {
    position: 'absolute',
    top: PIPE_TOP,
    width: '100%',
    height: PIPE_HEIGHT,
    opacity: 0.28,
    backgroundColor: colors.accent,
  },
  voltage: {position: 'absolute', top: 17},
  values: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  upperValues: {top: 12},
  lowerValues: {top: PIPE_TOP + 8},
  onPipe: {flexDirection: 'column-reverse', gap: 22},
}));
