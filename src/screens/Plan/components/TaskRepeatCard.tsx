import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { shallowEqual } from 'react-redux';
import { Column, FieldError, Icon, RowCard, SwitchRow } from '@/components';
import { RepeatRow } from '@/components/reminders/RepeatRow';
import { canRepeatFromCompletion } from '@/domain/tasks/successor';
import { getRepeatStart, type TaskFormValues } from '@/forms/taskForm';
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
  const { repeatRule, scheduledDue, due } = values;
  const isRescheduled =
    scheduledDue !== null && !shallowEqual(scheduledDue, due);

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
          onChange={changeRule}
        />
        {repeatRule !== null && isRescheduled && (
          <SwitchRow
            title="Move later repeats too"
            leading={<Icon icon={CalendarSync} />}
            subtitle={
              values.movesRepeats
                ? 'They follow the new date and time'
                : 'They keep their schedule'
            }
            {...bindField('movesRepeats')}
          />
        )}
        {repeatRule !== null && canRepeatFromCompletion(repeatRule) && (
          <SwitchRow
            title="Count from completion"
            leading={<Icon icon={CalendarCheck} />}
            subtitle={`Due again ${describeCompletionRepeat(repeatRule)}`}
            {...bindField('repeatsFromCompletion')}
          />
        )}
      </RowCard>
      <FieldError message={form.formState.errors.repeatRule?.message} />
    </Column>
  );
}
