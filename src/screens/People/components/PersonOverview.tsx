import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { Button, Icon, ListRow, Row, RowCard } from '@/components';
import { ClientAppointments } from '@/components/attendance/ClientAppointments';
import { DefaultBackupsRow } from '@/components/contacts/DefaultBackupsRow';
import { OptOutBanners } from '@/components/contacts/OptOutBanners';
import { HistoryCard } from '@/components/history/HistoryCard';
import { useStartCall } from '@/components/messages/useReplyActions';
import { PauseBanner } from '@/components/pauses/PauseBanner';
import { PauseButton } from '@/components/pauses/PauseButton';
import { formatAddress } from '@/domain/addresses';
import { getLocalDate } from '@/domain/time';
import { useAddReminder } from '@/hooks/reminders/useAddReminder';
import { useAppSelector } from '@/hooks/useStore';
import { selectPersonHistory } from '@/redux/reminders/personReminders';
import type { Contact } from '@/services/api/types';
import { PersonReminders } from './PersonReminders';
import { TodaySchedule } from './TodaySchedule';

export function PersonOverview({
  contact,
  now,
}: {
  contact: Contact;
  now: number;
}) {
  const { phone, email } = contact;
  const startCall = useStartCall();
  const addReminder = useAddReminder();
  const history = useAppSelector(state =>
    selectPersonHistory(state, contact, getLocalDate(now, contact.time_zone)),
  );
  const hasRecentHistory = history.rows.length > 0;
  const historyCard = <HistoryCard history={history} contact={contact} />;

  return (
    <>
      <OptOutBanners contacts={[contact]} />
      <PauseBanner target={contact} now={now} />
      {hasRecentHistory && historyCard}
      <Row wraps gap={8}>
        {phone ? (
          <Button
            isCompact
            grows
            icon={Phone}
            label="Call"
            onPress={() => startCall(phone)}
          />
        ) : null}
        <PauseButton grows target={contact} now={now} />
        <Button
          isCompact
          grows
          variant="secondary"
          icon={Plus}
          label="Remind"
          onPress={() => addReminder(contact.id)}
        />
      </Row>
      {contact.is_client && <ClientAppointments contactId={contact.id} />}
      <TodaySchedule contact={contact} now={now} />
      <PersonReminders contact={contact} now={now} />
      <RowCard>
        <DefaultBackupsRow contact={contact} />
        {phone ? (
          <ListRow
            title={formatAddress(phone)}
            leading={<Icon icon={Phone} />}
          />
        ) : null}
        {email ? (
          <ListRow title={email} leading={<Icon icon={Mail} />} />
        ) : null}
      </RowCard>
      {!hasRecentHistory && historyCard}
    </>
  );
}
