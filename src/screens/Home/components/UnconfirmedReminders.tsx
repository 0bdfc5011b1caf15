import { useState } from 'react';
import { Banner } from '@/components';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { SnoozeSheet } from '@/components/reminders/SnoozeSheet';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnconfirmedItems } from '@/redux/reminders/reminderLists';

const INITIAL_CARD_COUNT = 2;
const PAGE_SIZE = 10;

export function UnconfirmedReminders({ now }: { now: number }) {
  const items = useAppSelector(state => selectUnconfirmedItems(state, now));
  const [snoozedItem, setSnoozedItem] = useState<ReminderItem | null>(null);
  const [visibleCount, setVisibleCount] = useState(INITIAL_CARD_COUNT);
  return (
    <>
      {items.slice(0, visibleCount).map(item => (
        <ReminderCard
          key={item.occurrence?.id}
          item={item}
          isProminent
          now={now}
          onSnooze={setSnoozedItem}
        />
      ))}
      {items.length > visibleCount && (
        <Banner
          title={`${items.length - visibleCount} more not confirmed`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {snoozedItem && (
        <SnoozeSheet item={snoozedItem} onClose={() => setSnoozedItem(null)} />
      )}
    </>
  );
}
