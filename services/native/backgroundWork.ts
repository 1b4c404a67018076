import {AppRegistry} from 'react-native';

import type {BackgroundWork} from '../device/backgroundWork';

let isWorkPending = false;
let finishCallbacks: (() => void)[] = [];

function waitUntilIdle() {
  return new Promise<void>(resolve => {
    if (isWorkPending) {
      finishCallbacks.push(resolve);
    } else {
      resolve();
    }
  });
}

// Android stops JavaScript timers in the background unless a headless task is
// running, and `fetch` settles through a timer. MainActivity starts this task.
// On iOS, SceneDelegate requests the background time.
AppRegistry.registerHeadlessTask('BackgroundWork', () => waitUntilIdle);

export const backgroundWork: BackgroundWork = {
  setPending(isPending) {
    isWorkPending = isPending;
    if (!isPending) {
      finishCallbacks.forEach(finishTask => finishTask());
      finishCallbacks = [];
    }
  },
};
