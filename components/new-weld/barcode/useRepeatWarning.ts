import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {Draft} from '../../../models/draft';
import {hasGoodPosition} from '../../../models/draftPosition';
import {
  findRepeatWarning,
  type RepeatWarning,
} from '../../../models/repeatWeld';
import {
  getComponentsQuery,
  getPinsQuery,
} from '../../../services/queries/welds';
import {useServices} from '../../ServicesContext';
import {useQueuedWelds} from '../../sync/useQueuedWelds';

/** Uses the cached project and the queue, so it works offline. */
export function useRepeatWarning(draft: Draft): RepeatWarning | null {
  const {barcode, project} = draft;
  // A distance from a rough position would mislead.
  const position = hasGoodPosition(draft) ? draft.position : null;
  const {api} = useServices();
  const {data: components} = useQuery(getComponentsQuery(api, project.id));
  const {data: pins} = useQuery(getPinsQuery(api, project.id));
  const queue = useQueuedWelds(project.id);

  return useMemo(
    () =>
      barcode &&
      findRepeatWarning(barcode.code, position, {components, pins, queue}),
    [barcode, components, pins, position, queue],
  );
}
