import { useState } from 'react';
import { createId } from '@/domain/ids';
import type { EntitySelectors } from '@/redux/cache/entitySelectors';
import type { EntityName } from '@/services/api/types';
import { useAppSelector } from '../useStore';

export type RecordStatus = 'new' | 'stored' | 'deleted';

/** Returns the record that an editor changes. Once that is deleted, `recordId` is a new id, so that Save creates a copy. */
export function useEditedRecord<Entity extends EntityName>(
  selectors: EntitySelectors<Entity>,
  id: string,
) {
  const record = useAppSelector(state => selectors.selectById(state, id));
  const [initialRecord] = useState(record);
  const [copyId] = useState(createId);

  const missingStatus = initialRecord ? 'deleted' : 'new';
  const recordStatus: RecordStatus = record ? 'stored' : missingStatus;
  const recordId = recordStatus === 'deleted' ? copyId : id;
  return { record, initialRecord, recordId, recordStatus };
}
