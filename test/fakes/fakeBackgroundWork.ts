import type {BackgroundWork} from '../../services/device/backgroundWork';

export function createFakeBackgroundWork() {
  let isWorkPending = false;
  const backgroundWork: BackgroundWork = {
    setPending(isPending) {
      isWorkPending = isPending;
    },
  };
  return {...backgroundWork, isPending: () => isWorkPending};
}
