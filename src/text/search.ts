const collator = new Intl.Collator(undefined, {
  sensitivity: 'base',
  numeric: true,
});

export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

/** The characters that Unicode does not decompose, as people type them on a keyboard that lacks them. */
const PLAIN_SPELLINGS: Record<string, string> = {
  '’': "'",
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(
  `[\u0300-\u036f${Object.keys(PLAIN_SPELLINGS).join('')}]`,
  'g',
);

/** The server also runs test-vectors/search-folding.json. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      FOLDED_CHARACTER_PATTERN,
      character => PLAIN_SPELLINGS[character] ?? '',
    );
}

/** Keeps the items whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeText(getText(item));
    return words.every(word => text.includes(word));
  });
}

/** Returns whether `text` has every word of `query`, singular or plural: "rent" is not in "parents". */
export function hasWholeWords(text: string, query: string): boolean {
  const splitStems = (words: string) =>
    normalizeText(words)
      .split(/[\s,.;:!?()"/&+-]+/)
      .filter(Boolean)
      .map(word => word.replace(/(?:'s|e?s|e)$/, ''));
  const stems = splitStems(text);
  return splitStems(query).every(stem => stems.includes(stem));
}

/** Moves the items whose title starts with `query` to the front. */
export function rankByTitle<Item extends { title: string }>(
  items: Item[],
  query: string,
): Item[] {
  const prefix = normalizeText(query.trim());
  const hasPrefix = (item: Item) =>
    normalizeText(item.title).startsWith(prefix);
  return prefix
    ? [...items.filter(hasPrefix), ...items.filter(item => !hasPrefix(item))]
    : items;
}
