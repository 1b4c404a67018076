import type {BackButton} from '../../services/device/backButton';

export function createFakeBackButton() {
  const listeners = new Set<() => void>();
  const backButton: BackButton = {
    interceptPress(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
  return {...backButton, pressBack: () => [...listeners].at(-1)?.()};
}
