import { useState } from 'react';
import type { FinishEditing } from '@/components';
import { useDeleteEvent } from '@/components/attendance/useDeleteEvent';
import { listEditScopes } from '@/domain/calendar/editScopes';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import type { Series } from '@/domain/calendar/seriesParts';
import type { useScopeRequest } from './useScopeRequest';

/** Deletes the occurrences that the user chooses. If `needsQuestion`, it waits for the confirmation of `cancellation`. */
export function useOccurrenceRemoval({
  series,
  needsQuestion,
  requestScope,
}: {
  series: Series;
  needsQuestion: boolean;
  requestScope: ReturnType<typeof useScopeRequest>['requestScope'];
}) {
  const deleteEvent = useDeleteEvent();
  const [cancellation, setCancellation] = useState<{
    scope: EditScope;
    onConfirm(): void;
  }>();

  function removeOccurrence(
    target: OccurrenceReference,
    finishEditing: FinishEditing,
  ): boolean {
    const scopes = listEditScopes(series, target);
    if (!needsQuestion) {
      return requestScope(
        {
          action: 'delete',
          scopes,
          applyScope: scope => deleteEvent(target, scope),
        },
        finishEditing,
      );
    }
    const confirmScope = (scope: EditScope) =>
      setCancellation({
        scope,
        onConfirm: () => finishEditing(() => deleteEvent(target, scope)),
      });
    requestScope(
      { action: 'delete', scopes, applyScope: confirmScope },
      applyScope => applyScope(),
    );
    return false;
  }

  return {
    removeOccurrence,
    cancellation,
    dismissCancellation: () => setCancellation(undefined),
  };
}
