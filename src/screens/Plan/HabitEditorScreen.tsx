import { useState } from 'react';
import { array, object } from 'yup';
import {
  Card,
  DateTimeField,
  EditorScreen,
  FieldError,
  FormTextField,
} from '@/components';
import { getHabitRepeatRule, type HabitSchedule } from '@/domain/habits/habit';
import { MORNING_TIME } from '@/domain/calendar/defaultTimes';
import { addDays, combineDateAndTime, getLocalDate } from '@/domain/time';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import {
  createHabit,
  endCheckedInReminder,
  HABIT_DEFAULTS,
  habitSelectors,
  updateHabit,
} from '@/redux/habits/habits';
import {
  selectSourceReminder,
  setSourceReminder,
} from '@/redux/reminders/sourceReminders';
import { titleSchema } from '@/forms/fieldSchemas';
import { HabitIconPicker } from './components/HabitIconPicker';
import { HabitScheduleFields } from './components/HabitScheduleFields';
import { RemindMeCard } from './components/RemindMeCard';

const habitSchema = object({
  name: titleSchema.required('Enter a name.'),
  weekdays: array().min(1, 'Choose at least one day.'),
});

export function HabitEditorScreen({ route }: ScreenProps<'HabitEditor'>) {
  const { habitId, draft } = route.params;
  const source = { kind: 'habit', id: habitId } as const;
  const dispatch = useAppDispatch();
  const now = useNow();
  const today = getLocalDate(now);
  const habit = useAppSelector(state =>
    habitSelectors.selectById(state, habitId),
  );
  const reminder = useAppSelector(state => selectSourceReminder(state, source));
  const [initialValues] = useState(() => {
    const {
      name = '',
      icon,
      weekdays,
      times_per_week,
    } = habit ?? { ...HABIT_DEFAULTS, ...draft };
    return {
      name,
      icon,
      weekdays,
      times_per_week,
      hasReminder: Boolean(reminder),
      reminderTime: MORNING_TIME,
    };
  });
  const { form, values, setField, bindField } = useEditorForm(
    initialValues,
    habitSchema,
  );

  function changeSchedule(schedule: HabitSchedule): void {
    setField('weekdays', schedule.weekdays);
    setField('times_per_week', schedule.times_per_week);
  }

  function saveHabit({
    hasReminder,
    reminderTime,
    ...fields
  }: typeof initialValues): void {
    dispatch(
      habit
        ? updateHabit(habitId, pickChangedFields(initialValues, fields))
        : createHabit({ ...fields, id: habitId, start_date: today }),
    );
    if (hasReminder !== initialValues.hasReminder) {
      const firstDate =
        combineDateAndTime(today, reminderTime) > now
          ? today
          : addDays(today, 1);
      const newReminder = {
        title: fields.name,
        dueAt: combineDateAndTime(firstDate, reminderTime),
        repeatRule: getHabitRepeatRule(fields),
      };
      dispatch(setSourceReminder(source, hasReminder ? newReminder : null));
    }
    dispatch(endCheckedInReminder(habitId, today));
  }

  return (
    <EditorScreen
      title={habit ? 'Edit habit' : 'New habit'}
      saveLabel="Save habit"
      form={form}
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
        subtitle="Unless it’s already done"
        reminder={reminder}
        {...bindField('hasReminder')}
      >
        <DateTimeField
          mode="time"
          label="Reminder time"
          {...bindField('reminderTime')}
        />
      </RemindMeCard>
    </EditorScreen>
  );
}
