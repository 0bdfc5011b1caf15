import type { Store } from '@reduxjs/toolkit';
import type { CacheState } from '@/redux/cache/cacheSlice';
import type { ConnectionState } from './connectionSlice';

/** The part of the Redux store that sync and persistence need. */
export type SyncStore = Pick<
  Store<{ cache: CacheState; connection: ConnectionState }>,
  'dispatch' | 'getState' | 'subscribe'
>;
