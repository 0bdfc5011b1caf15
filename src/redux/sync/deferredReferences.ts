// A record does not wait for a receipt, category or list that cannot be saved. That field follows in a mutation of its own.
import { deriveId } from '@/domain/ids';
import type { EntityName } from '@/services/api/types';
import { hasError, listCreatedIds } from './dependencies';
import { clearReferences } from './references';
import {
  getChangedValues,
  type Mutation,
  type RecordChange,
  type Write,
} from './writes';

/** What users call each field. `PATCH /<entity>/<id>` must accept it. */
const DEFERRABLE_FIELDS: { [Entity in EntityName]?: Record<string, string> } = {
  bills: { category_id: 'category' },
  expenses: { category_id: 'category', receipt_image_id: 'receipt' },
  tasks: { list_id: 'list' },
};

function listAssignments({ label, changes }: Write) {
  return changes.flatMap(change => {
    const values = getChangedValues(change);
    return Object.entries(DEFERRABLE_FIELDS[change.entity] ?? {})
      .filter(([field]) => field in values)
      .map(([field, fieldName]) => ({
        entity: change.entity,
        recordId: change.id,
        field,
        value: values[field],
        label: `The ${fieldName} of ${label}`,
      }));
  });
}

type Assignment = ReturnType<typeof listAssignments>[number];

function getDeferralId({ recordId, value }: Assignment): string {
  return deriveId(recordId, String(value));
}

function buildDeferral(assignment: Assignment): Mutation {
  const { entity, recordId, field, value, label } = assignment;
  const fields = { [field]: value };
  const write: Write = {
    label,
    request: { method: 'patch', url: `/${entity}/${recordId}`, body: fields },
    changes: [{ entity, id: recordId, kind: 'update', fields } as RecordChange],
    requiredIds: [String(value)],
  };
  return { id: getDeferralId(assignment), status: 'pending', writes: [write] };
}

/** Moves each reference to a record with an error to the end of the queue, where no later edit waits for it. */
export function deferBlockedReferences(mutations: Mutation[]): Mutation[] {
  const unsavedIds = new Set<unknown>(
    mutations.filter(hasError).flatMap(mutation => listCreatedIds(mutation)),
  );
  if (unsavedIds.size === 0) {
    return mutations;
  }
  const queue: Mutation[] = [];
  const deferrals = new Map<string, Mutation>();
  for (const mutation of mutations) {
    const deferredIds = new Set<string>();
    let isDeferral = false;
    for (const assignment of mutation.writes.flatMap(listAssignments)) {
      const key = `${assignment.recordId}:${assignment.field}`;
      // A later value of the field replaces the deferred one.
      deferrals.delete(key);
      if (mutation.status === 'pending' && unsavedIds.has(assignment.value)) {
        isDeferral = mutation.id === getDeferralId(assignment);
        deferrals.set(key, isDeferral ? mutation : buildDeferral(assignment));
        deferredIds.add(String(assignment.value));
      }
    }
    if (deferredIds.size === 0) {
      queue.push(mutation);
    } else if (!isDeferral) {
      queue.push({
        ...mutation,
        writes: mutation.writes.map(write =>
          clearReferences(write, deferredIds),
        ),
      });
    }
  }
  return [...queue, ...deferrals.values()];
}
