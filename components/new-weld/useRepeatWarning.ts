import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {Draft} from '../../models/draft';
import {findRepeatWarning, type RepeatWarning} from '../../models/repeatWeld';
import {getCachedOkCount, getCachedWelds} from '../../services/draft/cachedWelds';
import {getPinsQuery} from '../../services/queries/welds';
import {useServices} from '../ServicesContext';
import {useQueuedWelds} from '../sync/useQueuedWelds';

/** Uses the cached project and the queue, so it works offline. */
export function useRepeatWarning({barcode, position, project}: Draft): RepeatWarning | null {
  const {api, queryClient} = useServices();
  const {data: pins} = useQuery(getPinsQuery(api, project.id));
  const queuedWelds = useQueuedWelds(project.id);

  return useMemo(
    () =>
      barcode &&
      findRepeatWarning(barcode.code, position, {
        pins,
        welds: [...getCachedWelds(queryClient, project.id), ...queuedWelds.map(({weld}) => weld)],
        minOkCount: getCachedOkCount(queryClient, project.id, barcode.code),
      }),
    [barcode, pins, position, project.id, queryClient, queuedWelds],
  );
}
