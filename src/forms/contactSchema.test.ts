import { createContactSchema } from './contactSchema';

const schema = createContactSchema([], 'GB');

test.each([
  ['a left-to-right mark', '\u200e+44 7911\u200e 123456'],
  ['isolate marks', '\u2068+44\u2069 \u20687911 123456\u2069'],
  ['Arabic digits', '٠٧٩١١ ١٢٣٤٥٦'],
])('a pasted number with %s is accepted', (_name, phone) => {
  expect(schema.validateSync({ name: 'Dad', phone }).phone).toBe(
    '+447911123456',
  );
});

test('a pasted e-mail address loses its direction marks', () => {
  const email = '\u202adad@example.com\u202c';

  expect(schema.validateSync({ name: 'Dad', email }).email).toBe(
    'dad@example.com',
  );
});
