import fc from 'fast-check';
import { SimulatedInput } from '@/testing/SimulatedInput';
import { EMPTY_CONTENT } from './content';
import { NoteDocument } from './NoteDocument';
import { INPUT_LATENCY_MS } from './TextBinding';

jest.useFakeTimers();

function createClients(body: string) {
  const state = NoteDocument.fromContent({
    ...EMPTY_CONTENT,
    body,
  }).encodeState();

  function createClient() {
    const document = NoteDocument.fromState(state);
    const spliceText = document.spliceText.bind(document);
    return { document, input: new SimulatedInput({ document, spliceText }) };
  }
  return [createClient(), createClient()] as const;
}

type Client = ReturnType<typeof createClients>[0];

function sendUpdate(sender: Client, receiver: Client, options = {}) {
  receiver.document.applyUpdate(sender.document.encodeState());
  receiver.input.renderText(options);
}

test.each(['Shop', 'Shop\nbuy bread'])(
  'two lines typed at one position of %j stay whole in any message order',
  body => {
    const lines = ['buy milk and eggs', 'buy beer and wine'] as const;
    fc.assert(
      fc.property(fc.infiniteStream(fc.boolean()), deliveries => {
        const [first, second] = createClients(body);
        [first, second].forEach(({ input }) => input.moveCaret(4));

        for (let index = 0; index <= lines[0].length; index++) {
          first.input.typeText(`\n${lines[0]}`[index]!);
          if (deliveries.next().value) {
            sendUpdate(first, second);
          }
          second.input.typeText(`\n${lines[1]}`[index]!);
          if (deliveries.next().value) {
            sendUpdate(second, first);
          }
        }
        sendUpdate(second, first);

        expect(first.input.text.split('\n').sort()).toEqual(
          [...body.split('\n'), ...lines].sort(),
        );
      }),
      { seed: 1 },
    );
  },
);

test('the caret stays beside its character when text changes on both sides of it', () => {
  const [local, remote] = createClients('one two three');
  local.input.moveCaret(7);

  remote.document.writeContent({ body: 'zero one two four' });
  sendUpdate(remote, local);
  local.input.typeText('!');

  expect(local.document.content.body).toBe('zero one two! four');
});

test('an autocorrection keeps the text that another person added after the word', () => {
  const [local, remote] = createClients('recieve');
  remote.input.typeText(' post');
  sendUpdate(remote, local);

  local.input.replaceBeforeCaret(7, 'receive');
  local.input.typeText('d');

  expect(local.document.content.body).toBe('received post');
});

test('a keystroke in an input that missed a render keeps the other person’s text', () => {
  const [local, remote] = createClients('tea\nmil');
  remote.document.writeContent({ body: 'green tea\nmil\neggs' });
  sendUpdate(remote, local, { isIgnored: true });

  local.input.typeText('k');
  local.input.renderText({ isIgnored: true });
  local.input.typeText('s');

  expect(local.document.content.body).toBe('green tea\nmilks\neggs');
});

describe('in an input that missed a render', () => {
  function createOutdatedClient(body: string, remoteBody: string) {
    const [local, remote] = createClients(body);
    remote.document.writeContent({ body: remoteBody });
    sendUpdate(remote, local, { isIgnored: true });
    return local;
  }

  test('a keystroke that a blocked thread delays keeps the other person’s text', () => {
    const { input, document } = createOutdatedClient('mil', 'tea\nmil');
    jest.setSystemTime(Date.now() + 10 * INPUT_LATENCY_MS);

    input.typeText('k');

    expect(document.content.body).toBe('tea\nmilk');
  });

  test('a keystroke whose selection event comes first keeps the other person’s text', () => {
    const { input, document } = createOutdatedClient('mil', 'tea\nmil');
    input.moveCaret(4);
    input.caret = 3;

    input.typeText('k');

    expect(document.content.body).toBe('tea\nmilk');
  });

  test('deleting a letter that the other person has deleted keeps the previous letter', () => {
    const { input, document } = createOutdatedClient('milks', 'milk');

    input.replaceBeforeCaret(1, '');

    expect(document.content.body).toBe('milk');
  });
});

test('another person’s text can be deleted once its render has reached the input', () => {
  const [local, remote] = createClients('tea');
  remote.input.typeText(' bags');
  sendUpdate(remote, local);
  jest.advanceTimersByTime(INPUT_LATENCY_MS);
  local.input.moveCaret(8);

  local.input.replaceBeforeCaret(8, '');

  expect(local.document.content.body).toBe('');
});

test('replacing an emoji does not split its surrogate pair', () => {
  const [local, remote] = createClients('😀');

  local.input.replaceBeforeCaret(2, '😁');
  sendUpdate(local, remote);

  expect(remote.input.text).toBe('😁');
});

test('any replacement in a long text gives the typed text, wherever the caret was', () => {
  const characters = [...'a😀\n'.repeat(500)];
  const index = fc
    .integer({ min: 0, max: characters.length })
    .map(count => characters.slice(0, count).join('').length);
  fc.assert(
    fc.property(
      index,
      index,
      index,
      fc.constantFrom('', 'a', '😁'),
      (caret, first, second, text) => {
        const [{ input, document }] = createClients(characters.join(''));
        input.moveCaret(caret);
        input.caret = Math.max(first, second);

        input.replaceBeforeCaret(Math.abs(first - second), text);

        expect(document.content.body).toBe(input.text);
      },
    ),
    { seed: 1 },
  );
});
