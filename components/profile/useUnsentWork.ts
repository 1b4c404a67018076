import {useUnfinishedDraft} from '../new-weld/useUnfinishedDraft';
import {useUserServices} from '../ServicesContext';
import {useUnsentCount} from '../sync/useUnsentCount';

/** Everything that exists only on this phone: the sync queue and the draft. */
export function useUnsentWork() {
  const {draft, sync} = useUserServices();
  const unfinishedDraft = useUnfinishedDraft();
  const queuedCount = useUnsentCount();
  return {
    weldCount: queuedCount + (unfinishedDraft ? 1 : 0),
    async discardAll() {
      await sync.discardAll();
      if (unfinishedDraft) {
        await draft.discard(unfinishedDraft);
      }
    },
  };
}
