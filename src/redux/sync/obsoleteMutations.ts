// Blocked mutations that need not be sent, because a later one undoes, deletes or replaces their records.
import {
  collectBlockedIds,
  discardMutation,
  listCreatedIds,
  listTargets,
  listWriteTargets,
  mapDependencies,
} from './dependencies';
import {
  isReverted,
  listChanges,
  type Mutation,
  type RecordChange,
  type Write,
} from './writes';

/** Returns the ids of the records whose earlier state does not matter after `mutation`. */
function listReplacedIds({ writes }: Mutation): string[] {
  return writes
    .flatMap(({ changes }): RecordChange[] =>
      changes[0]?.kind === 'delete'
        ? changes.filter(change => change.kind === 'delete')
        : changes.slice(0, 1).filter(change => change.kind === 'create'),
    )
    .map(change => change.id);
}

/** The user made `write` without seeing its records' reverted mutations, so it must not wait for them. */
export function discardRevertedMutations(
  mutations: Mutation[],
  write: Write,
): Mutation[] {
  const targetIds = new Set(listWriteTargets(write).map(({ id }) => id));
  return mutations
    .filter(
      mutation =>
        isReverted(mutation) &&
        listChanges(mutation).some(({ id }) => targetIds.has(id)),
    )
    .reduce((queue, { id }) => discardMutation(queue, id), mutations);
}

/** Removes each blocked mutation that a later one undoes, together with that undo. */
export function removeUndoneMutations(mutations: Mutation[]): Mutation[] {
  const blockedIds = collectBlockedIds(mutations);
  // The retry of a failed mutation can have been applied, with its response lost.
  const unappliedIds = mutations
    .filter(
      ({ id, status }) =>
        blockedIds.has(id) && ['rejected', 'pending'].includes(status),
    )
    .map(({ id }) => id);
  const undo = mutations.find(
    ({ undoneId }) => undoneId && unappliedIds.includes(undoneId),
  );
  return undo
    ? removeUndoneMutations(
        mutations.filter(({ id }) => id !== undo.id && id !== undo.undoneId),
      )
    : mutations;
}

/**
 * Finds the blocked mutations whose records a later one deletes or replaces, and that no other one needs. Returns the
 * id of that later mutation by their id.
 */
export function findSupersededMutations(
  mutations: Mutation[],
): Map<string, string> {
  const blockedIds = collectBlockedIds(mutations);
  const successorIds = new Map<string, string>();
  if (blockedIds.size === 0) {
    return successorIds;
  }
  const undoneIds = new Set(mutations.map(mutation => mutation.undoneId));
  const replacerIds = new Map<string, string>();
  const dependantIds = new Map<string, string[]>();
  for (const mutation of [...mutations].reverse()) {
    const recordIds = [
      ...listTargets(mutation).map(({ id }) => id),
      ...listCreatedIds(mutation),
    ];
    const [successorId, ...otherIds] = new Set([
      ...recordIds.map(id => replacerIds.get(id)),
      ...(dependantIds.get(mutation.id) ?? []),
    ]);
    if (
      blockedIds.has(mutation.id) &&
      recordIds.length > 0 &&
      successorId &&
      otherIds.length === 0
    ) {
      successorIds.set(mutation.id, successorId);
      continue;
    }
    for (const { id } of mapDependencies(mutations).get(mutation.id)!) {
      dependantIds.set(id, [...(dependantIds.get(id) ?? []), mutation.id]);
    }
    if (!mutation.undoneId && !undoneIds.has(mutation.id)) {
      listReplacedIds(mutation).forEach(id => replacerIds.set(id, mutation.id));
    }
  }
  return successorIds;
}
