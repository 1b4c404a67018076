import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../ui/Button';

type Props = ComponentProps<typeof Button> & {onBack: () => void};

/** Back, and the step's main action. */
export function StepFooter({onBack, ...mainAction}: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('common.back')}
        onPress={onBack}
        style={styles.back}
      />
      <Button {...mainAction} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  back: {minWidth: '28%', paddingHorizontal: 12},
  main: {flex: 1, paddingHorizontal: 12},
});
