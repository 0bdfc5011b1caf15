import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Banner } from '..';
import { useAppSelector } from '@/hooks/useStore';
import { selectPhoneCalendarIds } from '@/redux/calendar/phoneCalendars';

/** Warns that time may look free only because the chosen calendars cannot be read. */
export function PhoneCalendarBanner() {
  const navigation = useNavigation();
  const isUnreadable = useAppSelector(
    state =>
      selectPhoneCalendarIds(state).length > 0 &&
      ['denied', 'failed'].includes(state.phoneCalendars.status),
  );
  return (
    isUnreadable && (
      <Banner
        icon={CalendarOff}
        title="Can’t read your phone’s calendars"
        onPress={() => navigation.navigate('PhoneCalendars')}
      />
    )
  );
}
