// A mutation that was rejected for a record that has been deleted meanwhile is retried without that record.
import { createId } from '@/domain/ids';
import { hasRecord, type Tables } from '@/redux/cache/tables';
import type { EntityName } from '@/services/api/types';
import { clearReferences, listReferences } from './references';
import { splitMutation } from './splitMutations';
import {
  CONFLICT_STATUS,
  getMutationLabel,
  isDeletion,
  listChanges,
  type Mutation,
  type Write,
} from './writes';

type IsMissing = (recordId: string) => boolean;

/** Entities that another record's save also updates: a task's steps, or tasks and reminders for a new time zone. */
const SECONDARY_ENTITIES: EntityName[] = ['reminders', 'task_steps', 'tasks'];

/** The display name of each optional reference to a recipient. */
const RECIPIENT_FIELD_LABELS: Record<string, string> = {
  backups: 'A backup',
  contact_id: 'The client',
  default_backups: 'A backup',
  member_ids: 'A member',
  recipient_ids: 'A recipient',
  team_id: 'The team',
};

export function retryWithoutMissingRecords(
  tables: Tables,
  mutations: Mutation[],
): Mutation[] {
  const isMissing: IsMissing = recordId =>
    !hasRecord(tables, recordId) &&
    !mutations
      .flatMap(listChanges)
      .some(({ id, kind }) => id === recordId && kind === 'create');

  return mutations.flatMap(mutation =>
    mutation.status === 'rejected' && mutation.errorCode === 'not_found'
      ? (omitMissingReferences(mutation, isMissing) ??
        omitMissingUpdates(mutation, isMissing))
      : mutation,
  );
}

function omitMissingReferences(
  mutation: Mutation,
  isMissing: IsMissing,
): Mutation[] | undefined {
  const { errorField } = mutation;
  const missingIds = new Set(
    mutation.writes
      .flatMap(listReferences)
      .filter(({ field, kind }) => field === errorField && kind === 'optional')
      .map(reference => reference.id)
      .filter(isMissing),
  );
  if (missingIds.size === 0) {
    return undefined;
  }
  const writes = mutation.writes.map(write =>
    clearReferences(write, missingIds),
  );
  const retry: Mutation = { ...mutation, status: 'pending', writes };
  const fieldLabel = RECIPIENT_FIELD_LABELS[errorField!];
  return fieldLabel
    ? [retry, buildOmissionNotice(mutation, fieldLabel)]
    : [retry];
}

/** Returns an entry for the list of unsaved changes. As a conflict, it can be dismissed but never retried. */
function buildOmissionNotice(mutation: Mutation, fieldLabel: string): Mutation {
  const write: Write = {
    label: `${fieldLabel} for “${getMutationLabel(mutation)}”`,
    request: mutation.writes[0]!.request,
    changes: [],
    hasNoEditor: true,
  };
  return {
    id: createId(),
    status: 'rejected',
    errorCode: 'recipient_deleted',
    errorStatus: CONFLICT_STATUS,
    writes: [write],
  };
}

/** Returns `mutation` unchanged if nothing else of it can be saved. */
function omitMissingUpdates(
  mutation: Mutation,
  isMissing: IsMissing,
): Mutation[] {
  const updatesMissingRecord = ({ changes: [target] }: Write) =>
    target?.kind === 'update' && isMissing(target.id);
  const isOmitted = (write: Write) =>
    updatesMissingRecord(write) &&
    write.request.method === 'patch' &&
    SECONDARY_ENTITIES.includes(write.changes[0]!.entity);
  const needsMissingRecord = (write: Write) =>
    updatesMissingRecord(write) ||
    listReferences(write).some(
      ({ id, kind }) => kind === 'required' && isMissing(id),
    );

  const writes = mutation.writes.filter(write => !isOmitted(write));
  const retry: Mutation = { ...mutation, status: 'pending', writes };
  const canSucceed =
    writes.length < mutation.writes.length && !writes.some(needsMissingRecord);
  if (canSucceed && !isDeletion(retry)) {
    return [retry];
  }
  return mutation.isSplittable
    ? splitMutation(mutation, needsMissingRecord)
    : [mutation];
}
