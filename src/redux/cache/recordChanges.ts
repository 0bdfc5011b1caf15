import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from '@/domain/collections';
import type { RecordChange } from '@/redux/sync/writes';
import { getChunkKey, type CachedRecord, type Tables } from './tables';

export const applyChange = weakMapMemoize(
  (
    change: RecordChange,
    record: CachedRecord | undefined,
  ): CachedRecord | undefined => {
    switch (change.kind) {
      case 'create':
        return change.record;
      case 'update':
        return record && { ...record, ...change.fields };
      case 'delete':
        return undefined;
    }
  },
);

function groupByRecord(changes: RecordChange[]) {
  return groupBy(changes, ({ entity, id }) => `${entity}:${id}`);
}

/** Returns the changes that revert `changes`, which follow `earlierChanges` on top of `tables`. */
export function listReversingChanges(
  tables: Tables,
  earlierChanges: RecordChange[],
  changes: RecordChange[],
): RecordChange[] {
  const earlierChangesByRecord = groupByRecord(earlierChanges);
  return [...groupByRecord(changes)].map(([key, recordChanges]) => {
    const { entity, id } = recordChanges[0]!;
    const record = (earlierChangesByRecord.get(key) ?? []).reduce(
      (result, change) => applyChange(change, result),
      tables[entity]?.[getChunkKey(id)]?.[id],
    );
    if (!record) {
      return { entity, id, kind: 'delete' };
    }
    return recordChanges.at(-1)!.kind === 'delete'
      ? { entity, id, kind: 'create', record }
      : { entity, id, kind: 'update', fields: record };
  }) as RecordChange[];
}
