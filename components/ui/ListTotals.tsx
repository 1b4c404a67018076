import {StyleSheet} from 'react-native';

import {Text} from './Text';

/** The line of totals under a list. */
export function ListTotals({parts}: {parts: string[]}) {
  return (
    <Text
      variant="detail"
      color="secondary"
      align="center"
      style={styles.totals}
    >
      {parts.join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({totals: {padding: 24}});
