import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Button,
  Icon,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScrollArea,
  SectionHeader,
  Skeleton,
  Text,
  TintedHeader,
} from '@/components';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useCountdown, useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  scheduleTestReminder,
  TEST_DELAY_SECONDS,
} from '@/redux/notifications/localNotices';
import { formatCount } from '@/text/phrases';
import {
  listRingingChecks,
  type RingingCheck,
} from './components/ringingChecks';
import { useSystemRestrictions } from './components/useSystemRestrictions';

const RESULT_CHIPS = {
  passed: false,
  failed: { label: 'Fix', tone: 'warning' },
  unknown: { label: 'Check', tone: 'neutral' },
} as const;

export function RingingScreen() {
  const now = useNow();
  const permission = useNotificationPermission();
  const restrictions = useSystemRestrictions();
  const lastBackgroundSyncAt = useAppSelector(
    state => state.preferences.lastBackgroundSyncAt,
  );
  const checks =
    restrictions &&
    listRingingChecks(
      { ...permission, ...restrictions, lastBackgroundSyncAt },
      now,
    );

  const header = (
    <TintedHeader hasBackButton title="Will my reminders ring?">
      {checks && <SummaryCard checks={checks} />}
    </TintedHeader>
  );
  return (
    <Screen>
      <ScrollArea isForm header={header}>
        <SectionHeader title="Phone settings" />
        {checks ? (
          <RowCard>
            {checks.map(check => (
              <CheckRow key={check.page} check={check} />
            ))}
          </RowCard>
        ) : (
          <Skeleton />
        )}
        {permission.status === 'granted' && <TestReminderButton />}
      </ScrollArea>
    </Screen>
  );
}

function summarizeChecks(checks: RingingCheck[]) {
  const failures = checks.filter(({ result }) => result === 'failed');
  if (failures.some(({ page }) => page === 'notifications')) {
    return {
      icon: BellOff,
      tone: 'danger',
      title: 'Not on this phone',
      subtitle: 'Texts, e-mails and calls still arrive.',
    } as const;
  }
  if (failures.length > 0) {
    return {
      icon: TriangleAlert,
      tone: 'warning',
      title: 'Some may be late or silent',
      subtitle: `Change ${formatCount(failures.length, 'setting')} to be sure.`,
    } as const;
  }
  return {
    icon: BellRing,
    tone: 'accent',
    title: 'Yes, this phone is ready',
    subtitle: 'Also when Belfry is closed or offline.',
  } as const;
}

function SummaryCard({ checks }: { checks: RingingCheck[] }) {
  const { icon, tone, ...texts } = summarizeChecks(checks);
  return (
    <RowCard>
      <ListRow
        {...texts}
        leading={<IconTile icon={icon} tone={tone} size={52} />}
      />
    </RowCard>
  );
}

function CheckRow({ check }: { check: RingingCheck }) {
  const { notificationPermissions } = useServices().platform;
  const { changePermission } = useNotificationPermission();
  const chip = RESULT_CHIPS[check.result];
  const openSetting = () =>
    check.page === 'notifications'
      ? changePermission()
      : notificationPermissions.openSettings(check.page);
  return (
    <ListRow
      title={check.title}
      subtitle={check.message}
      leading={<Icon icon={check.icon} />}
      chip={chip}
      trailing={!chip && <Icon icon={CircleCheck} color="accent" />}
      onPress={chip ? openSetting : undefined}
    />
  );
}

function TestReminderButton() {
  const dispatch = useAppDispatch();
  const countdown = useCountdown(
    useAppSelector(state => state.preferences.testReminderAt) ?? 0,
  );
  return (
    <>
      <Button
        icon={BellRing}
        label={countdown ? `Rings in ${countdown}` : 'Ring a test reminder'}
        disabled={countdown !== null}
        onPress={() => dispatch(scheduleTestReminder())}
      />
      <Text variant="caption" color="muted" align="center">
        It rings as an urgent reminder after {TEST_DELAY_SECONDS} seconds, so
        you have time to lock your phone.
      </Text>
    </>
  );
}
