import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { IconComponent } from '@/components';
import { DAY_MS } from '@/domain/time';
import type {
  NotificationPermission,
  SettingsPage,
  SystemRestrictions,
} from '@/platform/notifications';
import { formatDateAndTime } from '@/text/dates';

export interface RingingCheck {
  title: string;
  icon: IconComponent;
  /** The page of the system's settings that changes the result. */
  page: SettingsPage;
  result: 'passed' | 'failed' | 'unknown';
  message: string;
}

type CheckOutcome = Pick<RingingCheck, 'result' | 'message'>;

interface PhoneState extends NotificationPermission, SystemRestrictions {
  lastBackgroundSyncAt: number | null;
}

export function listRingingChecks(
  phone: PhoneState,
  now: number,
): RingingCheck[] {
  const checks: (RingingCheck | false)[] = [
    {
      title: 'Notifications',
      icon: Bell,
      page: 'notifications',
      ...chooseOutcome(phone.status === 'granted', {
        passed: 'Allowed',
        failed: 'Turned off for Belfry',
      }),
    },
    {
      title: 'Exact alarms',
      icon: AlarmClock,
      page: 'alarms',
      ...chooseOutcome(phone.allowsExactAlarms, {
        passed: 'Allowed',
        failed: 'Allow “Alarms & reminders” to ring on time',
      }),
    },
    phone.isBatteryOptimized !== null && {
      title: 'Battery optimisation',
      icon: BatteryCharging,
      page: 'battery',
      ...chooseOutcome(!phone.isBatteryOptimized, {
        passed: 'Off for Belfry',
        failed: 'Find Belfry in the list and choose “Don’t optimise”',
      }),
    },
    {
      title: 'Do Not Disturb',
      icon: Moon,
      page: 'doNotDisturb',
      ...checkDoNotDisturb(phone),
    },
    {
      title: 'Background sync',
      icon: RefreshCw,
      page: 'application',
      ...checkBackgroundSync(phone, now),
    },
  ];
  return checks.filter(check => check !== false);
}

function chooseOutcome(
  hasPassed: boolean,
  messages: Record<'passed' | 'failed', string>,
): CheckOutcome {
  const result = hasPassed ? 'passed' : 'failed';
  return { result, message: messages[result] };
}

function checkDoNotDisturb({ bypassesDoNotDisturb }: PhoneState): CheckOutcome {
  return bypassesDoNotDisturb === null
    ? {
        result: 'unknown',
        message: 'Allow Time Sensitive notifications, also in each Focus',
      }
    : chooseOutcome(bypassesDoNotDisturb, {
        passed: 'Urgent reminders may override it',
        failed: 'Turn on “Override Do Not Disturb” for urgent reminders',
      });
}

function checkBackgroundSync(
  { allowsBackgroundSync, lastBackgroundSyncAt }: PhoneState,
  now: number,
): CheckOutcome {
  if (!allowsBackgroundSync) {
    return {
      result: 'failed',
      message: 'Let Belfry refresh in the background',
    };
  }
  if (lastBackgroundSyncAt === null) {
    return {
      result: 'unknown',
      message: 'Your phone hasn’t run it yet',
    };
  }
  const lastRun = `Last run: ${formatDateAndTime(lastBackgroundSyncAt, now)}`;
  return chooseOutcome(now - lastBackgroundSyncAt < DAY_MS, {
    passed: lastRun,
    failed: `${lastRun}. Let Belfry run in the background`,
  });
}
