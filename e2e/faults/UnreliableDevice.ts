import { Services } from '@/app/services';
import type { AppStore } from '@/app/store';
import { ApiError } from '@/services/api/ApiError';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { createTestPlatform } from '@/testing/platform';
import { SeededRandom } from '@/testing/SeededRandom';
import type { Account } from '../support/ServerDriver';

/** The app's services on a connection that drops responses. It starts offline. */
export class UnreliableDevice {
  dropPercent = 0;
  droppedWriteCount = 0;
  private readonly account: Account;
  private readonly random: SeededRandom;
  private storage = new MemoryStorage();
  private services!: Services;

  constructor(account: Account, seed: number) {
    this.account = account;
    this.random = new SeededRandom(seed);
  }

  get store(): AppStore {
    return this.services.store;
  }

  async startProcess(): Promise<void> {
    const { api, token, user } = this.account;
    this.services = new Services(
      createTestPlatform({
        apiUrl: api.baseUrl,
        credentialStore: {
          readCredentials: async () => ({ userId: user.id, token }),
        },
        storage: this.storage,
      }),
    );
    this.services.api.sendRequest = async (request, mutationId) => {
      const response = await api.sendRequest(request, mutationId);
      if (this.random.generateBoolean(this.dropPercent)) {
        this.droppedWriteCount += request.method === 'get' ? 0 : 1;
        throw new ApiError(null);
      }
      return response;
    };
    await this.services.ready;
  }

  /** Keeps only what is already stored. A request in flight still reaches the server. */
  killProcess(): Promise<unknown> {
    const entries = [...this.storage.entries];
    this.storage = new MemoryStorage();
    return Promise.all([
      this.storage.writeEntries(entries),
      this.services.accountSync.stop({ deletesCache: false }),
    ]);
  }

  setOnline(isOnline: boolean): void {
    this.store.dispatch(connectionChanged({ isOnline }));
  }

  /** Goes online, and resolves once a sync cycle has ended or failed. */
  runSyncCycle(): Promise<void> {
    this.setOnline(true);
    return this.services.accountSync.syncNow();
  }
}
