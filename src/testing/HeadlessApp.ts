import type { AppStateStatus } from 'react-native';
import { Services } from '@/app/services';
import { ApiError } from '@/services/api/ApiError';
import type { ApiRequest } from '@/services/api/requests';
import { FakeSyncServer } from './FakeSyncServer';
import { MemoryStorage } from './MemoryStorage';
import { createTestPlatform } from './platform';
import { SimulatedAndroid } from './SimulatedAndroid';

/** The app's services over the native adapters, without a user interface. Its storage outlives a process. */
export class HeadlessApp {
  readonly android = new SimulatedAndroid();
  readonly server = new FakeSyncServer();
  readonly sendRequest = jest.fn((request: ApiRequest) =>
    this.android.hasNetwork
      ? this.server.handleRequest(request)
      : Promise.reject(new ApiError(null)),
  );
  timeZone = 'Europe/London';
  readonly storage = new MemoryStorage();
  private services: Services | undefined;

  async startProcess(appState: AppStateStatus = 'active'): Promise<Services> {
    await this.services?.accountSync.stop({ deletesCache: false });
    let reportConnectivity = () => {};
    this.services = new Services(
      createTestPlatform({
        ...this.android.loadAdapters(appState),
        clock: { now: () => Date.now() },
        device: {
          locale: 'en-GB',
          uses24HourClock: true,
          getTimeZone: () => this.timeZone,
        },
        network: {
          addConnectivityListener: listener => {
            reportConnectivity = () => listener(this.android.hasNetwork);
            reportConnectivity();
          },
          refreshState: async () => reportConnectivity(),
        },
        storage: this.storage,
      }),
    );
    this.services.api.sendRequest = this.sendRequest;
    await jest.advanceTimersByTimeAsync(0);
    return this.services;
  }
}
