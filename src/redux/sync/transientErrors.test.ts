import fc from 'fast-check';
import { createId } from '@/domain/ids';
import {
  contactSelectors,
  createContact,
  deleteContact,
  updateContact,
} from '@/redux/contacts/contacts';
import { mutationsUpdated } from '@/redux/cache/cacheSlice';
import { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import type { ApiRequest } from '@/services/api/requests';
import type { Contact, Schemas } from '@/services/api/types';
import { MemoryImageStore } from '@/testing/MemoryImageStore';
import { buildContact } from '@/testing/records';
import {
  buildSyncPage,
  createTestStore,
  selectRejectedMutations,
} from '@/testing/store';
import { SyncEngine } from './SyncEngine';
import { groupWrites } from './writeQueue';

const CONTACT_IDS = [createId(), createId()];
const INVALID_NAME = 'invalid';

/** Stores contacts. Each mutation and each response takes the next of `faults`, and fails if that is true. */
class FaultyServer extends ApiClient {
  contacts = new Map<string, Contact>();
  faults: boolean[] = [];
  private readonly appliedIds = new Set<string>();
  private readonly deletedByMutationId = new Map<string, Contact | undefined>();

  override async sendRequest({ url, body }: ApiRequest) {
    if (url === '/sync') {
      const contacts = {
        records: [...this.contacts.values()],
        deleted_ids: CONTACT_IDS.filter(id => !this.contacts.has(id)),
      };
      return buildSyncPage({}, { changes: { contacts } });
    }
    const unappliedIds = new Set<string>();
    const results = (body as Schemas['MutationBatch']).mutations.map(
      mutation => {
        const status = this.applyMutation(mutation, unappliedIds);
        if (status !== 204) {
          unappliedIds.add(mutation.id);
        }
        return { id: mutation.id, status, error: status === 204 ? null : {} };
      },
    );
    if (this.faults.shift()) {
      throw new ApiError(null);
    }
    return { results };
  }

  private applyMutation(
    { id, requests, depends_on }: Schemas['Mutation'],
    unappliedIds: Set<string>,
  ) {
    if (this.appliedIds.has(id)) {
      return 204;
    }
    if (depends_on?.some(other => unappliedIds.has(other))) {
      return 424;
    }
    if (this.faults.shift()) {
      return 500;
    }
    if (
      requests.some(
        ({ method, url }) =>
          method === 'patch' && !this.contacts.has(url.split('/')[2]!),
      )
    ) {
      return 404;
    }
    if (requests.some(({ body }) => (body as Contact)?.name === INVALID_NAME)) {
      return 422;
    }
    requests.forEach(request => this.applyRequest(id, request));
    this.appliedIds.add(id);
    return 204;
  }

  private applyRequest(
    mutationId: string,
    { method, url, body }: Schemas['MutationRequest'],
  ) {
    const fields = body as Contact;
    const [, , contactId = fields.id, undoneId] = url.split('/');
    if (undoneId) {
      const contact = this.deletedByMutationId.get(undoneId);
      if (contact) {
        this.contacts.set(contact.id, contact);
      }
    } else if (method === 'delete') {
      this.deletedByMutationId.set(mutationId, this.contacts.get(contactId));
      this.contacts.delete(contactId);
    } else {
      this.contacts.set(contactId, {
        ...this.contacts.get(contactId),
        ...fields,
      });
    }
  }
}

const ACTIONS = [
  'save',
  'saveInvalid',
  'saveBoth',
  'delete',
  'undo',
  'sync',
] as const;

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  id: fc.constantFrom(...CONTACT_IDS),
});

function buildExample(
  actions: (typeof ACTIONS)[number][],
  faults: number[],
): [{ action: (typeof ACTIONS)[number]; id: string }[], boolean[]] {
  return [
    actions.map(action => ({ action, id: CONTACT_IDS[0]! })),
    faults.map(Boolean),
  ];
}

/** Sequences that random generation seldom reaches. */
const EXAMPLES = [
  buildExample(['saveInvalid', 'save', 'sync', 'save'], []),
  buildExample(['save', 'delete', 'sync', 'undo'], [1]),
  buildExample(
    ['save', 'save', 'sync', 'delete', 'sync', 'undo', 'save'],
    [1, 1, 0, 1, 0, 1],
  ),
];

const toNamesById = (contacts: Contact[]) =>
  new Map(contacts.map(({ id, name }) => [id, name]));

test('rejections, server errors and lost responses lose no edit, deletion or undo', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
    fc.array(fc.boolean(), { maxLength: 25, size: 'max' }),
    async (steps, faults) => {
      const store = createTestStore();
      const server = new FaultyServer(
        'http://localhost',
        new MemoryImageStore(),
        () => {},
      );
      const engine = new SyncEngine(store, server);
      const expectedNames = new Map<string, string>();
      const undosById = new Map<string, () => void>();

      function saveName(id: string, name: string) {
        if (!undosById.has(id)) {
          store.dispatch(
            expectedNames.has(id)
              ? updateContact(id, { name })
              : createContact(buildContact({ id, name })),
          );
          expectedNames.set(id, name);
        }
      }

      function removeContact(contact: Contact) {
        // A deletion overtakes a failing edit of several records, which is then rejected for the user to resolve.
        if (
          store
            .getState()
            .cache.mutations.some(({ writes }) => writes.length > 1)
        ) {
          return;
        }
        const undo = store.dispatch(deleteContact(contact));
        const name = expectedNames.get(contact.id)!;
        expectedNames.delete(contact.id);
        undosById.set(contact.id, () => {
          undo();
          expectedNames.set(contact.id, name);
          undosById.delete(contact.id);
        });
      }

      server.faults = [...faults];
      for (const [index, { action, id }] of steps.entries()) {
        const contact = contactSelectors.selectById(store.getState(), id);
        if (action === 'save') {
          saveName(id, `name${index}`);
        } else if (action === 'saveInvalid') {
          saveName(id, INVALID_NAME);
        } else if (action === 'saveBoth') {
          store.dispatch(
            groupWrites(() =>
              CONTACT_IDS.forEach(other => saveName(other, `name${index}`)),
            ),
          );
        } else if (action === 'delete' && contact) {
          removeContact(contact);
        } else if (action === 'undo') {
          undosById.get(id)?.();
        } else if (action === 'sync') {
          await engine.requestSync();
        }
      }
      server.faults = [];
      await engine.requestSync();
      // An edit that is replayed between a deletion and its undo needs the user's "Try again".
      for (let count = 0; count < steps.length; count++) {
        const rejections = selectRejectedMutations(store.getState());
        if (rejections.length > 0) {
          expectedNames.forEach((name, id) =>
            saveName(id, name === INVALID_NAME ? 'corrected' : name),
          );
          store.dispatch(
            mutationsUpdated(
              rejections.map(({ id }) => ({ id, status: 'pending' })),
            ),
          );
          await engine.requestSync();
        }
      }

      expect(store.getState().cache.mutations).toEqual([]);
      expect(toNamesById([...server.contacts.values()])).toEqual(expectedNames);
    },
  );

  await fc.assert(property, { numRuns: 300, seed: 1, examples: EXAMPLES });
});
