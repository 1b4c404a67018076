import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {parseBarcode} from '../../models/barcode';
import type {Pin} from '../../models/mapPins';
import type {RootScreenProps} from '../../navigation/routes';
import {findListedWeld, getWeldQuery} from '../../services/queries/welds';
import {ProjectProvider, useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {useQueuedWelds} from '../sync/useQueuedWelds';
import {FittingDrawing} from '../ui/FittingDrawing';
import {Header} from '../ui/Header';
import {ListRow} from '../ui/ListRow';
import {Screen} from '../ui/Screen';
import {Tile} from '../ui/Tile';
import {OutcomeBadge} from '../welds/OutcomeBadge';
import {useComponentName} from '../welds/useComponentName';
import {WeldRow} from '../welds/WeldRow';
import {useProjectPins} from './useProjectPins';

/** Lists welds whose pins lie too close together to be told apart at any zoom. */
export function MapSpotScreen({route}: RootScreenProps<'MapSpot'>) {
  const {t} = useTranslation();
  const {projectId, weldIds} = route.params;
  const {pins} = useProjectPins(projectId);
  const spotPins = useMemo(() => {
    const spotIds = new Set(weldIds);
    return pins.filter(({id}) => spotIds.has(id));
  }, [pins, weldIds]);
  return (
    <ProjectProvider projectId={projectId}>
      <Screen
        header={
          <Header
            title={t('map.spotTitle')}
            subtitle={t('common.weldCount', {count: spotPins.length})}
          />
        }
      >
        <FlashList
          data={spotPins}
          keyExtractor={pin => pin.id}
          renderItem={({item}) => <SpotRow pin={item} />}
        />
      </Screen>
    </ProjectProvider>
  );
}

function SpotRow({pin}: {pin: Pin}) {
  const navigation = useNavigation();
  const getComponentName = useComponentName();
  const {api, queryClient} = useServices();
  const {id: projectId, timeZone} = useCurrentProject();
  const queued = useQueuedWelds(projectId).find(({weld}) => weld.id === pin.id);
  const cachedWeld =
    queued?.weld ?? findListedWeld(queryClient, projectId, pin.id);
  const query = useQuery({
    ...getWeldQuery(api, projectId, pin.id),
    enabled: !cachedWeld,
  });
  const weld = cachedWeld ?? query.data;
  const openWeld = () =>
    navigation.navigate('WeldDetail', {projectId, weldId: pin.id});

  if (weld) {
    return (
      <WeldRow
        weld={weld}
        timeZone={timeZone}
        syncState={queued?.syncState}
        onPress={openWeld}
      />
    );
  }
  const component = parseBarcode(pin.barcode);
  return (
    <ListRow
      leading={
        <Tile>
          <FittingDrawing componentType={component.componentType} />
        </Tile>
      }
      title={getComponentName(component)}
      trailing={<OutcomeBadge outcome={pin.outcome} />}
      onPress={openWeld}
    />
  );
}
