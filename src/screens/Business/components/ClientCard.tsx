import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Avatar, Button, Card, Column, Row, Text } from '@/components';
import { useBookEvent } from '@/components/attendance/useBookEvent';
import { formatAddress } from '@/domain/addresses';
import { createId } from '@/domain/ids';
import type { Contact } from '@/services/api/types';

export function ClientCard({ client }: { client: Contact }) {
  const navigation = useNavigation();
  const bookEvent = useBookEvent();
  const addReminder = () =>
    navigation.navigate('ReminderEditor', {
      reminderId: createId(),
      draft: { recipient_ids: [client.id], includes_owner: false },
    });

  return (
    <Card>
      <Row>
        <Avatar name={client.name} size={56} />
        <Column flex={1} gap={2}>
          {client.phone ? (
            <Text selectable variant="row">
              {formatAddress(client.phone)}
            </Text>
          ) : null}
          {client.email ? (
            <Text selectable variant="caption" color="muted">
              {client.email}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Row wraps>
        <Button
          isCompact
          grows
          icon={CalendarPlus}
          label="Book"
          onPress={() => bookEvent({ contact_id: client.id })}
        />
        <Button
          isCompact
          grows
          variant="secondary"
          icon={BellPlus}
          label="Remind"
          onPress={addReminder}
        />
      </Row>
    </Card>
  );
}
