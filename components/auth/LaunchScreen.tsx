import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {Logo} from '../ui/Logo';

/** Continues the native launch screen while stored data is read. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo width={116} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.bar,
  },
}));
