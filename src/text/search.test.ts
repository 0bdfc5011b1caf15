import vectors from '../../test-vectors/search-folding.json';
import { createExcerpt, filterByQuery } from './search';

test.each(vectors)(
  'query=$query, text=$text: is_match=$is_match',
  ({ query, text, is_match }) => {
    expect(filterByQuery([text], query, String)).toEqual(
      is_match ? [text] : [],
    );
  },
);

test.each(['Tom 07700 900123', 'Tom (07700) 900-123'])(
  'a phone number without spaces finds %j',
  text => {
    expect(filterByQuery([text], '07700900123', String)).toEqual([text]);
  },
);

test('an excerpt of a long line starts near the match', () => {
  const line =
    'one two three four five six seven eight nine ten eleven twelve thirteen fourteen';

  expect(createExcerpt(line, 'FIVE')).toBe(
    '…three four five six seven eight nine ten eleven twelve…',
  );
});
