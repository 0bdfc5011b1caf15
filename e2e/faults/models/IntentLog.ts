import { expect } from '@playwright/test';
import type { AppStore } from '@/app/store';
import { selectMutations } from '@/redux/sync/writeQueue';
import type { ApiClient } from '@/services/api/ApiClient';
import type { Schemas } from '@/services/api/types';
import type { Intent } from './ReferenceModel';

const BLOCKED_STATUS = 424;

/** Applies each intent to its model in the order in which the mutations reach the server. */
export class IntentLog {
  readonly acceptedIntents = new Set<Intent>();
  private readonly intentsByMutationId = new Map<string, Intent>();
  private readonly undoneIntents = new Set<Intent>();
  private readonly conflictRecordIds = new Set<string>();
  private readonly mismatches: string[] = [];

  /** The caller sends one request at a time, so that their order on the server is known. */
  observeRequests(api: ApiClient): void {
    const sendRequest = api.sendRequest.bind(api);
    api.sendRequest = async (request, mutationId) => {
      const response = await sendRequest(request, mutationId);
      if (request.url === '/sync/mutations') {
        const { results } = response as Schemas['MutationResults'];
        results.forEach(result => this.recordResult(result));
      }
      return response;
    };
  }

  recordAction(store: AppStore, performAction: () => Intent): Intent {
    const listIds = () => selectMutations(store.getState()).map(({ id }) => id);
    const earlierIds = listIds();
    const intent = performAction();
    const newIds = listIds().filter(id => !earlierIds.includes(id));
    expect
      .soft(newIds.length, `mutations of "${intent.kind}"`)
      .toBeLessThanOrEqual(1);
    newIds.forEach(id => this.intentsByMutationId.set(id, intent));
    return intent;
  }

  recordUndo(store: AppStore, intent: Intent): void {
    if (intent.undoAction) {
      this.undoneIntents.add(intent);
      this.recordAction(store, intent.undoAction);
    }
  }

  hasMutation(mutationId: string): boolean {
    return this.intentsByMutationId.has(mutationId);
  }

  /** The server accepted exactly what the models did, and only an Undo or a conflict kept an intent from it. */
  expectAgreement(): void {
    expect.soft(this.mismatches).toEqual([]);
    const lostIntents = [...this.intentsByMutationId.values()].filter(
      intent =>
        !this.acceptedIntents.has(intent) &&
        !this.undoneIntents.has(intent) &&
        !this.conflictRecordIds.has(intent.recordId),
    );
    expect.soft(lostIntents).toEqual([]);
  }

  private recordResult({ id, status, error }: Schemas['MutationResult']): void {
    const intent = this.intentsByMutationId.get(id);
    if (
      !intent ||
      status === BLOCKED_STATUS ||
      this.acceptedIntents.has(intent)
    ) {
      return;
    }
    const isAccepted = !error;
    const isAcceptanceExpected = intent.updateModel() ?? isAccepted;
    if (isAccepted !== isAcceptanceExpected) {
      this.mismatches.push(
        `${intent.kind} id=${intent.recordId}: ${error?.code ?? 'accepted'}`,
      );
    }
    if (isAccepted) {
      this.acceptedIntents.add(intent);
    } else {
      this.conflictRecordIds.add(intent.recordId);
    }
  }
}
