import { useCallback, useState } from 'react';
import { Banner } from '@/components';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { SnoozeSheet } from '@/components/reminders/SnoozeSheet';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { INITIAL_CARD_COUNT } from '../reminderGroups';
import { ReminderGroupCard } from './ReminderGroupCard';

const PAGE_SIZE = 10;

interface UnconfirmedRemindersProps {
  groups: ReminderItem[][];
  now: number;
  onToggle(): void;
}

export function UnconfirmedReminders({
  groups,
  now,
  onToggle,
}: UnconfirmedRemindersProps) {
  const [snoozedItems, setSnoozedItems] = useState<ReminderItem[] | null>(null);
  const [visibleCount, setVisibleCount] = useState(INITIAL_CARD_COUNT);
  const snoozeItem = useCallback(
    (item: ReminderItem) => setSnoozedItems([item]),
    [],
  );
  const hiddenCount = groups.slice(visibleCount).flat().length;
  return (
    <>
      {groups.slice(0, visibleCount).map(items => {
        const firstItem = items[0]!;
        const key = firstItem.occurrence?.id;
        return items.length > 1 ? (
          <ReminderGroupCard
            key={key}
            items={items}
            now={now}
            onToggle={onToggle}
            onSnooze={setSnoozedItems}
          />
        ) : (
          <ReminderCard
            key={key}
            item={firstItem}
            now={now}
            onSnooze={snoozeItem}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Banner
          title={`${hiddenCount} more not confirmed`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {snoozedItems && (
        <SnoozeSheet
          items={snoozedItems}
          onClose={() => setSnoozedItems(null)}
        />
      )}
    </>
  );
}
