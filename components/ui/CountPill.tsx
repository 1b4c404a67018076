import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {useFormat} from '../../translation/useFormat';
import {Text} from './Text';

export function CountPill({count}: {count: number}) {
  const styles = useStyles();
  const {formatNumber} = useFormat();
  return (
    <View style={styles.pill}>
      <Text variant="label" color="onSolid" align="center">
        {formatNumber(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  pill: {
    minWidth: 32,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 999,
    backgroundColor: colors.primary,
  },
}));
