import { createItem, restoreItems, splitItem } from './checklist';

test('Return starts an empty item below', () => {
  const item = createItem('Milk', true);

  expect(splitItem(item, 'Milk\n')).toMatchObject([
    item,
    { text: '', is_done: false },
  ]);
});

test('Return at the start of a ticked item leaves the tick with its text', () => {
  const item = createItem('Milk', true);

  expect(splitItem(item, '\nMilk')).toMatchObject([
    { text: '', is_done: false },
    item,
  ]);
});

test('undoing a deletion restores each item with its id and index', () => {
  const items = ['Bread', 'Milk', 'Eggs'].map(text => createItem(text));

  expect(restoreItems([items[1]!], [items[0]!, items[2]!], items)).toEqual(
    items,
  );
});

test('a pasted list becomes items without its markers or blank lines', () => {
  expect(
    splitItem(createItem(), '- Milk\r\n\r\n- [x] Eggs\n• -5 °C bag'),
  ).toMatchObject([
    { text: 'Milk', is_done: false },
    { text: 'Eggs', is_done: true },
    { text: '-5 °C bag', is_done: false },
  ]);
});
