import type { Schemas } from '@/services/api/types';
import type { Mutation } from './writes';

/** True if `mutation` was refused while its reminder was deleted, and `pages` bring that reminder back. */
export function hasRestoredReminder(
  { status, errorCode, writes }: Mutation,
  pages: Schemas['SyncPage'][],
): boolean {
  return (
    status === 'rejected' &&
    errorCode === 'not_found' &&
    pages
      .flatMap(page => page.changes.reminders?.records ?? [])
      .some(({ id }) =>
        writes.some(
          ({ request }) =>
            request.method !== 'delete' &&
            request.url.startsWith(`/reminders/${id}`),
        ),
      )
  );
}
