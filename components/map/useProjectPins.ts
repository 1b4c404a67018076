import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {listPins} from '../../models/mapPins';
import {getPinsQuery} from '../../services/queries/welds';
import {useFocusedValue} from '../hooks/useFocusedValue';
import {useServices} from '../ServicesContext';
import {useQueuedWelds} from '../sync/useQueuedWelds';

/** The project's pins, with those of this phone's unsent welds. */
export function useProjectPins(projectId: string) {
  const {api} = useServices();
  const query = useQuery(getPinsQuery(api, projectId));
  const columns = useFocusedValue(query.data);
  const queuedWelds = useFocusedValue(useQueuedWelds(projectId));
  const pins = useMemo(
    () =>
      listPins(
        columns,
        queuedWelds.map(({weld}) => weld),
      ),
    [columns, queuedWelds],
  );
  return {query, pins};
}
