import type { AppStore } from '@/app/store';
import type { EntityName } from '@/services/api/types';
import {
  listChanges,
  type Mutation,
  type RecordChange,
} from '@/redux/sync/writes';
import type { SeededRandom } from '@/testing/SeededRandom';
import { pickRecord } from './pickRecord';
import { RECORD_ACTIONS } from './recordActions';

const OPERATIONS = [
  'createRecord',
  'deleteRecord',
  ...Array<'writeText'>(4).fill('writeText'),
  ...Array<'changeDetails'>(4).fill('changeDetails'),
] as const;

export interface TextEdit {
  entity: EntityName;
  recordId: string;
  deviceIndex: number;
  text: string;
}

/** Dispatches the actions of the app's editors, and records what the user expects of them. */
export class RandomEditor {
  readonly textEdits: TextEdit[] = [];
  readonly deletedIds = new Set<string>();
  private readonly random: SeededRandom;
  private editCount = 0;

  constructor(random: SeededRandom) {
    this.random = random;
  }

  applyEdit(store: AppStore, deviceIndex: number): void {
    const { random } = this;
    const state = store.getState();
    const text = `edit${this.editCount++}`;
    const context = { text, state, random };
    const actions = random.pickItem(RECORD_ACTIONS);
    const records = actions.selectors
      .selectAll(state)
      .filter(record => !actions.isModelled?.(record));
    const operation =
      records.length > 0 ? random.pickItem(OPERATIONS) : 'createRecord';
    const edit = { entity: actions.selectors.entity, deviceIndex, text };

    if (operation === 'createRecord') {
      const recordId = random.generateId();
      store.dispatch(actions.createRecord(recordId, context));
      this.textEdits.push({ ...edit, recordId });
    } else if (operation === 'writeText') {
      const record = pickRecord(random, records);
      store.dispatch(actions.writeText(record, context));
      this.textEdits.push({ ...edit, recordId: record.id });
    } else if (operation === 'changeDetails') {
      const record = pickRecord(random, records);
      store.dispatch(actions.changeDetails(record, context));
      const dependentId = actions.getDependentId?.(record);
      if (dependentId) {
        this.deletedIds.add(dependentId);
      }
    } else {
      store.dispatch(actions.deleteRecord(pickRecord(random, records)));
    }
    listChangedIds(store.getState().cache.mutations, 'delete').forEach(id =>
      this.deletedIds.add(id),
    );
  }
}

export function listChangedIds(
  mutations: Mutation[],
  kind: RecordChange['kind'],
): string[] {
  return mutations
    .flatMap(listChanges)
    .filter(change => change.kind === kind)
    .map(change => change.id);
}
