import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import { getBackoffDelayMs } from '@/services/backoff';
import {
  cursorInvalidated,
  pageReceived,
  writeUpdated,
} from '@/redux/cache/cacheSlice';
import { connectionChanged } from './connectionSlice';
import type { SyncStore } from './syncStore';
import { findNextWrite, type Write } from './writes';

/** Sends a write by other means than HTTP. Resolves with false if the server has not confirmed it. */
export type WriteTransport = (write: Write) => Promise<boolean>;

/** Sends the write queue and then pulls changes, one cycle at a time, for one signed-in account. */
export class SyncEngine {
  private readonly store: SyncStore;
  private readonly api: ApiClient;
  private readonly transports: ReadonlyMap<string, WriteTransport>;
  private lastCycle: Promise<void> = Promise.resolve();
  private isCycleQueued = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    store: SyncStore,
    api: ApiClient,
    transports: ReadonlyMap<string, WriteTransport>,
  ) {
    this.store = store;
    this.api = api;
    this.transports = transports;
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
    clearTimeout(this.retryTimer);
  }

  private async runCycle(): Promise<void> {
    this.isCycleQueued = false;
    clearTimeout(this.retryTimer);
    if (this.isStopped || !this.store.getState().connection.isOnline) {
      return;
    }
    try {
      await this.pushWrites();
      await this.pullChanges();
      this.failureCount = 0;
    } catch (error) {
      this.scheduleRetry(error);
    }
    this.store.dispatch(
      connectionChanged({ hasSyncFailed: this.failureCount > 0 }),
    );
  }

  private async pushWrites(): Promise<void> {
    let write: Write | undefined;
    while (
      !this.isStopped &&
      (write = findNextWrite(this.store.getState().cache.writes))
    ) {
      const outcome = await this.sendWrite(write);
      this.store.dispatch(writeUpdated({ id: write.id, ...outcome }));
    }
  }

  private async sendWrite(
    write: Write,
  ): Promise<Pick<Write, 'status' | 'errorCode'>> {
    try {
      const transport = this.transports.get(write.request.url);
      const isConfirmed = transport && (await transport(write));
      if (this.isStopped) {
        return { status: 'pending' };
      }
      if (!isConfirmed) {
        await this.api.sendRequest(write.request, write.id);
      }
      return { status: 'sent' };
    } catch (error) {
      if (!(error instanceof ApiError && error.isRejection)) {
        throw error;
      }
      const isAlreadyDeleted =
        write.request.method === 'delete' && error.code === 'not_found';
      return isAlreadyDeleted
        ? { status: 'sent' }
        : { status: 'rejected', errorCode: error.code };
    }
  }

  private async pullChanges(): Promise<void> {
    let hasMore = !this.isStopped;
    while (hasMore) {
      const page = await this.api.call('get', '/sync', {
        query: { cursor: this.store.getState().cache.cursor },
      });
      if (this.isStopped) {
        return;
      }
      this.store.dispatch(pageReceived(page));
      hasMore = page.has_more;
    }
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    if (!(error instanceof ApiError)) {
      console.error('sync cycle failed', error);
    } else if (error.code === 'invalid_cursor') {
      this.store.dispatch(cursorInvalidated());
    }
    this.retryTimer = setTimeout(
      () => this.requestSync(),
      getBackoffDelayMs(this.failureCount++),
    );
  }
}
