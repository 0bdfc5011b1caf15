import { mapOffset, rebaseKeystrokes, reconcileKeystroke } from './textChanges';

test.each([
  ['an insertion before it', 'milk|', 'oat milk|'],
  ['an insertion after it', 'mi|lk', 'mi|lk and eggs'],
  ['an insertion at it', 'milk|', 'milk|\neggs'],
  ['insertions on both sides', 'a\nmi|lk\nb', 'a12\nmi|lk\nb34'],
  ['a deletion before it', 'oat milk|', 'milk|'],
  ['a deletion around it', 'a 12|34b', 'a |b'],
  ['emoji on both sides', 'a🎉b|c', '🎂a🎉b|c🎂'],
])('the caret stays beside its text after %s', (_name, before, expected) => {
  const offset = mapOffset(
    before.replace('|', ''),
    expected.replace('|', ''),
    before.indexOf('|'),
  );

  expect(offset).toBe(expected.indexOf('|'));
});

test('typed characters are repeated in the merged text', () => {
  expect(rebaseKeystrokes('a\nmi', 'a\nmilk', 'apples\nmi')).toBe(
    'apples\nmilk',
  );
});

test('a deletion is repeated in the merged text', () => {
  expect(rebaseKeystrokes('a\nmilkk', 'a\nmilk', 'apples\nmilkk')).toBe(
    'apples\nmilk',
  );
});

test('keystrokes in a range that someone else rewrote are left to the server', () => {
  expect(rebaseKeystrokes('on Monday', 'on Friday', 'on Tuesday')).toBeNull();
});

test('a keystroke on a value that the input had not shown yet keeps the other change', () => {
  expect(
    reconcileKeystroke(['a\nmil', 'app\nmil'], 'apples\nmil', 'a\nmilk'),
  ).toBe('apples\nmilk');
});

test('a keystroke on the current value is unchanged', () => {
  expect(
    reconcileKeystroke(['a\nmil', 'app\nmil'], 'apples\nmil', 'apples\nmilk'),
  ).toBe('apples\nmilk');
});
