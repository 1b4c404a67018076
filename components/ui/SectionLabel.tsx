import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {Text} from './Text';

type Props = {
  title: string;
  /** Shown at the end of the line. */
  accessory?: ReactNode;
  /** Adds the page margin, for use between list rows. */
  isInList?: boolean;
};

export function SectionLabel({title, accessory, isInList = false}: Props) {
  return (
    <View style={[styles.row, isInList && styles.inList]}>
      <Text
        role="heading"
        variant="label"
        color="accent"
        style={styles.shrinking}
      >
        {title}
      </Text>
      {accessory ? <View style={styles.shrinking}>{accessory}</View> : null}
    </View>
  );
}

/** A label with its content directly below. */
export function Section({children, ...props}: Props & {children: ReactNode}) {
  return (
    <View style={styles.section}>
      <SectionLabel {...props} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  inList: {paddingHorizontal: PAGE_MARGIN, paddingTop: 16, paddingBottom: 4},
  shrinking: {flexShrink: 1},
  section: {gap: 6},
});
