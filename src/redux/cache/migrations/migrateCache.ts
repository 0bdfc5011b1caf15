import type { RecordChange, Write } from '@/redux/sync/writes';
import type { EntityName } from '@/services/api/types';
import type { CacheState } from '../cacheSlice';
import { applyChange } from '../recordChanges';
import type { Tables } from '../tables';

/** A record in the shape of an earlier version, which the generated types do not describe. */
export interface StoredRecord {
  id: string;
  [field: string]: unknown;
}

/** The records before the step. For a write, they include the writes queued before it. */
export interface StoredRecords {
  find(entity: EntityName, id: string): StoredRecord | undefined;
  list(entity: EntityName): StoredRecord[];
}

export interface StorageMigration {
  /** Receives each cached record, and each record that a queued write creates. */
  migrateRecord?(
    entity: EntityName,
    record: StoredRecord,
    records: StoredRecords,
  ): StoredRecord;
  /** Returns the writes that replace `write` in its mutation. It runs before `migrateRecord`. */
  migrateWrite?(write: Write, records: StoredRecords): Write[];
}

class RecordIndex implements StoredRecords {
  private readonly recordsByEntity: Record<string, Map<string, StoredRecord>> =
    {};

  constructor(tables: Tables) {
    for (const [entity, table] of Object.entries(tables)) {
      this.recordsByEntity[entity] = new Map(
        Object.values(table).flatMap(chunk =>
          Object.entries(chunk as Record<string, StoredRecord>),
        ),
      );
    }
  }

  find(entity: EntityName, id: string): StoredRecord | undefined {
    return this.recordsByEntity[entity]?.get(id);
  }

  list(entity: EntityName): StoredRecord[] {
    return [...(this.recordsByEntity[entity]?.values() ?? [])];
  }

  applyChange(change: RecordChange): void {
    const records = (this.recordsByEntity[change.entity] ??= new Map());
    const record = applyChange(change, records.get(change.id));
    if (record) {
      records.set(change.id, record as StoredRecord);
    } else {
      records.delete(change.id);
    }
  }
}

function mapValues<Value, Result>(
  values: Record<string, Value>,
  mapValue: (value: Value, key: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/** The migrated records serve until the next sync, which pulls everything again. */
export function migrateCache(
  cache: CacheState,
  {
    migrateRecord = (_entity, record) => record,
    migrateWrite = write => [write],
  }: StorageMigration,
): CacheState {
  const records = new RecordIndex(cache.tables);
  const migrate = (entity: string, record: object) =>
    migrateRecord(entity as EntityName, record as StoredRecord, records);
  const migrateChange = (change: RecordChange) =>
    change.kind === 'create'
      ? ({
          ...change,
          record: migrate(change.entity, change.record),
        } as RecordChange)
      : change;

  const tables = mapValues(cache.tables, (table, entity) =>
    mapValues(table, chunk =>
      mapValues(chunk, record => migrate(entity, record)),
    ),
  );
  const mutations = cache.mutations.map(mutation => ({
    ...mutation,
    writes: mutation.writes.flatMap(storedWrite => {
      const writes = migrateWrite(storedWrite, records);
      storedWrite.changes.forEach(change => records.applyChange(change));
      return writes.map(write => ({
        ...write,
        changes: write.changes.map(migrateChange),
      }));
    }),
  }));
  return {
    ...cache,
    tables,
    mutations: mutations.filter(mutation => mutation.writes.length > 0),
    cursor: null,
  };
}
