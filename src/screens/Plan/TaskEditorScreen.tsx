import Timer from 'lucide-react-native/icons/timer';
import {
  Card,
  Checkbox,
  Column,
  EditorScreen,
  FormTextField,
  Icon,
  OptionRow,
  Row,
  RowCard,
  showToast,
} from '@/components';
import {
  TitleTimeChip,
  type ParsedTitle,
} from '@/components/assistant/TitleTimeChip';
import { NoteLinkRow } from '@/components/notes/NoteLink';
import { RemindMeCard } from '@/components/reminders/RemindMeCard';
import { PRIORITY_TONES } from '@/components/tasks/taskAppearance';
import { useSetTaskDone } from '@/components/tasks/useSetTaskDone';
import { createId } from '@/domain/ids';
import { createTaskSource } from '@/domain/reminders/reminderSource';
import type { DueValue } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useLinkedReminders } from '@/hooks/reminders/useLinkedReminders';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { saveLinkedReminders } from '@/redux/reminders/linkedReminders';
import {
  createTask,
  deleteTask,
  taskSelectors,
  updateTask,
} from '@/redux/tasks/tasks';
import { saveTaskSteps, selectTaskSteps } from '@/redux/tasks/taskSteps';
import { formatDuration } from '@/text/dates';
import { DueFields } from './components/DueFields';
import { PriorityPicker } from './components/PriorityPicker';
import {
  createTaskFormValues,
  createTaskSchema,
  adaptTimings,
  suggestTaskTiming,
  toStepDrafts,
  toTaskFields,
  type TaskFormValues,
} from '@/forms/taskForm';
import { TaskRepeatCard } from './components/TaskRepeatCard';
import { StepsCard } from './tasks/StepsCard';
import { TaskListField } from './tasks/TaskListField';

const ESTIMATE_OPTIONS = [
  null,
  5,
  10,
  15,
  30,
  45,
  60,
  90,
  120,
  180,
  240,
  480,
].map(value => ({
  value,
  title: describeEstimate(value),
}));

function describeEstimate(minutes: number | null): string {
  return minutes === null ? 'None' : formatDuration(minutes);
}

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>) {
  const { draft = {} } = route.params;
  const dispatch = useAppDispatch();
  const now = useNow();
  const today = getLocalDate(now);
  const setTaskDone = useSetTaskDone(today);
  const {
    record: task,
    recordId: taskId,
    initialRecord,
    recordStatus,
  } = useEditedRecord(taskSelectors, route.params.taskId);
  const storedSteps = useAppSelector(state => selectTaskSteps(state, taskId));
  const editor = useEditorForm(
    () => createTaskFormValues(task ?? draft, storedSteps),
    createTaskSchema(now),
    route.params.proposedValues,
  );
  const { form, values, initialValues, setField, bindField } = editor;
  const toSource = (version: TaskFormValues) =>
    createTaskSource({ ...toTaskFields(version), id: taskId, done_at: null });
  const reminders = useLinkedReminders(toSource(values), values.timings, now);
  const isStoredDone = Boolean(task?.done_at);
  const isDone = values.isDone ?? isStoredDone;
  const hasTransferredReminders = Boolean(task?.done_at && task.next_task_id);

  function changeDue(due: DueValue | null): void {
    setField('timings', adaptTimings(values, reminders.timings, due, now));
    setField('due', due);
    if (
      due?.date === values.scheduledDue?.date &&
      due?.time !== values.due?.time
    ) {
      setField('movesRepeats', true);
    }
    if (!due) {
      setField('repeatRule', null);
    }
  }

  function applyParsedTitle({
    title,
    date,
    time,
    repeatRule,
  }: ParsedTitle): void {
    setField('title', title);
    changeDue({ date, time });
    if (repeatRule) {
      setField('repeatRule', repeatRule);
      setField('movesRepeats', true);
    }
  }

  function saveTask(validValues: TaskFormValues): void {
    // The edits apply while the task is open, because only then does it have its reminders.
    if (isStoredDone && !isDone) {
      setTaskDone(taskId, false);
    }
    dispatch(
      task
        ? updateTask(taskId, editor.pickChanges(toTaskFields))
        : createTask({ ...draft, ...toTaskFields(validValues), id: taskId }),
    );
    const steps = toStepDrafts(validValues);
    dispatch(
      task
        ? saveTaskSteps(taskId, initialValues.steps, steps)
        : // The copy of a deleted task needs its own ids, because an Undo can restore the original.
          saveTaskSteps(
            taskId,
            [],
            steps.map(step => ({ ...step, id: createId() })),
          ),
    );
    dispatch(saveLinkedReminders(toSource(validValues), validValues.timings));
    if (!isStoredDone && isDone) {
      setTaskDone(taskId, true);
    }
  }

  return (
    <EditorScreen
      title={initialRecord ? 'Edit task' : 'New task'}
      saveLabel="Save task"
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'tasks' }}
      onSave={saveTask}
      onDelete={
        task && (() => showToast('Task deleted', dispatch(deleteTask(task))))
      }
    >
      <Card>
        <Row>
          {task && (
            <Checkbox
              label="Done"
              isChecked={isDone}
              tone={PRIORITY_TONES[values.priority]}
              onPress={() =>
                setField('isDone', isDone === isStoredDone ? !isDone : null)
              }
            />
          )}
          <Column flex={1}>
            <FormTextField
              hidesLabel
              control={form.control}
              name="title"
              label="Title"
              placeholder="What needs doing?"
              autoFocus={!initialValues.title}
            />
          </Column>
        </Row>
        <TitleTimeChip
          title={values.title}
          savedTitle={task?.title}
          onApply={applyParsedTitle}
        />
        <FormTextField
          hidesLabel
          multiline
          control={form.control}
          name="description"
          label="Description"
          variant="body"
        />
        <PriorityPicker {...bindField('priority')} />
        <DueFields value={values.due} now={now} onChange={changeDue} />
      </Card>
      <StepsCard {...bindField('steps')} />
      <TaskRepeatCard editor={editor} today={today} />
      <RowCard>
        <TaskListField {...bindField('listId')} />
        <OptionRow
          title="Estimate"
          leading={<Icon icon={Timer} />}
          options={ESTIMATE_OPTIONS}
          valueText={describeEstimate(values.estimateMinutes)}
          {...bindField('estimateMinutes')}
        />
        <NoteLinkRow {...bindField('noteId')} />
      </RowCard>
      {!isDone && !hasTransferredReminders && (
        <RemindMeCard
          reminders={reminders}
          defaultTiming={suggestTaskTiming(values.due, now)}
          now={now}
          error={form.formState.errors.timings?.message}
          onChange={timings => setField('timings', timings)}
        />
      )}
    </EditorScreen>
  );
}
