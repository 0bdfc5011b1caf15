import { setTimeout } from 'node:timers/promises';
import { createItem } from '@/domain/notes/checklist';
import type { TextKey } from '@/domain/notes/NoteDocument';
import { SeededRandom } from '@/testing/SeededRandom';
import {
  createCollaborator,
  createNote,
  editNoteBody,
  listStoredNotes,
} from '../support/notes';
import type { Account, ServerDriver } from '../support/ServerDriver';
import { expect, test } from './fixtures';
import { delayRequests, delayWebSockets } from './latency';
import { NoteClient } from './NoteClient';

const SEEDS = (process.env.SEEDS ?? '1,2').split(',').map(Number);
const MAX_LATENCY_MS = 500;
const LINES = ['buy milk and eggs', 'buy beer and wine', 'buy 🥖 and café'];
const ITEM = createItem('Tea');

async function openSharedNote(server: ServerDriver, seed: number) {
  const random = new SeededRandom(seed);
  const getLatencyMs = () => random.generateInteger(0, MAX_LATENCY_MS);
  delayWebSockets(getLatencyMs);
  const owner = await server.createAccount();
  const noteId = await createNote(owner, {
    title: 'Shop',
    body: 'buy bread',
    checklist: [ITEM],
  });
  const collaborator = await createCollaborator(server, owner, noteId);
  const clients = [owner, collaborator, owner].map(
    account => new NoteClient(account, noteId),
  );
  await Promise.all(clients.map(client => client.startProcess()));
  delayRequests(owner.api, getLatencyMs);
  delayRequests(collaborator.api, getLatencyMs);
  return { random, owner, noteId, clients };
}

type SharedNote = Awaited<ReturnType<typeof openSharedNote>>;

/** Each client types one of `LINES` at the end of the text, and autocorrect replaces its "adn" with "and". */
async function typeLines(
  { clients, random }: SharedNote,
  textKey: TextKey,
  separator: string,
): Promise<void> {
  await Promise.all(
    clients.map(async (client, clientIndex) => {
      const input = client.focusInput(textKey);
      const line = LINES[clientIndex]!.replace('and', 'adn');
      for (const character of separator + line) {
        await setTimeout(random.generateInteger(20, 200));
        if (input.text.endsWith('adn', input.caret)) {
          input.replaceBeforeCaret(3, `and${character}`);
        } else {
          input.typeText(character);
        }
      }
    }),
  );
}

/** Waits until every client shows the stored note, stops the clients, and returns that note. */
async function waitForConvergence(owner: Account, clients: NoteClient[]) {
  await Promise.all(clients.map(client => client.waitForEmptyQueue()));
  const [note] = await listStoredNotes(owner);
  for (const client of clients) {
    await expect(() =>
      expect(note).toMatchObject({ ...client.content, conflicts: [] }),
    ).toPass({ timeout: 15_000 });
    await client.killProcess();
  }
  return note!;
}

function expectLines(text: string, separator: string, otherLines: string[]) {
  expect(text.split(separator).sort()).toEqual(
    [...LINES, ...otherLines].sort(),
  );
}

for (const seed of SEEDS) {
  test(`three clients type at the same positions: seed ${seed}`, async ({
    server,
  }) => {
    const shared = await openSharedNote(server, seed);

    await Promise.all([
      typeLines(shared, 'title', ', '),
      typeLines(shared, 'body', '\n'),
      typeLines(shared, ITEM.id, ', '),
    ]);

    const note = await waitForConvergence(shared.owner, shared.clients);
    expectLines(note.title, ', ', ['Shop']);
    expectLines(note.body, '\n', ['buy bread']);
    expectLines(note.checklist[0]!.text, ', ', ['Tea']);
  });

  test(`they type through a reconnection and an offline edit: seed ${seed}`, async ({
    server,
  }) => {
    const shared = await openSharedNote(server, seed);
    const { random, owner, noteId, clients } = shared;
    const waitBriefly = () => setTimeout(random.generateInteger(200, 900));

    async function interruptConnection(): Promise<void> {
      await waitBriefly();
      clients[0]!.device.setOnline(false);
      await waitBriefly();
      clients[0]!.device.setOnline(true);
    }
    await Promise.all([
      typeLines(shared, 'body', '\n'),
      interruptConnection(),
      waitBriefly().then(() =>
        editNoteBody(owner, noteId, 'buy bread', 'buy bread\nbuy jam'),
      ),
    ]);

    const note = await waitForConvergence(owner, clients);
    expectLines(note.body, '\n', ['buy bread', 'buy jam']);
  });
}

test('a restart before the ack keeps the sent and the unsent text once', async ({
  server,
}) => {
  const network = delayWebSockets(() => 0);
  const owner = await server.createAccount();
  const client = new NoteClient(
    owner,
    await createNote(owner, { body: 'buy' }),
  );
  await client.startProcess();
  const input = client.focusInput('body');
  network.dropsIncomingMessages = true;
  input.typeText(' mi');
  await expect
    .poll(() => listStoredNotes(owner))
    .toMatchObject([{ body: 'buy mi' }]);
  input.typeText('lk');
  await setTimeout();

  await client.killProcess();
  network.dropsIncomingMessages = false;
  await client.startProcess();

  expect((await waitForConvergence(owner, [client])).body).toBe('buy milk');
});
