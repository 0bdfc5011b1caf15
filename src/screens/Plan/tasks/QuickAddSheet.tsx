import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Sheet } from '@/components';
import { createId } from '@/domain/ids';
import { addDays, getLocalDate } from '@/domain/time';
import { EMPTY_QUICK_ADD_INPUT, type QuickAddDefaults } from '@/forms/quickAdd';
import type { Disclosure } from '@/hooks/useDisclosure';
import type { TaskDraft } from '@/redux/tasks/tasks';
import type { TaskFilter } from '@/redux/tasks/taskSections';
import { QuickAddForm } from './QuickAddForm';

interface QuickAddSheetProps {
  disclosure: Disclosure;
  filter: TaskFilter;
  now: number;
}

/** Stays mounted while it is closed, so that unsaved text is there when it opens again. */
export function QuickAddSheet({ disclosure, filter, now }: QuickAddSheetProps) {
  const navigation = useNavigation();
  const unsavedInputRef = useRef(EMPTY_QUICK_ADD_INPUT);

  function openEditor(draft: TaskDraft): void {
    disclosure.close();
    navigation.navigate('TaskEditor', { taskId: createId(), draft });
  }

  return (
    disclosure.isOpen && (
      <Sheet title="Quick add" onClose={disclosure.close}>
        <QuickAddForm
          unsavedInputRef={unsavedInputRef}
          defaults={getDefaults(filter, getLocalDate(now))}
          now={now}
          onOpenEditor={openEditor}
        />
      </Sheet>
    )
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
