import { MemoryStorage } from '@/testing/MemoryStorage';
import { DocumentStorage, MAX_ENTRY_LENGTH } from './DocumentStorage';

const LONG_TEXT = '😀'.repeat(MAX_ENTRY_LENGTH);
let storage: MemoryStorage;
let documents: DocumentStorage;

beforeEach(async () => {
  storage = new MemoryStorage();
  documents = new DocumentStorage(storage, 'test:');
  await documents.writeDocuments(new Map([['note', [LONG_TEXT]]]));
});

test('no entry exceeds the size limit', () => {
  expect(
    Math.max(...[...storage.entries.values()].map(value => value.length)),
  ).toBeLessThanOrEqual(MAX_ENTRY_LENGTH);
});

test('no entry ends inside a surrogate pair', () => {
  expect(
    [...storage.entries.values()].filter(value =>
      /[\ud800-\udbff]/.test(value.slice(-1)),
    ),
  ).toHaveLength(0);
});

test('a split document is read back whole', async () => {
  expect(
    (await new DocumentStorage(storage, 'test:').readDocuments()).get('note'),
  ).toEqual([LONG_TEXT]);
});

test('a shorter version leaves nothing of the longer one', async () => {
  await documents.writeDocuments(new Map([['note', ['short']]]));

  expect(
    (await new DocumentStorage(storage, 'test:').readDocuments()).get('note'),
  ).toEqual(['short']);
});
