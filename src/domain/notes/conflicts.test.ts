import { rebaseConflict } from './conflicts';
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
