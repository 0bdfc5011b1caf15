import { Button, Card, Row, Text } from '@/components';
import { ZoneMoveBanner } from '@/components/reminders/TodayChangesBanner';
import { getOffsetMs } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { updatePreferences } from '@/redux/account/preferences';
import {
  moveToTimeZone,
  selectMovableReminders,
} from '@/redux/reminders/timeZoneChange';
import { formatZoneName } from '@/text/dates';

/** Offers to move the user's own repeats when the phone's time differs from that of the account's zone. */
export function TimeZoneChangeCard() {
  const dispatch = useAppDispatch();
  const user = useUser();
  const now = useNow();
  const phoneZone = useServices().platform.device.getTimeZone();
  const reminders = useAppSelector(selectMovableReminders);
  const declinedTimeZone = useAppSelector(
    state => state.preferences.declinedTimeZone,
  );

  if (
    phoneZone === declinedTimeZone ||
    getOffsetMs(now, phoneZone) === getOffsetMs(now, user.time_zone)
  ) {
    return null;
  }
  return (
    <Card outline="accent">
      <Text variant="row">Your phone is on {formatZoneName(phoneZone)}</Text>
      <Text color="muted">
        Move your tasks and your own repeating reminders to local time?
        Reminders for other people move only with their task.
      </Text>
      <ZoneMoveBanner reminders={reminders} timeZone={phoneZone} />
      <Row wraps>
        <Button
          isCompact
          grows
          label="Move them"
          onPress={() => dispatch(moveToTimeZone(user, phoneZone))}
        />
        <Button
          isCompact
          grows
          variant="secondary"
          label={`Keep ${formatZoneName(user.time_zone)}`}
          onPress={() =>
            dispatch(updatePreferences({ declinedTimeZone: phoneZone }))
          }
        />
      </Row>
    </Card>
  );
}
