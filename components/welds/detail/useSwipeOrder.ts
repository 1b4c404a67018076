import {useState} from 'react';

import type {Weld} from '../../../models/api';

/**
 * The ids to swipe through. Later pages extend them, but live changes do not:
 * a new or invalidated weld would shift the page that is being read.
 */
export function useSwipeOrder(welds: Weld[], openedId: string): string[] {
  const [ids, setIds] = useState(() => {
    const listedIds = welds.map(({id}) => id);
    return listedIds.includes(openedId) ? listedIds : [openedId];
  });
  const lastIndex = welds.findIndex(({id}) => id === ids[ids.length - 1]);
  if (lastIndex !== -1 && lastIndex < welds.length - 1) {
    setIds([...ids, ...welds.slice(lastIndex + 1).map(({id}) => id)]);
  }
  return ids;
}
