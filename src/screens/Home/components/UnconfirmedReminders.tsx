import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useState } from 'react';
import { Button } from '@/components';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { SnoozeSheet } from '@/components/reminders/SnoozeSheet';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { ReminderGroupCard } from './ReminderGroupCard';

interface UnconfirmedRemindersProps {
  groups: ReminderItem[][];
  /** The number of unconfirmed reminders that are not in `groups`. */
  hiddenCount: number;
  now: number;
  onToggle(): void;
  onShowMore(): void;
}

export function UnconfirmedReminders({
  groups,
  hiddenCount,
  now,
  onToggle,
  onShowMore,
}: UnconfirmedRemindersProps) {
  const [snoozedItems, setSnoozedItems] = useState<ReminderItem[] | null>(null);
  const snoozeItem = useCallback(
    (item: ReminderItem) => setSnoozedItems([item]),
    [],
  );
  return (
    <>
      {groups.map(items => {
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
        <Button
          variant="text"
          icon={ChevronDown}
          label={`${hiddenCount} more not confirmed`}
          onPress={onShowMore}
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
