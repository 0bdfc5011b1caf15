import { createId } from '@/domain/ids';
import { computeCost, extractCost, isSameCost } from '@/domain/money/splits';
import type { Expense, ExpenseCreate } from '@/domain/money/types';
import { toIsoInstant } from '@/domain/time';
import { buildRequest } from '@/services/api/requests';
import { formatMoney } from '@/text/money/amounts';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import {
  createEntityWrites,
  pickChangedFields,
} from '@/redux/sync/entityWrites';
import type { AppThunk, RootState } from '@/app/store';
import {
  queueUndoableWrite,
  queueWrite,
  removeRejectedSaves,
  selectSaveErrorCode,
  type UndoWrite,
} from '@/redux/sync/writeQueue';
import { spaceSelectors } from './spaces';
import { buildVersionedDeletion } from './versionedDeletion';

export const expenseSelectors = createEntitySelectors('expenses');

/** Returns the expense as the server has it, without the queued writes. */
export function selectSyncedExpense(
  state: RootState,
  id: string,
): Expense | undefined {
  return expenseSelectors.selectServerRecord(state, id);
}

/** If the expense was refused because the user has lost its space, returns what can be saved in another one. */
export function selectOrphanedDraft(
  state: RootState,
  id: string,
): Partial<ExpenseCreate> | undefined {
  const expense = expenseSelectors.selectById(state, id);
  const isOrphaned =
    expense &&
    selectSaveErrorCode(state, id) === 'not_found' &&
    !spaceSelectors.selectById(state, expense.space_id);
  if (!isOrphaned) {
    return undefined;
  }
  const { amount, currency, date, note, receipt_image_id } = expense;
  return { amount, currency, date, note, receipt_image_id };
}

/** Leaves out a rate that the server refused, because it converts to the previous base currency. */
export function selectEditorFields(
  state: RootState,
  expense: Expense,
): Partial<ExpenseCreate> {
  return selectSaveErrorCode(state, expense.id) === 'rate_required'
    ? { ...expense, rate: undefined }
    : expense;
}

function getLabel({
  note,
  amount,
  currency,
}: Pick<Expense, 'note' | 'amount' | 'currency'>): string {
  return note || formatMoney(amount, currency);
}

function extractDetails(body: ExpenseCreate) {
  return {
    date: body.date,
    note: body.note,
    category_id: body.category_id ?? null,
    ai_category_confidence: body.ai_category_confidence ?? null,
    receipt_image_id: body.receipt_image_id ?? null,
  };
}

/** Returns the record that the server will create from `body`, before it checks for an unusual charge. */
export function buildExpense(body: ExpenseCreate, now: number): Expense {
  return {
    id: body.id,
    space_id: body.space_id,
    version: body.id,
    ...extractDetails(body),
    ...computeCost(body),
    unusual_reason: null,
    median_multiple: null,
    is_unusual_dismissed: false,
    created_at: toIsoInstant(now),
  };
}

export const { createRecord: createExpense, deleteRecord: deleteExpense } =
  createEntityWrites({
    selectors: expenseSelectors,
    path: '/expenses',
    buildRecord: buildExpense,
    buildDeletionBody: buildVersionedDeletion,
    getLabel,
  });

/** Sends the details that differ from `original`, and the whole cost if the space or any part of it differs. */
function updateExpense(original: Expense, body: ExpenseCreate): AppThunk {
  return dispatch => {
    const details = pickChangedFields(original, extractDetails(body));
    const cost = extractCost(body, body.base_currency);
    const move = pickChangedFields(original, { space_id: body.space_id });
    const isCostChanged =
      'space_id' in move ||
      !isSameCost(cost, extractCost(original, body.base_currency));
    if (!isCostChanged && Object.keys(details).length === 0) {
      return;
    }
    const version = createId();
    const costUpdate = {
      ...cost,
      ...move,
      base_version: original.version,
      version,
    };
    // The split names members of `space_id`, so it must not be shown in a space that the expense has moved to.
    const fields = isCostChanged
      ? { ...details, ...computeCost(cost), space_id: body.space_id, version }
      : details;
    dispatch(
      queueWrite({
        label: getLabel(body),
        request: buildRequest('patch', '/expenses/{expense_id}', {
          path: { expense_id: original.id },
          body: isCostChanged ? { ...details, cost: costUpdate } : details,
        }),
        changes: [
          { entity: 'expenses', id: original.id, kind: 'update', fields },
        ],
      }),
    );
  };
}

/**
 * Saves an editor's values. `openedExpense` is the record when the editor opened, so that the server detects a
 * change made meanwhile. Saving again after a rejection overwrites the server's version.
 */
export function saveExpense(
  body: ExpenseCreate,
  openedExpense: Expense | undefined,
): AppThunk {
  return (dispatch, getState) => {
    const wasRejected = dispatch(removeRejectedSaves(body.id));
    const original = wasRejected
      ? expenseSelectors.selectById(getState(), body.id)
      : openedExpense;
    if (!original) {
      dispatch(createExpense(body));
    } else {
      dispatch(updateExpense(original, body));
    }
  };
}

export function dismissUnusualCharge(expense: Expense): AppThunk<UndoWrite> {
  const fields = { is_unusual_dismissed: true };
  return queueUndoableWrite({
    label: getLabel(expense),
    request: buildRequest('patch', '/expenses/{expense_id}', {
      path: { expense_id: expense.id },
      body: fields,
    }),
    changes: [{ entity: 'expenses', id: expense.id, kind: 'update', fields }],
  });
}
