import type { ApiRequest } from '@/services/api/requests';
import type { EntityName, EntityRecord } from '@/services/api/types';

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

export interface Write {
  /** The mutation id, which makes a replay harmless. */
  id: string;
  /** Names the item in the list of rejected writes. */
  label: string;
  request: ApiRequest;
  changes: RecordChange[];
  /** `held` can still be undone; `sent` is stored on the server but not pulled yet. */
  status: 'held' | 'pending' | 'sent' | 'rejected';
  errorCode?: string;
  /** A record that must exist before this write is sent, although the request does not name it. */
  requiredRecordId?: string;
}

/** Returns whether `write` refers to a record that `earlierWrite` creates. */
function usesCreatedRecord(write: Write, earlierWrite: Write): boolean {
  const requestText = JSON.stringify(write.request);
  return earlierWrite.changes.some(
    change =>
      change.kind === 'create' &&
      (change.id === write.requiredRecordId || requestText.includes(change.id)),
  );
}

function changesRecord(write: Write, recordId: string): boolean {
  return write.changes.some(change => change.id === recordId);
}

function dependsOnWrite(write: Write, earlierWrite: Write): boolean {
  return (
    usesCreatedRecord(write, earlierWrite) ||
    write.changes.some(change => changesRecord(earlierWrite, change.id))
  );
}

/** Returns the oldest pending write that does not depend on a rejected one. */
export function findNextWrite(writes: Write[]): Write | undefined {
  const blockedWrites: Write[] = [];
  for (const write of writes) {
    if (
      write.status === 'rejected' ||
      blockedWrites.some(blocked => dependsOnWrite(write, blocked))
    ) {
      blockedWrites.push(write);
    } else if (write.status === 'pending') {
      return write;
    }
  }
  return undefined;
}

/** Removes a write, and the later writes that need a record that it would have created. */
export function removeWrite(writes: Write[], writeId: string): Write[] {
  const removedWrites: Write[] = [];
  for (const write of writes) {
    if (
      write.id === writeId ||
      removedWrites.some(removed => usesCreatedRecord(write, removed))
    ) {
      removedWrites.push(write);
    }
  }
  return writes.filter(write => !removedWrites.includes(write));
}

/** Removes the rejected writes to the records that `deletion` deletes, which would otherwise block it. */
export function removeObsoleteRejections(
  writes: Write[],
  deletion: Write,
): Write[] {
  const deletedIds = deletion.changes
    .filter(change => change.kind === 'delete')
    .map(change => change.id);
  return writes
    .filter(
      write =>
        write.status === 'rejected' &&
        deletedIds.some(id => changesRecord(write, id)),
    )
    .reduce(
      (remainingWrites, write) => removeWrite(remainingWrites, write.id),
      writes,
    );
}
