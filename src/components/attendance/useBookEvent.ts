import { useNavigation } from '@react-navigation/native';
import { createId } from '@/domain/ids';
import { buildRebooking } from '@/domain/teams/rebooking';
import { useServices } from '@/hooks/useServices';
import {
  selectDefaultAttendeeFields,
  selectEventsByAttendeeId,
  type Attendee,
} from '@/redux/teams/attendance';

/** Returns a function that opens the editor of a new event for a team, or of a copy of a client's last one. */
export function useBookEvent(): (attendee: Partial<Attendee>) => void {
  const navigation = useNavigation();
  const { platform, store } = useServices();
  return attendee => {
    const state = store.getState();
    const appointments = selectEventsByAttendeeId(state).get(
      attendee.contact_id ?? null,
    );
    navigation.navigate('EventEditor', {
      eventId: createId(),
      draft: {
        ...selectDefaultAttendeeFields(state, attendee),
        ...buildRebooking(appointments ?? [], platform.clock.now()),
      },
    });
  };
}
