import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { ActionSheet, TimeZoneRow } from '@/components';
import { ZoneMoveBanner } from '@/components/reminders/TodayChangesBanner';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { updateAccount } from '@/redux/account/account';
import { updatePreferences } from '@/redux/account/preferences';
import {
  moveToTimeZone,
  selectMovableReminders,
} from '@/redux/reminders/timeZoneChange';
import { formatZoneName } from '@/text/dates';

export function AccountTimeZoneRow() {
  const { device } = useServices().platform;
  const dispatch = useAppDispatch();
  const user = useUser();
  const reminders = useAppSelector(selectMovableReminders);
  const [timeZone, setTimeZone] = useState<string | null>(null);

  function saveTimeZone(
    zone: string,
    { movesRepeats }: { movesRepeats: boolean },
  ): void {
    if (movesRepeats) {
      dispatch(moveToTimeZone(user, zone));
    } else {
      dispatch(updateAccount(user, { time_zone: zone }));
    }
    // Otherwise the app would at once offer to move back to the phone's zone.
    dispatch(updatePreferences({ declinedTimeZone: device.getTimeZone() }));
  }

  return (
    <>
      <TimeZoneRow value={user.time_zone} onChange={setTimeZone} />
      {timeZone && timeZone !== user.time_zone && (
        <ActionSheet
          title="Move your tasks and repeating reminders too?"
          banner={<ZoneMoveBanner reminders={reminders} timeZone={timeZone} />}
          onClose={() => setTimeZone(null)}
          actions={[
            {
              title: `Move them to ${formatZoneName(timeZone)}`,
              icon: Globe,
              run: () => saveTimeZone(timeZone, { movesRepeats: true }),
            },
            {
              title: 'Leave them as they are',
              icon: Clock,
              run: () => saveTimeZone(timeZone, { movesRepeats: false }),
            },
          ]}
        />
      )}
    </>
  );
}
