import type { ApiRequest } from '@/services/api/requests';
import type { EntityName, EntityRecord } from '@/services/api/types';

export const CONFLICT_STATUS = 409;

export type EntityChange<Entity extends EntityName> = {
  entity: Entity;
  id: string;
} & (
  | { kind: 'create'; record: EntityRecord<Entity> }
  | { kind: 'update'; fields: Partial<EntityRecord<Entity>> }
  | { kind: 'delete' }
);

/** The expected effect of a write on one record, which screens show until the server's version arrives. */
export type RecordChange = {
  [Entity in EntityName]: EntityChange<Entity>;
}[EntityName];

/** One request of a mutation. */
export interface Write {
  /** Names the item in the list of unsaved changes. */
  label: string;
  request: ApiRequest;
  /** The first is the record that the request is about; the others are its side effects. */
  changes: RecordChange[];
  /** For a request about several records: how many of the first `changes` are theirs. */
  targetCount?: number;
  /** Records that must exist, besides those that `references.ts` finds in `changes`. */
  requiredIds?: string[];
  /** What the request creates outside the cache, such as an image. */
  createdIds?: string[];
  /** For an action that stops or resumes sends: it waits only for its record's updates with the same key. */
  orderKey?: 'checkIn' | 'completion' | 'pause' | 'payment';
  /** True for an action that no editor can correct, such as paying a bill. It is implied for a deletion. */
  hasNoEditor?: boolean;
  /** Skips the request if its record does not exist. It defaults to true for the method `delete`. */
  ignoresMissing?: boolean;
}

/** The writes of one action of the user, which the server applies wholly or not at all. */
export interface Mutation {
  /** Makes a replay harmless. */
  id: string;
  writes: Write[];
  /**
   * - `held`: still being amended
   * - `pending`: not applied
   * - `sending`: without a response, so it may have been applied
   * - `sent`: applied, but not pulled yet
   * - `failed`: rolled back after a server error, and retried
   * - `rejected`: refused, until the user corrects or discards it
   */
  status: 'held' | 'pending' | 'sending' | 'sent' | 'failed' | 'rejected';
  errorCode?: string;
  errorField?: string | null;
  errorStatus?: number | null;
  isUndoable?: boolean;
  /** The mutation that this one undoes. */
  undoneId?: string;
  /** True if the writes are about independent records, so that a blocked one need not block the others. */
  isSplittable?: boolean;
  /** The mutation that this one was split from, whose Undo removes it. */
  parentId?: string;
}

export function listChanges({ writes }: Mutation): RecordChange[] {
  return writes.flatMap(write => write.changes);
}

export function getChangedValues(
  change: RecordChange,
): Record<string, unknown> {
  if (change.kind === 'delete') {
    return {};
  }
  return change.kind === 'create' ? change.record : change.fields;
}

export function isDeletion({ writes }: Mutation): boolean {
  return writes.every(
    ({ request, changes }) =>
      request.method === 'delete' || changes[0]?.kind === 'delete',
  );
}

function isRefusedMove({ errorField, writes }: Mutation): boolean {
  return errorField === 'space_id' && writes[0]!.changes[0]?.kind === 'update';
}

/** Whether `mutation` is rejected and holds no input to correct, so that screens show the records without it. */
export function isReverted(mutation: Mutation): boolean {
  return (
    mutation.status === 'rejected' &&
    (isDeletion(mutation) ||
      isRefusedMove(mutation) ||
      mutation.undoneId !== undefined ||
      mutation.writes.some(write => write.hasNoEditor))
  );
}

/** Whether the mutation still has to reach the server. */
export function isUnsent({ status }: Mutation): boolean {
  return status !== 'sent' && status !== 'rejected';
}

export function getMutationLabel({ writes }: Mutation): string {
  return writes[0]!.label;
}

/** Returns the image upload of `mutation`. It is the only write, because a batch carries only JSON. */
export function findUpload({ writes }: Mutation): ApiRequest | undefined {
  return writes.find(write => write.request.imageKey)?.request;
}
