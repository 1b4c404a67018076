import {useNavigation} from '@react-navigation/native';
import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import Tag from 'lucide-react-native/icons/tag';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {Component} from '../../models/api';
import {sumCounts} from '../../models/weld';
import {useCurrentProject} from '../projects/ProjectProvider';
import {Icon} from '../ui/Icon';
import {LIST_RENDERING} from '../ui/listRendering';
import {ListRow} from '../ui/ListRow';
import {ListTotals} from '../ui/ListTotals';
import {PullToRefresh} from '../ui/PullToRefresh';
import {Tile} from '../ui/Tile';
import {ComponentRow} from './ComponentRow';

/** A new search must start at the top instead of following a row. */
const NO_SCROLL_ANCHORING = {disabled: true};

type Props = {
  components: Component[];
  /** Offers the welds of this batch, for a recall. */
  traceabilityCode: string | null;
  onRefresh: () => Promise<unknown>;
};

export function ComponentList({
  components,
  traceabilityCode,
  onRefresh,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: projectId} = useCurrentProject();
  const openComponent = useCallback(
    (componentId: string) =>
      navigation.navigate('ComponentDetail', {projectId, componentId}),
    [navigation, projectId],
  );
  const renderItem = useCallback<ListRenderItem<Component>>(
    ({item}) => <ComponentRow component={item} onPress={openComponent} />,
    [openComponent],
  );
  const weldCount = components.reduce(
    (sum, component) => sum + sumCounts(component),
    0,
  );

  const batchRow = traceabilityCode !== null && (
    <ListRow
      hasChevron
      leading={
        <Tile>
          <Icon icon={Tag} color="accent" size={28} />
        </Tile>
      }
      title={t('weldDetail.batchTitle')}
      subtitle={t('components.batchMatch', {code: traceabilityCode})}
      onPress={() =>
        navigation.navigate('WeldList', {
          projectId,
          filter: {traceabilityCode},
          title: t('weldDetail.batchTitle'),
        })
      }
    />
  );
  return (
    <FlashList
      {...LIST_RENDERING}
      data={components}
      keyExtractor={component => component.id}
      renderItem={renderItem}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={batchRow || null}
      ListFooterComponent={
        <ListTotals
          parts={[
            t('components.count', {count: components.length}),
            t('common.weldCount', {count: weldCount}),
          ]}
        />
      }
    />
  );
}
