import { removeUnstorableCharacters } from './content';

test.each([
  ['a\0b', 'ab'],
  ['a\uD83Db', 'ab'],
  ['\uDE00😀\uD83D🇩🇪', '😀🇩🇪'],
])('%j is stored as %j', (text, expectedText) => {
  expect(removeUnstorableCharacters(text)).toBe(expectedText);
});
