import vectors from '../../test-vectors/search-folding.json';
import { filterByQuery } from './search';

test.each(vectors)(
  'query=$query, text=$text: is_match=$is_match',
  ({ query, text, is_match }) => {
    expect(filterByQuery([text], query, String)).toEqual(
      is_match ? [text] : [],
    );
  },
);
