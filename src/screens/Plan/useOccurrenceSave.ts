import { useState } from 'react';
import type { FinishEditing } from '@/components';
import { listDroppedOverrides } from '@/domain/calendar/editScopes';
import type {
  EditScope,
  EventChanges,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import type { Series } from '@/domain/calendar/seriesParts';
import type { Timing } from '@/domain/reminders/timings';
import { listDroppedRows } from '@/domain/teams/droppedRows';
import { useServices } from '@/hooks/useServices';
import { updateOccurrences } from '@/redux/events/eventOccurrences';
import {
  correctChargedFee,
  selectRowsWithNoteOrDebt,
} from '@/redux/teams/attendanceRows';
import { describeRowLoss } from '@/text/teams/attendance';
import type { useScopeRequest } from './useScopeRequest';

interface OccurrenceEdit {
  occurrence: OccurrenceReference;
  scopes: EditScope[];
  changes: EventChanges;
  timings: Timing[] | null;
}

/** Saves an edit with the scope that the user chooses. It asks first if a note or an unpaid fee would be lost. */
export function useOccurrenceSave({
  series,
  requestScope,
}: {
  series: Series;
  requestScope: ReturnType<typeof useScopeRequest>['requestScope'];
}) {
  const { store } = useServices();
  const [lossQuestion, setLossQuestion] = useState<{
    message: string;
    onConfirm(): void;
    onCancel(): void;
  }>();

  function saveOccurrence(
    { occurrence, scopes, changes, timings }: OccurrenceEdit,
    finishEditing: FinishEditing,
  ): boolean {
    const rows = selectRowsWithNoteOrDebt(
      store.getState(),
      occurrence.event.series_id,
    );
    const describeLoss = (scope: EditScope) =>
      describeRowLoss(
        listDroppedRows(rows, series, occurrence, scope, changes),
      );

    function applyScope(scope: EditScope): void {
      store.dispatch(correctChargedFee(occurrence, scope, changes.fee));
      store.dispatch(updateOccurrences(occurrence, scope, changes, timings));
    }

    function confirmScope(scope: EditScope): void {
      const message = describeLoss(scope);
      const onConfirm = () => finishEditing(() => applyScope(scope));
      if (message) {
        setLossQuestion({
          message,
          onConfirm,
          onCancel: () => setLossQuestion(undefined),
        });
      } else {
        onConfirm();
      }
    }

    const request = {
      action: 'save' as const,
      scopes,
      listDroppedOverrides: (scope: EditScope) =>
        listDroppedOverrides(series, occurrence, scope, changes),
    };
    if (!scopes.some(describeLoss)) {
      return requestScope({ ...request, applyScope }, finishEditing);
    }
    requestScope({ ...request, applyScope: confirmScope }, runStep =>
      runStep(),
    );
    return false;
  }

  return { saveOccurrence, lossQuestion };
}
