import {useStore} from 'zustand';

import {isDraftEmpty, type Draft} from '../../models/draft';
import {useUserServices} from '../ServicesContext';

/** The user's draft, or null if there is none with any content. */
export function useUnfinishedDraft(): Draft | null {
  return useStore(useUserServices().draft.store, ({draft}) =>
    draft && !isDraftEmpty(draft) ? draft : null,
  );
}
