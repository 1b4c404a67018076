import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet, View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export function InlineError({message}: {message: string}) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={CircleAlert} color="failed" size={18} />
      <Text variant="label" color="failed" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
});
