import { Button, Row, showToast } from '@/components';
import type { EventDate } from '@/domain/teams/eventDates';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { makeUndoable } from '@/redux/sync/writeQueue';
import {
  selectAttendance,
  updateAttendance,
  type AttendanceChanges,
} from '@/redux/teams/attendanceRows';

/** Records how an appointment went, and whether its fee was paid, with one tap. */
export function OutcomeButtons({
  eventDate,
  clientName,
}: {
  eventDate: EventDate;
  clientName: string;
}) {
  const dispatch = useAppDispatch();
  const { fee, contact_id } = eventDate.event;
  const paymentStatus = useAppSelector(
    state => selectAttendance(state, eventDate, contact_id)?.payment_status,
  );
  const changesByLabel: Record<string, AttendanceChanges> =
    fee && !paymentStatus
      ? {
          Paid: { outcome: 'attended', fee, payment_status: 'paid' },
          Unpaid: { outcome: 'attended', fee, payment_status: 'unpaid' },
        }
      : { Attended: { outcome: 'attended' } };
  changesByLabel['No-show'] = { outcome: 'no_show' };

  return (
    <Row wraps gap={8}>
      {Object.entries(changesByLabel).map(([label, changes], index) => (
        <Button
          key={label}
          isCompact
          grows
          variant={index === 0 ? 'primary' : 'secondary'}
          label={label}
          onPress={() =>
            showToast(
              `${clientName}: ${label.toLowerCase()}`,
              dispatch(
                makeUndoable(updateAttendance(eventDate, contact_id!, changes)),
              ),
            )
          }
        />
      ))}
    </Row>
  );
}
