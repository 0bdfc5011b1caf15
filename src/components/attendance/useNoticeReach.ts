import { shallowEqual } from 'react-redux';
import type { NoticeReach } from '@/domain/teams/reachability';
import {
  useSendForecast,
  type PlannedSends,
} from '@/hooks/reminders/useSendForecast';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectAttendeeContacts,
  type AttendeeFields,
} from '@/redux/teams/attendance';
import { selectNoticeReach } from '@/redux/teams/eventAnnouncements';

/** Returns who would get a notice about `events` now, within the server's send limits. A cancellation has no `sourceKind`. */
export function useNoticeReach(
  events: AttendeeFields[],
  notice?: Partial<Pick<PlannedSends, 'text' | 'sourceKind'>>,
): NoticeReach {
  const now = useNow();
  const contacts = useAppSelector(
    state => events.flatMap(event => selectAttendeeContacts(state, event)),
    shallowEqual,
  );
  const forecast = useSendForecast({
    text: '',
    ...notice,
    contacts: [...new Set(contacts)],
    channels: [...new Set(events.flatMap(event => event.reminder_channels))],
    sendTimes: [now],
  });
  return useAppSelector(
    state => selectNoticeReach(state, events, now, forecast),
    shallowEqual,
  );
}
