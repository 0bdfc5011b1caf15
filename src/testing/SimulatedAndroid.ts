import type * as ReactNative from 'react-native';
import type { Notification } from '@notifee/react-native';
import type { PlatformServices } from '@/platform';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('react-native-permissions', () => ({}));

type NativeNotification = Notification & { id: string };
type NativeTrigger = { timestamp: number; alarmManager: { type: number } };
type Adapters = Pick<
  PlatformServices,
  'backgroundJobs' | 'notificationCenter' | 'notificationPermissions'
>;

interface JobOptions {
  taskId: string;
  requiredNetworkType?: number;
  startOnBoot?: boolean;
  delay?: number;
}

const PERIODIC_JOB_ID = 'react-native-background-fetch';
const ACTION_PRESS_EVENT = 2;
const TRIGGER_CANCELLATION = 2;

/** Mocks the native modules of Notifee and react-native-background-fetch, whose own JavaScript runs. It needs Jest's fake timers. */
export class SimulatedAndroid {
  allowsNotifications = true;
  allowsExactAlarms = true;
  hasNetwork = true;
  /** Notifee's database, which keeps a trigger whose alarm is gone. */
  readonly triggers = new Map<
    string,
    NativeTrigger & { notification: NativeNotification }
  >();
  readonly alarmIds = new Set<string>();
  readonly notifications = new Map<string, NativeNotification>();
  readonly jobs = new Map<string, JobOptions>();
  private readonly headlessTasks = new Map<string, ReactNative.TaskProvider>();

  /** Loads the libraries and their adapters anew, as a new process does. */
  loadAdapters(appState: ReactNative.AppStateStatus): Adapters {
    jest.resetModules();
    const { AppRegistry, AppState, NativeModules, Platform } =
      jest.requireActual<typeof ReactNative>('react-native');
    Platform.OS = 'android';
    AppState.currentState = appState;
    NativeModules.NotifeeApiModule = this.createNotifeeModule();
    NativeModules.RNBackgroundFetch = this.createJobModule();
    jest
      .spyOn(AppRegistry, 'registerHeadlessTask')
      .mockImplementation((name, provider) => {
        this.headlessTasks.set(name, provider);
      });
    return {
      ...jest.requireActual('@/platform/native/backgroundJobs'),
      ...jest.requireActual('@/platform/native/notificationCenter'),
      ...jest.requireActual('@/platform/native/notificationPermissions'),
    };
  }

  /** Fires the due alarms without running the app, which is the worst case. */
  setTime(isoInstant: string): void {
    jest.setSystemTime(Date.parse(isoInstant));
    for (const [id, { timestamp, notification }] of this.triggers) {
      if (timestamp <= Date.now() && this.alarmIds.delete(id)) {
        this.triggers.delete(id);
        this.displayNotification(notification);
      }
    }
  }

  forceStopApp(): void {
    this.alarmIds.clear();
    this.notifications.clear();
    this.jobs.clear();
  }

  /** Android ends Notifee's boot receiver before it has restored the alarms. */
  reboot(): void {
    const persistedJobs = [...this.jobs.values()].filter(
      job => job.startOnBoot,
    );
    this.forceStopApp();
    persistedJobs.forEach(job => this.jobs.set(job.taskId, job));
  }

  runPeriodicJob(): Promise<void> {
    return this.runJobs(({ taskId }) => taskId === PERIODIC_JOB_ID);
  }

  runNetworkJobs(): Promise<void> {
    return this.runJobs(
      job => job.taskId !== PERIODIC_JOB_ID && Boolean(job.requiredNetworkType),
    );
  }

  pressButton(buttonId: string): Promise<void> {
    const [notification] = this.notifications.values();
    return this.runHeadlessTask('app.notifee.notification-event', {
      type: ACTION_PRESS_EVENT,
      detail: { notification, pressAction: { id: buttonId } },
    });
  }

  listNotificationTitles(): unknown[] {
    return [...this.notifications.values()].map(({ title }) => title);
  }

  private async runJobs(
    isSelected: (job: JobOptions) => boolean,
  ): Promise<void> {
    for (const { taskId, requiredNetworkType } of [
      ...this.jobs.values(),
    ].filter(isSelected)) {
      if (this.hasNetwork || !requiredNetworkType) {
        await this.runHeadlessTask('BackgroundFetch', {
          taskId,
          timeout: false,
        });
      }
    }
  }

  private runHeadlessTask(name: string, event: object): Promise<void> {
    return this.headlessTasks.get(name)!()(event);
  }

  private displayNotification(notification: NativeNotification): void {
    if (this.allowsNotifications) {
      this.notifications.set(notification.id, notification);
    }
  }

  private createNotifeeModule() {
    return {
      ANDROID_API_LEVEL: 35,
      addListener() {},
      removeListeners() {},
      createChannels: async () => {},
      getInitialNotification: async () => null,
      isChannelBlocked: async () => false,
      getNotificationSettings: async () => ({
        authorizationStatus: Number(this.allowsNotifications),
        android: { alarm: Number(this.allowsExactAlarms) },
      }),
      createTriggerNotification: async (
        notification: NativeNotification,
        trigger: NativeTrigger,
      ) => {
        this.triggers.set(notification.id, { ...trigger, notification });
        this.alarmIds.add(notification.id);
      },
      getTriggerNotificationIds: async () => [...this.triggers.keys()],
      displayNotification: async (notification: NativeNotification) =>
        this.displayNotification(notification),
      getDisplayedNotifications: async () =>
        [...this.notifications.values()].map(notification => ({
          notification,
        })),
      cancelAllNotificationsWithIds: async ([id]: [string], type: number) =>
        (type === TRIGGER_CANCELLATION
          ? this.triggers
          : this.notifications
        ).delete(id),
    };
  }

  private createJobModule() {
    const addJob = async (job: JobOptions) => this.jobs.set(job.taskId, job);
    return {
      addListener() {},
      removeListeners() {},
      configure: (options: object) =>
        addJob({ ...options, taskId: PERIODIC_JOB_ID }),
      scheduleTask: addJob,
      finish: (taskId: string) =>
        taskId !== PERIODIC_JOB_ID && this.jobs.delete(taskId),
    };
  }
}
