import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { MINUTE_MS } from '@/domain/time';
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

let isNetworkJobRunning = false;
let isRetryRequested = false;
let retryCount = 0;

async function scheduleNetworkTask(delay: number): Promise<void> {
  await BackgroundFetch.scheduleTask({
    ...ANDROID_OPTIONS,
    taskId: NETWORK_JOB_ID,
    delay,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    requiresNetworkConnectivity: true,
  }).catch(logRefusal);
}

function finishTask(taskId: string): void {
  if (taskId !== NETWORK_JOB_ID) {
    BackgroundFetch.finish(taskId);
  } else if (isNetworkJobRunning) {
    finishNetworkTask();
  }
}

function finishNetworkTask(): void {
  BackgroundFetch.finish(NETWORK_JOB_ID);
  retryCount = isRetryRequested ? retryCount + 1 : 0;
  if (isRetryRequested) {
    scheduleNetworkTask(
      Math.min(NETWORK_JOB_DELAY_MS * retryCount, INTERVAL_MINUTES * MINUTE_MS),
    );
  }
  isNetworkJobRunning = false;
  isRetryRequested = false;
}

function runInForeground(callback: () => void): void {
  if (AppState.currentState !== 'background') {
    return callback();
  }
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      subscription.remove();
      callback();
    }
  });
}

export const backgroundJobs: BackgroundJobs = {
  setJobHandler(runJob) {
    function runTask(taskId: string): Promise<void> {
      isNetworkJobRunning ||= taskId === NETWORK_JOB_ID;
      return runJob()
        .catch(error => console.error(`taskId=${taskId} failed`, error))
        .finally(() => finishTask(taskId));
    }

    /** This job has no network constraint, because it also restores the alarms after a reboot. */
    function startPeriodicJob(): void {
      BackgroundFetch.configure(
        { ...ANDROID_OPTIONS, minimumFetchInterval: INTERVAL_MINUTES },
        runTask,
        finishTask,
      ).catch(logRefusal);
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    if (Platform.OS === 'android') {
      // `configure` ends a running periodic job, which can be the one that started this process.
      runInForeground(startPeriodicJob);
    } else {
      startPeriodicJob();
    }
  },
  async scheduleNetworkJob() {
    // On Android, `scheduleTask` would end the running task, and its `finish` would then delete the new one.
    if (isNetworkJobRunning) {
      isRetryRequested = true;
    } else {
      await scheduleNetworkTask(NETWORK_JOB_DELAY_MS);
    }
  },
};
