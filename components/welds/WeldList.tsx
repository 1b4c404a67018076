import {useNavigation} from '@react-navigation/native';
import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {addCalendarDays} from '../../models/calendar';
import {
  insertDayHeadings,
  type WeldFilter,
  type WeldListItem,
} from '../../models/weldList';
import {queryKeys} from '../../services/queries/queryKeys';
import {useFormat} from '../../translation/useFormat';
import {useToday} from '../hooks/useToday';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {LIST_RENDERING} from '../ui/listRendering';
import {PullToRefresh} from '../ui/PullToRefresh';
import {QueryState} from '../ui/QueryState';
import {SectionLabel} from '../ui/SectionLabel';
import {SkeletonRows} from '../ui/SkeletonRows';
import {useWeldList} from './useWeldList';
import {WeldListFooter} from './WeldListFooter';
import {WeldRow} from './WeldRow';

/** A reader at the very top sees new welds arrive. Anyone else keeps their position. */
const SCROLL_ANCHORING = {autoscrollToTopThreshold: 8};
const END_THRESHOLD_SCREENS = 3;

const getItemKey = (item: WeldListItem) =>
  typeof item === 'string' ? item : item.id;
const getItemType = (item: WeldListItem) => typeof item;

type Props = {
  /** Must keep its identity between renders. */
  filter: WeldFilter;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** The list behind the feed, the groupings and a component's welds. */
export function WeldList({filter, header, emptyState}: Props) {
  const navigation = useNavigation();
  const {queryClient} = useServices();
  const {id: projectId, timeZone} = useCurrentProject();
  const list = useWeldList(filter);
  const {query, queuedWelds, welds} = list;

  const items = useMemo(
    () => insertDayHeadings(welds, timeZone),
    [welds, timeZone],
  );
  const openWeld = useCallback(
    (weldId: string) =>
      navigation.navigate('WeldDetail', {projectId, weldId, filter}),
    [navigation, projectId, filter],
  );
  const renderItem = useCallback<ListRenderItem<WeldListItem>>(
    ({item}) =>
      typeof item === 'string' ? (
        <DayHeading date={item} timeZone={timeZone} />
      ) : (
        <WeldRow
          weld={item}
          timeZone={timeZone}
          syncState={queuedWelds.find(({id}) => id === item.id)?.syncState}
          onPress={openWeld}
        />
      ),
    [openWeld, queuedWelds, timeZone],
  );

  if (welds.length === 0) {
    return query.data ? (
      emptyState
    ) : (
      <QueryState
        query={query}
        skeleton={<SkeletonRows cardHeights={header && [84]} />}
      />
    );
  }
  return (
    <FlashList
      {...LIST_RENDERING}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={END_THRESHOLD_SCREENS}
      ListHeaderComponent={header}
      ListFooterComponent={<WeldListFooter list={list} />}
      refreshControl={
        <PullToRefresh
          onRefresh={() =>
            queryClient.invalidateQueries({
              queryKey: queryKeys.projectScope(projectId),
            })
          }
        />
      }
    />
  );
}

function DayHeading({date, timeZone}: {date: string; timeZone: string}) {
  const {t} = useTranslation();
  const {formatLongCalendarDate} = useFormat();
  const today = useToday(timeZone);
  const relativeNames = {
    [today]: t('common.today'),
    [addCalendarDays(today, -1)]: t('common.yesterday'),
  };
  return (
    <SectionLabel
      isInList
      title={relativeNames[date] ?? formatLongCalendarDate(date)}
    />
  );
}
