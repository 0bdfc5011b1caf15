import { useCallback, useState } from 'react';
import { ConfirmDialog, showToast } from '@/components';
import {
  EditScopeSheet,
  needsScopeChoice,
  type ScopeRequest,
} from '@/components/calendar/EditScopeSheet';
import type { Interval } from '@/domain/calendar/dateRanges';
import { getLocalDate } from '@/domain/time';
import { useServices } from '@/hooks/useServices';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import { makeUndoable } from '@/redux/sync/writeQueue';
import { formatDate, formatTime } from '@/text/dates';
import { quoteTitle } from '@/text/planner/tasks';
import type { MoveAnswers } from './calendarActions';
import { planItemMove } from './itemMoves';

interface Confirmation {
  title: string;
  message: string;
  onConfirm(): void;
}

/** Names the date only if the move changes it. */
function formatNewStart(item: CalendarItem, { startAt }: Interval): string {
  const date = getLocalDate(startAt);
  return date === getLocalDate(item.startAt)
    ? formatTime(startAt)
    : `${formatDate(date)}, ${formatTime(startAt)}`;
}

/** Moves an item as its editor would. Render `moveQuestions`, which ask for the scope and before attendees are messaged. */
export function useItemMove() {
  const { store, platform } = useServices();
  const [scopeRequest, setScopeRequest] = useState<
    ScopeRequest & { date: string }
  >();
  const [confirmation, setConfirmation] = useState<Confirmation>();

  const moveItem = useCallback(
    // Each answer plans the move again, because a sync can change the item while a question is open.
    function attemptMove(
      item: CalendarItem,
      slot: Interval,
      answers: MoveAnswers = {},
    ): void {
      if (slot.startAt === item.startAt) {
        return;
      }
      const title = quoteTitle(item.title);
      const move = planItemMove(store.getState(), item, slot, {
        now: platform.clock.now(),
        timeZone: platform.device.getTimeZone(),
      });
      if (!move || move.errorMessage) {
        showToast(
          move?.errorMessage ?? `${title} has just changed, so it wasn’t moved`,
        );
        return;
      }

      const request: ScopeRequest = {
        ...move.scopeQuestion,
        applyScope: scope => attemptMove(item, slot, { scope }),
      };
      if (!answers.scope && needsScopeChoice(request)) {
        setScopeRequest({ ...request, date: getLocalDate(item.startAt) });
        return;
      }

      const scope = answers.scope ?? request.scopes[0]!;
      const notice = move.describeNotice(scope);
      const newStart = formatNewStart(item, slot);
      if (notice && !answers.isNoticeAccepted) {
        setConfirmation({
          title: `Move ${title} to ${newStart}?`,
          message: notice,
          onConfirm() {
            setConfirmation(undefined);
            attemptMove(item, slot, { scope, isNoticeAccepted: true });
          },
        });
        return;
      }

      const undoMove = store.dispatch(makeUndoable(move.buildAction(scope)));
      showToast(`Moved to ${newStart}`, notice ? undefined : undoMove);
    },
    [store, platform],
  );

  const moveQuestions = (
    <>
      {scopeRequest && (
        <EditScopeSheet
          {...scopeRequest}
          onClose={() => setScopeRequest(undefined)}
        />
      )}
      {confirmation && (
        <ConfirmDialog
          {...confirmation}
          confirmLabel="Move it"
          cancelLabel="Keep the time"
          onCancel={() => setConfirmation(undefined)}
        />
      )}
    </>
  );
  return { moveItem, moveQuestions };
}
