import { normalizeDigits } from '../digits';

export type DecimalSeparator = '.' | ',';

const MAX_TEXT_LENGTH = 40;
/** Groups of three digits, or the Indian groups of two, with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(\d{2,3}\1)*\d{3}$/;
const DECIMAL_NUMBER = /^(.*)([.,])(\d*)$/;

function normalizeText(text: string): string {
  return normalizeDigits(text.trim())
    .replace(/[\s\u066c]/g, ' ')
    .replaceAll('\u066b', '.')
    .replaceAll('’', "'");
}

function removeGrouping(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * Reads an unsigned number in any common notation and returns it as `123.45`, or null.
 * `localeSeparator` decides only what could be read both ways, such as "1,234".
 */
export function parseDecimal(
  input: string,
  localeSeparator: DecimalSeparator,
): string | null {
  const text = normalizeText(input);
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) {
    return null;
  }
  const [, integerPart = '', separator = '', fraction] =
    DECIMAL_NUMBER.exec(text) ?? [];
  const isPlainInteger = /^\d*$/.test(integerPart);
  const isLocaleDecimal = isPlainInteger && separator === localeSeparator;
  if (/^\d+$/.test(text) || (GROUPED_INTEGER.test(text) && !isLocaleDecimal)) {
    return removeGrouping(text);
  }
  const isGroupedInteger =
    GROUPED_INTEGER.test(integerPart) && !integerPart.includes(separator);
  return separator && (isPlainInteger || isGroupedInteger)
    ? `${removeGrouping(integerPart) || '0'}.${fraction || '0'}`
    : null;
}
