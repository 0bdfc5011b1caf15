/** The code points of zero in Arabic-Indic, Persian, Devanagari, Bengali, Burmese and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];

function normalizeCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint < start + 10,
  );
  return zero ? String(codePoint - zero) : character;
}

/** Replaces the digits of other scripts in `text` with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[^ -~]/g, normalizeCharacter);
}
