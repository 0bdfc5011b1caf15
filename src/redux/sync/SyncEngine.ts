import {
  cursorInvalidated,
  fullPullReceived,
  INITIAL_CURSOR,
  missingRecordsOmitted,
  pageReceived,
} from '@/redux/cache/cacheSlice';
import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { getBackoffDelayMs } from '@/services/backoff';
import { connectionChanged } from './connectionSlice';
import { isDeferred, isRequestError, MutationSender } from './MutationSender';
import type { SyncStore } from './syncStore';

/** Sends the write queue and then pulls changes, one cycle at a time, for one signed-in account. */
export class SyncEngine {
  private readonly store: SyncStore;
  private readonly api: ApiClient;
  private readonly sender: MutationSender;
  private readonly prepareCycle: (() => Promise<void>) | undefined;
  private lastCycle: Promise<void> = Promise.resolve();
  private isCycleQueued = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    store: SyncStore,
    api: ApiClient,
    prepareCycle?: () => Promise<void>,
  ) {
    this.store = store;
    this.api = api;
    this.prepareCycle = prepareCycle;
    this.sender = new MutationSender(store, api);
  }

  /** Resolves after a cycle that starts after this call. A failed cycle retries by itself. */
  requestSync(): Promise<void> {
    if (!this.isCycleQueued) {
      this.isCycleQueued = true;
      this.lastCycle = this.lastCycle.then(() => this.runCycle());
    }
    return this.lastCycle;
  }

  /** Discards the responses that are still in flight, which must not reach another account's cache. */
  stop(): void {
    this.isStopped = true;
    this.sender.stop();
    clearTimeout(this.retryTimer);
  }

  private async runCycle(): Promise<void> {
    this.isCycleQueued = false;
    clearTimeout(this.retryTimer);
    if (this.isStopped || !this.store.getState().connection.isOnline) {
      return;
    }
    let hasSyncFailed = false;
    try {
      await this.exchangeChanges();
    } catch (error) {
      hasSyncFailed = true;
      if (!(error instanceof ApiError)) {
        console.error('sync cycle failed', error);
      }
    }
    if (!this.isStopped) {
      this.store.dispatch(connectionChanged({ hasSyncFailed }));
      this.scheduleRetry(hasSyncFailed);
    }
  }

  /** Pulls whatever happens to the queue, and before the uploads and retries, which can be slow. */
  private async exchangeChanges(): Promise<void> {
    await Promise.allSettled([this.prepareCycle?.()]);
    const [push] = await Promise.allSettled([this.sender.sendQueue()]);
    await this.pullChanges();
    if (push.status === 'rejected') {
      if (!isRequestError(push.reason)) {
        throw push.reason;
      }
      await this.sender.isolateErrors();
      await this.pullChanges();
    } else if (this.store.getState().cache.mutations.some(isDeferred)) {
      await this.sender.sendDeferredMutations();
      await this.pullChanges();
    }
    if (!this.isStopped) {
      this.store.dispatch(missingRecordsOmitted());
    }
  }

  private async pullChanges(): Promise<void> {
    const { cursor } = this.store.getState().cache;
    if (cursor === null) {
      return this.pullEverything();
    }
    try {
      await this.pullPages(cursor, page =>
        this.store.dispatch(pageReceived(page)),
      );
    } catch (error) {
      if (
        this.isStopped ||
        !(error instanceof ApiError && error.code === 'invalid_cursor')
      ) {
        throw error;
      }
      this.store.dispatch(cursorInvalidated());
      await this.pullEverything();
    }
  }

  private pullEverything(): Promise<void> {
    const pages: Schemas['SyncPage'][] = [];
    return this.pullPages(INITIAL_CURSOR, page => {
      pages.push(page);
      if (!page.has_more) {
        this.store.dispatch(fullPullReceived(pages));
      }
    });
  }

  private async pullPages(
    firstCursor: string,
    receivePage: (page: Schemas['SyncPage']) => void,
  ): Promise<void> {
    let cursor: string | null = firstCursor;
    while (cursor !== null && !this.isStopped) {
      const page: Schemas['SyncPage'] = await this.api.call('get', '/sync', {
        query: { cursor },
      });
      if (!this.isStopped) {
        receivePage(page);
      }
      cursor = page.has_more ? page.cursor : null;
    }
  }

  private scheduleRetry(hasSyncFailed: boolean): void {
    const { mutations } = this.store.getState().cache;
    if (hasSyncFailed || mutations.some(({ status }) => status === 'failed')) {
      this.retryTimer = setTimeout(
        () => this.requestSync(),
        getBackoffDelayMs(this.failureCount++),
      );
    } else {
      this.failureCount = 0;
    }
  }
}
