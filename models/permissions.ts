import type {Project} from './api';

type Access = Pick<Project, 'role' | 'status'>;

export function canCreateWeld({role, status}: Access): boolean {
  return role !== 'viewer' && status === 'active';
}

/** Covers editing the project, changing its team and reviewing its welds. */
export function canManageProject({role, status}: Access): boolean {
  return role === 'manager' && status === 'active';
}
