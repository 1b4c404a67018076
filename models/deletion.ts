import {millisecondsInDay} from 'date-fns/constants';

import type {DeletionInput, SoleManagedProject} from './api';

/** The server erases an account this long after the request. */
export const DELETION_GRACE_DAYS = 14;

export function getErasureTimeMs(requestedAt: string): number {
  return Date.parse(requestedAt) + DELETION_GRACE_DAYS * millisecondsInDay;
}

/** Keeps those `choices` (user id by project id) that `projects` still offers. */
export function getOfferedSuccessors(
  projects: SoleManagedProject[],
  choices: Record<string, string | null>,
): DeletionInput['successors'] {
  return Object.fromEntries(
    projects.flatMap(({id, candidates}) =>
      candidates
        .filter(({userId}) => userId === choices[id])
        .map(({userId}) => [id, userId]),
    ),
  );
}
