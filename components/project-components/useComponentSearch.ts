import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {
  compareComponents,
  matchesComponent,
} from '../../models/componentSearch';
import {matchesCode} from '../../models/weldList';
import {
  flattenPages,
  getComponentSearchQuery,
  getComponentsQuery,
  getWeldListQuery,
} from '../../services/queries/welds';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {useComponentName} from '../welds/useComponentName';

export const SEARCH_DELAY_MS = 300;

function useDebouncedText(text: string): string {
  const {clock} = useServices().device;
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(
    () => clock.setTimer(() => setDebouncedText(text), SEARCH_DELAY_MS),
    [clock, text],
  );
  return debouncedText;
}

/**
 * Barcodes and names are searched on the phone. Traceability codes belong to
 * welds, so the server searches them, and offline the cached feed stands in.
 */
export function useComponentSearch(search: string) {
  const {api} = useServices();
  const {id: projectId} = useCurrentProject();
  const getComponentName = useComponentName();
  const query = useQuery(getComponentsQuery(api, projectId));
  const {data: feed} = useInfiniteQuery({
    ...getWeldListQuery(api, projectId),
    enabled: false,
  });
  const isTyping = useDebouncedText(search) !== search;
  const serverSearch = useQuery({
    ...getComponentSearchQuery(api, projectId, search),
    enabled: search !== '' && !isTyping,
  });

  const codeMatchIds = new Set([
    ...(serverSearch.data ?? []),
    ...(search === '' ? [] : flattenPages(feed))
      .filter(weld => matchesCode(weld.traceabilityCode, search))
      .map(weld => weld.componentId),
  ]);
  const components = (query.data ?? [])
    .filter(
      component =>
        search === '' ||
        codeMatchIds.has(component.id) ||
        matchesComponent(component, getComponentName(component), search),
    )
    .sort(compareComponents);

  return {
    query,
    components,
    /** True if a traceability code matched, which names a batch. */
    hasBatchMatch: components.some(
      ({id, barcode}) => codeMatchIds.has(id) && !matchesCode(barcode, search),
    ),
    isSearching: isTyping || serverSearch.isLoading,
    /** True if only the cached welds' traceability codes were searched. */
    isPartial:
      !serverSearch.data && (serverSearch.isPaused || serverSearch.isError),
  };
}
