import { isDuplicateSettlement } from '@/domain/money/settlements';
import type { Settlement } from '@/domain/money/types';
import type { StorageMigration } from './migrateCache';

export const SETTLEMENT_VERSIONS_MIGRATION: StorageMigration = {
  migrateRecord: (entity, record) =>
    entity === 'settlements' ? { version: record.id, ...record } : record,
  /** A repayment that was queued beside a matching one is a deliberate repeat. */
  migrateWrite(write, records) {
    if (write.request.url !== '/settlements') {
      return [write];
    }
    const fields = write.request.body as Settlement;
    const known_duplicate_ids = (records.list('settlements') as Settlement[])
      .filter(settlement => isDuplicateSettlement(settlement, fields))
      .map(({ id }) => id);
    const body = { ...fields, known_duplicate_ids };
    return [{ ...write, request: { ...write.request, body } }];
  },
};
