import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import {
  FloatingButton,
  IconButton,
  RecordList,
  SearchButton,
} from '@/components';
import { createId } from '@/domain/ids';
import { getDueDate } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useHeldValue } from '@/hooks/useHeldValue';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updatePreferences } from '@/redux/account/preferences';
import { selectTaskProgress } from '@/redux/tasks/taskProgress';
import {
  getFilterKey,
  selectTaskFilter,
  selectTaskSections,
} from '@/redux/tasks/taskSections';
import { describeDailyProgress } from '@/text/planner/tasks';
import { PlanHeader } from '../components/PlanHeader';
import { getEmptyState } from './emptyStates';
import { QuickAddSheet } from './QuickAddSheet';
import { RescheduleSheet } from './RescheduleSheet';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { isSection, listTaskEntries, type TaskEntry } from './taskEntries';
import { TaskFilterChips } from './TaskFilterChips';
import { TaskListRow } from './TaskListRow';
import { TaskSectionHeading } from './TaskSectionHeading';
import { TasksMenu } from './TasksMenu';
import { useTaskSelection } from './useTaskSelection';

export function TasksView() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const today = getLocalDate(now);
  const filter = useAppSelector(selectTaskFilter);
  const order = useAppSelector(state => state.preferences.taskOrder);
  const progress = useAppSelector(
    state => selectTaskProgress(state, today).day,
  );
  const quickAdd = useDisclosure();
  const rescheduleSheet = useDisclosure();

  const currentSections = useAppSelector(state =>
    selectTaskSections(state, filter, order, today),
  );
  const [sections, holdSections] = useHeldValue(
    currentSections,
    getFilterKey(filter),
  );
  const entries = useMemo(() => listTaskEntries(sections), [sections]);
  const selection = useTaskSelection(currentSections);
  const isSelecting = selection.ids !== null;
  const hasSection = (key: string | null) =>
    sections.some(section => section.key === key);

  function renderEntry(entry: TaskEntry) {
    if (isSection(entry)) {
      const canReschedule = entry.key === 'overdue' && !isSelecting;
      return (
        <TaskSectionHeading
          section={entry}
          today={today}
          onReschedule={canReschedule ? rescheduleSheet.open : undefined}
        />
      );
    }
    const dueDate = getDueDate(entry);
    const sectionDate = entry.done_at
      ? getLocalDate(Date.parse(entry.done_at))
      : dueDate;
    return (
      <TaskListRow
        task={entry}
        now={now}
        hidesPriority={!entry.done_at && hasSection(entry.priority)}
        hidesDate={sectionDate === dueDate && hasSection(sectionDate)}
        hidesList={typeof filter === 'object'}
        isSelected={selection.ids?.has(entry.id)}
        onSelect={selection.toggleTask}
        onToggle={holdSections}
      />
    );
  }

  function renderActions() {
    if (isSelecting) {
      return (
        <IconButton
          icon={X}
          label="Stop selecting"
          onPress={selection.endSelection}
        />
      );
    }
    return (
      <>
        <SearchButton firstKind="task" />
        <TasksMenu
          filter={filter}
          order={order}
          hasTasks={sections.length > 0}
          onSelectTasks={selection.selectNone}
        />
      </>
    );
  }

  function renderControls() {
    if (isSelecting) {
      return <SelectionHeader selection={selection} />;
    }
    return (
      <TaskFilterChips
        value={filter}
        today={today}
        onChange={value =>
          dispatch(updatePreferences({ taskFilter: getFilterKey(value) }))
        }
        onAddList={() =>
          navigation.navigate('TaskListEditor', { listId: createId() })
        }
      />
    );
  }

  return (
    <>
      <PlanHeader
        subtitle={describeDailyProgress(progress)}
        actions={renderActions()}
      >
        {renderControls()}
      </PlanHeader>
      <RecordList<TaskEntry>
        key={getFilterKey(filter)}
        isGrouped
        items={entries}
        hasOwnCard={isSection}
        getKey={entry => (isSection(entry) ? entry.key : entry.id)}
        renderItem={renderEntry}
        emptyState={getEmptyState(filter, quickAdd.open)}
      />
      {isSelecting ? (
        <SelectionBar selection={selection} today={today} />
      ) : (
        <FloatingButton label="New task" onPress={quickAdd.open} />
      )}
      {quickAdd.isOpen && (
        <QuickAddSheet filter={filter} now={now} onClose={quickAdd.close} />
      )}
      {rescheduleSheet.isOpen && (
        <RescheduleSheet
          tasks={
            currentSections.find(({ key }) => key === 'overdue')?.tasks ?? []
          }
          today={today}
          onClose={rescheduleSheet.close}
        />
      )}
    </>
  );
}
