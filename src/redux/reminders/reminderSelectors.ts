// Joins each reminder with its task, habit, event or bill, so that a lead follows an offline edit of it.
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import { hasSameItems } from '@/domain/collections';
import type { Lead } from '@/domain/reminders/leads';
import {
  createBillSource,
  createEventSource,
  createHabitSource,
  createTaskSource,
  type ReminderSource,
} from '@/domain/reminders/reminderSource';
import { findDueTimeFrom } from '@/domain/reminders/schedule';
import { billSelectors } from '@/redux/bills/billSelectors';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import {
  createEntitySelectors,
  type EntitySelectors,
} from '@/redux/cache/entitySelectors';
import {
  createIncrementalJoin,
  type RecordCollection,
} from '@/redux/cache/RecordCollection';
import { eventSelectors } from '@/redux/events/eventSelectors';
import { habitSelectors } from '@/redux/habits/habitSelectors';
import { taskSelectors } from '@/redux/tasks/taskSelectors';
import type { EntityName, EntityRecord, Reminder } from '@/services/api/types';

type ReminderEntry = [id: string, reminder: Reminder];

const recordSelectors = createEntitySelectors('reminders');

function filterLinkedRecords(reminders: Reminder[]): Reminder[] {
  return reminders.filter(reminder => reminder.source_id);
}

/** Each group is sorted by id, so that an edit keeps its order. */
function createBySourceIdSelector(
  selectReminders: (state: RootState) => RecordCollection<Reminder>,
) {
  const groupReminders = createIncrementalGroupBy(
    (reminder: Reminder) => reminder.source_id!,
    reminder => parseInt(reminder.id.slice(-8), 16),
  );
  return createSingleEntrySelector([selectReminders], reminders =>
    groupReminders(reminders.deriveItems(filterLinkedRecords)),
  );
}

const selectRecordsBySourceId = createBySourceIdSelector(
  recordSelectors.selectCollection,
);

/** The ids of the records that have reminders. The set keeps its identity while reminders are only edited. */
export const selectSourceIds = createSingleEntrySelector(
  [selectRecordsBySourceId],
  recordsBySourceId => new Set(recordsBySourceId.keys()),
  {
    memoizeOptions: {
      resultEqualityCheck: (first: Set<unknown>, second: Set<unknown>) =>
        first.size === second.size && [...first].every(id => second.has(id)),
    },
  },
);

const joinSource = weakMapMemoize(
  (record: Reminder, source: ReminderSource, ...leads: Lead[]): Reminder => {
    const reminder = { ...record, source: { ...source, leads } };
    return record.lead && record.next_due_at
      ? {
          ...reminder,
          next_due_at: findDueTimeFrom(
            reminder,
            Date.parse(record.next_due_at),
          ),
        }
      : reminder;
  },
);

/** Returns the joined reminders of `source`. */
const listSourceEntries = weakMapMemoize(
  (source: ReminderSource, records: Reminder[] = []) =>
    records.map((record): ReminderEntry => {
      const leads = records
        .filter(({ source_kind }) => source_kind === record.source_kind)
        .flatMap(({ lead }) => lead ?? []);
      return [record.id, joinSource(record, source, ...leads)];
    }),
);

const flattenEntries = (entryLists: ReminderEntry[][]) => entryLists.flat();

/** Returns a selector of the joined reminders whose source is of one entity. */
function createEntriesSelector<Entity extends EntityName>(
  selectors: EntitySelectors<Entity>,
  createSource: (record: EntityRecord<Entity>) => ReminderSource,
) {
  const getSource = weakMapMemoize(createSource);
  const listSources = (
    records: EntityRecord<Entity>[],
    sourceIds: Set<string>,
  ) =>
    records
      .filter(({ id }) => sourceIds.has(id))
      .map(record => getSource(record));
  const joinReminders = createIncrementalJoin<
    ReminderSource,
    Reminder[],
    ReminderEntry[]
  >(listSourceEntries);
  return createSingleEntrySelector(
    [selectors.selectCollection, selectSourceIds, selectRecordsBySourceId],
    (records, sourceIds, recordsBySourceId) =>
      joinReminders(
        records.deriveItems(listSources, sourceIds),
        recordsBySourceId,
      )
        .deriveItems(flattenEntries)
        .toArray(),
    { memoizeOptions: { resultEqualityCheck: hasSameItems } },
  );
}

const selectJoinedRemindersById = createSingleEntrySelector(
  [
    createEntriesSelector(taskSelectors, createTaskSource),
    createEntriesSelector(habitSelectors, createHabitSource),
    createEntriesSelector(eventSelectors, createEventSource),
    createEntriesSelector(billSelectors, createBillSource),
  ],
  (taskEntries, ...otherEntries) =>
    new Map(taskEntries.concat(...otherEntries)),
);

const selectCollection = createSingleEntrySelector(
  [recordSelectors.selectCollection, selectJoinedRemindersById],
  createIncrementalJoin(
    (record: Reminder, joined?: Reminder) => joined ?? record,
  ),
);

/** Groups reminders by the record, such as a task or a bill, that they are attached to. */
export const selectRemindersBySourceId =
  createBySourceIdSelector(selectCollection);

export const reminderSelectors = {
  ...recordSelectors,
  selectCollection,
  selectAll: createSingleEntrySelector([selectCollection], reminders =>
    reminders.toArray(),
  ),
  selectById: (
    state: RootState,
    id: string | null | undefined,
  ): Reminder | undefined =>
    selectJoinedRemindersById(state).get(id ?? '') ??
    recordSelectors.selectById(state, id),
};
