import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../services/device/permissions';

/** Every permission starts as granted. */
export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    location: 'granted',
    bluetooth: 'granted',
  };
  let promptAnswer: PermissionStatus = 'granted';
  let openSettingsCount = 0;

  const permissions: Permissions = {
    checkPermission: async name => statuses[name],
    async requestPermission(name) {
      if (statuses[name] === 'requestable') {
        statuses[name] = promptAnswer;
      }
      return statuses[name];
    },
    async openSettings() {
      openSettingsCount += 1;
    },
  };

  return {
    ...permissions,
    setStatus(name: PermissionName, status: PermissionStatus) {
      statuses[name] = status;
    },
    /** Sets the status that a `requestable` permission has after its prompt. */
    setPromptAnswer(status: PermissionStatus) {
      promptAnswer = status;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
