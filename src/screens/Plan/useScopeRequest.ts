import { useState } from 'react';
import type { FinishEditing } from '@/components';
import {
  needsScopeChoice,
  type ScopeRequest,
} from '@/components/calendar/EditScopeSheet';

/** Holds a save or a deletion while the user chooses the occurrences that it applies to. */
export function useScopeRequest() {
  const [scopeRequest, setScopeRequest] = useState<ScopeRequest | null>(null);

  /** Returns false, which keeps the editor open, if the user has to choose or confirm a scope. */
  function requestScope(
    request: ScopeRequest,
    finishEditing: FinishEditing,
  ): boolean {
    const { scopes, applyScope } = request;
    if (!needsScopeChoice(request)) {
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
