import type { ChangeSnapshot } from '@/redux/assistant/assistant';
import type {
  BudgetCard,
  ChangeCard,
  Navigation,
} from '../../changes/changePlan';

export function openChangedRecord(
  navigation: Navigation,
  card: ChangeCard | BudgetCard,
  snapshot: ChangeSnapshot | undefined,
): void {
  if (card.kind === 'budget') {
    return navigation.navigate('CategoryEditor', {
      categoryId: card.category_id,
    });
  }
  const id = card.target_id;
  switch (card.target_kind) {
    case 'reminder':
      return navigation.navigate('ReminderDetail', { reminderId: id });
    case 'contact':
      return navigation.navigate('Person', { contactId: id });
    case 'task':
      return navigation.navigate('TaskEditor', { taskId: id });
    case 'habit':
      return navigation.navigate('HabitDetail', { habitId: id });
    case 'bill':
      return navigation.navigate(
        card.action === 'complete' ? 'Bills' : 'BillEditor',
        { billId: id },
      );
    case 'event':
      return navigation.navigate('EventEditor', {
        eventId: snapshot?.recordId ?? id,
        date: snapshot?.occurrenceKey,
      });
  }
}
