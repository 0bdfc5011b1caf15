import { joinRule, moveRuleToDate, splitRule } from '../recurrence';
import { addDays } from '../time';
import type { CalendarEvent } from './events';
import {
  findOccurrenceDate,
  getSeriesFrom,
  getStartDate,
  getTimesOnDate,
} from './eventSeries';

/** The occurrences that an edit or a deletion applies to. */
export type EditScope = 'one' | 'following' | 'all';

/** The occurrence of `event` on `date`. */
export interface OccurrenceReference {
  event: CalendarEvent;
  date: string;
}

/** The changed fields of one occurrence. */
export type EventChanges = Partial<Omit<CalendarEvent, 'id'>>;

function isFirstOccurrence({ event, date }: OccurrenceReference): boolean {
  return findOccurrenceDate(event) === date;
}

/** Returns `rule` with no end, or with `lastDate` as its end. */
function setRuleEnd(rule: string, lastDate?: string): string {
  return joinRule({
    ...splitRule(rule),
    COUNT: undefined,
    UNTIL: lastDate?.replaceAll('-', ''),
  });
}

export function endRuleBefore(rule: string, date: string): string {
  return setRuleEnd(rule, addDays(date, -1));
}

/**
 * Returns the scopes that `changes` can have; a deletion has no changes. One occurrence has no rule of
 * its own, and a new date or repeat pattern does not rewrite earlier occurrences.
 */
export function listEditScopes(
  occurrence: OccurrenceReference,
  changes: EventChanges = {},
): EditScope[] {
  const { event, date } = occurrence;
  if (!event.repeat_rule) {
    return ['all'];
  }
  const original = getSeriesFrom(event, date);
  const edited = { ...original, ...changes };
  const editedDate = getStartDate(edited);
  const getPattern = ({ repeat_rule }: CalendarEvent) =>
    repeat_rule && setRuleEnd(repeat_rule);
  const isFirst = isFirstOccurrence(occurrence);
  const isOnly = isFirst && !findOccurrenceDate(event, addDays(date, 1));
  // The editor moves the rule along with the start date.
  const keepsRule =
    edited.repeat_rule === original.repeat_rule ||
    (editedDate !== date &&
      edited.repeat_rule === moveRuleToDate(original.repeat_rule!, editedDate));
  const keepsDates =
    editedDate === date && getPattern(edited) === getPattern(original);
  const scopes: (EditScope | false)[] = [
    !isOnly && keepsRule && 'one',
    !isFirst && 'following',
    (isFirst || keepsDates) && 'all',
  ];
  return scopes.filter(scope => scope !== false);
}

/** Returns the fields of an event that starts with the edited occurrence. */
export function buildEditedEvent(
  { event, date }: OccurrenceReference,
  changes: EventChanges,
): Required<EventChanges> {
  const { id, ...edited } = { ...getSeriesFrom(event, date), ...changes };
  return {
    ...edited,
    excluded_dates: edited.repeat_rule
      ? edited.excluded_dates.filter(
          excluded => excluded > getStartDate(edited),
        )
      : [],
  };
}

/** Converts the changes of one occurrence to those of its whole event. */
export function toSeriesChanges(
  occurrence: OccurrenceReference,
  changes: EventChanges,
): EventChanges {
  const { event } = occurrence;
  const isRescheduled = 'start_at' in changes || 'repeat_rule' in changes;
  if (!event.repeat_rule || !isRescheduled) {
    return changes;
  }
  const edited = buildEditedEvent(occurrence, changes);
  return isFirstOccurrence(occurrence)
    ? edited
    : { ...changes, ...getTimesOnDate(edited, getStartDate(event)) };
}
