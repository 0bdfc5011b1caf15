import { Services } from '@/app/services';
import type { AppStore } from '@/app/store';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import type { ApiRequest } from '@/services/api/requests';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { createTestPlatform } from '@/testing/platform';
import type { Account } from '../support/ServerDriver';

/** The app's services, with storage that survives a restart. It starts offline. */
export class SimulatedDevice {
  private readonly account: Account;
  private storage = new MemoryStorage();
  private services!: Services;

  constructor(account: Account) {
    this.account = account;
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
    this.services.api.sendRequest = this.sendRequest.bind(this);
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

  protected sendRequest(
    request: ApiRequest,
    mutationId?: string,
  ): Promise<unknown> {
    return this.account.api.sendRequest(request, mutationId);
  }
}
