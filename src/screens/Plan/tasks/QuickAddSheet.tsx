import { useNavigation } from '@react-navigation/native';
import { Sheet } from '@/components';
import { addDays, getLocalDate } from '@/domain/time';
import type { QuickAddDefaults } from '@/forms/quickAdd';
import type { TaskDraft } from '@/redux/tasks/tasks';
import type { TaskFilter } from '@/redux/tasks/taskSections';
import { QuickAddForm } from './QuickAddForm';

interface QuickAddSheetProps {
  filter: TaskFilter;
  now: number;
  onClose(): void;
}

export function QuickAddSheet({ filter, now, onClose }: QuickAddSheetProps) {
  const navigation = useNavigation();

  function openEditor(taskId: string, draft: TaskDraft): void {
    onClose();
    navigation.navigate('TaskEditor', { taskId, draft });
  }

  return (
    <Sheet title="Quick add" onClose={onClose}>
      <QuickAddForm
        defaults={getDefaults(filter, getLocalDate(now))}
        now={now}
        onOpenEditor={openEditor}
      />
    </Sheet>
  );
}

function getDefaults(filter: TaskFilter, today: string): QuickAddDefaults {
  switch (filter) {
    case 'today':
      return { date: today };
    case 'upcoming':
      return { date: addDays(today, 1) };
    case 'all':
    case 'done':
      return {};
    default:
      return { list: filter };
  }
}
