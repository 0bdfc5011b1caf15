import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundJobs } from '../backgroundJobs';

/** The library requires this prefix on iOS, where Info.plist lists the id. */
const NETWORK_JOB_ID = 'com.transistorsoft.belfry.send-queue';
/** Leaves time for the request that the caller starts next. */
const NETWORK_JOB_DELAY_MS = 20_000;
/** The shortest interval that both systems allow. */
const INTERVAL_MINUTES = 15;

const ANDROID_OPTIONS = {
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

/** iOS refuses jobs while Background App Refresh is off, which Settings shows. */
function logRefusal(error: unknown): void {
  console.warn('background job was not scheduled', error);
}

export const backgroundJobs: BackgroundJobs = {
  setJobHandler(runJob) {
    const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
    const runTask = (taskId: string) =>
      runJob()
        .catch(error => console.error(`taskId=${taskId} failed`, error))
        .finally(() => finishTask(taskId));

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    // This job has no network constraint, because it also restores the alarms after a reboot.
    BackgroundFetch.configure(
      { ...ANDROID_OPTIONS, minimumFetchInterval: INTERVAL_MINUTES },
      runTask,
      finishTask,
    ).catch(logRefusal);
  },
  async scheduleNetworkJob() {
    await BackgroundFetch.scheduleTask({
      ...ANDROID_OPTIONS,
      taskId: NETWORK_JOB_ID,
      delay: NETWORK_JOB_DELAY_MS,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      requiresNetworkConnectivity: true,
    }).catch(logRefusal);
  },
};
