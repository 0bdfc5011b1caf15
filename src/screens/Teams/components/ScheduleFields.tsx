import Clock from 'lucide-react-native/icons/clock';
import {
  Column,
  DateTimeField,
  FieldError,
  Icon,
  Row,
  SwitchRow,
} from '@/components';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import type { AlertFormValues } from '@/forms/alertForm';
import { styles } from './ScheduleFields.styles';

export function ScheduleFields({
  editor: { form, values, bindField },
}: {
  editor: EditorForm<AlertFormValues>;
}) {
  return (
    <>
      <SwitchRow
        title="Send later"
        leading={<Icon icon={Clock} />}
        {...bindField('isScheduled')}
      />
      {values.isScheduled && (
        <Column gap={6} style={styles.fields}>
          <Row wraps>
            <DateTimeField mode="date" label="Date" {...bindField('date')} />
            <DateTimeField mode="time" label="Time" {...bindField('time')} />
          </Row>
          <FieldError message={form.formState.errors.time?.message} />
        </Column>
      )}
    </>
  );
}
