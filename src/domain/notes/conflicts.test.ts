import vectors from '../../../test-vectors/note-rebases.json';
import { combineBodies, rebaseConflict } from './conflicts';
import { EMPTY_CONTENT, type NoteVersion } from './content';

const buildContent = (body: string) => ({ ...EMPTY_CONTENT, body });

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
