import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLayout} from '../../stylesheets/layout';
import {createStyles} from '../../stylesheets/theme';
import {LARGE_TOUCH_TARGET, RADIUS} from '../../stylesheets/tokens';
import {Button} from '../ui/Button';
import {IconButton} from '../ui/IconButton';

type Props = ComponentProps<typeof Button> & {onBack: () => void};

/** Back, and the step's main action. */
export function StepFooter({onBack, ...mainAction}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isNarrow} = useLayout();
  return (
    <View style={styles.row}>
      {isNarrow ? (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
          style={styles.narrowBack}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Button {...mainAction} style={styles.main} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: 10},
  back: {minWidth: '28%', paddingHorizontal: 12},
  narrowBack: {
    width: LARGE_TOUCH_TARGET,
    height: 'auto',
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  main: {flex: 1, paddingHorizontal: 12},
}));
