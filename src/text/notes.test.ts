import { createItem } from '@/domain/notes/checklist';
import { EMPTY_CONTENT } from '@/domain/notes/content';
import {
  addKeywordResults,
  describeSearchFailure,
  describeSearchResults,
  formatNoteAsText,
} from './notes';

test.each([
  [[], 'I found no notes for “boiler”.'],
  [[true, true], 'I found 2 notes for “boiler”.'],
  [
    [true, false],
    'I found 1 note for “boiler”, and 1 more that may be related.',
  ],
  [[false], 'I found no close match for “boiler”, but 1 note may be related.'],
])('weak matches are counted separately: %j', (confidences, expected) => {
  const results = confidences.map(is_confident => ({
    note_id: 'note',
    line: '',
    is_confident,
  }));

  expect(describeSearchResults(results, 'boiler')).toBe(expected);
});

test('a note that only the device finds follows as a weak match', () => {
  const buildResult = (line: string) => ({
    note_id: line,
    line,
    is_confident: true,
  });
  const [car, carpet] = [buildResult('car'), buildResult('carpet')];

  expect(addKeywordResults([car], [carpet, car])).toEqual([
    car,
    { ...carpet, is_confident: false },
  ]);
});

test('a note is sent as its title, its body and a line per item', () => {
  const checklist = [
    createItem('Milk', true),
    createItem(),
    createItem('Eggs'),
  ];

  expect(formatNoteAsText({ ...EMPTY_CONTENT, title: 'Shop', checklist })).toBe(
    'Shop\n\n☑ Milk\n☐ Eggs',
  );
});

test('a search that the server refuses is not blamed on the connection', () => {
  expect(describeSearchFailure(true)).not.toContain('connection');
});
