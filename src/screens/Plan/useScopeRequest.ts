import { useState } from 'react';
import type { FinishEditing } from '@/components';
import type { CalendarEvent } from '@/domain/calendar/events';
import type { EditScope } from '@/domain/calendar/seriesEdits';

export interface ScopeRequest {
  action: 'save' | 'delete';
  scopes: EditScope[];
  listDroppedOverrides?(scope: EditScope): CalendarEvent[];
  applyScope(scope: EditScope): void;
}

/** Holds a save or a deletion while the user chooses the occurrences that it applies to. */
export function useScopeRequest() {
  const [scopeRequest, setScopeRequest] = useState<ScopeRequest | null>(null);

  /** Returns false, which keeps the editor open, if the user has to choose or confirm a scope. */
  function requestScope(
    request: ScopeRequest,
    finishEditing: FinishEditing,
  ): boolean {
    const { scopes, listDroppedOverrides, applyScope } = request;
    if (scopes.length === 1 && !listDroppedOverrides?.(scopes[0]!).length) {
      applyScope(scopes[0]!);
      return true;
    }
    setScopeRequest({
      ...request,
      applyScope: scope => finishEditing(() => applyScope(scope)),
    });
    return false;
  }

  return {
    scopeRequest,
    requestScope,
    cancelScopeRequest: () => setScopeRequest(null),
  };
}
