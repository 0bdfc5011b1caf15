import type { RootState } from '@/app/store';
import { listParticipants, matchMembers } from '@/domain/money/moves';
import type { Expense, ExpenseCreate } from '@/domain/money/types';
import { describeExpenseMove } from '@/text/money/expenseMoves';
import { selectSpaceMembers, spaceSelectors } from './spaces';

/** Returns what the user must confirm if saving `body` moves `expense` and concerns other people. */
export function selectMoveQuestion(
  state: RootState,
  expense: Expense,
  body: ExpenseCreate,
) {
  const source = spaceSelectors.selectById(state, expense.space_id);
  const target = spaceSelectors.selectById(state, body.space_id);
  if (!source || !target || source === target) {
    return undefined;
  }
  const listOtherMembers = (spaceId: string) =>
    selectSpaceMembers(state, spaceId).filter(
      member => member.user_id !== state.session.userId,
    );
  const sourceParticipants = listParticipants(
    expense,
    listOtherMembers(source.id),
  );
  const targetParticipants = listParticipants(
    body,
    listOtherMembers(target.id),
  );
  if (sourceParticipants.length + targetParticipants.length === 0) {
    return undefined;
  }
  const targetIds = matchMembers(sourceParticipants, targetParticipants);
  const removedMembers = sourceParticipants.filter(
    ({ id }) => !targetIds.has(id),
  );
  return describeExpenseMove({
    source,
    target,
    removedMembers,
    removedPayers: removedMembers.filter(({ id }) =>
      expense.payments.some(payment => payment.member_id === id),
    ),
    notifiedMembers: [...sourceParticipants, ...targetParticipants].filter(
      member => member.user_id && member.is_active,
    ),
  });
}
