import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLayout} from '../../stylesheets/layout';
import {ListRow} from '../ui/ListRow';
import {Text} from '../ui/Text';

type Props = Omit<ComponentProps<typeof ListRow>, 'trailing'> & {
  badge: ReactNode;
  figures: string;
};

/** A row with its result on the right, or below the text on a small phone or with large text. */
export function ResultRow({badge, figures, children, ...rowProps}: Props) {
  const {hasLargeText, isNarrow} = useLayout();
  const hasTwoColumns = !isNarrow && !hasLargeText;
  const result = (
    <>
      {badge}
      <Text variant="detail" color="secondary" align="right">
        {figures}
      </Text>
    </>
  );
  return (
    <ListRow {...rowProps} trailing={hasTwoColumns && result}>
      {!hasTwoColumns && <View style={styles.result}>{result}</View>}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 2,
  },
});
