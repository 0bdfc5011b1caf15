import { prependQuery } from './recentSearches';

test('a repeated query moves to the front', () => {
  expect(prependQuery(['rent', 'dad'], 'Dad')).toEqual(['Dad', 'rent']);
});
