import type { KeyValueStorage } from '@/platform/storage';
import type { EntityName } from '@/services/api/types';
import {
  cacheSlice,
  cursorInvalidated,
  EMPTY_CACHE,
  type CacheState,
} from './cacheSlice';
import {
  DocumentStorage,
  type Documents,
} from '@/services/storage/DocumentStorage';
import type { Chunk, Tables } from './tables';
import type { Write } from '@/redux/sync/writes';

const FORMAT_VERSION = 1;
const METADATA_NAME = 'metadata';

/** Each write is a value of its own, so that corruption of one leaves the others readable. */
type Metadata = [
  syncState?: Omit<CacheState, 'tables' | 'writes'>,
  ...writes: (Write | undefined)[],
];

/** Stores one account's cache as one document per chunk, plus one for the cursor and the write queue. */
export class CacheStorage {
  private readonly documents: DocumentStorage;
  private storedCache = EMPTY_CACHE;
  private latestCache = EMPTY_CACHE;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage, userId: string) {
    this.documents = new DocumentStorage(
      storage,
      `cache:${userId}:v${FORMAT_VERSION}:`,
    );
  }

  /** Keeps the readable writes. If a chunk or the cursor is corrupt, the records are left to be pulled again. */
  async loadCache(): Promise<CacheState> {
    const documents = await this.documents.readDocuments();
    const needsFullSync = [...documents.values()].some(
      ([chunkOrSyncState]) => chunkOrSyncState === undefined,
    );
    const metadata = (documents.get(METADATA_NAME) ?? []) as Metadata;
    const [syncState, ...writes] = metadata;
    documents.delete(METADATA_NAME);
    const tables: Tables = {};
    for (const [name, [chunk = {}]] of documents) {
      const [entity, chunkKey] = name.split(':') as [EntityName, string];
      (tables[entity] ??= {})[chunkKey] = chunk as Chunk;
    }
    this.storedCache = {
      ...EMPTY_CACHE,
      ...syncState,
      tables,
      writes: writes.filter(write => write !== undefined),
      // A corrupt first line can extend over the writes that followed it.
      hasLostWrites: syncState?.hasLostWrites || metadata.includes(undefined),
    };
    return needsFullSync
      ? cacheSlice.reducer(this.storedCache, cursorInvalidated())
      : this.storedCache;
  }

  /** Resolves once `cache` or a later state is stored. Calls during a write are combined. */
  saveCache(cache: CacheState): Promise<void> {
    this.latestCache = cache;
    const write = this.lastWrite.then(() =>
      this.writeChanges(this.latestCache),
    );
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }

  async deleteCache(): Promise<void> {
    await this.lastWrite;
    await this.documents.deleteDocuments();
  }

  private async writeChanges(cache: CacheState): Promise<void> {
    if (cache === this.storedCache) {
      return;
    }
    const { tables, writes, ...syncState } = cache;
    const documents: Documents = new Map();
    for (const [entity, table] of Object.entries(tables)) {
      const storedTable = this.storedCache.tables[entity as EntityName];
      if (table === storedTable) {
        continue;
      }
      for (const [chunkKey, chunk] of Object.entries(table)) {
        if (chunk !== storedTable?.[chunkKey]) {
          documents.set(`${entity}:${chunkKey}`, [chunk]);
        }
      }
    }
    // Last, so that an interrupted write leaves the cursor behind the records, which are then pulled again.
    documents.set(METADATA_NAME, [syncState, ...writes] satisfies Metadata);
    await this.documents.writeDocuments(documents);
    this.storedCache = cache;
  }
}
