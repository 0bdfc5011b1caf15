import vectors from '../../../test-vectors/note-rebases.json';
import { combineBodies, rebaseConflict } from './conflicts';
import { EMPTY_CONTENT, type NoteVersion } from './content';

const buildContent = (body: string) => ({ ...EMPTY_CONTENT, body });

test.each([
  ['Meet Friday', 'Meet Tuesday'],
  ['Meet Friday at noon\nDoor 4471', 'Meet Tuesday at noon\nDoor 4471'],
  ['Meet on Friday', 'Meet on Tuesday'],
  ['Call Friday', 'Call Tuesday'],
  ['Meet Sunday', 'Meet Tuesday'],
])('after an edit to %j, the other version is %j', (body, expected) => {
  const conflict = buildContent('Meet Tuesday') as NoteVersion;

  expect(
    rebaseConflict(conflict, buildContent('Meet Friday'), buildContent(body))
      .body,
  ).toBe(expected);
});

test('the other title gains a word that was typed later', () => {
  const buildTitle = (title: string) => ({ ...EMPTY_CONTENT, title });
  const conflict = buildTitle('Rome trip') as NoteVersion;

  expect(
    rebaseConflict(
      conflict,
      buildTitle('Paris trip'),
      buildTitle('Paris trip in May'),
    ).title,
  ).toBe('Rome trip in May');
});

test.each(vectors)('rebase: $name', ({ base, text, new_base, expected }) => {
  const conflict = buildContent(text) as NoteVersion;

  expect(
    rebaseConflict(conflict, buildContent(base), buildContent(new_base)).body,
  ).toBe(expected);
});

describe('keeping both versions', () => {
  test('puts a line below its counterpart', () => {
    expect(combineBodies('Trip\nFriday\nBoat', 'Trip\nMonday\nBoat')).toBe(
      'Trip\nFriday\nMonday\nBoat',
    );
  });

  test('restores deleted lines once', () => {
    const other = 'Gas\npaid\nWater\nunpaid';

    expect(combineBodies('Water\nunpaid', other)).toBe(other);
  });

  test('leaves each line under its heading', () => {
    const current =
      'Jan\nMaya: paid\nPriya: unpaid\n\nFeb\nMaya: unpaid\nPriya: unpaid';
    const other = 'Jan\nMaya: unpaid\nPriya: paid';

    expect(combineBodies(current, other)).toBe(`${current}\n\n${other}`);
  });

  test('repeats only the paragraph in which several lines differ', () => {
    expect(
      combineBodies('Trip\n\nOut\nFri\n5pm', 'Trip\n\nOut\nMon\n9am'),
    ).toBe('Trip\n\nOut\nFri\n5pm\n\nOut\nMon\n9am');
  });
});
