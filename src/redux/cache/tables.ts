import type { EntityName } from '@/services/api/types';

export interface CachedRecord {
  id: string;
}

/** The records of one entity, partitioned by id so that a change copies and stores one chunk. */
export type Table = Record<string, Chunk>;
export type Chunk = Record<string, CachedRecord>;
export type Tables = Partial<Record<EntityName, Table>>;

const CHUNK_COUNT = 32;

export function getChunkKey(recordId: string): string {
  return String(parseInt(recordId.slice(-2), 16) % CHUNK_COUNT);
}

export function hasRecord(tables: Tables, id: string): boolean {
  return Object.values(tables).some(table => table[getChunkKey(id)]?.[id]);
}

/** Applies changes to a table without mutating it, and copies each affected chunk once. */
export class TableBuilder {
  readonly table: Table;
  private readonly copiedChunks: Table = {};

  constructor(source: Table | undefined) {
    this.table = { ...source };
  }

  getRecord(id: string): CachedRecord | undefined {
    return this.table[getChunkKey(id)]?.[id];
  }

  /** Stores `record`, or deletes `id` if `record` is undefined. */
  setRecord(id: string, record: CachedRecord | undefined): void {
    const key = getChunkKey(id);
    const chunk = (this.copiedChunks[key] ??= { ...this.table[key] });
    this.table[key] = chunk;
    if (record) {
      chunk[id] = record;
    } else {
      delete chunk[id];
    }
  }
}
