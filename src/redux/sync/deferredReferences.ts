// A record does not wait for a receipt, photo, category or list that cannot be saved. That field follows in a mutation of its own.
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

/** Moves each reference to a record with an error to the end of the queue, where no later edit waits for it. */
export function deferBlockedReferences(mutations: Mutation[]): Mutation[] {
  const unsavedIds = new Set(
    mutations.filter(hasError).flatMap(mutation => listCreatedIds(mutation)),
  );
  if (unsavedIds.size === 0) {
    return mutations;
  }
  const queue: Mutation[] = [];
  const deferralsByField = new Map<string, Mutation[]>();
  for (const mutation of mutations) {
    const clearedIds = new Set<string>();
    let isBlockedDeferral = false;
    for (const assignment of mutation.writes.flatMap(listAssignments)) {
      const { recordId, field, referencedIds } = assignment;
      const key = `${recordId}:${field}`;
      const blockedIds = referencedIds.filter(
        id => mutation.status === 'pending' && unsavedIds.has(id),
      );
      const deferredId = referencedIds.find(
        id => mutation.id === deriveId(recordId, id),
      );
      if (!deferredId) {
        // A later value of the field replaces the deferred one.
        const deferrals = blockedIds.map(id => buildDeferral(assignment, id));
        deferralsByField.set(key, deferrals);
      } else if (blockedIds.includes(deferredId)) {
        const otherDeferrals = (deferralsByField.get(key) ?? []).filter(
          ({ id }) => id !== mutation.id,
        );
        deferralsByField.set(key, [...otherDeferrals, mutation]);
        isBlockedDeferral = true;
      }
      blockedIds.forEach(id => clearedIds.add(id));
    }
    if (clearedIds.size === 0) {
      queue.push(mutation);
    } else if (!isBlockedDeferral) {
      queue.push({
        ...mutation,
        writes: mutation.writes.map(write =>
          clearReferences(write, clearedIds),
        ),
      });
    }
  }
  // Only the last mutation can be held.
  return [
    ...queue.filter(({ status }) => status !== 'held'),
    ...[...deferralsByField.values()].flat(),
    ...queue.filter(({ status }) => status === 'held'),
  ];
}
