import { findLinks } from './links';

test.each([
  ['Quote: example.com/quote.', ['https://example.com/quote']],
  ['(see http://example.com/a_(b))', ['http://example.com/a_(b)']],
  [
    'Ring 020 7946 0018 or write to sam@example.com',
    ['tel:+442079460018', 'mailto:sam@example.com'],
  ],
  ['+1 (212) 555-0123', ['tel:+12125550123']],
  ['Meet at 12 Harbour Street at six', ['geo:0,0?q=12%20Harbour%20Street']],
  ['example.com\nexample.com', ['https://example.com']],
  ['Paid 1,250.00 on 2027-01-15, e.g. for 3 rooms', []],
  ['example.com/on/02079460018', ['https://example.com/on/02079460018']],
  ['file:///notes.txt', []],
])('the links of %j', (text, expectedUrls) => {
  expect(findLinks(text, 'GB').map(link => link.url)).toEqual(expectedUrls);
});
