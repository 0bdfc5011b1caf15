import { AppState } from 'react-native';
import type { Services } from '@/app/services';
import { sortByNumber } from '@/domain/collections';
import { toIsoInstant } from '@/domain/time';
import { updatePreferences } from '@/redux/account/preferences';
import { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import type {
  DeviceNotifier,
  TrackedNotification,
} from '@/services/notifications/DeviceNotifier';
import { findSchedulingHorizon, isLocalNoticeId } from './localNotices';

/** The server's limit for `triggers`. */
const MAX_TRIGGER_COUNT = 500;

/** Tells the server which notifications this phone shows, so that it does not wait for an answer to any other. */
export class DeviceReporter {
  private readonly services: Services;
  private readonly notifier: DeviceNotifier;
  private lastReport: Promise<void> = Promise.resolve();
  private sentSignature: string | undefined;

  constructor(services: Services, notifier: DeviceNotifier) {
    this.services = services;
    this.notifier = notifier;
  }

  /** Sends the report if it has changed. Never rejects: the next sync cycle repeats a failed one. */
  requestReport(): Promise<void> {
    this.lastReport = this.lastReport
      .then(() => this.sendReport())
      .catch(error => {
        if (!(error instanceof ApiError)) {
          console.error('device report failed', error);
        }
      });
    return this.lastReport;
  }

  private async sendReport(): Promise<void> {
    const { api, platform, store } = this.services;
    const { token } = api;
    if (!token || !store.getState().connection.isOnline) {
      return;
    }
    const now = platform.clock.now();
    const report = await this.buildReport(now);
    const signature = JSON.stringify([token, report]);
    if (signature === this.sentSignature) {
      return;
    }
    // A request without a response may have replaced the server's copy.
    this.sentSignature = undefined;
    const response = await api.call('put', '/device-report', {
      body: { ...report, cursor: store.getState().cache.cursor },
    });
    this.sentSignature = signature;
    this.notifier.markReported(now);
    const hasOtherNotifyingDevice = response.has_other_notifying_device;
    if (
      hasOtherNotifyingDevice !==
      store.getState().preferences.hasOtherNotifyingDevice
    ) {
      await store.dispatch(updatePreferences({ hasOtherNotifyingDevice }));
    }
  }

  private async buildReport(
    now: number,
  ): Promise<Omit<Schemas['DeviceReport'], 'cursor'>> {
    const { status } = this.services.store.getState().notificationPermission;
    const notifications =
      status === 'granted' ? await this.notifier.listNotifications(now) : [];
    const horizon = findSchedulingHorizon(notifications);
    return {
      allows_notifications: status === 'granted',
      is_app_open: AppState.currentState !== 'background',
      scheduled_until: horizon ? toIsoInstant(horizon) : null,
      triggers: sortByNumber(notifications, ({ fireAt }) => fireAt)
        .filter(({ id }) => !isLocalNoticeId(id))
        .slice(-MAX_TRIGGER_COUNT)
        .map(toDeviceTrigger),
    };
  }
}

function toDeviceTrigger({
  id,
  fireAt,
  isShown,
}: TrackedNotification): Schemas['DeviceTrigger'] {
  const [occurrenceId, suffix] = id.split(':');
  return {
    occurrence_id: occurrenceId!,
    is_backup: suffix === 'backup',
    fire_at: toIsoInstant(fireAt),
    is_shown: isShown,
  };
}
