import {
  blockedReferencesDeferred,
  mutationsUpdated,
  type MutationUpdate,
} from '@/redux/cache/cacheSlice';
import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import { sendMutations } from './batches';
import { listSendableMutations } from './dependencies';
import { groupRelatedMutationIds } from './mutationGroups';
import type { SyncStore } from './syncStore';
import { findUpload, type Mutation } from './writes';

const BLOCKED_STATUS = 424;

/** Whether the request itself can have caused `error`, as opposed to the connection or an overloaded server. */
export function isRequestError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && (error.isRejection || error.status === 500)
  );
}

function toUpdate(id: string, error?: ApiError): MutationUpdate {
  if (!error) {
    return { id, status: 'sent', errorCode: undefined };
  }
  if (error.status === BLOCKED_STATUS) {
    return { id, status: 'pending', errorCode: undefined };
  }
  return {
    id,
    status: error.isRejection ? 'rejected' : 'failed',
    errorCode: error.code,
    errorField: error.field,
    errorStatus: error.status,
  };
}

/** Sends one account's queue and records the results. A method rejects if a request gets no results. */
export class MutationSender {
  private readonly store: SyncStore;
  private readonly api: ApiClient;
  private isStopped = false;

  constructor(store: SyncStore, api: ApiClient) {
    this.store = store;
    this.api = api;
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Sends the mutations that wait for nothing. */
  async sendQueue(): Promise<void> {
    this.store.dispatch(blockedReferencesDeferred());
    let mutations = listSendableMutations(this.getMutations());
    while (mutations.length > 0) {
      await this.sendBatch(mutations);
      mutations = listSendableMutations(this.getMutations());
    }
  }

  /** After `sendQueue` has failed on a server that is up, finds the mutations that make a whole batch fail. */
  async isolateErrors(): Promise<void> {
    if (!(await catchRequestError(this.sendQueue()))) {
      return;
    }
    const mutations = listSendableMutations(this.getMutations());
    // A reminder still commits together with its deletion, unless their own group fails.
    for (const ids of groupRelatedMutationIds(mutations)) {
      if (await catchRequestError(this.sendSelection(ids))) {
        await this.sendSeparately(ids);
      }
    }
  }

  /** Sends the uploads and retries the failed mutations, each apart from the rest of the queue. */
  async sendDeferredMutations(): Promise<void> {
    for (const { id } of this.getMutations().filter(isDeferred)) {
      const mutation = this.getMutations().find(other => other.id === id);
      if (mutation) {
        await this.recordRequestError(id, this.sendDeferredMutation(mutation));
      }
      await this.sendQueue();
    }
  }

  private async sendSeparately(ids: string[]): Promise<void> {
    for (const id of ids) {
      await this.recordRequestError(id, this.sendSelection([id]));
    }
  }

  /** Waits for `request`, and attributes its request error, if any, to the mutation `id`. */
  private async recordRequestError(
    id: string,
    request: Promise<void>,
  ): Promise<void> {
    const error = await catchRequestError(request);
    if (error) {
      this.updateMutations([toUpdate(id, error)]);
    }
  }

  private sendSelection(ids: string[]): Promise<void> {
    const mutations = listSendableMutations(this.getMutations());
    return this.sendBatch(mutations.filter(({ id }) => ids.includes(id)));
  }

  private async sendDeferredMutation(mutation: Mutation): Promise<void> {
    const upload = findUpload(mutation);
    if (upload) {
      await this.api.sendRequest(upload, mutation.id);
      this.updateMutations([toUpdate(mutation.id)]);
    } else {
      await this.sendBatch(
        listSendableMutations(this.getMutations(), mutation.id),
      );
    }
  }

  private async sendBatch(mutations: Mutation[]): Promise<void> {
    this.updateMutations(
      mutations
        .filter(({ status }) => status === 'pending')
        .map(({ id }) => ({ id, status: 'sending' })),
    );
    const results = await sendMutations(this.api, mutations);
    this.updateMutations(
      results.map(({ id, status, error }) =>
        toUpdate(id, error ? new ApiError(status, error) : undefined),
      ),
    );
  }

  private getMutations(): Mutation[] {
    return this.isStopped ? [] : this.store.getState().cache.mutations;
  }

  private updateMutations(updates: MutationUpdate[]): void {
    if (!this.isStopped && updates.length > 0) {
      this.store.dispatch(mutationsUpdated(updates));
    }
  }
}

export function isDeferred(mutation: Mutation): boolean {
  return (
    mutation.status === 'failed' ||
    (mutation.status === 'pending' && findUpload(mutation) !== undefined)
  );
}

async function catchRequestError(
  request: Promise<void>,
): Promise<ApiError | undefined> {
  try {
    await request;
    return undefined;
  } catch (error) {
    if (isRequestError(error)) {
      return error;
    }
    throw error;
  }
}
