import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import {
  DateTimeField,
  FieldError,
  Icon,
  ListRow,
  OptionRow,
  RowCard,
  SwitchRow,
} from '@/components';
import { ChannelListEditor } from '@/components/reminders/ChannelListEditor';
import type { EditorForm } from '@/hooks/useEditorForm';
import { formatDateAndTime } from '@/text/dates';
import {
  findNextReminderTime,
  type BillFormContext,
  type BillValues,
} from '@/forms/billForm';

const LEAD_OPTIONS = [
  { value: 0, title: 'On the day' },
  { value: 1, title: 'The day before' },
  { value: 3, title: 'A few days before' },
  { value: 7, title: 'About a week before' },
];

interface BillReminderCardProps {
  editor: EditorForm<BillValues>;
  context: BillFormContext;
}

export function BillReminderCard({
  editor: { form, values, bindField },
  context,
}: BillReminderCardProps) {
  const { errors } = form.formState;
  const nextTime = values.hasReminder && findNextReminderTime(values, context);
  return (
    <>
      <RowCard>
        <SwitchRow
          title="Remind me"
          subtitle={
            nextTime
              ? `Next: ${formatDateAndTime(nextTime, context.now)}`
              : null
          }
          leading={<Icon icon={BellRing} />}
          {...bindField('hasReminder')}
        />
        {values.hasReminder && (
          <OptionRow
            title="When"
            leading={<Icon icon={CalendarClock} />}
            options={LEAD_OPTIONS}
            {...bindField('leadDays')}
          />
        )}
        {values.hasReminder && (
          <ListRow
            title="Time"
            leading={<Icon icon={Clock} />}
            detail={
              <DateTimeField
                mode="time"
                label="Reminder time"
                {...bindField('reminderTime')}
              />
            }
          />
        )}
        {values.hasReminder && (
          <ChannelListEditor
            allowsPush
            describeStep={(_channel, stepIndex) =>
              stepIndex === 0 ? 'First' : 'If there is no answer'
            }
            {...bindField('channels')}
          />
        )}
      </RowCard>
      <FieldError message={(errors.reminderTime ?? errors.channels)?.message} />
    </>
  );
}
