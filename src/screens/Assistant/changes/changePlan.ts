import type { NavigationProp } from '@react-navigation/native';
import type { AppThunk } from '@/app/store';
import type { ToastProps } from '@/components';
import type { ScopeRequest } from '@/components/calendar/EditScopeSheet';
import type { Interval } from '@/domain/calendar/dateRanges';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import type { DueValue } from '@/domain/tasks/task';
import { getLocalDate, getLocalTime, MINUTE_MS } from '@/domain/time';
import type { StackRoutes } from '@/navigation/routes';
import type {
  AssistantCard,
  ChangeSnapshot,
} from '@/redux/assistant/assistant';
import type { UndoWrite } from '@/redux/sync/writeQueue';
import { formatClockTime, formatDate } from '@/text/dates';

export type ChangeCard = Extract<AssistantCard, { kind: 'change' }>;
export type BudgetCard = Extract<AssistantCard, { kind: 'budget' }>;
export type Navigation = Pick<NavigationProp<StackRoutes>, 'navigate'>;

export interface PlanContext {
  now: number;
  /** The phone's zone. */
  timeZone: string;
  /** The occurrence that the card was first shown for. */
  occurrenceKey?: string;
  /** Decides which occurrence a card without `occurrenceKey` means. Defaults to `now`. */
  requestedAt?: number;
}

/** What the event editor asks and warns about before it saves or deletes. */
export interface EventQuestions extends Omit<ScopeRequest, 'applyScope'> {
  occurrence: OccurrenceReference;
  /** The occurrence's date on the calendar. */
  date: string;
  confirmsCancellation?: boolean;
  announcesMove?: boolean;
  /** The time that a moved event would occupy. */
  newInterval?: Interval;
}

/** What a card would do to the record as it is now. */
export interface ChangePlan extends ChangeSnapshot {
  /** Other effects, a sentence each. */
  notes?: (string | false)[];
  eventQuestions?: EventQuestions;
  /** Only an event uses `scope`. */
  buildAction(scope: EditScope): AppThunk<ToastProps>;
  /** Opens the record's editor with the change entered, if the change is to one of its fields. */
  openEditor?(navigation: Navigation): void;
}

export type ChangeEffect = Pick<
  ChangePlan,
  'after' | 'notes' | 'buildAction' | 'openEditor'
>;

/** Why a card cannot be applied, in the user's words. */
export interface Refusal {
  reason: string;
}

export type PlanResult = ChangePlan | Refusal;

export const DELETED: Refusal = { reason: 'It has been deleted.' };
export const ALREADY_DONE: Refusal = { reason: 'It’s already done.' };
export const ALREADY_MOVED: Refusal = { reason: 'It’s already set for then.' };
export const NO_TIME_OF_DAY: Refusal = {
  reason: 'It has no time of day. Name a day instead.',
};
export const TIME_PASSED: Refusal = { reason: 'That time has passed.' };

/** It names the occurrence, because the card is still shown when the next one is due. */
export function refuseClosedOccurrence(
  status: 'done' | 'skipped',
  due: DueValue,
): Refusal {
  return { reason: `It’s already ${status} for ${formatDue(due)}.` };
}

export function isRefusal(result: object): result is Refusal {
  return 'reason' in result;
}

export function addToast(
  message: string,
  action: AppThunk<UndoWrite | void>,
): AppThunk<ToastProps> {
  return dispatch => ({ message, undo: dispatch(action) ?? undefined });
}

export function toDateAndTime(instant: number, timeZone?: string) {
  return {
    date: getLocalDate(instant, timeZone),
    time: getLocalTime(instant, timeZone),
  };
}

export function formatDue({ date, time }: DueValue): string {
  return time
    ? `${formatDate(date)}, ${formatClockTime(time)}`
    : formatDate(date);
}

/** Returns `due` after the move of `card`. The part that the card does not state stays. */
export function moveDue(due: DueValue, card: ChangeCard): DueValue {
  const date = card.new_date ?? due.date;
  const time = card.new_time ?? due.time;
  const wallClock =
    Date.parse(`${date}T${time ?? '12:00'}:00Z`) +
    (card.shift_minutes ?? 0) * MINUTE_MS;
  const moved = toDateAndTime(wallClock, 'UTC');
  return { date: moved.date, time: time && moved.time };
}
