import type {Project} from './api';

export type ProjectOrder = 'activity' | 'name';

const getLastActivityMs = (project: Project) =>
  Date.parse(project.lastWeldAt ?? project.createdAt);

/** Sorts by the latest activity first, or by name as `locale` does, with "Lot 2" before "Lot 10". */
export function sortProjects(
  projects: Project[],
  order: ProjectOrder,
  locale: string,
): Project[] {
  if (order === 'activity') {
    return [...projects].sort(
      (first, second) => getLastActivityMs(second) - getLastActivityMs(first),
    );
  }
  const collator = new Intl.Collator(locale, {numeric: true});
  return [...projects].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}
