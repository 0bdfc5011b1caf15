import { useState } from 'react';
import { createId } from '@/domain/ids';
import type { EntitySelectors } from '@/redux/cache/entitySelectors';
import type { EntityName } from '@/services/api/types';
import { useAppSelector } from './useStore';

/** `loading` is a record that a full pull has not delivered again yet. */
export type RecordStatus = 'new' | 'stored' | 'loading' | 'deleted';

/** Returns the record that an editor changes. Once that is deleted, `recordId` is a new id, so that Save creates a copy. */
export function useEditedRecord<Entity extends EntityName>(
  selectors: EntitySelectors<Entity>,
  id: string,
) {
  const record = useAppSelector(state => selectors.selectById(state, id));
  const hasSynced = useAppSelector(state => state.cache.hasSynced);
  const [initialRecord] = useState(record);
  const [copyId] = useState(createId);

  function getStatus(): RecordStatus {
    if (record) {
      return 'stored';
    }
    if (!initialRecord) {
      return 'new';
    }
    return hasSynced ? 'deleted' : 'loading';
  }

  const recordStatus = getStatus();
  const recordId = recordStatus === 'deleted' ? copyId : id;
  return { record, initialRecord, recordId, recordStatus };
}
