import type { Mutation, Write } from '@/redux/sync/writes';

/** Version 1 stored these after the cursor, in the cache's metadata. */
export interface Version1Write extends Write {
  id: string;
  status: 'held' | 'pending' | 'sent' | 'rejected';
  errorCode?: string;
  requiredRecordId?: string;
}

/** Keeps the id, under which the server may already have applied the write. */
export function convertVersion1Write({
  id,
  status,
  errorCode,
  requiredRecordId,
  ...write
}: Version1Write): Mutation {
  const { imageKey, url } = write.request;
  return {
    id,
    status: status === 'held' ? 'pending' : status,
    errorCode,
    writes: [
      {
        ...write,
        requiredIds: requiredRecordId ? [requiredRecordId] : [],
        createdIds: imageKey ? url.split('/').slice(-1) : [],
      },
    ],
  };
}
