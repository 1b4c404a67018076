import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import {createStyles} from '../../stylesheets/theme';
import {FLOATING_SHADOW, RADIUS} from '../../stylesheets/tokens';
import {useCurrentProject} from '../projects/ProjectProvider';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

/** Leads to the welds that have no pin. */
export function WithoutPositionLink({count}: {count: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  if (count === 0) {
    return null;
  }
  return (
    <Touchable
      style={styles.link}
      onPress={() =>
        navigation.navigate('WeldList', {
          projectId,
          filter: {hasPosition: false},
          title: t('map.withoutPositionTitle'),
        })
      }
    >
      <Icon icon={MapPinOff} />
      <Text variant="label" style={styles.label}>
        {t('map.withoutPosition', {count})}
      </Text>
      <Icon icon={ChevronRight} color="secondary" size={20} />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  link: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: RADIUS,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  label: {flex: 1},
}));
