import type {Member, Role} from './api';

export const ROLES: readonly Role[] = ['manager', 'welder', 'viewer'];

/** Managers, then welders, then viewers; by name within a role. */
export function sortMembers(members: Member[]): Member[] {
  return [...members].sort(
    (first, second) =>
      ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
      (first.displayName ?? '').localeCompare(second.displayName ?? ''),
  );
}

export function isOnlyManager(members: Member[], userId: string): boolean {
  const managers = members.filter(({role}) => role === 'manager');
  return managers.length === 1 && managers[0]?.userId === userId;
}
