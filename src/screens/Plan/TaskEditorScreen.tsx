import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import {
  Card,
  Checkbox,
  Column,
  DateTimeField,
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
import { PRIORITY_TONES } from '@/components/tasks/taskAppearance';
import { useSetTaskDone } from '@/components/tasks/useSetTaskDone';
import type { DueValue } from '@/domain/tasks/task';
import { combineDateAndTime, getLocalDate, getLocalTime } from '@/domain/time';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import {
  selectSourceReminder,
  setSourceReminder,
} from '@/redux/reminders/sourceReminders';
import {
  createTask,
  deleteTask,
  taskSelectors,
  updateTask,
} from '@/redux/tasks/tasks';
import { formatDuration } from '@/text/dates';
import { DueFields } from './components/DueFields';
import { PriorityPicker } from './components/PriorityPicker';
import { RemindMeCard } from './components/RemindMeCard';
import {
  createTaskFormValues,
  createTaskSchema,
  getTaskReminderTime,
  toTaskFields,
  type TaskFormValues,
} from '@/forms/taskForm';
import { TaskRepeatCard } from './components/TaskRepeatCard';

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
  const { taskId, draft = {} } = route.params;
  const source = { kind: 'task', id: taskId } as const;
  const dispatch = useAppDispatch();
  const now = useNow();
  const today = getLocalDate(now);
  const setTaskDone = useSetTaskDone(today);
  const task = useAppSelector(state => taskSelectors.selectById(state, taskId));
  const reminder = useAppSelector(state => selectSourceReminder(state, source));
  const [initialValues] = useState(() =>
    createTaskFormValues(task ?? draft, Boolean(reminder)),
  );
  const editor = useEditorForm(initialValues, createTaskSchema(now));
  const { form, values, setField, bindField } = editor;
  const reminderAt = getTaskReminderTime(values, now);
  const setReminderTime = (date: string, time: string) =>
    setField('reminderAt', combineDateAndTime(date, time));

  function changeDue(due: DueValue | null): void {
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
    setField('due', { date, time });
    setField('repeatRule', repeatRule ?? values.repeatRule);
  }

  function saveTask(validValues: TaskFormValues): void {
    const fields = toTaskFields(validValues);
    dispatch(
      task
        ? updateTask(
            taskId,
            pickChangedFields(toTaskFields(initialValues), fields),
          )
        : createTask({ ...draft, ...fields, id: taskId }),
    );
    if (validValues.hasReminder !== initialValues.hasReminder) {
      dispatch(
        setSourceReminder(
          source,
          validValues.hasReminder
            ? { title: fields.title, dueAt: reminderAt }
            : null,
        ),
      );
    }
    if (validValues.isDone !== initialValues.isDone) {
      setTaskDone(taskId, validValues.isDone);
    }
  }

  return (
    <EditorScreen
      title={task ? 'Edit task' : 'New task'}
      saveLabel="Save task"
      form={form}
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
              isChecked={values.isDone}
              tone={PRIORITY_TONES[values.priority]}
              onPress={() => setField('isDone', !values.isDone)}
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
        <PriorityPicker {...bindField('priority')} />
        <DueFields value={values.due} now={now} onChange={changeDue} />
      </Card>
      <TaskRepeatCard editor={editor} today={today} />
      <RowCard>
        <OptionRow
          title="Estimate"
          leading={<Icon icon={Timer} />}
          options={ESTIMATE_OPTIONS}
          valueText={describeEstimate(values.estimateMinutes)}
          {...bindField('estimateMinutes')}
        />
        <NoteLinkRow {...bindField('noteId')} />
      </RowCard>
      {!values.isDone && (
        <RemindMeCard
          reminder={reminder}
          error={form.formState.errors.hasReminder?.message}
          {...bindField('hasReminder')}
        >
          <DateTimeField
            mode="date"
            label="Reminder date"
            value={getLocalDate(reminderAt)}
            onChange={date => setReminderTime(date, getLocalTime(reminderAt))}
          />
          <DateTimeField
            mode="time"
            label="Reminder time"
            value={getLocalTime(reminderAt)}
            onChange={time => setReminderTime(getLocalDate(reminderAt), time)}
          />
        </RemindMeCard>
      )}
    </EditorScreen>
  );
}
