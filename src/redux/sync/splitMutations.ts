// An action on independent records is one mutation, until a problem with one of them would block the others.
import { deriveId } from '@/domain/ids';
import { listAcceptedMutations } from './dependencies';
import type { Mutation, Write } from './writes';

function buildPart(parent: Mutation, write: Write): Mutation {
  const label = write.targetCount
    ? `${write.targetCount} of ${write.label}`
    : write.label;
  return {
    ...parent,
    id: deriveId(parent.id, JSON.stringify(write.request)),
    writes: [{ ...write, label }],
    parentId: parent.id,
  };
}

function isBlocked(mutation: Mutation, earlierMutations: Mutation[]): boolean {
  return !listAcceptedMutations([...earlierMutations, mutation]).includes(
    mutation,
  );
}

/** Moves each write that matches `isSeparate` to a mutation with the same status, and makes the rest pending. */
export function splitMutation(
  mutation: Mutation,
  isSeparate: (write: Write) => boolean,
): Mutation[] {
  const separateWrites = mutation.writes.filter(isSeparate);
  const writes = mutation.writes.filter(
    write => !separateWrites.includes(write),
  );
  return separateWrites.length > 0 && writes.length > 0
    ? [
        ...separateWrites.map(write => buildPart(mutation, write)),
        { ...mutation, status: 'pending', writes },
      ]
    : [mutation];
}

/** Gives each write of a splittable mutation that waits for a rejected one a mutation of its own. */
export function splitBlockedMutations(mutations: Mutation[]): Mutation[] {
  const queue: Mutation[] = [];
  for (const mutation of mutations) {
    if (
      mutation.isSplittable &&
      mutation.status === 'pending' &&
      isBlocked(mutation, queue)
    ) {
      queue.push(
        ...splitMutation(mutation, write =>
          isBlocked({ ...mutation, writes: [write] }, queue),
        ),
      );
    } else {
      queue.push(mutation);
    }
  }
  return queue;
}
