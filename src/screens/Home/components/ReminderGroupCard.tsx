import { Fragment, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import {
  Button,
  Column,
  Divider,
  hideToast,
  Row,
  showToast,
} from '@/components';
import { ReminderCardFrame } from '@/components/reminders/ReminderCard';
import { useReminderRow } from '@/components/reminders/useReminderRow';
import {
  getItemExpiryTime,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import {
  confirmOccurrence,
  confirmOccurrences,
} from '@/redux/reminders/reminderConfirmation';
import type { UndoWrite } from '@/redux/sync/writeQueue';
import { formatCount } from '@/text/phrases';
import { quoteTitle } from '@/text/planner/tasks';
import { CheckableRow } from './CheckableRow';

interface ReminderGroupCardProps {
  items: ReminderItem[];
  now: number;
  /** Runs before a checkbox changes its reminder. */
  onToggle(): void;
  onSnooze(items: ReminderItem[]): void;
}

/** Unconfirmed reminders that fell due together for the same people. */
export function ReminderGroupCard({
  items,
  now,
  onToggle,
  onSnooze,
}: ReminderGroupCardProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices().platform;
  // `items` keeps a confirmed reminder for a moment, so the status comes from the store.
  const openItems = useAppSelector(
    state =>
      items.filter(
        ({ occurrence }) =>
          occurrenceSelectors.selectById(state, occurrence?.id)?.status !==
          'acknowledged',
      ),
    shallowEqual,
  );
  const firstItem = items[0]!;
  const isComplete = openItems.length === 0;

  function confirmAll(): void {
    haptics.playFeedback('completion');
    showToast(
      `${formatCount(openItems.length, 'reminder')} done`,
      dispatch(confirmOccurrences(openItems)),
    );
  }

  return (
    <ReminderCardFrame
      item={firstItem}
      now={now}
      groupTitle={formatCount(items.length, 'reminder')}
    >
      <Column gap={0}>
        {items.map(item => (
          <Fragment key={item.reminder.id}>
            <Divider />
            <GroupRow
              item={item}
              now={now}
              isDone={!openItems.includes(item)}
              onToggle={onToggle}
            />
          </Fragment>
        ))}
      </Column>
      <Row wraps>
        <Button
          isCompact
          grows
          label="Mark all done"
          disabled={isComplete}
          onPress={confirmAll}
        />
        {items.every(item => now < getItemExpiryTime(item)) && (
          <Button
            isCompact
            grows
            variant="secondary"
            label={
              firstItem.occurrence?.status === 'sending'
                ? 'Snooze'
                : 'Try again'
            }
            disabled={isComplete}
            onPress={() => onSnooze(openItems)}
          />
        )}
      </Row>
    </ReminderCardFrame>
  );
}

interface GroupRowProps {
  item: ReminderItem;
  now: number;
  isDone: boolean;
  onToggle(): void;
}

function GroupRow({ item, now, isDone, onToggle }: GroupRowProps) {
  const dispatch = useAppDispatch();
  const { rowProps } = useReminderRow(item, now);
  const undoRef = useRef<UndoWrite>(undefined);

  function toggleDone(): void {
    onToggle();
    if (isDone) {
      hideToast();
      undoRef.current?.();
    } else {
      undoRef.current = dispatch(confirmOccurrence(item));
      showToast(`${quoteTitle(rowProps.title)} done`, undoRef.current);
    }
  }

  return (
    <CheckableRow
      {...rowProps}
      chip={false}
      isChecked={isDone}
      onToggle={toggleDone}
    />
  );
}
