import { createApiCommand } from '../dev/serverCommands';
import { AppDriver } from './support/AppDriver';
import { test as base, expect } from './support/fixtures';
import {
  createCollaborator,
  createNote,
  listStoredNotes,
} from './support/notes';
import type { Account } from './support/ServerDriver';
import { startStack, type Stack } from './support/stack';

const KEYSTROKE_DELAY_MS = 60;
const MAYAS_TEXT = ' bread, olives, three lemons and a jar of honey';
const PRIYAS_TEXT = ' the tent, two mats, a torch and the small stove';
const EXPECTED_BODY = `Food:${MAYAS_TEXT}\nGear:${PRIYAS_TEXT}`;

interface Fixtures {
  /** A second browser, which calls a second API process. */
  otherApp: AppDriver;
  /** Opens a shared note as Maya in `app` and as Priya in `otherApp`, and returns Maya. */
  openSharedNote(): Promise<Account>;
}

const test = base.extend<Fixtures, { otherStack: Stack }>({
  otherStack: [
    async ({ stack }, use) => {
      const otherStack = await startStack(stack.instanceName, port => [
        createApiCommand(port),
      ]);
      await use(otherStack);
      await otherStack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  otherApp: async ({ browser, otherStack }, use) => {
    const context = await browser.newContext({
      baseURL: otherStack.previewUrl,
    });
    await use(new AppDriver(await context.newPage()));
    await context.close();
  },
  openSharedNote: ({ app, otherApp, server }, use) =>
    use(async () => {
      const owner = await server.createAccount();
      const noteId = await createNote(owner, {
        title: 'Camping',
        body: 'Food:\nGear:',
      });
      await otherApp.signIn(
        await createCollaborator(server, owner, noteId),
        `/notes/${noteId}`,
      );
      await app.signIn(owner, `/notes/${noteId}`);
      await expect(app.getText('Priya is here')).toBeVisible();
      await app.getField('Note text').press('Control+Home');
      await app.getField('Note text').press('End');
      await otherApp.getField('Note text').press('Control+End');
      return owner;
    }),
});

function typeText(app: AppDriver, text: string): Promise<void> {
  return app.page.keyboard.type(text, { delay: KEYSTROKE_DELAY_MS });
}

async function expectConvergence(
  owner: Account,
  apps: AppDriver[],
): Promise<void> {
  for (const app of apps) {
    await app.waitForSync();
    await expect(app.getField('Note text')).toHaveValue(EXPECTED_BODY);
  }
  expect(await listStoredNotes(owner)).toMatchObject([
    { body: EXPECTED_BODY, conflicts: [] },
  ]);
}

test('two browsers that type at once through two API processes converge', async ({
  app,
  otherApp,
  openSharedNote,
}) => {
  const owner = await openSharedNote();

  await Promise.all([
    typeText(app, MAYAS_TEXT),
    typeText(otherApp, PRIYAS_TEXT),
    expect(app.getText('Priya is editing')).toBeVisible(),
  ]);

  await expectConvergence(owner, [app, otherApp]);
});

test('they converge when a connection drops between an edit and its ack', async ({
  app,
  otherApp,
  openSharedNote,
}) => {
  let dropCount = 0;
  await otherApp.page.routeWebSocket(/\/live$/, socket => {
    socket.connectToServer().onMessage(message => {
      if (JSON.parse(String(message)).state === null) {
        dropCount++;
        socket.close();
      } else {
        socket.send(message);
      }
    });
  });
  const owner = await openSharedNote();

  await Promise.all([
    typeText(app, MAYAS_TEXT),
    typeText(otherApp, PRIYAS_TEXT),
  ]);

  await expectConvergence(owner, [app, otherApp]);
  expect(dropCount).toBeGreaterThan(0);
  await expect(otherApp.getText('Maya is here')).toBeVisible();
});

test('they converge when one goes offline in the middle of a word', async ({
  app,
  otherApp,
  openSharedNote,
}) => {
  const owner = await openSharedNote();

  async function typeThroughOutage(): Promise<void> {
    await typeText(otherApp, PRIYAS_TEXT.slice(0, 7));
    await otherApp.page.context().setOffline(true);
    await typeText(otherApp, PRIYAS_TEXT.slice(7, 25));
    await otherApp.goOnline();
    await typeText(otherApp, PRIYAS_TEXT.slice(25));
  }
  await Promise.all([typeText(app, MAYAS_TEXT), typeThroughOutage()]);

  await expectConvergence(owner, [app, otherApp]);
});

test('a removed collaborator keeps unsent text in a private copy', async ({
  app,
  otherApp,
  openSharedNote,
}) => {
  await openSharedNote();
  await otherApp.goOffline();
  await typeText(otherApp, ' tent');

  await app.pressButton('Share');
  await app.pressButton('Remove Priya');
  await app.pressButton('Remove');
  await app.waitForSync();
  await otherApp.goOnline();

  await expect(otherApp.getText('This note isn’t available')).toBeVisible();
  await otherApp.pressButton('Back');
  await otherApp.selectTab('Notes');
  await otherApp.pressButton('Camping');
  await expect(otherApp.getField('Note text')).toHaveValue('Food:\nGear: tent');
  await app.pressButton('Close');
  await expect(app.getField('Note text')).toHaveValue('Food:\nGear:');
});
