import {type ComponentProps, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {WeldFilter} from '../../../models/weldList';
import type {RootScreenProps} from '../../../navigation/routes';
import {useFormat} from '../../../translation/useFormat';
import {
  ProjectProvider,
  useCurrentProject,
} from '../../projects/ProjectProvider';
import {Header} from '../../ui/Header';
import {Screen} from '../../ui/Screen';
import {LastUpdateNotice} from '../LastUpdateNotice';
import {useWeldList} from '../useWeldList';
import {Pager} from './Pager';
import {PhotoViewer} from './PhotoViewer';
import {useSwipeOrder} from './useSwipeOrder';
import {useWeld} from './useWeld';
import {WeldActions} from './WeldActions';
import {WeldPage} from './WeldPage';

const PRELOAD_DISTANCE = 5;

export function WeldDetailScreen({route}: RootScreenProps<'WeldDetail'>) {
  const {projectId, weldId, filter} = route.params;
  return (
    <ProjectProvider projectId={projectId}>
      {filter ? (
        <SwipeableWelds key={weldId} weldId={weldId} filter={filter} />
      ) : (
        <SingleWeld weldId={weldId} />
      )}
    </ProjectProvider>
  );
}

/** The screen renders `viewer`, because a rotation mounts the pages anew. */
function usePhotoViewer(weldId: string) {
  const [index, openPhoto] = useState<number | null>(null);
  const viewer = index !== null && (
    <PhotoViewer
      weldId={weldId}
      initialIndex={index}
      onClose={() => openPhoto(null)}
    />
  );
  return {viewer, openPhoto};
}

function SingleWeld({weldId}: {weldId: string}) {
  const {viewer, openPhoto} = usePhotoViewer(weldId);
  return (
    <Screen
      header={<WeldHeader weldId={weldId} />}
      notice={<LastUpdateNotice />}
    >
      <WeldPage isActive weldId={weldId} onOpenPhoto={openPhoto} />
      {viewer}
    </Screen>
  );
}

function SwipeableWelds({
  weldId,
  filter,
}: {
  weldId: string;
  filter: WeldFilter;
}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {weldCount} = useCurrentProject();
  const list = useWeldList(filter, {refetchOnMount: false});
  const ids = useSwipeOrder(list.welds, weldId);
  const [index, setIndex] = useState(ids.indexOf(weldId));
  const currentId = ids[index] ?? weldId;
  const {viewer, openPhoto} = usePhotoViewer(currentId);
  const hasNext = index < ids.length - 1;

  function showWeld(nextIndex: number) {
    setIndex(nextIndex);
    if (ids.length - nextIndex <= PRELOAD_DISTANCE) {
      list.loadNextPage();
    }
  }

  // Only the unfiltered list has a known length before its last page.
  const isFeed = Object.keys(filter).length === 0;
  const partialTotal = isFeed
    ? formatNumber(Math.max(weldCount, ids.length))
    : `${formatNumber(ids.length)}+`;
  const total = list.query.hasNextPage
    ? partialTotal
    : formatNumber(ids.length);
  const subtitle = t(
    hasNext ? 'weldDetail.positionWithHint' : 'weldDetail.position',
    {number: index + 1, total},
  );
  return (
    <Screen
      header={
        <WeldHeader
          weldId={currentId}
          subtitle={ids.length > 1 ? subtitle : undefined}
          onShowPrevious={index > 0 ? () => showWeld(index - 1) : undefined}
          onShowNext={hasNext ? () => showWeld(index + 1) : undefined}
        />
      }
      notice={<LastUpdateNotice />}
    >
      <Pager
        items={ids}
        getKey={id => id}
        index={index}
        onIndexChange={showWeld}
        renderPage={(id, isActive) => (
          <WeldPage weldId={id} isActive={isActive} onOpenPhoto={openPhoto} />
        )}
      />
      {viewer}
    </Screen>
  );
}

type WeldHeaderProps = Pick<
  ComponentProps<typeof WeldActions>,
  'onShowNext' | 'onShowPrevious'
> & {weldId: string; subtitle?: string};

function WeldHeader({weldId, subtitle, ...paging}: WeldHeaderProps) {
  const {t} = useTranslation();
  const project = useCurrentProject();
  const {weld, isOnServer} = useWeld(project.id, weldId);
  return (
    <Header
      title={
        weld
          ? t('weldDetail.title', {number: weld.unitWeldNo})
          : t('weldDetail.untitled')
      }
      subtitle={subtitle ?? project.name}
      right={
        weld && <WeldActions {...paging} weld={weld} isOnServer={isOnServer} />
      }
    />
  );
}
