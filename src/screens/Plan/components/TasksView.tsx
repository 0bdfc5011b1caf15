import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import {
  Button,
  EmptyState,
  FloatingButton,
  IconButton,
  OptionSheet,
  RecordList,
  SearchField,
  type Option,
} from '@/components';
import { createId } from '@/domain/ids';
import type { TaskOrder } from '@/domain/tasks/sections';
import { getLocalDate } from '@/domain/time';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updatePreferences } from '@/redux/account/preferences';
import { selectTaskProgress } from '@/redux/tasks/taskProgress';
import { taskSelectors } from '@/redux/tasks/tasks';
import { filterByQuery } from '@/text/search';
import { describeDailyProgress } from '@/text/tasks';
import { listTaskEntries, type ListEntry } from '../taskEntries';
import { PlanHeader } from './PlanHeader';
import { TaskListRow } from './TaskListRow';

const ORDER_OPTIONS: Option<TaskOrder>[] = [
  { value: 'priority', title: 'Priority', subtitle: 'Then by due date' },
  { value: 'dueDate', title: 'Due date', subtitle: 'Then by priority' },
];

export function TasksView() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const tasks = useAppSelector(taskSelectors.selectAll);
  const order = useAppSelector(state => state.preferences.taskOrder);
  const orderSheet = useDisclosure();
  const [showsDoneEarlier, setShowsDoneEarlier] = useState(false);
  const [query, setQuery] = useState<string | null>(null);
  const searchText = useDeferredValue(query?.trim() ?? '');
  const isSearchOpen = query !== null;
  useBackHandler(() => setQuery(null), useIsFocused() && isSearchOpen);

  const entries = useMemo(
    () =>
      listTaskEntries(
        filterByQuery(tasks, searchText, task => task.title),
        order,
        showsDoneEarlier || searchText !== '',
        now,
      ),
    [tasks, searchText, order, showsDoneEarlier, now],
  );
  const progress = useAppSelector(
    state => selectTaskProgress(state, getLocalDate(now)).day,
  );
  const addTask = () =>
    navigation.navigate('TaskEditor', { taskId: createId() });
  const emptyState = {
    icon: ListTodo,
    title: 'Nothing to do',
    message: 'Add your tasks and Belfry will suggest which to do next.',
    action: { label: 'Add a task', onPress: addTask },
  };

  function renderEntry(entry: ListEntry) {
    if ('task' in entry) {
      return (
        <TaskListRow
          {...entry}
          now={now}
          hidesPriority={order === 'priority'}
        />
      );
    }
    return (
      <>
        {entries.length === 1 && <EmptyState {...emptyState} />}
        <Button
          variant="text"
          label={`Show ${entry.hiddenCount} done earlier`}
          onPress={() => setShowsDoneEarlier(true)}
        />
      </>
    );
  }

  return (
    <>
      <PlanHeader
        subtitle={describeDailyProgress(progress)}
        actions={
          <>
            <IconButton
              icon={isSearchOpen ? X : Search}
              label={isSearchOpen ? 'Close search' : 'Search'}
              onPress={() => setQuery(isSearchOpen ? null : '')}
            />
            <IconButton
              icon={ArrowDownWideNarrow}
              label="Sort"
              onPress={orderSheet.open}
            />
          </>
        }
      >
        {isSearchOpen && (
          <SearchField
            autoFocus
            label="Search tasks"
            value={query}
            onChangeText={setQuery}
          />
        )}
      </PlanHeader>
      <RecordList<ListEntry>
        items={entries}
        getKey={entry => ('task' in entry ? entry.task.id : 'hiddenCount')}
        renderItem={renderEntry}
        emptyState={
          searchText
            ? {
                icon: SearchX,
                title: 'No tasks found',
                message: 'Try other words.',
              }
            : emptyState
        }
      />
      <FloatingButton label="New task" onPress={addTask} />
      {orderSheet.isOpen && (
        <OptionSheet
          title="Sort by"
          options={ORDER_OPTIONS}
          value={order}
          onChange={taskOrder => dispatch(updatePreferences({ taskOrder }))}
          onClose={orderSheet.close}
        />
      )}
    </>
  );
}
