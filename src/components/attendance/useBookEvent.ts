import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { createId } from '@/domain/ids';
import {
  selectDefaultAttendeeFields,
  type Attendee,
} from '@/redux/teams/attendance';
import type { RootState } from '@/app/store';

/** Returns a function that opens the editor of a new event for a team or a client. */
export function useBookEvent(): (attendee: Partial<Attendee>) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  return attendee =>
    navigation.navigate('EventEditor', {
      eventId: createId(),
      draft: selectDefaultAttendeeFields(store.getState(), attendee),
    });
}
