import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import {
  Banner,
  Button,
  EmptyState,
  IconTile,
  RowCard,
  Screen,
  ScrollArea,
  SwitchRow,
  Text,
  TintedHeader,
} from '@/components';
import { toggleItem } from '@/domain/collections';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  choosePhoneCalendars,
  refreshPhoneCalendars,
  selectPhoneCalendarIds,
} from '@/redux/calendar/phoneCalendars';

export function PhoneCalendarsScreen() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.phoneCalendars.status);

  useEffect(() => {
    dispatch(refreshPhoneCalendars());
  }, [dispatch]);

  const header = (
    <TintedHeader
      hasBackButton
      title="Calendars"
      subtitle="For this phone only"
    />
  );
  return (
    <Screen>
      <ScrollArea isForm header={header}>
        {status === 'denied' && <PermissionRequest />}
        {status === 'failed' && (
          <EmptyState
            icon={CalendarOff}
            title="Couldn’t read your calendars"
            message="Their events are missing from your plan for now."
            action={{
              label: 'Try again',
              onPress: () => dispatch(refreshPhoneCalendars()),
            }}
          />
        )}
        {status === 'loaded' && <CalendarSwitches />}
        <Banner
          tone="neutral"
          icon={ShieldCheck}
          title="They never leave this phone"
          message="Belfry only reads these events. It doesn’t change, save or upload them."
        />
      </ScrollArea>
    </Screen>
  );
}

function PermissionRequest() {
  const dispatch = useAppDispatch();
  const { phoneCalendars } = useServices().platform;
  const isRevoked = useAppSelector(selectPhoneCalendarIds).length > 0;
  const [hasAsked, setHasAsked] = useState(false);

  async function requestPermission(): Promise<void> {
    await phoneCalendars.requestPermission();
    await dispatch(refreshPhoneCalendars());
    setHasAsked(true);
  }

  if (!hasAsked && !isRevoked) {
    return (
      <EmptyState
        icon={CalendarDays}
        title="See your whole day"
        message="Show your work and family calendars in Plan, so that overlaps and free time take them into account."
        action={{ label: 'Choose calendars', onPress: requestPermission }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={CalendarOff}
        title="Calendar access is off"
        message="Overlaps and free time leave out your phone’s events until you allow Belfry to read calendars in your phone’s settings."
        action={{
          label: 'Open settings',
          onPress: phoneCalendars.openPermissionSettings,
        }}
      />
      {isRevoked && (
        <Button
          variant="secondary"
          label="Stop showing them"
          onPress={() => dispatch(choosePhoneCalendars([]))}
        />
      )}
    </>
  );
}

function CalendarSwitches() {
  const dispatch = useAppDispatch();
  const calendars = useAppSelector(state => state.phoneCalendars.calendars);
  const chosenIds = useAppSelector(selectPhoneCalendarIds);
  if (calendars.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title="No calendars on this phone"
        message="Add an account in your phone’s calendar app, and its calendars will show up here."
      />
    );
  }
  return (
    <>
      <RowCard>
        {calendars.map(({ id, name, accountName }) => (
          <SwitchRow
            key={id}
            title={name}
            subtitle={accountName}
            leading={<IconTile icon={CalendarDays} tone="neutral" size={40} />}
            value={chosenIds.includes(id)}
            onChange={() =>
              dispatch(choosePhoneCalendars(toggleItem(chosenIds, id)))
            }
          />
        ))}
      </RowCard>
      <Text variant="caption" color="muted">
        Their events show in grey in Plan and count for overlaps and free time,
        unless they are all-day, declined or marked as free.
      </Text>
    </>
  );
}
