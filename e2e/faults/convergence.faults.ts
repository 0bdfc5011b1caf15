import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import { listServerCommands } from '../../dev/serverCommands';
import { groupBy } from '@/domain/collections';
import type { EntityName } from '@/services/api/types';
import {
  heldMutationsReleased,
  mutationDiscarded,
} from '@/redux/cache/cacheSlice';
import type { Mutation } from '@/redux/sync/writes';
import { disableWebSockets } from '@/testing/disableWebSockets';
import { SeededRandom } from '@/testing/SeededRandom';
import { selectRejectedMutations, TEST_NOW } from '@/testing/store';
import {
  ServerDriver,
  type Account,
  type OutboxMessage,
} from '../support/ServerDriver';
import { createFlat } from '../support/spaces';
import { runManageCommand, startServer, type Server } from '../support/stack';
import { POSTPONED_UNTIL } from './models/ReminderModel';
import { listChangedIds, RandomEditor, type TextEdit } from './RandomEditor';
import { RandomUser } from './RandomUser';
import { RECORD_ACTIONS } from './recordActions';
import { UnreliableDevice } from './UnreliableDevice';

const SEEDS = (process.env.SEEDS ?? '1').split(',').map(Number);
const STEP_COUNT = 400;
const STOPPED_REMINDER_COUNT = 8;
const COVERED_INTENT_KINDS = [
  'move expense',
  'correct repayment',
  'rename occurrences',
  'move occurrences',
  expect.stringMatching(/^undo /),
];
const MAX_DRAIN_CYCLE_COUNT = 50;
const TEXT_FIELDS: Partial<Record<EntityName, string>> = {
  contacts: 'name',
  reminders: 'title',
  tasks: 'title',
  notes: 'body',
};

type RecordsById = Record<string, Record<string, unknown>>;

const instanceName = `belfry_e2e_${randomBytes(4).toString('hex')}`;
let server: Server;

test.beforeAll(async () => {
  disableWebSockets();
  await runManageCommand(instanceName, 'prepare', { IS_DURABLE: 'false' });
  server = await startServer(instanceName, listServerCommands, {
    HOURLY_RECIPIENT_LIMIT: '200',
  });
});

test.afterAll(async () => {
  await server.stop();
  await runManageCommand(instanceName, 'drop');
});

for (const seed of SEEDS) {
  test(`two devices converge with the server: seed ${seed}`, async () => {
    const driver = new ServerDriver(server.apiUrl);
    await driver.deleteAllAccounts();
    await driver.setTime(new Date(TEST_NOW).toISOString());
    const account = await driver.createAccount({ base_currency: 'EUR' });
    const random = new SeededRandom(seed);
    const user = new RandomUser(random);
    await createSpaces(account, random);
    user.intentLog.observeRequests(account.api);
    const devices = [await startDevice(account), await startDevice(account)];

    const editor = await runRandomSteps(devices, user, random);
    const discardedWrites: Mutation[] = [];
    for (const device of devices) {
      discardedWrites.push(...(await drainQueue(device)));
    }
    const newDevice = await startDevice(account);
    await Promise.all(devices.map(device => device.runSyncCycle()));

    user.intentLog.expectAgreement();
    expect([...user.intentLog.acceptedIntents].map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(COVERED_INTENT_KINDS),
    );
    const serverRecords = readRecords(newDevice);
    for (const device of devices) {
      expect(device.lostWriteResponseCount).toBeGreaterThan(0);
      await restartDevice(device);
      expect(readRecords(device)).toEqual(serverRecords);
    }
    for (const { store } of [newDevice, ...devices]) {
      user.models.forEach(model => model.expectRecords(store.getState()));
    }
    const unexpectedRejections = discardedWrites.filter(
      write =>
        write.status === 'rejected' &&
        !user.intentLog.hasMutation(write.id) &&
        !isConflict(write, editor),
    );
    expect(unexpectedRejections).toEqual([]);
    // Discarding a completion also removes the successor that it would have created.
    const removedIds = new Set([
      ...editor.deletedIds,
      ...listChangedIds(discardedWrites, 'create'),
    ]);
    expectNoLostEdits(
      editor.textEdits.filter(edit => !removedIds.has(edit.recordId)),
      serverRecords,
    );

    await reconnectAfterDueTime(driver, devices[0]!, user);
    await expectTexts(driver, user, { includesPostponed: false });
    await driver.setTime(POSTPONED_UNTIL);
    await expectTexts(driver, user, { includesPostponed: true });
    await Promise.all(
      [newDevice, ...devices].map(device => device.killProcess()),
    );
  });
}

async function createSpaces(
  account: Account,
  random: SeededRandom,
): Promise<void> {
  await createFlat(account);
  const spaceId = await account.createRecord('/spaces', {
    name: 'Lisbon',
    currency: 'EUR',
    member_id: random.generateId(),
  });
  await account.createRecord('/space-members', {
    space_id: spaceId,
    name: 'Jonas',
  });
}

/** The queue holds reminders that are overdue when it arrives, each followed by the action that stops it. */
async function reconnectAfterDueTime(
  driver: ServerDriver,
  device: UnreliableDevice,
  user: RandomUser,
): Promise<void> {
  await device.dropConnection();
  for (let index = 0; index < STOPPED_REMINDER_COUNT; index++) {
    user.createStoppedReminder(device.store);
  }
  user.createActiveReminder(device.store);
  await driver.setTime('2027-01-08T10:30:00Z');
  await loseResponse(device);
  await drainQueue(device);
  user.intentLog.expectAgreement();
}

/** Every reminder that the user still expects is sent once, and no other. */
async function expectTexts(
  driver: ServerDriver,
  { reminderModel }: RandomUser,
  options: { includesPostponed: boolean },
): Promise<void> {
  const listSentTitles = async () =>
    (await driver.listMessages({ channel: 'sms' }))
      .flatMap(listReminderTitles)
      .sort();
  await expect
    .poll(listSentTitles, { timeout: 120_000 })
    .toEqual(reminderModel.listExpectedTitles(options));
}

/** Reminders that are due in the same minute can share a message, which adds their times if one was snoozed. */
function listReminderTitles({ reminder }: OutboxMessage): string[] {
  if (!reminder) {
    return [];
  }
  return reminder.items.length > 0
    ? reminder.items.map(({ title }) => title.replace(/ \(.+\)$/, ''))
    : [reminder.title];
}

/** On an idle device with a queue, the server applies the queue and its response is lost. */
async function loseResponse(device: UnreliableDevice): Promise<void> {
  await device.deliverMessages(1);
  await device.dropConnection();
}

async function startDevice(account: Account): Promise<UnreliableDevice> {
  const device = new UnreliableDevice(account);
  await device.startProcess();
  await device.runSyncCycle();
  return device;
}

async function restartDevice(device: UnreliableDevice): Promise<void> {
  await device.killProcess();
  await device.startProcess();
}

async function runRandomSteps(
  devices: UnreliableDevice[],
  user: RandomUser,
  random: SeededRandom,
): Promise<RandomEditor> {
  const editor = new RandomEditor(random);
  for (let step = 0; step < STEP_COUNT; step++) {
    const device = random.pickItem(devices);
    const percentile = random.generateInteger(1, 100);
    if (percentile <= 45) {
      user.performAction(device.store);
    } else if (percentile <= 65) {
      editor.applyEdit(device.store, devices.indexOf(device));
    } else if (percentile <= 88) {
      await device.deliverMessages(random.generateInteger(1, 5));
    } else if (percentile <= 94) {
      await loseResponse(device);
    } else if (percentile <= 96) {
      await device.dropConnection();
    } else {
      await restartDevice(device);
    }
    await setImmediate();
  }
  return editor;
}

/** Syncs until the queue is empty. Discards the rejected writes as the user can, and returns them with their dependants. */
async function drainQueue(device: UnreliableDevice): Promise<Mutation[]> {
  const { dispatch, getState } = device.store;
  const discardedWrites: Mutation[] = [];
  dispatch(heldMutationsReleased());
  for (
    let cycleCount = 0;
    getState().cache.mutations.length > 0;
    cycleCount++
  ) {
    expect(cycleCount).toBeLessThan(MAX_DRAIN_CYCLE_COUNT);
    await device.runSyncCycle();
    const { mutations: writes } = getState().cache;
    selectRejectedMutations(getState()).forEach(({ id }) =>
      dispatch(mutationDiscarded(id)),
    );
    discardedWrites.push(
      ...writes.filter(write => !getState().cache.mutations.includes(write)),
    );
  }
  return discardedWrites;
}

function readRecords({ store }: UnreliableDevice): RecordsById {
  const records = RECORD_ACTIONS.flatMap(({ selectors }) =>
    selectors.selectAll(store.getState()),
  );
  return Object.fromEntries(records.map(record => [record.id, record]));
}

/** Returns whether another edit explains the rejection of `write`. */
function isConflict(write: Mutation, { deletedIds }: RandomEditor): boolean {
  const requestText = JSON.stringify(write.writes);
  return write.errorCode === 'not_found' ||
    write.errorCode === 'recipient_deleted'
    ? [...deletedIds].some(id => requestText.includes(id))
    : write.errorCode === 'contact_in_use';
}

/** A note has each added line once; another record has the last text that one of the devices gave it. */
function expectNoLostEdits(textEdits: TextEdit[], records: RecordsById): void {
  for (const [id, edits] of groupBy(textEdits, edit => edit.recordId)) {
    const { entity } = edits[0]!;
    const actualText = String(records[id]?.[TEXT_FIELDS[entity]!]);
    if (entity === 'notes') {
      expect(actualText.split('\n').sort()).toEqual(
        edits.map(edit => edit.text).sort(),
      );
    } else {
      const lastTexts = new Map(
        edits.map(edit => [edit.deviceIndex, edit.text]),
      );
      expect([...lastTexts.values()], `${entity} id=${id}`).toContain(
        actualText,
      );
    }
  }
}
