import { StyleSheet } from 'react-native';
import { Button, Card, showToast, Text } from '@/components';
import { BackupListEditor } from '@/components/reminders/BackupListEditor';
import { hasSameJson } from '@/domain/collections';
import { planBackups, type Backup } from '@/domain/reminders/backups';
import type { EscalationFields } from '@/domain/reminders/stepPlan';
import {
  useStepPreview,
  type StepPreviewInput,
} from '@/hooks/reminders/useStepPreview';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updateContact } from '@/redux/contacts/contacts';
import { selectStepContext } from '@/redux/reminders/stepContext';
import type { Contact, Reminder } from '@/services/api/types';

interface BackupsCardProps {
  reminder: EscalationFields & Pick<Reminder, 'backups' | 'time_zone'>;
  contacts: Contact[];
  period: StepPreviewInput['periods'][number];
  onChange(backups: Backup[]): void;
}

export function BackupsCard({
  reminder,
  contacts,
  period,
  onChange,
}: BackupsCardProps) {
  const dispatch = useAppDispatch();
  const context = useAppSelector(selectStepContext);
  const { backups } = reminder;
  const [recipientPlans = []] = useStepPreview(reminder, {
    contacts,
    includesOwner: false,
    periods: [period],
  });
  const plans = planBackups(
    reminder,
    backups,
    recipientPlans.map(({ steps }) => steps),
    { startAt: period.startAt, expiresAt: period.expiresAt ?? Infinity },
    context,
  );
  const contact = contacts.length === 1 ? contacts[0] : undefined;
  const differsFromDefault = !hasSameJson(backups, contact?.default_backups);

  function saveDefault({ id, name }: Contact): void {
    dispatch(updateContact(id, { default_backups: backups }));
    showToast(`Saved for new reminders to ${name}`);
  }

  return (
    <Card style={styles.card}>
      <Text variant="label" color="muted">
        If {contact?.name ?? 'someone'} doesn’t answer
      </Text>
      <BackupListEditor
        value={backups}
        onChange={onChange}
        recipientIds={contacts.map(({ id }) => id)}
        plans={plans}
        timeZone={reminder.time_zone}
      />
      {contact && backups.length > 0 && differsFromDefault && (
        <Button
          variant="text"
          label={`Use for new reminders to ${contact.name}`}
          onPress={() => saveDefault(contact)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 8 },
});
