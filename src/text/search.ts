const collator = new Intl.Collator(undefined, {
  sensitivity: 'base',
  numeric: true,
});

export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .toLowerCase();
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
