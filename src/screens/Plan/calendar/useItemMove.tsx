import { useCallback, useState } from 'react';
import { ConfirmDialog, showToast } from '@/components';
import {
  EditScopeSheet,
  needsScopeChoice,
  type ScopeRequest,
} from '@/components/calendar/EditScopeSheet';
import type { Interval } from '@/domain/calendar/dateRanges';
import type { EditScope } from '@/domain/calendar/seriesEdits';
import { getLocalDate } from '@/domain/time';
import { useServices } from '@/hooks/useServices';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import { makeUndoable } from '@/redux/sync/writeQueue';
import { formatDate, formatTime } from '@/text/dates';
import { planOccurrenceMove } from './itemMoves';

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
    (item: CalendarItem, slot: Interval) => {
      if (!item.moveTo || slot.startAt === item.startAt) {
        return;
      }
      const newStart = formatNewStart(item, slot);
      const toastMessage = `Moved to ${newStart}`;
      if (!item.occurrence) {
        showToast(
          toastMessage,
          store.dispatch(makeUndoable(item.moveTo(slot))),
        );
        return;
      }
      const move = planOccurrenceMove(store.getState(), item.occurrence, slot, {
        now: platform.clock.now(),
        timeZone: platform.device.getTimeZone(),
      });

      function applyScope(scope: EditScope): void {
        const action = move.buildAction(scope);
        const notice = move.describeNotice(scope);
        if (!notice) {
          showToast(toastMessage, store.dispatch(makeUndoable(action)));
          return;
        }
        setConfirmation({
          title: `Move ${item.title} to ${newStart}?`,
          message: `${notice} A message can’t be taken back.`,
          onConfirm() {
            setConfirmation(undefined);
            store.dispatch(action);
            showToast(toastMessage);
          },
        });
      }

      const request = { ...move.scopeQuestion, applyScope };
      if (move.errorMessage) {
        showToast(move.errorMessage);
      } else if (needsScopeChoice(request)) {
        setScopeRequest({ ...request, date: getLocalDate(item.startAt) });
      } else {
        applyScope(request.scopes[0]!);
      }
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
