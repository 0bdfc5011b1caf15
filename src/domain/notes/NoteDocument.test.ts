import fc from 'fast-check';
import { createItem } from './checklist';
import { EMPTY_CONTENT, type ChecklistItem } from './content';
import { NoteDocument } from './NoteDocument';

const bread = createItem('Bread');
const milk = createItem('Milk');
const eggs = createItem('Eggs');

function mergeChecklists(base: ChecklistItem[], ...sides: ChecklistItem[][]) {
  const document = NoteDocument.fromContent({
    ...EMPTY_CONTENT,
    checklist: base,
  });
  const state = document.encodeState();
  for (const checklist of sides) {
    const side = NoteDocument.fromState(state);
    side.writeContent({ checklist });
    document.applyUpdate(side.encodeState());
  }
  return document.content.checklist;
}

test('a document has the content that was written last', () => {
  const text = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '😀', '😁') });
  const id = fc.constantFrom('1', '2', '3', '4');
  const content = fc.record({
    title: text,
    body: text,
    checklist: fc.uniqueArray(fc.record({ id, text, is_done: fc.boolean() }), {
      selector: item => item.id,
    }),
    image_ids: fc.uniqueArray(id),
  });
  fc.assert(
    fc.property(fc.array(content, { minLength: 1 }), contents => {
      const document = NoteDocument.fromContent(EMPTY_CONTENT);

      contents.forEach(fields => document.writeContent(fields));

      expect(NoteDocument.fromState(document.encodeState()).content).toEqual(
        contents.at(-1),
      );
    }),
    { seed: 1 },
  );
});

test('a tick, a text change and a move of one item all apply', () => {
  const checklist = mergeChecklists(
    [bread, milk],
    [bread, { ...milk, is_done: true }],
    [bread, { ...milk, text: 'Oat Milk' }],
    [milk, bread],
  );

  expect(checklist).toEqual([
    { ...milk, text: 'Oat Milk', is_done: true },
    bread,
  ]);
});

test('an item that two people move is listed once', () => {
  const moved = [eggs, bread, milk];

  expect(mergeChecklists([bread, milk, eggs], moved, moved)).toEqual(moved);
});

test('a move does not bring back a deleted item', () => {
  expect(
    mergeChecklists([bread, milk, eggs], [eggs, bread, milk], [bread, milk]),
  ).toEqual([bread, milk]);
});
