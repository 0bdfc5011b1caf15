import { shallowEqual } from 'react-redux';
import type { KeyValueStorage } from '@/platform/storage';
import type { Mutation } from '@/redux/sync/writes';
import type { EntityName } from '@/services/api/types';
import {
  DocumentStorage,
  type Documents,
} from '@/services/storage/DocumentStorage';
import { EMPTY_CACHE, emptyTables, type CacheState } from './cacheSlice';
import { STORAGE_MIGRATIONS } from './migrations';
import { migrateCache, type StorageMigration } from './migrations/migrateCache';
import {
  convertVersion1Write,
  type Version1Write,
} from './migrations/version1';
import type { Chunk, Tables } from './tables';

/** The first version with a queue of its own. Each storage migration adds one. */
const BASE_VERSION = 2;
const METADATA_NAME = 'metadata';
const QUEUE_NAME = 'mutations';

type SyncState = Pick<
  CacheState,
  'cursor' | 'hasSynced' | 'availableChannels' | 'smsNumber'
>;
type Queue = Pick<CacheState, 'mutations' | 'hasLostWrites'>;

/**
 * Stores one account's records as one document per chunk, plus one for the cursor. The queue has keys of its own,
 * because it outlives the records and cannot be pulled again.
 */
export class CacheStorage {
  private readonly storage: KeyValueStorage;
  private readonly userId: string;
  private readonly migrations: StorageMigration[];
  private readonly version: number;
  private readonly records: DocumentStorage;
  private readonly queue: DocumentStorage;
  /** An earlier version's documents, which are deleted once the current version is stored. */
  private outdatedDocuments: DocumentStorage[] = [];
  private storedRecords: CacheState | undefined;
  private storedQueue: Queue | undefined;
  private latestCache = EMPTY_CACHE;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    storage: KeyValueStorage,
    userId: string,
    migrations = STORAGE_MIGRATIONS,
  ) {
    this.storage = storage;
    this.userId = userId;
    this.migrations = migrations;
    this.version = BASE_VERSION + migrations.length;
    this.records = this.openDocuments('cache', this.version);
    this.queue = this.openDocuments('queue', this.version);
  }

  /** Keeps the readable mutations. If a chunk or the cursor is corrupt, the records are left to be pulled again. */
  async loadCache(): Promise<CacheState> {
    const documents = await this.records.readDocuments();
    const queueLines = (await this.queue.readDocuments()).get(QUEUE_NAME);
    const migratedCache = !queueLines && (await this.loadEarlierVersion());
    if (migratedCache) {
      // These can only be left from an interrupted upgrade.
      await this.records.deleteDocuments();
      this.latestCache = migratedCache;
      return migratedCache;
    }
    const cache = {
      ...parseRecords(documents),
      ...parseQueue(queueLines ?? []),
    };
    this.storedRecords = isIntact(documents) ? cache : undefined;
    this.latestCache = cache;
    return cache;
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

  async deleteCache({ keepsQueue = false }): Promise<void> {
    await this.lastWrite;
    // Until the queue is stored under its own keys, version 1's records contain it.
    if (keepsQueue && !this.storedQueue) {
      await this.writeQueue(this.latestCache);
    }
    await this.storage.deleteEntries(`cache:${this.userId}:`);
    if (!keepsQueue) {
      await this.storage.deleteEntries(`queue:${this.userId}:`);
    }
  }

  private openDocuments(
    kind: 'cache' | 'queue',
    version: number,
  ): DocumentStorage {
    return new DocumentStorage(
      this.storage,
      `${kind}:${this.userId}:v${version}:`,
    );
  }

  private async loadEarlierVersion(): Promise<CacheState | undefined> {
    for (let version = this.version - 1; version >= 1; version--) {
      const records = this.openDocuments('cache', version);
      const queue = this.openDocuments('queue', version);
      const documents = await records.readDocuments();
      const queueLines =
        version < BASE_VERSION
          ? readVersion1Queue(documents)
          : (await queue.readDocuments()).get(QUEUE_NAME);
      if (queueLines) {
        this.outdatedDocuments = [queue, records];
        return this.migrations
          .slice(Math.max(version - BASE_VERSION, 0))
          .reduce(migrateCache, {
            ...parseRecords(documents),
            ...parseQueue(queueLines),
            cursor: null,
          });
      }
    }
    return undefined;
  }

  private async writeChanges(cache: CacheState): Promise<void> {
    // A sent mutation leaves the stored queue only after its records are stored, or have failed to be.
    try {
      await this.writeRecords(cache);
    } finally {
      await this.writeQueue(cache);
    }
    for (const documents of this.outdatedDocuments) {
      await documents.deleteDocuments();
    }
    this.outdatedDocuments = [];
  }

  private async writeRecords(cache: CacheState): Promise<void> {
    const documents: Documents = new Map();
    for (const [entity, table] of Object.entries(cache.tables)) {
      const storedTable = this.storedRecords?.tables[entity as EntityName];
      if (table === storedTable) {
        continue;
      }
      for (const [chunkKey, chunk] of Object.entries(table)) {
        if (chunk !== storedTable?.[chunkKey]) {
          documents.set(`${entity}:${chunkKey}`, [chunk]);
        }
      }
    }
    const syncState = pickSyncState(cache);
    if (
      documents.size > 0 ||
      !shallowEqual(
        syncState,
        this.storedRecords && pickSyncState(this.storedRecords),
      )
    ) {
      // Last, so that an interrupted write leaves the cursor behind the records, which are then pulled again.
      await this.records.writeDocuments(
        documents.set(METADATA_NAME, [syncState]),
      );
      this.storedRecords = cache;
    }
  }

  private async writeQueue({ mutations, hasLostWrites }: Queue): Promise<void> {
    const queue = { mutations, hasLostWrites };
    if (!shallowEqual(queue, this.storedQueue)) {
      // Each mutation is a line of its own, so that corruption of one leaves the others readable.
      await this.queue.writeDocuments(
        new Map([[QUEUE_NAME, [{ hasLostWrites }, ...mutations]]]),
      );
      this.storedQueue = queue;
    }
  }
}

function pickSyncState({
  cursor,
  hasSynced,
  availableChannels,
  smsNumber,
}: SyncState): SyncState {
  return { cursor, hasSynced, availableChannels, smsNumber };
}

function isIntact(documents: Documents): boolean {
  return (
    documents.has(METADATA_NAME) &&
    [...documents.values()].every(([value]) => value !== undefined)
  );
}

function parseRecords(documents: Documents): CacheState {
  const tables: Tables = {};
  for (const [name, [chunk]] of documents) {
    if (name !== METADATA_NAME) {
      const [entity, chunkKey] = name.split(':') as [EntityName, string];
      (tables[entity] ??= {})[chunkKey] = chunk as Chunk;
    }
  }
  return isIntact(documents)
    ? {
        ...EMPTY_CACHE,
        ...pickSyncState(documents.get(METADATA_NAME)![0] as SyncState),
        tables,
      }
    : { ...EMPTY_CACHE, tables: emptyTables(tables) };
}

function parseQueue(lines: unknown[]): Queue {
  const [header, ...mutations] = lines as [
    Partial<Queue>?,
    ...(Mutation | undefined)[],
  ];
  return {
    mutations: mutations.filter(mutation => mutation !== undefined),
    // A corrupt header can extend over the mutations that followed it.
    hasLostWrites: header?.hasLostWrites || lines.includes(undefined),
  };
}

function readVersion1Queue(documents: Documents): unknown[] | undefined {
  return documents
    .get(METADATA_NAME)
    ?.map((line, index) =>
      line && index > 0 ? convertVersion1Write(line as Version1Write) : line,
    );
}
