import { createItem, splitItem } from './checklist';

test('Return starts an empty item below', () => {
  const item = createItem('Milk', true);

  expect(splitItem(item, 'Milk\n')).toMatchObject([
    item,
    { text: '', is_done: false },
  ]);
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
