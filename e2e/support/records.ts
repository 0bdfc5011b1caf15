import type { EntityName, EntityRecord } from '@/services/api/types';
import type { AppDriver } from './AppDriver';
import type { Account } from './ServerDriver';

/** Returns the server's records once the app has sent its queued writes. */
export async function listSavedRecords<Entity extends EntityName>(
  app: AppDriver,
  account: Account,
  entity: Entity,
): Promise<EntityRecord<Entity>[]> {
  await app.waitForSync();
  return account.listRecords(entity);
}
