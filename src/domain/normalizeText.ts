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

/** Removes case and accents. The server also runs test-vectors/search-folding.json. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      FOLDED_CHARACTER_PATTERN,
      character => PLAIN_SPELLINGS[character] ?? '',
    );
}
