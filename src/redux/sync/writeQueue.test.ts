import type { AppStore } from '@/app/store';
import {
  mutationDiscarded,
  mutationsUpdated,
  pageReceived,
} from '@/redux/cache/cacheSlice';
import {
  contactSelectors,
  createContact,
  deleteContact,
  updateContact,
} from '@/redux/contacts/contacts';
import { setCheckIn, updateHabit } from '@/redux/habits/habits';
import { createCategory } from '@/redux/money/categories';
import { createExpense } from '@/redux/money/expenses';
import { createMember } from '@/redux/money/spaces';
import { buildEqualSplit } from '@/domain/money/splits';
import {
  buildCategory,
  buildExpenseCreate,
  buildMember,
} from '@/testing/money';
import { buildHabit } from '@/testing/planRecords';
import { buildContact } from '@/testing/records';
import {
  buildSyncPage,
  createTestStore,
  listQueuedWrites,
  rejectFirstMutation,
} from '@/testing/store';
import { MAX_REQUEST_COUNT } from './batches';
import { listDiscardedMutations, listSendableMutations } from './dependencies';
import { groupWrites } from './writeQueue';
import { getMutationLabel } from './writes';

const dad = buildContact();
const mum = buildContact({ name: 'Mum' });
let store: AppStore;

const getMutations = () => store.getState().cache.mutations;
const listContactNames = () =>
  contactSelectors.selectAll(store.getState()).map(contact => contact.name);
const listSendableLabels = () =>
  listSendableMutations(getMutations()).map(getMutationLabel);

function queueTwoWrites() {
  store.dispatch(createContact(mum));
  store.dispatch(updateContact(dad.id, { name: 'Father' }));
}

function queueWritesOverLimit() {
  for (let index = 0; index <= MAX_REQUEST_COUNT; index++) {
    store.dispatch(updateContact(dad.id, { name: `Dad ${index}` }));
  }
}

beforeEach(() => {
  store = createTestStore({ contacts: [dad] });
});

test('each outermost dispatch is one mutation', () => {
  store.dispatch(groupWrites(queueTwoWrites));
  store.dispatch(updateContact(dad.id, { name: 'Papa' }));

  expect(getMutations().map(({ writes }) => writes.length)).toEqual([2, 1]);
});

test('an action over the request limit continues in another mutation', () => {
  store.dispatch(groupWrites(queueWritesOverLimit));

  expect(getMutations().map(({ writes }) => writes.length)).toEqual([
    MAX_REQUEST_COUNT,
    1,
  ]);
});

test.each([queueTwoWrites, queueWritesOverLimit])(
  'an action that throws after %p queues nothing',
  queueWrites => {
    const action = groupWrites(() => {
      queueWrites();
      throw new Error('action failed');
    });

    expect(() => store.dispatch(action)).toThrow('action failed');
    expect(getMutations()).toEqual([]);
  },
);

test('a deletion can be sent at once', () => {
  store.dispatch(deleteContact(dad));

  expect(listSendableLabels()).toEqual(['Dad']);
});

test('undo removes a mutation that has not been sent', () => {
  const undo = store.dispatch(deleteContact(dad));

  undo();

  expect(getMutations()).toEqual([]);
});

describe('after a deletion has synced', () => {
  let undo: () => void;
  let deletionId: string;

  beforeEach(() => {
    undo = store.dispatch(deleteContact(dad));
    deletionId = getMutations()[0]!.id;
    store.dispatch(mutationsUpdated([{ id: deletionId, status: 'sent' }]));
    store.dispatch(
      pageReceived(
        buildSyncPage(
          {},
          { changes: { contacts: { records: [], deleted_ids: [dad.id] } } },
        ),
      ),
    );
  });

  test('undo shows the record at once', () => {
    undo();

    expect(listContactNames()).toEqual(['Dad']);
  });

  test('a rejected undo hides the record again', () => {
    undo();

    rejectFirstMutation(store);

    expect(listContactNames()).toEqual([]);
  });

  test('a double tap on undo asks the server once', () => {
    undo();
    undo();

    expect(listQueuedWrites(store)).toMatchObject([
      { request: { url: `/sync/mutations/${deletionId}/undo` } },
    ]);
  });
});

test('a mutation that is rejected after its undo leaves nothing to resolve', () => {
  const undo = store.dispatch(deleteContact(dad));
  store.dispatch(
    mutationsUpdated([{ id: getMutations()[0]!.id, status: 'sending' }]),
  );
  undo();

  rejectFirstMutation(store);

  expect(getMutations()).toEqual([]);
});

test('only a later update of the same record waits for a rejected update', () => {
  store.dispatch(updateContact(dad.id, { name: 'Papa' }));
  queueTwoWrites();

  rejectFirstMutation(store);

  expect(listSendableLabels()).toEqual(['Mum']);
});

test('a check-in does not wait for a rejected edit of its habit', () => {
  const habit = buildHabit();
  store = createTestStore({ habits: [habit] });
  store.dispatch(updateHabit(habit.id, { name: 'Swim' }));
  rejectFirstMutation(store);

  store.dispatch(setCheckIn(habit, '2027-01-08', 'done'));

  expect(listSendableLabels()).toEqual(['Swim']);
});

describe('after a rejected update', () => {
  beforeEach(() => {
    store.dispatch(updateContact(dad.id, { name: 'Father' }));
    rejectFirstMutation(store);
  });

  test('a deletion of its record replaces it', () => {
    store.dispatch(deleteContact(dad));

    expect(listQueuedWrites(store)).toMatchObject([
      { request: { method: 'delete' } },
    ]);
  });

  test('undo of that deletion brings it back', () => {
    const undo = store.dispatch(deleteContact(dad));

    undo();

    expect(listContactNames()).toEqual(['Father']);
  });
});

describe('after a rejected deletion', () => {
  beforeEach(() => {
    store.dispatch(deleteContact(dad));
    rejectFirstMutation(store);
  });

  test('the record is shown again', () => {
    expect(listContactNames()).toEqual(['Dad']);
  });

  test('an edit of the record does not retry the deletion', () => {
    store.dispatch(updateContact(dad.id, { name: 'Papa' }));

    expect(listSendableLabels()).toEqual(['Papa']);
  });
});

test('an id in the text of a field is no dependency', () => {
  store.dispatch(createContact(mum));
  store.dispatch(updateContact(dad.id, { name: mum.id }));

  rejectFirstMutation(store);

  expect(listSendableLabels()).toEqual([mum.id]);
});

describe('with expenses in a rejected category', () => {
  const notes = ['Seeds', 'Soil', 'Pots'];
  let rejectedId: string;

  beforeEach(() => {
    const category = buildCategory();
    store.dispatch(createCategory(category));
    for (const note of notes) {
      store.dispatch(
        createExpense(
          buildExpenseCreate(500, { note, category_id: category.id }),
        ),
      );
    }
    rejectedId = rejectFirstMutation(store);
  });

  test('discarding it sends them without a category', () => {
    store.dispatch(mutationDiscarded(rejectedId));

    expect(listSendableLabels()).toEqual(notes);
    expect(listQueuedWrites(store)[0]?.request.body).toMatchObject({
      category_id: null,
    });
  });
});

test('discarding a member lists the expenses that they paid', () => {
  const member = buildMember();
  store.dispatch(createMember(member));
  store.dispatch(
    createExpense(
      buildExpenseCreate(500, {
        note: 'Taxi',
        ...buildEqualSplit(500, member.id, ['a']),
      }),
    ),
  );
  store.dispatch(createExpense(buildExpenseCreate(500)));

  const rejectedId = rejectFirstMutation(store);

  expect(
    listDiscardedMutations(getMutations(), rejectedId).map(getMutationLabel),
  ).toEqual(['Jonas', 'Taxi']);
});
