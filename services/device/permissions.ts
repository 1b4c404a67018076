export type PermissionName = 'camera' | 'location' | 'bluetooth';

/**
 * `requestable`: the system will show its prompt. `blocked`: only the system
 * settings can grant it. `approximate` occurs for location only.
 */
export type PermissionStatus =
  | 'granted'
  | 'approximate'
  | 'requestable'
  | 'blocked';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
