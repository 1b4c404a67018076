import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {Weld} from '../../../models/api';
import type {SyncState} from '../../../models/syncQueue';
import type {PhotoSource} from '../../../services/queries/photos';
import {findListedWeld, getWeldQuery} from '../../../services/queries/welds';
import {useServices} from '../../ServicesContext';
import {useQueuedWelds} from '../../sync/useQueuedWelds';

/** One weld from the best source at hand: the server, this phone's queue or a cached list. */
export function useWeld(projectId: string, weldId: string) {
  const {api, queryClient} = useServices();
  const queuedWeld = useQueuedWelds(projectId).find(({id}) => id === weldId);
  const isOnServer = !queuedWeld || queuedWeld.serverWeld !== null;
  const query = useQuery({
    ...getWeldQuery(api, projectId, weldId),
    enabled: isOnServer,
  });
  const detail = query.data;

  const weld: Weld | undefined =
    detail ??
    queuedWeld?.weld ??
    findListedWeld(queryClient, projectId, weldId);
  const syncState: SyncState = queuedWeld?.syncState ?? 'synced';
  const queuedPhotos = queuedWeld?.photos;
  const photos = useMemo<PhotoSource[]>(
    () => queuedPhotos ?? detail?.photos ?? [],
    [queuedPhotos, detail],
  );
  return {
    query,
    weld,
    syncState,
    isOnServer,
    photos,
    history: detail?.history,
  };
}
