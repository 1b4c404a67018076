import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLayout} from '../../stylesheets/layout';
import {Text} from './Text';

type Props = {
  label: string;
  value: string;
  /** Takes a whole line of a `ValueGrid`. */
  isWide?: boolean;
};

export function LabeledValue({label, value, isWide = false}: Props) {
  const {hasLargeText, isTablet} = useLayout();
  const isSingleColumn = hasLargeText && !isTablet;
  return (
    <View style={isWide || isSingleColumn ? styles.wide : styles.half}>
      <Text variant="captionStrong" color="accent">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

/** Lays `LabeledValue`s out in pairs, or in one column with large text. */
export function ValueGrid({children}: {children: ReactNode}) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12},
  half: {width: '50%', paddingRight: 12},
  wide: {width: '100%'},
});
