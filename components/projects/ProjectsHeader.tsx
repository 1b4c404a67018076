import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import CircleUser from 'lucide-react-native/icons/circle-user';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ProjectOrder} from '../../models/projectOrder';
import {getProjectsQuery} from '../../services/queries/projects';
import {useLayout} from '../../stylesheets/layout';
import {TOUCH_TARGET} from '../../stylesheets/tokens';
import {useServices} from '../ServicesContext';
import {SyncButton} from '../sync/SyncButton';
import {Header} from '../ui/Header';
import {IconButton} from '../ui/IconButton';
import {Wordmark} from '../ui/Logo';
import {SortToggle} from '../ui/SortToggle';

type Props = {
  order: ProjectOrder;
  onOrderChange: (order: ProjectOrder) => void;
};

export function ProjectsHeader({order, onOrderChange}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isNarrow} = useLayout();
  const {api} = useServices();
  const {data: projects = []} = useQuery(getProjectsQuery(api));
  const isSortable = projects.length > 1;

  return (
    <Header
      title={<Wordmark />}
      left={
        <>
          <IconButton
            variant="bar"
            icon={CircleUser}
            label={t('profile.title')}
            onPress={() => navigation.navigate('Profile')}
          />
          {isSortable && !isNarrow && <View style={styles.spacer} />}
        </>
      }
      right={
        <>
          {isSortable && (
            <SortToggle
              value={order}
              options={[
                {
                  order: 'activity',
                  icon: ArrowDownWideNarrow,
                  label: t('projects.sortByActivity'),
                },
                {
                  order: 'name',
                  icon: ArrowDownAZ,
                  label: t('projects.sortByName'),
                },
              ]}
              onChange={onOrderChange}
            />
          )}
          <SyncButton />
        </>
      }
    />
  );
}

// As wide as the sort toggle, which keeps the wordmark centred.
const styles = StyleSheet.create({spacer: {width: TOUCH_TARGET}});
