import type { Schemas } from '@/services/api/types';

/** Makes the server refuse the deletion of a record that another member has corrected meanwhile. */
export function buildVersionedDeletion(
  record: { version: string },
  syncedRecord = record,
): Schemas['VersionedDeletion'] {
  return { known_versions: [syncedRecord.version, record.version] };
}
