import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../../components';
import { ReminderCard } from '../../../components/reminders/ReminderCard';
import { SnoozeSheet } from '../../../components/reminders/SnoozeSheet';
import type { ReminderItem } from '../../../domain/reminders/reminderList';
import { useAppSelector } from '../../../hooks/useStore';
import { selectUnconfirmedItems } from '../../../redux/reminderLists';

const MAX_CARD_COUNT = 2;

export function UnconfirmedReminders({ now }: { now: number }) {
  const navigation = useNavigation();
  const items = useAppSelector(state => selectUnconfirmedItems(state, now));
  const [snoozedItem, setSnoozedItem] = useState<ReminderItem | null>(null);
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
