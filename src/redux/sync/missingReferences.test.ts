import type { AppStore } from '@/app/store';
import { missingRecordsOmitted, pageReceived } from '@/redux/cache/cacheSlice';
import { updateContact } from '@/redux/contacts/contacts';
import { confirmOccurrences } from '@/redux/reminders/reminderConfirmation';
import { createReminder, updateReminder } from '@/redux/reminders/reminders';
import { updateTask } from '@/redux/tasks/tasks';
import type { EntityName } from '@/services/api/types';
import { buildTask } from '@/testing/planRecords';
import {
  buildContact,
  buildOccurrenceTarget,
  buildReminder,
} from '@/testing/records';
import {
  buildSyncPage,
  createTestStore,
  listQueuedWrites,
  rejectFirstMutation,
  selectRejectedMutations,
} from '@/testing/store';
import { listSendableMutations } from './dependencies';
import { groupWrites, selectMutations } from './writeQueue';
import { getMutationLabel } from './writes';

const dad = buildContact();
const reminder = buildReminder();
const task = buildTask();
let store: AppStore;

const listSendableRequests = () =>
  listSendableMutations(selectMutations(store.getState()))
    .flatMap(mutation => mutation.writes)
    .map(write => write.request);

function rejectForDeletion(entity: EntityName, id: string, errorField = 'id') {
  rejectFirstMutation(store, { errorCode: 'not_found', errorField });
  const changes = { [entity]: { records: [], deleted_ids: [id] } };
  store.dispatch(pageReceived(buildSyncPage({}, { changes })));
  store.dispatch(missingRecordsOmitted());
}

beforeEach(() => {
  store = createTestStore({
    contacts: [dad],
    reminders: [reminder],
    tasks: [task],
  });
});

describe('a queued reminder to a deleted contact', () => {
  beforeEach(() => {
    store.dispatch(
      createReminder(
        buildReminder({ title: 'Eye drops', recipient_ids: [dad.id] }),
      ),
    );
    rejectForDeletion('contacts', dad.id, 'recipient_ids');
  });

  test('is retried without them', () => {
    expect(listSendableRequests()).toMatchObject([
      { body: { recipient_ids: [] } },
    ]);
  });

  test('lists the recipient as an unsaved change', () => {
    expect(
      selectRejectedMutations(store.getState()).map(getMutationLabel),
    ).toEqual(['A recipient for “Eye drops”']);
  });
});

test('a contact is saved without the update of its deleted reminder', () => {
  store.dispatch(
    groupWrites(() => {
      const fields = { time_zone: 'Europe/Madrid' };
      store.dispatch(updateContact(dad.id, fields));
      store.dispatch(updateReminder(reminder.id, fields));
    }),
  );

  rejectForDeletion('reminders', reminder.id);

  expect(listSendableRequests()).toMatchObject([
    { url: `/contacts/${dad.id}` },
  ]);
});

describe('a confirmed group with a deleted reminder', () => {
  const deletedReminder = buildReminder({ title: 'Eye drops' });

  beforeEach(() => {
    const reminders = [deletedReminder, reminder];
    store = createTestStore({ reminders });
    store.dispatch(
      confirmOccurrences(
        reminders.map(each => buildOccurrenceTarget(each, each.due_at)),
      ),
    );
    rejectForDeletion('reminders', deletedReminder.id);
  });

  test('is retried for the other reminders', () => {
    expect(listSendableRequests()).toMatchObject([
      { url: `/reminders/${reminder.id}/acknowledge` },
    ]);
  });

  test('lists only that reminder as an unsaved change', () => {
    expect(selectRejectedMutations(store.getState())).toMatchObject([
      { errorCode: 'not_found', writes: [{ label: 'Eye drops' }] },
    ]);
  });
});

test('an edit of a deleted reminder stays rejected', () => {
  store.dispatch(updateReminder(reminder.id, { title: 'Eye drops' }));

  rejectForDeletion('reminders', reminder.id);

  expect(selectRejectedMutations(store.getState())).toHaveLength(1);
});

test('an edit of a deleted task keeps all its writes', () => {
  store.dispatch(
    groupWrites(() => {
      store.dispatch(updateTask(task.id, { title: 'Fix the shelf' }));
      store.dispatch(
        createReminder(
          buildReminder({ source_kind: 'task', source_id: task.id }),
        ),
      );
    }),
  );

  rejectForDeletion('tasks', task.id);

  expect(listQueuedWrites(store)).toHaveLength(2);
});
