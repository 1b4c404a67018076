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
import {FEED_FILTER, useWeldList} from '../welds/useWeldList';
import {WeldRow} from '../welds/WeldRow';
import {useProjectPins} from './useProjectPins';

/** Lists welds whose pins lie too close together to be told apart at any zoom. */
export function MapSpotScreen({route}: RootScreenProps<'MapSpot'>) {
  const {projectId, weldIds} = route.params;
  return (
    <ProjectProvider projectId={projectId}>
      <SpotList weldIds={weldIds} />
    </ProjectProvider>
  );
}

function SpotList({weldIds}: {weldIds: string[]}) {
  const {t} = useTranslation();
  const {pins} = useProjectPins(useCurrentProject().id);
  const {welds} = useWeldList(FEED_FILTER, {refetchOnMount: false});
  // Pins carry no time. The feed gives their order, and those beyond it are older.
  const spotPins = useMemo(() => {
    const spotIds = new Set(weldIds);
    const feedIndexes = new Map(welds.map(({id}, index) => [id, index]));
    const getFeedIndex = ({id}: Pin) => feedIndexes.get(id) ?? welds.length;
    return pins
      .filter(({id}) => spotIds.has(id))
      .sort((first, second) => getFeedIndex(first) - getFeedIndex(second));
  }, [pins, weldIds, welds]);
  return (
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
