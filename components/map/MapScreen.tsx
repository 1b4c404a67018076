import {useNavigation} from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';

import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/Screen';
import {MapSkeleton} from './MapSkeleton';
import {PinMap} from './PinMap';
import {useProjectPins} from './useProjectPins';
import {WithoutPositionLink} from './WithoutPositionLink';

export function MapScreen() {
  return (
    <Screen isFullWidth>
      <MapContent />
    </Screen>
  );
}

function MapContent() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {MapView} = useServices().device;
  const projectId = useCurrentProject().id;
  const {query, pins} = useProjectPins(projectId);
  const withoutPositionLink = (
    <WithoutPositionLink count={query.data?.withoutPositionIds.length ?? 0} />
  );

  if (!MapView) {
    return (
      <EmptyState
        icon={MapIcon}
        tone="neutral"
        title={t('map.unavailableTitle')}
        message={t('map.unavailableMessage')}
      >
        <Button
          variant="secondary"
          label={t('map.showList')}
          onPress={() =>
            navigation.navigate('WeldList', {
              projectId,
              filter: {},
              title: t('map.allWeldsTitle'),
            })
          }
        />
      </EmptyState>
    );
  }
  if (!query.data) {
    return <QueryState query={query} skeleton={<MapSkeleton />} />;
  }
  if (pins.length === 0) {
    return (
      <EmptyState
        icon={MapPin}
        title={t('map.emptyTitle')}
        message={t('map.emptyMessage')}
      >
        {withoutPositionLink}
      </EmptyState>
    );
  }
  return <PinMap MapView={MapView} pins={pins} footer={withoutPositionLink} />;
}
