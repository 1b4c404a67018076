import {ScrollView, View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {PAGE_MARGIN, TOUCH_TARGET} from '../../stylesheets/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ChipProps = {label: string; isSelected: boolean; onPress: () => void};

function Chip({label, isSelected, onPress}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="label" color={isSelected ? 'onSolid' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export type ChipRowProps<Value> = {
  /** Names the choice for screen readers. */
  label: string;
  /** Keeps the chips on one line that scrolls and brings its own page margin. */
  isScrollable?: boolean;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
};

/** A single choice among short labels. */
export function ChipRow<Value extends string>({
  label,
  isScrollable = false,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChipRowProps<Value>) {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, isScrollable ? styles.inset : styles.wrapping]}
    >
      {values.map(value => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: 4,
  },
  chip: {
    minHeight: 40,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 999,
    backgroundColor: colors.raised,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  row: {flexDirection: 'row', columnGap: 8},
  wrapping: {flexWrap: 'wrap'},
  inset: {paddingHorizontal: PAGE_MARGIN},
  scroller: {flexGrow: 0, flexShrink: 0},
}));
