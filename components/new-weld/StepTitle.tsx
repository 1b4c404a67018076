import {StyleSheet, View} from 'react-native';

import {useLayout} from '../../stylesheets/layout';
import {Text} from '../ui/Text';

export function StepTitle({title, hint}: {title: string; hint: string}) {
  const {isShort} = useLayout();
  return (
    <View style={styles.titles}>
      <Text role="heading" variant={isShort ? 'subtitle' : 'title'}>
        {title}
      </Text>
      <Text variant={isShort ? 'detail' : 'body'} color="secondary">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({titles: {gap: 4}});
