import type { Mutation, Write } from '@/redux/sync/writes';

const DATE_FIELDS = [
  'first_due_date',
  'repeat_rule',
  'paid_through',
  'known_paid_through',
];

/** Returns the other edits of a save whose new dates the server has refused, and none for another mutation. */
export function listWritesWithoutRefusedDates(mutation: Mutation): Write[] {
  return mutation.errorCode === 'bill_dates_outdated'
    ? mutation.writes.flatMap(removeDates)
    : [];
}

function removeDates(write: Write): Write[] {
  const refusedBody = (write.request.body ?? {}) as object;
  if (!('known_paid_through' in refusedBody)) {
    return [write];
  }
  const body = Object.fromEntries(
    Object.entries(refusedBody).filter(([name]) => !DATE_FIELDS.includes(name)),
  );
  if (Object.keys(body).length === 0) {
    return [];
  }
  const { id } = write.changes[0]!;
  return [
    {
      ...write,
      request: { ...write.request, body },
      changes: [{ entity: 'bills', id, kind: 'update', fields: body }],
    },
  ];
}
