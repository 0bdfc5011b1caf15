import { buildNote } from '@/testing/records';
import { listNoteRows } from './noteRows';

function listSearchTitles(confidences: Record<string, boolean>) {
  const notes = Object.keys(confidences).map(title => buildNote({ title }));
  const results = notes.map(({ id, title }) => ({
    note_id: id,
    line: title,
    is_confident: confidences[title]!,
  }));
  return listNoteRows(notes, new Map(), [], results).map(row =>
    typeof row === 'string' ? row : row.note.title,
  );
}

test('confident matches have no heading', () => {
  expect(listSearchTitles({ Milk: true })).toEqual(['Milk']);
});

test('weak matches follow under their own heading', () => {
  expect(listSearchTitles({ Milk: true, Fridge: false })).toEqual([
    'Milk',
    'Possibly related',
    'Fridge',
  ]);
});

test('the heading says when there are only weak matches', () => {
  expect(listSearchTitles({ Fridge: false })).toEqual([
    'No close matches · possibly related',
    'Fridge',
  ]);
});

test('a matching line that has since been edited is not shown', () => {
  const note = buildNote({ body: 'Łódź in June' });
  const result = { note_id: note.id, line: 'Łódź in May', is_confident: true };

  expect(listNoteRows([note], new Map(), [], [result])).toEqual([{ note }]);
});

test('pinned notes come first', () => {
  const [recent, pinned] = [buildNote(), buildNote()];

  expect(
    listNoteRows([recent, pinned], new Map([[pinned.id, []]]), []),
  ).toEqual([{ note: pinned }, { note: recent }]);
});
