import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { Avatar, FloatingButton, OptionSheet } from '@/components';
import { AttendedEventList } from '@/components/attendance/AttendedEventList';
import { useBookEvent } from '@/components/attendance/useBookEvent';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { selectAppointments } from '@/redux/teams/attendance';
import { selectClients } from '@/redux/teams/business';
import { useAddClient } from './useAddClient';

export function AppointmentsTab({ header }: { header: ReactNode }) {
  const appointments = useAppSelector(selectAppointments);
  const clients = useAppSelector(selectClients);
  const clientSheet = useDisclosure();
  const bookEvent = useBookEvent();
  const addClient = useAddClient();
  const action =
    clients.length > 0
      ? { label: 'Book an appointment', onPress: clientSheet.open }
      : { label: 'Add a client first', onPress: addClient };

  return (
    <>
      <AttendedEventList
        showsAttendee
        header={header}
        events={appointments}
        emptyState={{
          icon: CalendarPlus,
          title: 'Nothing booked',
          message: 'Belfry reminds the client before each appointment.',
          action,
        }}
      />
      <FloatingButton icon={CalendarPlus} {...action} />
      {clientSheet.isOpen && (
        <OptionSheet
          title="Who is it with?"
          options={clients.map(({ id, name }) => ({
            value: id,
            title: name,
            leading: <Avatar name={name} />,
          }))}
          value=""
          onChange={contactId => bookEvent({ contact_id: contactId })}
          onClose={clientSheet.close}
        />
      )}
    </>
  );
}
