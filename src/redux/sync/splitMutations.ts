// An action on independent records is one mutation, until a rejected save of one of them would block the others.
import { deriveId } from '@/domain/ids';
import { listAcceptedMutations } from './dependencies';
import type { Mutation, Write } from './writes';

function buildPart(parentId: string, write: Write): Mutation {
  const label = write.targetCount
    ? `${write.targetCount} of ${write.label}`
    : write.label;
  return {
    id: deriveId(parentId, JSON.stringify(write.request)),
    status: 'pending',
    writes: [{ ...write, label }],
    parentId,
  };
}

function isBlocked(mutation: Mutation, earlierMutations: Mutation[]): boolean {
  return !listAcceptedMutations([...earlierMutations, mutation]).includes(
    mutation,
  );
}

function splitMutation(
  mutation: Mutation,
  earlierMutations: Mutation[],
): Mutation[] {
  const blockedWrites = mutation.writes.filter(write =>
    isBlocked({ ...mutation, writes: [write] }, earlierMutations),
  );
  const writes = mutation.writes.filter(
    write => !blockedWrites.includes(write),
  );
  return writes.length > 0
    ? [
        ...blockedWrites.map(write => buildPart(mutation.id, write)),
        { ...mutation, writes },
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
      queue.push(...splitMutation(mutation, queue));
    } else {
      queue.push(mutation);
    }
  }
  return queue;
}
