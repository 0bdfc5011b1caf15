import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  ChipButton,
  ChipRow,
  Column,
  IconTile,
  ListRow,
  RowCard,
  ScrollArea,
  SyncBanner,
  Text,
} from '@/components';
import { useBookEvent } from '@/components/attendance/useBookEvent';
import type { EventDate } from '@/domain/teams/eventDates';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  selectAttendance,
  updateAttendance,
  type AttendanceChanges,
} from '@/redux/teams/attendanceRows';
import type { Contact } from '@/services/api/types';
import { formatFeeTotal } from '@/text/teams/attendance';
import { AttendeeRow } from './AttendeeRow';
import { AttendeeSheet } from './AttendeeSheet';
import { NoteSheet } from './NoteSheet';

interface AppointmentDetailsProps {
  header: ReactNode;
  eventDate: EventDate;
  client: Contact;
  now: number;
}

export function AppointmentDetails({
  header,
  eventDate,
  client,
  now,
}: AppointmentDetailsProps) {
  const dispatch = useAppDispatch();
  const bookEvent = useBookEvent();
  const attendeeSheet = useDisclosure();
  const noteSheet = useDisclosure();
  const row = useAppSelector(state =>
    selectAttendance(state, eventDate, client.id),
  );
  const fee = row?.fee ?? eventDate.event.fee;
  const note = row?.note ?? null;
  const hasStarted = eventDate.startAt <= now;
  const saveChanges = (changes: AttendanceChanges) =>
    dispatch(updateAttendance(eventDate, client.id, changes));

  return (
    <>
      <ScrollArea header={header}>
        <SyncBanner />
        <RowCard>
          <AttendeeRow
            eventDate={eventDate}
            contact={client}
            now={now}
            onPress={attendeeSheet.open}
          />
          <ListRow
            hasChevron
            title={note ? 'Your note' : 'Add a note'}
            subtitle={note}
            leading={<IconTile icon={NotebookPen} tone="neutral" />}
            onPress={noteSheet.open}
          />
        </RowCard>
        {(hasStarted || fee) && (
          <Card>
            {hasStarted && (
              <ChoiceChips
                title="How did it go?"
                labels={{ attended: 'Attended', no_show: 'No-show' }}
                value={row?.outcome}
                onChange={outcome => saveChanges({ outcome })}
              />
            )}
            {fee && (
              <ChoiceChips
                title={`Fee of ${formatFeeTotal([fee])}`}
                labels={{ paid: 'Paid', unpaid: 'Unpaid' }}
                value={row?.payment_status}
                onChange={status =>
                  saveChanges({ payment_status: status, fee: status && fee })
                }
              />
            )}
          </Card>
        )}
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label="Book again"
          onPress={() => bookEvent({ contact_id: client.id })}
        />
      </ScrollArea>
      {attendeeSheet.isOpen && (
        <AttendeeSheet
          eventDate={eventDate}
          contact={client}
          now={now}
          onClose={attendeeSheet.close}
        />
      )}
      {noteSheet.isOpen && (
        <NoteSheet
          note={note}
          onSave={text => saveChanges({ note: text })}
          onClose={noteSheet.close}
        />
      )}
    </>
  );
}

interface ChoiceChipsProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value | null | undefined;
  /** A tap on the selected chip clears the value. */
  onChange(value: Value | null): void;
}

function ChoiceChips<Value extends string>({
  title,
  labels,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  return (
    <Column gap={2}>
      <Text variant="label" color="muted">
        {title}
      </Text>
      <ChipRow>
        {(Object.keys(labels) as Value[]).map(choice => (
          <ChipButton
            key={choice}
            label={labels[choice]}
            isSelected={choice === value}
            onPress={() => onChange(choice === value ? null : choice)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
