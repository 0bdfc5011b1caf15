import { weakMapMemoize } from '@reduxjs/toolkit';
import { clearReferences, listReferences } from './references';
import { findUpload, listChanges, type Mutation, type Write } from './writes';

/**
 * A mutation waits for the one that creates a record which it needs (`required`) or refers to (`optional`).
 * An update waits for the previous update of its record, and any write for an undo of its record (`order`).
 */
type DependencyKind = 'required' | 'optional' | 'order';

interface Dependency {
  id: string;
  kind: DependencyKind;
}

/** As a side effect of another record's write, the `create` of an occurrence only replaces a stored one. */
export const listCreatedIds = weakMapMemoize(({ writes }: Mutation) =>
  writes.flatMap(({ changes, createdIds = [] }) => [
    ...changes
      .filter(({ entity }, index) => index === 0 || entity !== 'occurrences')
      .filter(({ kind }) => kind === 'create')
      .map(({ id }) => id),
    ...createdIds,
  ]),
);

export const listWriteTargets = ({ changes, targetCount = 1 }: Write) =>
  changes.slice(0, targetCount);

export const listTargets = ({ writes }: Mutation) =>
  writes.flatMap(listWriteTargets);

/** Updates that share one of these keys are applied in queue order. */
const listUpdateKeys = weakMapMemoize(({ writes }: Mutation) =>
  writes.flatMap(write =>
    listWriteTargets(write)
      .filter(({ kind }) => kind === 'update')
      .map(({ id }) => id + (write.orderKey ?? '')),
  ),
);

/** Returns the dependencies of `mutation` with the ids of records. */
const listRecordDependencies = weakMapMemoize(
  (mutation: Mutation): Dependency[] => {
    const targets = listTargets(mutation);
    const requiredIds = [
      ...targets.filter(({ kind }) => kind !== 'create').map(({ id }) => id),
      ...mutation.writes.flatMap(write => write.requiredIds ?? []),
    ];
    return [
      ...mutation.writes.flatMap(listReferences),
      ...requiredIds.map(id => ({ id, kind: 'required' as const })),
    ];
  },
);

/** Returns the ids of the records that `mutation` changes or refers to. */
export function listRecordIds(mutation: Mutation): string[] {
  return [
    ...listCreatedIds(mutation),
    ...listChanges(mutation).map(({ id }) => id),
    ...listRecordDependencies(mutation).map(({ id }) => id),
  ];
}

function toDependencies(
  id: string | undefined,
  kind: DependencyKind,
): Dependency[] {
  return id ? [{ id, kind }] : [];
}

/** Returns the earlier mutations that each mutation directly depends on, by its id. */
export const mapDependencies = weakMapMemoize((mutations: Mutation[]) => {
  const dependenciesById = new Map<string, Dependency[]>();
  const creatorIds = new Map<string, string>();
  const updaterIds = new Map<string, string>();
  const undoIds = new Map<string, string>();

  function listDependencies(mutation: Mutation): Dependency[] {
    // The server reverts the rows that it logged, whatever else is queued for their records.
    if (mutation.undoneId) {
      return [{ id: mutation.undoneId, kind: 'required' }];
    }
    return [
      ...listRecordDependencies(mutation).flatMap(({ id, kind }) =>
        toDependencies(creatorIds.get(id), kind),
      ),
      ...listUpdateKeys(mutation).flatMap(key =>
        toDependencies(updaterIds.get(key), 'order'),
      ),
      ...listTargets(mutation).flatMap(({ id }) =>
        toDependencies(undoIds.get(id), 'order'),
      ),
    ];
  }

  for (const mutation of mutations) {
    dependenciesById.set(mutation.id, listDependencies(mutation));
    if (!mutation.undoneId) {
      listUpdateKeys(mutation).forEach(key => updaterIds.set(key, mutation.id));
    } else if (mutation.status !== 'rejected') {
      // A rejected undo is never retried, so no write has to follow it.
      listChanges(mutation).forEach(({ id }) => undoIds.set(id, mutation.id));
    }
    listCreatedIds(mutation).forEach(id => creatorIds.set(id, mutation.id));
  }
  return dependenciesById;
});

/** Returns the ids of the mutations that match `isRoot`, and of their direct and indirect dependants. */
function collectDependantIds(
  mutations: Mutation[],
  isRoot: (mutation: Mutation) => boolean,
  kinds: DependencyKind[] = ['required', 'optional', 'order'],
): Set<string> {
  const ids = new Set(mutations.filter(isRoot).map(({ id }) => id));
  if (ids.size > 0) {
    for (const [mutationId, dependencies] of mapDependencies(mutations)) {
      if (
        dependencies.some(({ id, kind }) => ids.has(id) && kinds.includes(kind))
      ) {
        ids.add(mutationId);
      }
    }
  }
  return ids;
}

export function hasError({ status }: Mutation): boolean {
  return status === 'rejected' || status === 'failed';
}

/** Returns the ids of the rejected and failed mutations, and of those that wait for them. */
export const collectBlockedIds = weakMapMemoize((mutations: Mutation[]) =>
  collectDependantIds(mutations, hasError),
);

/** Returns the mutations for the next batch. Of the failed ones, it includes only `retriedId`. */
export function listSendableMutations(
  mutations: Mutation[],
  retriedId?: string,
): Mutation[] {
  const waitingIds = collectDependantIds(
    mutations,
    mutation =>
      mutation.status === 'held' ||
      findUpload(mutation) !== undefined ||
      (hasError(mutation) && mutation.id !== retriedId),
  );
  return mutations.filter(
    ({ id, status }) => status !== 'sent' && !waitingIds.has(id),
  );
}

/** Leaves out the rejected mutations and those that build on them. */
export const listAcceptedMutations = weakMapMemoize((mutations: Mutation[]) => {
  const rejectedIds = collectDependantIds(
    mutations,
    ({ status }) => status === 'rejected',
    ['required', 'order'],
  );
  return mutations.filter(({ id }) => !rejectedIds.has(id));
});

/** Returns the mutation `discardedId` and those that cannot be applied without it. */
export function listDiscardedMutations(
  mutations: Mutation[],
  discardedId: string,
): Mutation[] {
  const ids = collectDependantIds(mutations, ({ id }) => id === discardedId, [
    'required',
  ]);
  return mutations.filter(({ id }) => ids.has(id));
}

/** Returns the mutations that lose an optional reference when `discardedId` is discarded. */
export function listDetachedMutations(
  mutations: Mutation[],
  discardedId: string,
): Mutation[] {
  const discardedIds = new Set(
    listDiscardedMutations(mutations, discardedId).map(({ id }) => id),
  );
  return mutations.filter(
    mutation =>
      !discardedIds.has(mutation.id) &&
      mapDependencies(mutations)
        .get(mutation.id)!
        .some(({ id, kind }) => kind === 'optional' && discardedIds.has(id)),
  );
}

export function discardMutation(
  mutations: Mutation[],
  discardedId: string,
): Mutation[] {
  const discardedMutations = listDiscardedMutations(mutations, discardedId);
  const missingIds = new Set(
    discardedMutations.flatMap(mutation => listCreatedIds(mutation)),
  );
  return mutations
    .filter(mutation => !discardedMutations.includes(mutation))
    .map(mutation => ({
      ...mutation,
      writes: mutation.writes.map(write => clearReferences(write, missingIds)),
    }));
}
