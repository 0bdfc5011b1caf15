import type { AppStore, RootState } from '@/app/store';
import type { SeededRandom } from '@/testing/SeededRandom';

/** What one action means to the user. */
export interface Intent {
  kind: string;
  recordId: string;
  /** Updates the model when the action reaches the server. Returns whether the server must accept it, or null if it may. */
  updateModel(): boolean | null;
  /** Presses the action's Undo button. */
  undoAction?(): Intent;
}

export interface ActionContext {
  store: AppStore;
  random: SeededRandom;
  /** Unique to this action. */
  text: string;
}

/** Says what the records must be, from the user's intents alone. */
export interface ReferenceModel {
  /** Dispatches a random action on the records that the device shows. */
  performAction(context: ActionContext): Intent;
  expectRecords(serverState: RootState): void;
}

/** When the server must accept a deletion, and its Undo. */
interface DeletionRules<Value> {
  canDelete?(record: Value): boolean;
  canRestore?(record: Value): boolean;
}

/** Deleting a missing record is accepted, and its Undo then restores nothing. */
export function createDeletionIntent<Value>(
  kind: string,
  records: Map<string, Value>,
  recordId: string,
  undoDeletion: () => void,
  {
    canDelete = () => true,
    canRestore = () => true,
  }: DeletionRules<Value> = {},
): Intent {
  let deletedRecord: Value | undefined;
  return {
    kind,
    recordId,
    updateModel() {
      const record = records.get(recordId);
      if (record && !canDelete(record)) {
        return false;
      }
      deletedRecord = record;
      records.delete(recordId);
      return true;
    },
    undoAction() {
      undoDeletion();
      return {
        kind: `undo ${kind}`,
        recordId,
        updateModel() {
          if (deletedRecord && !canRestore(deletedRecord)) {
            return false;
          }
          if (deletedRecord) {
            records.set(recordId, deletedRecord);
          }
          return true;
        },
      };
    },
  };
}

/** `getFields` returns the fields to change, or null if the server must refuse the update. */
export function createUpdateIntent<Value>(
  kind: string,
  records: Map<string, Value>,
  recordId: string,
  getFields: (record: Value) => Partial<Value> | null,
): Intent {
  return {
    kind,
    recordId,
    updateModel() {
      const record = records.get(recordId);
      const fields = record && getFields(record);
      if (record && fields) {
        records.set(recordId, { ...record, ...fields });
      }
      return Boolean(fields);
    },
  };
}

export function createCreationIntent<Value>(
  kind: string,
  records: Map<string, Value>,
  recordId: string,
  record: Value,
): Intent {
  return {
    kind,
    recordId,
    updateModel() {
      records.set(recordId, record);
      return true;
    },
  };
}
