import {StyleSheet} from 'react-native';

import {Text} from './Text';

/** A number with its separators. The group keeps it in the result of `split`, at odd indexes. */
const NUMBER_PATTERN = /(\d(?:[\d.,’\s]*\d)?)/;

/** The line of totals under a list, with its numbers in bold. */
export function ListTotals({parts}: {parts: string[]}) {
  const segments = parts.join(' · ').split(NUMBER_PATTERN);
  return (
    <Text
      variant="detail"
      color="secondary"
      align="center"
      style={styles.totals}
    >
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} variant="label">
            {segment}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({totals: {padding: 24}});
