import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ListRow, Row, RowCard } from '@/components';
import { PauseButton } from '@/components/pauses/PauseButton';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectPersonHistory } from '@/redux/reminders/personReminders';
import type { Contact } from '@/services/api/types';
import { describeRate } from '@/text/reminders/history';

/** Leads to the page of the person whom the list is filtered by. `contact` is undefined for the owner. */
export function PersonCard({
  contact,
  now,
}: {
  contact: Contact | undefined;
  now: number;
}) {
  const navigation = useNavigation();
  const { rate } = useAppSelector(state =>
    selectPersonHistory(state, contact, getLocalDate(now, contact?.time_zone)),
  );
  return (
    <RowCard>
      <Row wraps gap={8} style={styles.row}>
        <View style={styles.link}>
          <ListRow
            hasChevron
            title={contact?.name ?? 'Your history'}
            subtitle={describeRate(rate)}
            onPress={() =>
              contact
                ? navigation.navigate('Person', { contactId: contact.id })
                : navigation.navigate('OwnHistory')
            }
          />
        </View>
        {contact && <PauseButton target={contact} now={now} />}
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  link: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
