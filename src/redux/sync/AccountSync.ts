import type { KeyValueStorage } from '@/platform/storage';
import type { ApiClient } from '@/services/api/ApiClient';
import { openSocket, type Socket } from '@/services/realtime/openSocket';
import {
  cacheReplaced,
  EMPTY_CACHE,
  heldMutationsReleased,
} from '@/redux/cache/cacheSlice';
import { CacheStorage } from '@/redux/cache/CacheStorage';
import { connectionChanged } from './connectionSlice';
import { SyncEngine } from './SyncEngine';
import type { SyncStore } from './syncStore';
import { deferBlockedReferences } from './deferredReferences';
import { listSendableMutations } from './dependencies';
import { findUpload, type Mutation } from './writes';

interface ActiveAccount {
  cacheStorage: CacheStorage;
  engine: SyncEngine;
  socket: Socket;
  unsubscribe(): void;
}

/** Keeps the signed-in account's cache stored on the device and in sync with the server. */
export class AccountSync {
  private readonly store: SyncStore;
  private readonly api: ApiClient;
  private readonly storage: KeyValueStorage;
  private readonly prepareCycle: (() => Promise<void>) | undefined;
  private account: ActiveAccount | null = null;

  /** `prepareCycle` runs before each sync cycle sends the queue. */
  constructor(
    store: SyncStore,
    api: ApiClient,
    storage: KeyValueStorage,
    prepareCycle?: () => Promise<void>,
  ) {
    this.store = store;
    this.api = api;
    this.storage = storage;
    this.prepareCycle = prepareCycle;
  }

  /** Resolves once the stored cache is loaded; the first sync continues in the background. */
  async start(userId: string): Promise<void> {
    const cacheStorage = new CacheStorage(this.storage, userId);
    this.store.dispatch(cacheReplaced(await cacheStorage.loadCache()));
    this.store.dispatch(heldMutationsReleased());

    const engine = new SyncEngine(this.store, this.api, this.prepareCycle);
    const requestSync = () => engine.requestSync();
    // A disconnection can mean that the session was revoked, which the sync request then detects.
    const socket = openSocket(this.api, '/sync/events', {
      onEvent: requestSync,
      onDisconnect: requestSync,
    });
    this.account = {
      cacheStorage,
      engine,
      socket,
      unsubscribe: this.subscribeToStore(engine),
    };
    requestSync();
  }

  /** Resolves once a sync cycle has run, or has failed, and the cache is stored. */
  async syncNow(): Promise<void> {
    await this.account?.engine.requestSync();
    await this.saveCache();
  }

  async stop({
    deletesCache,
    keepsQueue,
  }: {
    deletesCache: boolean;
    keepsQueue?: boolean;
  }): Promise<void> {
    const account = this.account;
    this.account = null;
    account?.unsubscribe();
    account?.engine.stop();
    account?.socket.close();
    this.store.dispatch(cacheReplaced(EMPTY_CACHE));
    if (deletesCache) {
      await account?.cacheStorage.deleteCache({ keepsQueue });
    }
  }

  private subscribeToStore(engine: SyncEngine): () => void {
    let state = this.store.getState();
    return this.store.subscribe(() => {
      const previousState = state;
      state = this.store.getState();
      if (state.cache !== previousState.cache) {
        this.saveCache();
      }
      const hasReconnected =
        state.connection.isOnline && !previousState.connection.isOnline;
      const hasNewMutation =
        state.cache.mutations !== previousState.cache.mutations &&
        hasMutationToSend(state.cache.mutations);
      if (hasReconnected || hasNewMutation) {
        engine.requestSync();
      }
    });
  }

  private async saveCache(): Promise<void> {
    const [result] = await Promise.allSettled([
      this.account?.cacheStorage.saveCache(this.store.getState().cache),
    ]);
    const hasStorageFailed = result.status === 'rejected';
    if (
      hasStorageFailed !== this.store.getState().connection.hasStorageFailed
    ) {
      this.store.dispatch(connectionChanged({ hasStorageFailed }));
    }
  }
}

function hasMutationToSend(mutations: Mutation[]): boolean {
  return [
    ...listSendableMutations(deferBlockedReferences(mutations)),
    ...mutations.filter(findUpload),
  ].some(({ status }) => status === 'pending');
}
