import {StyleSheet, View} from 'react-native';

import {Text} from '../ui/Text';

export function StepTitle({title, hint}: {title: string; hint: string}) {
  return (
    <View style={styles.titles}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="secondary">{hint}</Text>
    </View>
  );
}

const styles = StyleSheet.create({titles: {gap: 4}});
