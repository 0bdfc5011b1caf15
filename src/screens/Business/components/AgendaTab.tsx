import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useMemo, type ReactNode } from 'react';
import {
  Avatar,
  Banner,
  FloatingButton,
  OptionSheet,
  RecordList,
} from '@/components';
import { EventDateRow } from '@/components/attendance/EventDateRow';
import { useBookEvent } from '@/components/attendance/useBookEvent';
import { GroupedRow } from '@/components/CardSegment';
import { insertSectionTitles } from '@/domain/collections';
import { getDateKey, type EventDate } from '@/domain/teams/eventDates';
import { getLocalDate } from '@/domain/time';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnpaidFeesByClientId } from '@/redux/teams/attendanceRows';
import { selectClients } from '@/redux/teams/business';
import { formatFeeTotal } from '@/text/teams/attendance';
import { formatRelativeDate } from '@/text/dates';
import { formatCount } from '@/text/phrases';
import { ReviewCard } from './ReviewCard';
import { useAddClient } from './useAddClient';

interface AgendaTabProps {
  header: ReactNode;
  /** From today on, earliest first. */
  dates: EventDate[];
  now: number;
  onOpenUnpaid(): void;
}

export function AgendaTab({
  header,
  dates,
  now,
  onOpenUnpaid,
}: AgendaTabProps) {
  const clients = useAppSelector(selectClients);
  const feesByClientId = useAppSelector(selectUnpaidFeesByClientId);
  const clientSheet = useDisclosure();
  const bookEvent = useBookEvent();
  const addClient = useAddClient();
  const items = useMemo(
    () => insertSectionTitles(dates, ({ startAt }) => getLocalDate(startAt)),
    [dates],
  );
  const unpaidFees = [...feesByClientId.values()].flat().map(({ fee }) => fee);
  const action =
    clients.length > 0
      ? { label: 'Book an appointment', onPress: clientSheet.open }
      : { label: 'Add a client', onPress: addClient };

  return (
    <>
      <RecordList
        isGrouped
        header={header}
        items={items}
        formatTitle={date => formatRelativeDate(date, getLocalDate(now))}
        getKey={getDateKey}
        renderItem={eventDate => (
          <GroupedRow>
            <EventDateRow isInAgenda eventDate={eventDate} now={now} />
          </GroupedRow>
        )}
        emptyState={{
          icon: CalendarPlus,
          title: 'Nothing booked',
          message:
            'Belfry confirms each booking and asks the client if they’re coming.',
          action,
        }}
      >
        <ReviewCard now={now} />
        {unpaidFees.length > 0 && (
          <Banner
            icon={HandCoins}
            title={`${formatCount(feesByClientId.size, 'client owes', 'clients owe')} ${formatFeeTotal(unpaidFees)}`}
            onPress={onOpenUnpaid}
          />
        )}
      </RecordList>
      {dates.length > 0 && <FloatingButton icon={CalendarPlus} {...action} />}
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
