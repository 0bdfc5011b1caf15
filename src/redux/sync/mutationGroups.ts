import { listRecordIds } from './dependencies';
import type { Mutation } from './writes';

/** Splits a queue into groups that share no record, and returns the mutation ids of each in queue order. */
export function groupRelatedMutationIds(mutations: Mutation[]): string[][] {
  let groups: Set<string>[] = [];
  for (const mutation of mutations) {
    const ids = [mutation.id, ...listRecordIds(mutation)];
    const relatedGroups = groups.filter(group => ids.some(id => group.has(id)));
    groups = [
      ...groups.filter(group => !relatedGroups.includes(group)),
      new Set([...ids, ...relatedGroups.flatMap(group => [...group])]),
    ];
  }
  const mutationIds = mutations.map(({ id }) => id);
  return groups.map(group => mutationIds.filter(id => group.has(id)));
}
