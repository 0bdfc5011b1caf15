import { Card, EditorScreen, FieldError, FormTextField } from '@/components';
import { RemindMeCard } from '@/components/reminders/RemindMeCard';
import type { HabitSchedule } from '@/domain/habits/habit';
import { MORNING_TIME } from '@/domain/calendar/defaultTimes';
import { createHabitSource } from '@/domain/reminders/reminderSource';
import { getLocalDate } from '@/domain/time';
import {
  habitSchema,
  toHabitFields,
  type HabitFormValues,
} from '@/forms/habitForm';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useLinkedReminders } from '@/hooks/reminders/useLinkedReminders';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  createHabit,
  HABIT_DEFAULTS,
  habitSelectors,
  updateHabit,
} from '@/redux/habits/habits';
import { saveLinkedReminders } from '@/redux/reminders/linkedReminders';
import { HabitIconPicker } from './habits/HabitIconPicker';
import { HabitScheduleFields } from './habits/HabitScheduleFields';

export function HabitEditorScreen({ route }: ScreenProps<'HabitEditor'>) {
  const { draft, timings = null } = route.params;
  const dispatch = useAppDispatch();
  const now = useNow();
  const today = getLocalDate(now);
  const {
    record: habit,
    recordId: habitId,
    initialRecord,
    recordStatus,
  } = useEditedRecord(habitSelectors, route.params.habitId);
  const baseHabit = habit ?? {
    ...HABIT_DEFAULTS,
    name: '',
    ...draft,
    id: habitId,
    start_date: today,
  };
  const { form, values, initialValues, setField, bindField, pickChanges } =
    useEditorForm<HabitFormValues>(
      { ...toHabitFields(baseHabit), timings },
      habitSchema,
    );
  const toSource = (version: HabitFormValues) =>
    createHabitSource({ ...baseHabit, ...toHabitFields(version) });
  const reminders = useLinkedReminders(toSource(values), values.timings, now);

  function changeSchedule(schedule: HabitSchedule): void {
    setField('weekdays', schedule.weekdays);
    setField('times_per_week', schedule.times_per_week);
  }

  function saveHabit(validValues: HabitFormValues): void {
    dispatch(
      habit
        ? updateHabit(habitId, pickChanges(toHabitFields, []))
        : createHabit({
            ...toHabitFields(validValues),
            id: habitId,
            start_date: today,
          }),
    );
    dispatch(saveLinkedReminders(toSource(validValues), validValues.timings));
  }

  return (
    <EditorScreen
      title={initialRecord ? 'Edit habit' : 'New habit'}
      saveLabel="Save habit"
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'habits' }}
      onSave={saveHabit}
    >
      <Card>
        <FormTextField
          hidesLabel
          control={form.control}
          name="name"
          label="Name"
          placeholder="What do you want to keep up?"
          autoFocus={!initialValues.name}
        />
        <HabitIconPicker {...bindField('icon')} />
      </Card>
      <Card>
        <HabitScheduleFields value={values} onChange={changeSchedule} />
        <FieldError message={form.formState.errors.weekdays?.message} />
      </Card>
      <RemindMeCard
        reminders={reminders}
        defaultTiming={{ days: 0, time: MORNING_TIME }}
        now={now}
        onChange={timings => setField('timings', timings)}
      />
    </EditorScreen>
  );
}
