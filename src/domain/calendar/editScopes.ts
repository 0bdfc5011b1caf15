import { addDays } from '../time';
import type { CalendarEvent } from './events';
import { getStartDate, setRuleEnd } from './eventTimes';
import { moveRuleStart } from './seriesDates';
import type {
  EditScope,
  EventChanges,
  OccurrenceReference,
} from './seriesEdits';
import {
  findPart,
  findRemainingDate,
  getOccurrence,
  getSeriesRule,
  type Series,
} from './seriesParts';

/** Returns what the editor shows: the occurrence's own fields, and the rule of its series from there on. */
export function getEditableOccurrence(
  series: Series,
  { event, date }: OccurrenceReference,
): CalendarEvent {
  const part = findPart(series, date);
  return part
    ? {
        ...getOccurrence(series, part, date),
        repeat_rule: getSeriesRule(series, part, date),
      }
    : event;
}

/**
 * Returns the scopes that `changes` can have; a deletion has no changes. One occurrence has no rule of
 * its own, a new date or pattern does not rewrite earlier occurrences, and the following ones cannot pass them.
 */
export function listEditScopes(
  series: Series,
  occurrence: OccurrenceReference,
  changes: EventChanges = {},
): EditScope[] {
  const original = getEditableOccurrence(series, occurrence);
  if (!original.repeat_rule) {
    return ['all'];
  }
  const { date } = occurrence;
  const edited = { ...original, ...changes };
  const [previousDate, editedDate] = [
    getStartDate(original),
    getStartDate(edited),
  ];
  const isMoved = editedDate !== previousDate;
  const isFirst = findRemainingDate(series) === date;
  const isOnly = isFirst && !findRemainingDate(series, addDays(date, 1));
  const passesEarlier =
    isMoved && (findRemainingDate(series, editedDate) ?? date) < date;
  // The editor moves the rule along with the start date.
  const keepsRule =
    edited.repeat_rule === original.repeat_rule ||
    (isMoved &&
      edited.repeat_rule ===
        moveRuleStart(original.repeat_rule, date, editedDate));
  const keepsDates =
    !isMoved &&
    setRuleEnd(edited.repeat_rule) === setRuleEnd(original.repeat_rule);
  const scopes: (EditScope | false)[] = [
    !isOnly && keepsRule && 'one',
    !isFirst && (!passesEarlier || !edited.repeat_rule) && 'following',
    (isFirst || keepsDates) && 'all',
  ];
  return scopes.filter(scope => scope !== false);
}
