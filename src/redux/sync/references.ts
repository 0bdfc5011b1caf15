import type { EntityName, EntityRecord } from '@/services/api/types';
import { getChangedValues, type Write } from './writes';

/** A write is discarded with a `required` record that was never saved, and goes on without an `optional` one. */
type ReferenceKind = 'required' | 'optional';

/** The fields that hold ids of other records: an id, a list of ids, or a list of items with a `member_id` or `contact_id`. */
const REFERENCE_FIELDS: {
  [Entity in EntityName]?: {
    [Field in keyof EntityRecord<Entity>]?: ReferenceKind;
  };
} = {
  action_item_decisions: { note_id: 'required', reminder_id: 'required' },
  bills: {
    space_id: 'required',
    payer_member_id: 'required',
    shares: 'required',
    category_id: 'optional',
  },
  categories: { space_id: 'required' },
  contacts: { default_backups: 'optional' },
  direct_messages: { contact_id: 'required' },
  events: { team_id: 'optional', contact_id: 'optional' },
  expenses: {
    space_id: 'required',
    payments: 'required',
    shares: 'required',
    category_id: 'optional',
    receipt_image_id: 'optional',
  },
  note_pins: { note_id: 'required' },
  notes: { image_ids: 'optional' },
  occurrences: { reminder_id: 'required' },
  reminders: {
    source_id: 'required',
    recipient_ids: 'optional',
    backups: 'optional',
  },
  settlements: {
    space_id: 'required',
    from_member_id: 'required',
    to_member_id: 'required',
  },
  space_members: { space_id: 'required' },
  spaces: { default_shares: 'required' },
  task_steps: { task_id: 'required' },
  tasks: { list_id: 'optional', note_id: 'optional' },
  team_alerts: { team_id: 'required' },
  teams: { member_ids: 'optional' },
};

export interface Reference {
  id: string;
  field: string;
  kind: ReferenceKind;
}

type ReferenceValue =
  string | { member_id?: string; contact_id?: string | null } | null;

function getReferencedId(value: ReferenceValue): string | null | undefined {
  return typeof value === 'string'
    ? value
    : (value?.member_id ?? value?.contact_id);
}

export function listReferences({ changes }: Write): Reference[] {
  return changes.flatMap(change => {
    const values = getChangedValues(change);
    return Object.entries<ReferenceKind>(
      REFERENCE_FIELDS[change.entity] ?? {},
    ).flatMap(([field, kind]) =>
      ([values[field] ?? []].flat() as ReferenceValue[])
        .flatMap(value => getReferencedId(value) ?? [])
        .map(id => ({ id, field, kind })),
    );
  });
}

/** Removes the optional references to `recordIds` from a write's body and changes. */
export function clearReferences(
  write: Write,
  recordIds: ReadonlySet<string>,
): Write {
  const clearedIds = new Set<unknown>(
    listReferences(write)
      .filter(({ id, kind }) => kind === 'optional' && recordIds.has(id))
      .map(({ id }) => id),
  );
  if (clearedIds.size === 0) {
    return write;
  }
  return JSON.parse(
    JSON.stringify(write, (_key, value: unknown) => {
      if (Array.isArray(value)) {
        return value.filter(item => !clearedIds.has(getReferencedId(item)));
      }
      return clearedIds.has(value) ? null : value;
    }),
  );
}
