// A record does not wait for a receipt, photo, category or list that cannot be saved. That field follows in a
// mutation of its own: a deferral.
import { deriveId } from '@/domain/ids';
import { EMPTY_CONTENT } from '@/domain/notes/content';
import { buildRequest, type ApiRequest } from '@/services/api/requests';
import type { EntityName } from '@/services/api/types';
import { hasError, listCreatedIds } from './dependencies';
import { clearReferences } from './references';
import {
  getChangedValues,
  type Mutation,
  type RecordChange,
  type Write,
} from './writes';

/** The name of each field in a mutation's label. `buildDeferredRequest` must be able to set it. */
const DEFERRABLE_FIELDS: { [Entity in EntityName]?: Record<string, string> } = {
  bills: { category_id: 'category' },
  expenses: { category_id: 'category', receipt_image_id: 'receipt' },
  notes: { image_ids: 'photo' },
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
        referencedIds: [values[field] ?? []].flat() as string[],
        label: `The ${fieldName} of ${label}`,
      }));
  });
}

type Assignment = ReturnType<typeof listAssignments>[number];

function buildDeferredRequest(
  { entity, recordId, field, referencedIds }: Assignment,
  deferredId: string,
): ApiRequest {
  if (entity !== 'notes') {
    const body = { [field]: deferredId };
    return { method: 'patch', url: `/${entity}/${recordId}`, body };
  }
  // The server applies only the difference between `base` and `content`.
  const otherIds = referencedIds.filter(id => id !== deferredId);
  return buildRequest('post', '/notes/{note_id}/edits', {
    path: { note_id: recordId },
    body: {
      base: { ...EMPTY_CONTENT, image_ids: otherIds },
      content: { ...EMPTY_CONTENT, image_ids: referencedIds },
      keeps_in_trash: true,
    },
  });
}

function buildDeferral(assignment: Assignment, deferredId: string): Mutation {
  const { entity, recordId, field, value, label } = assignment;
  const fields = { [field]: value };
  const write: Write = {
    label,
    request: buildDeferredRequest(assignment, deferredId),
    changes: [{ entity, id: recordId, kind: 'update', fields } as RecordChange],
    requiredIds: [deferredId],
  };
  const id = deriveId(recordId, deferredId);
  return { id, status: 'pending', writes: [write] };
}

/** Returns the id that `mutation` assigns, if `buildDeferral` built it. */
function findDeferredId(mutation: Mutation): string | undefined {
  const [assignment] = mutation.writes.flatMap(listAssignments);
  return assignment?.referencedIds.find(
    id => mutation.id === deriveId(assignment.recordId, id),
  );
}

/** Returns the deferrable references of `mutation` that are in `unsavedIds`. Only a pending one can be rewritten. */
function listBlockedIds(mutation: Mutation, unsavedIds: Set<string>): string[] {
  if (mutation.status !== 'pending') {
    return [];
  }
  return mutation.writes
    .flatMap(listAssignments)
    .flatMap(assignment => assignment.referencedIds)
    .filter(id => unsavedIds.has(id));
}

function isBlockedDeferral(
  mutation: Mutation,
  unsavedIds: Set<string>,
): boolean {
  return listBlockedIds(mutation, unsavedIds).some(
    id => id === findDeferredId(mutation),
  );
}

function clearBlockedReferences(
  mutation: Mutation,
  unsavedIds: Set<string>,
): Mutation {
  const blockedIds = new Set(listBlockedIds(mutation, unsavedIds));
  if (blockedIds.size === 0) {
    return mutation;
  }
  return {
    ...mutation,
    writes: mutation.writes.map(write => clearReferences(write, blockedIds)),
  };
}

/** Returns a deferral for each blocked reference in a field's latest value. */
function listDeferrals(
  mutations: Mutation[],
  unsavedIds: Set<string>,
): Mutation[] {
  const deferralsByField = new Map<string, Mutation[]>();
  for (const mutation of mutations) {
    const blockedIds = listBlockedIds(mutation, unsavedIds);
    const deferredId = findDeferredId(mutation);
    for (const assignment of mutation.writes.flatMap(listAssignments)) {
      const key = `${assignment.recordId}:${assignment.field}`;
      if (!deferredId) {
        // A new value replaces the field's earlier deferrals.
        const deferrals = assignment.referencedIds
          .filter(id => blockedIds.includes(id))
          .map(id => buildDeferral(assignment, id));
        deferralsByField.set(key, deferrals);
      } else if (blockedIds.includes(deferredId)) {
        // A deferral of an earlier call is kept, beside those of a note's other photos.
        const otherDeferrals = (deferralsByField.get(key) ?? []).filter(
          ({ id }) => id !== mutation.id,
        );
        deferralsByField.set(key, [...otherDeferrals, mutation]);
      }
    }
  }
  return [...deferralsByField.values()].flat();
}

/** Moves each reference to a record with an error to the end of the queue, where no later edit waits for it. */
export function deferBlockedReferences(mutations: Mutation[]): Mutation[] {
  const unsavedIds = new Set(
    mutations.filter(hasError).flatMap(mutation => listCreatedIds(mutation)),
  );
  if (unsavedIds.size === 0) {
    return mutations;
  }
  const queue = mutations
    .filter(mutation => !isBlockedDeferral(mutation, unsavedIds))
    .map(mutation => clearBlockedReferences(mutation, unsavedIds));
  // Only the last mutation can be held.
  return [
    ...queue.filter(({ status }) => status !== 'held'),
    ...listDeferrals(mutations, unsavedIds),
    ...queue.filter(({ status }) => status === 'held'),
  ];
}
