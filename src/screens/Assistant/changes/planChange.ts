import type { AppThunk, RootState } from '@/app/store';
import type { ToastProps } from '@/components';
import type { EditScope } from '@/domain/calendar/seriesEdits';
import { hasSameJson } from '@/domain/collections';
import {
  cardRestored,
  cardSaved,
  selectCardStatus,
  snapshotTaken,
  type ChangeSnapshot,
} from '@/redux/assistant/assistant';
import { selectMutations } from '@/redux/sync/writeQueue';
import {
  ALREADY_MOVED,
  isRefusal,
  NO_TIME_OF_DAY,
  type BudgetCard,
  type ChangeCard,
  type ChangePlan,
  type PlanContext,
  type PlanResult,
} from './changePlan';
import { planEventChange } from './eventChanges';
import { planBillChange, planBudgetChange } from './moneyChanges';
import { planPauseChange } from './pauseChanges';
import { planHabitChange, planTaskChange } from './plannerChanges';
import { planReminderChange } from './reminderChanges';

const PLANNERS_BY_KIND = {
  reminder: planReminderChange,
  contact: planPauseChange,
  task: planTaskChange,
  habit: planHabitChange,
  event: planEventChange,
  bill: planBillChange,
};

export function planChange(
  state: RootState,
  card: ChangeCard | BudgetCard,
  context: PlanContext,
): PlanResult {
  if (card.kind === 'budget') {
    return planBudgetChange(state, card);
  }
  const snapshot = state.assistant.changeSnapshots[card.id];
  const plan = PLANNERS_BY_KIND[card.target_kind](state, card, {
    ...context,
    occurrenceKey: snapshot?.occurrenceKey,
    requestedAt: state.assistant.requestTimes[card.id],
  });
  if (plan === ALREADY_MOVED && card.shift_minutes) {
    return NO_TIME_OF_DAY;
  }
  // "2 days later" must not be offered again once the editor has saved it.
  const isShiftApplied =
    card.shift_minutes &&
    selectCardStatus(state, card.id) === 'open' &&
    snapshot &&
    !isRefusal(plan) &&
    plan.before.toLowerCase().endsWith(snapshot.after.toLowerCase());
  return isShiftApplied ? ALREADY_MOVED : plan;
}

/** Compares everything but the functions. */
export function isSamePlan(
  first: PlanResult | undefined,
  second: PlanResult | undefined,
): boolean {
  return hasSameJson(first, second);
}

export function toSnapshot({
  notes,
  eventQuestions,
  buildAction,
  openEditor,
  ...snapshot
}: ChangePlan): ChangeSnapshot {
  return snapshot;
}

/** Writes only while `card` is open and its record still gives `shownPlan`. Undo opens the card again. */
export function confirmChange(
  card: ChangeCard | BudgetCard,
  shownPlan: ChangePlan,
  context: PlanContext,
  scope: EditScope = 'all',
): AppThunk<ToastProps | undefined> {
  return (dispatch, getState) => {
    const plan = planChange(getState(), card, context);
    if (
      selectCardStatus(getState(), card.id) !== 'open' ||
      isRefusal(plan) ||
      !isSamePlan(plan, shownPlan)
    ) {
      return undefined;
    }
    const { message, undo } = dispatch(plan.buildAction(scope));
    const mutationId = selectMutations(getState()).at(-1)?.id;
    const snapshot = { ...toSnapshot(plan), mutationId };
    dispatch(snapshotTaken({ cardId: card.id, snapshot }));
    dispatch(cardSaved(card.id));

    function undoChange(): void {
      undo?.();
      dispatch(cardRestored(card.id));
    }

    return { message, undo: undo && undoChange };
  };
}
