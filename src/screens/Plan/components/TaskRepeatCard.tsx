import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { shallowEqual } from 'react-redux';
import { Column, FieldError, Icon, RowCard, SwitchRow } from '@/components';
import { RepeatRow } from '@/components/reminders/RepeatRow';
import { canRepeatFromCompletion } from '@/domain/tasks/successor';
import {
  getRepeatRule,
  getRepeatStart,
  type TaskFormValues,
} from '@/forms/taskForm';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import { describeCompletionRepeat } from '@/text/planner/tasks';

interface TaskRepeatCardProps {
  editor: EditorForm<TaskFormValues>;
  today: string;
}

export function TaskRepeatCard({
  editor: { form, values, setField, bindField },
  today,
}: TaskRepeatCardProps) {
  const { scheduledDue, due } = values;
  const repeatRule = getRepeatRule(values);
  const completionText =
    repeatRule && canRepeatFromCompletion(repeatRule)
      ? describeCompletionRepeat(repeatRule)
      : undefined;
  const isFromCompletion =
    values.repeatsFromCompletion && completionText !== undefined;
  const isRescheduled =
    scheduledDue !== null &&
    (isFromCompletion
      ? scheduledDue.time !== due?.time
      : !shallowEqual(scheduledDue, due));

  function changeRule(rule: string | null): void {
    setField('repeatRule', rule);
    if (rule && !due) {
      setField('due', { date: today, time: null });
    }
  }

  return (
    <Column gap={6}>
      <RowCard>
        <RepeatRow
          startDate={getRepeatStart(values)?.date ?? today}
          value={repeatRule}
          valueText={isFromCompletion ? completionText : undefined}
          onChange={changeRule}
        />
        {repeatRule !== null && isRescheduled && (
          <SwitchRow
            title="Move later repeats too"
            leading={<Icon icon={CalendarSync} />}
            subtitle={
              values.movesRepeats
                ? `They follow the new ${isFromCompletion ? 'time' : 'date and time'}`
                : 'They keep their schedule'
            }
            {...bindField('movesRepeats')}
          />
        )}
        {completionText && (
          <SwitchRow
            title="Count from completion"
            leading={<Icon icon={CalendarCheck} />}
            subtitle={
              isFromCompletion
                ? `Due again ${completionText}`
                : 'It keeps its schedule'
            }
            {...bindField('repeatsFromCompletion')}
          />
        )}
      </RowCard>
      <FieldError message={form.formState.errors.repeatRule?.message} />
    </Column>
  );
}
