/** What the phone knows about earlier welds without asking the server. */
import type {InfiniteData, QueryClient} from '@tanstack/react-query';

import type {Component, Page, Project, Weld} from '../../models/api';
import {queryKeys} from '../queries/queryKeys';

function getCachedItems<Item>(queryClient: QueryClient, queryKey: readonly string[]): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({queryKey})
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? []);
}

export function getCachedWelds(queryClient: QueryClient, projectId: string): Weld[] {
  return getCachedItems<Weld>(queryClient, queryKeys.weldLists(projectId));
}

/** A unit moves between sites, so its records may be logged in any project. */
export function getCachedWeldsOfAllProjects(queryClient: QueryClient): Weld[] {
  const projects = queryClient.getQueryData<Project[]>(queryKeys.projects) ?? [];
  return projects.flatMap(({id}) => getCachedWelds(queryClient, id));
}

export function getCachedOkCount(queryClient: QueryClient, projectId: string, barcode: string): number {
  const components = getCachedItems<Component>(queryClient, queryKeys.componentLists(projectId));
  return components.find(component => component.barcode === barcode)?.okCount ?? 0;
}
