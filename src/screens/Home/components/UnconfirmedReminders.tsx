import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Banner } from '../../../components';
import { ReminderCard } from '../../../components/reminders/ReminderCard';
import { SnoozeSheet } from '../../../components/reminders/SnoozeSheet';
import { listRecentFailures } from '../../../domain/reminders/recentFailures';
import {
  listReminderItems,
  type ReminderItem,
} from '../../../domain/reminders/reminderList';
import { useAppSelector } from '../../../hooks/useStore';
import { selectOccurrencesByReminderId } from '../../../redux/occurrences';
import { reminderSelectors } from '../../../redux/reminders';

const MAX_CARD_COUNT = 2;

export function UnconfirmedReminders({ now }: { now: number }) {
  const navigation = useNavigation();
  const reminders = useAppSelector(reminderSelectors.selectAll);
  const occurrences = useAppSelector(selectOccurrencesByReminderId);
  const [snoozedItem, setSnoozedItem] = useState<ReminderItem | null>(null);
  const items = useMemo(
    () => [
      ...listReminderItems(reminders, occurrences, 'sent', now),
      ...listRecentFailures(reminders, occurrences, now),
    ],
    [reminders, occurrences, now],
  );
  return (
    <>
      {items.slice(0, MAX_CARD_COUNT).map(item => (
        <ReminderCard
          key={item.occurrence?.id}
          {...item}
          isProminent
          now={now}
          onSnooze={setSnoozedItem}
        />
      ))}
      {items.length > MAX_CARD_COUNT && (
        <Banner
          title={`${items.length - MAX_CARD_COUNT} more not confirmed`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Reminders' })}
        />
      )}
      {snoozedItem && (
        <SnoozeSheet item={snoozedItem} onClose={() => setSnoozedItem(null)} />
      )}
    </>
  );
}
