import { useNavigation } from '@react-navigation/native';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import Import from 'lucide-react-native/icons/import';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  ActionSheet,
  IconButton,
  OptionSheet,
  type Option,
} from '@/components';
import { createId } from '@/domain/ids';
import type { TaskOrder } from '@/domain/tasks/sections';
import { useAppDispatch } from '@/hooks/useStore';
import { updatePreferences } from '@/redux/account/preferences';
import type { TaskFilter } from '@/redux/tasks/taskSections';

const ORDER_OPTIONS: Option<TaskOrder>[] = [
  { value: 'priority', title: 'Priority', subtitle: 'Then by due date' },
  { value: 'dueDate', title: 'Due date', subtitle: 'Then by priority' },
];

interface TasksMenuProps {
  filter: TaskFilter;
  order: TaskOrder;
  hasTasks: boolean;
  onSelectTasks(): void;
}

export function TasksMenu({
  filter,
  order,
  hasTasks,
  onSelectTasks,
}: TasksMenuProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'menu' | 'order'>();
  const closeSheet = () => setOpenSheet(undefined);
  const isList = typeof filter === 'object';
  const editList = (listId: string) =>
    navigation.navigate('TaskListEditor', { listId });
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={isList ? filter.name : 'Tasks'}
          actions={[
            hasTasks && {
              title: 'Select tasks',
              subtitle: 'Complete, move or delete several',
              icon: ListChecks,
              run: onSelectTasks,
            },
            (isList || filter === 'all') && {
              title: 'Sort',
              subtitle: order === 'priority' ? 'By priority' : 'By due date',
              icon: ArrowDownWideNarrow,
              run: () => setOpenSheet('order'),
            },
            isList && {
              title: 'Edit list',
              subtitle: 'Rename, recolour or delete',
              icon: Hash,
              run: () => editList(filter.id),
            },
            { title: 'New list', icon: Plus, run: () => editList(createId()) },
            filter !== 'done' && {
              title: 'Show done tasks',
              icon: CircleCheck,
              run: () => dispatch(updatePreferences({ taskFilter: 'done' })),
            },
            {
              title: 'Import from Todoist',
              icon: Import,
              run: () => navigation.navigate('Import'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'order' && (
        <OptionSheet
          title="Sort by"
          options={ORDER_OPTIONS}
          value={order}
          onChange={taskOrder => dispatch(updatePreferences({ taskOrder }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
