import { localeSettings } from './locale';

const MAX_LISTED_NAMES = 3;
/** Smaller counts have no separator, and skip the slow locale formatting. */
const MIN_GROUPED_COUNT = 1000;

type OptionalText = string | false | null | undefined;

/** Returns "Ana", "Ana and Sam", or "Ana, Sam and 4 others". */
export function formatNames(names: string[]): string {
  return formatList(
    names.length > MAX_LISTED_NAMES
      ? [
          ...names.slice(0, MAX_LISTED_NAMES - 1),
          `${names.length - MAX_LISTED_NAMES + 1} others`,
        ]
      : names,
  );
}

/** Returns "08:00, 14:00 and 20:00". */
export function formatList(parts: string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  const countText =
    count < MIN_GROUPED_COUNT
      ? count
      : count.toLocaleString(localeSettings.locale);
  return `${countText} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a caption with a middle dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of an accessibility label, or the clauses of a sentence. */
export function joinWithCommas(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the non-empty words or sentences with a space. */
export function joinWords(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
