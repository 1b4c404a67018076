import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

/** Holds the map's area while the pins load. */
export function MapSkeleton() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.area}
    >
      <Icon icon={MapIcon} color="outline" size={64} strokeWidth={1.5} />
      <Text color="secondary">{t('common.loading')}</Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: colors.surface,
  },
}));
