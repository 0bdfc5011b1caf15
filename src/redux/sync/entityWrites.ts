import { hasSameJson } from '@/domain/collections';
import { resolveSetChanges, type WithSetChanges } from '@/domain/setChanges';
import type { PathOf, RequestOptions } from '@/services/api/requests';
import type { EntityName, EntityRecord } from '@/services/api/types';
import { correctRejectedSave } from './corrections';
import { type EntityChange, type RecordChange, type Write } from './writes';
import type { EntitySelectors } from '@/redux/cache/entitySelectors';
import type { AppThunk, RootState } from '@/app/store';
import { queueUndoableWrite, queueWrite, type UndoWrite } from './writeQueue';

type CreateBody<Path extends PathOf<'post'>> = RequestOptions<
  'post',
  Path
>['body'] & { id: string };

interface EntityWriteOptions<
  Entity extends EntityName,
  Path extends PathOf<'post'>,
> {
  selectors: EntitySelectors<Entity>;
  /** The collection: POST to it creates; PATCH and DELETE on `<path>/<id>` update and delete. */
  path: Path;
  /** Returns the record that the server will create from `body`. */
  buildRecord(body: CreateBody<Path>, now: number): EntityRecord<Entity>;
  /** Returns the fields that the server will recompute after an update of `changedFields`. */
  deriveFields?(
    record: EntityRecord<Entity>,
    changedFields: object,
    now: number,
  ): Partial<EntityRecord<Entity>>;
  /** Returns the changes that the server makes to other records after an update of `changedFields`. */
  listRelatedChanges?(
    state: RootState,
    id: string,
    changedFields: object,
    now: number,
  ): RecordChange[];
  /** Returns the changes that the server makes to the parent of `record` on every create, update and delete. */
  listParentChanges?(record: EntityRecord<Entity>): RecordChange[];
  /** Returns the body of the DELETE request. `syncedRecord` is `record` without the queued writes. */
  buildDeletionBody?(
    record: EntityRecord<Entity>,
    syncedRecord: EntityRecord<Entity> | undefined,
    now: number,
  ): object;
  getLabel(record: EntityRecord<Entity>): string;
}

/** Returns the entries of `fields` that differ from those of `record`. */
export function pickChangedFields<Fields extends object>(
  record: object,
  fields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined && !hasSameJson(value, record[name as keyof object]),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Creates the offline create, update and delete actions of an entity. */
export function createEntityWrites<
  Entity extends EntityName,
  Path extends PathOf<'post'>,
>(options: EntityWriteOptions<Entity, Path>) {
  const { entity, selectById, selectServerRecord } = options.selectors;
  const { listParentChanges = () => [] } = options;
  const toChanges = (change: EntityChange<Entity>) => [
    change as unknown as RecordChange,
  ];
  const getRecordUrl = (id: string) => `${options.path}/${id}`;

  function createRecord(body: CreateBody<Path>): AppThunk {
    return (dispatch, getState, { platform }) => {
      if (selectById(getState(), body.id)) {
        return;
      }
      const record = options.buildRecord(body, platform.clock.now());
      const changes = toChanges({
        entity,
        id: body.id,
        kind: 'create',
        record,
      });
      dispatch(
        queueWrite({
          label: options.getLabel(record),
          request: { method: 'post', url: options.path, body },
          changes: [...changes, ...listParentChanges(record)],
        }),
      );
    };
  }

  /**
   * Sends the changed fields, with all of `context`: the values that the server needs to interpret them. If the
   * record's last save was rejected, corrects and retries that save.
   */
  function updateRecord(
    id: string,
    fields: Partial<WithSetChanges<Omit<CreateBody<Path>, 'id'>>>,
    context: object = {},
  ): AppThunk {
    return (dispatch, getState, { platform }) => {
      const record = selectById(getState(), id);
      if (!record) {
        return;
      }
      const body = pickChangedFields(record, fields);
      const values = resolveSetChanges(record, body);
      const updatedRecord = { ...record, ...values };
      const now = platform.clock.now();
      const derivedFields = options.deriveFields?.(updatedRecord, values, now);
      const changes = toChanges({
        entity,
        id,
        kind: 'update',
        fields: { ...values, ...derivedFields } as Partial<
          EntityRecord<Entity>
        >,
      });
      changes.push(
        ...(options.listRelatedChanges?.(getState(), id, values, now) ?? []),
        ...listParentChanges(record),
      );
      const write: Write = {
        label: options.getLabel(updatedRecord),
        request: {
          method: 'patch',
          url: getRecordUrl(id),
          body: { ...body, ...context },
        },
        changes,
      };
      const isReplaced = dispatch(correctRejectedSave(write, options.path));
      if (!isReplaced && Object.keys(body).length > 0) {
        dispatch(queueWrite(write));
      }
    };
  }

  /** `relatedChanges` are the changes that the server makes to other records as a result. */
  function deleteRecord(
    record: EntityRecord<Entity>,
    relatedChanges: RecordChange[] = [],
  ): AppThunk<UndoWrite> {
    const changes = [
      ...toChanges({ entity, id: record.id, kind: 'delete' }),
      ...relatedChanges,
      ...listParentChanges(record),
    ];
    return (dispatch, getState, { platform }) => {
      const body = options.buildDeletionBody?.(
        record,
        selectServerRecord(getState(), record.id),
        platform.clock.now(),
      );
      return dispatch(
        queueUndoableWrite({
          label: options.getLabel(record),
          request: { method: 'delete', url: getRecordUrl(record.id), body },
          changes,
        }),
      );
    };
  }

  return { createRecord, updateRecord, deleteRecord };
}
