import {
  InfiniteQueryObserver,
  type QueryClient,
  QueryObserver,
} from '@tanstack/react-query';

import type {LiveEvent} from '../../models/api';
import type {Services} from '../createServices';
import type {Unsubscribe} from '../device/subscription';
import {getMembersQuery, purgeProject} from '../queries/projects';
import {queryKeys} from '../queries/queryKeys';
import {
  getComponentsQuery,
  getPinsQuery,
  getStatisticsQuery,
  getSummaryQuery,
  getWeldListQuery,
} from '../queries/welds';
import {
  applyWeldUpdate,
  refreshQueries,
  trimWeldLists,
} from '../queries/weldUpdates';
import {openLiveConnection} from './liveConnection';
import {createProjectPoller} from './projectPoller';

type Dependencies = Pick<
  Services,
  'api' | 'device' | 'network' | 'queryClient'
>;

/** Observed queries load and stay current, whichever tab the user opens. */
function observeOfflineCopy(
  {api, queryClient}: Dependencies,
  projectId: string,
): Unsubscribe[] {
  // The connection refreshes cached data as soon as it is ready or first polls.
  const skipRefetch = <Options>(options: Options) => ({
    ...options,
    refetchOnMount: false,
  });
  return [
    new InfiniteQueryObserver(
      queryClient,
      skipRefetch(getWeldListQuery(api, projectId)),
    ),
    new QueryObserver(queryClient, getSummaryQuery(api, projectId)),
    new QueryObserver(
      queryClient,
      skipRefetch(getComponentsQuery(api, projectId)),
    ),
    new QueryObserver(queryClient, skipRefetch(getPinsQuery(api, projectId))),
    new QueryObserver(
      queryClient,
      skipRefetch(getMembersQuery(api, projectId)),
    ),
  ].map(observer => observer.subscribe(() => undefined));
}

/** The summary's update time is what Live shows as the project's last update. */
function recordUpdateTime(queryClient: QueryClient, projectId: string) {
  const queryKey = queryKeys.summary(projectId);
  const state = queryClient.getQueryState(queryKey);
  if (state?.status === 'success') {
    queryClient.setQueryData(queryKey, state.data);
  } else {
    refreshQueries(queryClient, queryKey);
  }
}

function applyEvent(
  queryClient: QueryClient,
  projectId: string,
  event: LiveEvent,
) {
  switch (event.type) {
    case 'ready':
      // The server does not replay the events from before the connection.
      refreshQueries(queryClient, queryKeys.projectScope(projectId));
      break;
    case 'weld':
      applyWeldUpdate(queryClient, event.weld);
      break;
    case 'project':
    case 'team':
      // A team change can also change the user's own role.
      refreshQueries(queryClient, queryKeys.project(projectId));
      refreshQueries(queryClient, queryKeys.members(projectId));
      break;
    case 'heartbeat':
      recordUpdateTime(queryClient, projectId);
      break;
  }
}

function connectProject(
  {api, device, queryClient}: Dependencies,
  projectId: string,
): Unsubscribe {
  const controller = new AbortController();
  const {signal} = controller;
  const closeConnection = openLiveConnection({
    api: api.live,
    clock: device.clock,
    projectId,
    onEvent: event => applyEvent(queryClient, projectId, event),
    onPoll: createProjectPoller({api, queryClient, projectId, signal}),
    onAccessLost: () => purgeProject(queryClient, projectId),
  });
  return () => {
    controller.abort();
    closeConnection();
  };
}

/** Keeps an open project's cache complete and current, until the result is called. */
export function watchProject(
  services: Dependencies,
  projectId: string,
): Unsubscribe {
  const {api, device, network, queryClient} = services;
  let isInForeground = true;
  let disconnect: Unsubscribe | null = null;

  function updateConnection() {
    if (isInForeground && network.getState().isOnline) {
      disconnect ??= connectProject(services, projectId);
    } else {
      disconnect?.();
      disconnect = null;
    }
  }

  const subscriptions = [
    ...observeOfflineCopy(services, projectId),
    network.subscribe(updateConnection),
    device.appLifecycle.watchForeground(isForeground => {
      isInForeground = isForeground;
      updateConnection();
    }),
  ];
  // Statistics cost the server too much to follow each event while unseen.
  void queryClient.prefetchQuery(getStatisticsQuery(api, projectId));
  updateConnection();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    disconnect?.();
    trimWeldLists(queryClient, projectId);
  };
}
