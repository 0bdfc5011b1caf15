import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  ChipButton,
  ChipRow,
  ChoiceRow,
  ListRow,
  ReorderableRow,
} from '..';
import { moveItem } from '@/domain/collections';
import {
  MAX_BACKUP_COUNT,
  suggestBackupChannels,
  type Backup,
  type BackupPlan,
} from '@/domain/reminders/backups';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectContactsById } from '@/redux/contacts/contacts';
import {
  describeBackupChannels,
  describeBackupSteps,
  getBackupTitle,
} from '@/text/reminders/backups';
import { formatTime } from '@/text/dates';
import { ContactPicker } from '../contacts/ContactPicker';
import { BackupSheet } from './BackupSheet';
import { StepRow } from './StepRow';
import { VerificationBanner } from './VerificationBanner';

interface BackupListEditorProps {
  value: Backup[];
  onChange(backups: Backup[]): void;
  recipientIds: string[];
  /** One per backup. Leads each row with its time in place of an avatar. */
  plans?: BackupPlan[];
  timeZone?: string;
}

/** Edits who is alerted when the recipients do not answer, how, and in which order. */
export function BackupListEditor({
  value: backups,
  onChange,
  recipientIds,
  plans,
  timeZone,
}: BackupListEditorProps) {
  const user = useUser();
  const contactsById = useAppSelector(selectContactsById);
  const availableChannels = useAppSelector(
    state => state.cache.availableChannels,
  );
  const picker = useDisclosure();
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedBackup = backups[editedIndex];
  const getPerson = (contactId: string | null) =>
    contactId ? contactsById.get(contactId) : user;

  function toggleBackup(contactId: string | null): void {
    const others = backups.filter(backup => backup.contact_id !== contactId);
    const channels = suggestBackupChannels(
      getPerson(contactId)!,
      contactId === null,
      availableChannels,
    );
    onChange(
      others.length < backups.length
        ? others
        : [...backups, { contact_id: contactId, channels }],
    );
    picker.close();
  }

  function renderBackup(backup: Backup, index: number) {
    const steps = plans?.[index]?.steps;
    const firstStep = steps?.find(step => !step.skipReason);
    const row = {
      title: getBackupTitle(backup.contact_id, contactsById),
      onPress: () => setEditedIndex(index),
    };
    return steps ? (
      <StepRow
        {...row}
        time={firstStep ? formatTime(firstStep.dueAt, timeZone) : null}
        subtitle={describeBackupSteps(steps, timeZone)}
      />
    ) : (
      <ListRow
        {...row}
        leading={<Avatar name={getPerson(backup.contact_id)?.name ?? ''} />}
        subtitle={describeBackupChannels(backup)}
      />
    );
  }

  return (
    <View>
      {backups.map((backup, index) => (
        <ReorderableRow
          key={backup.contact_id ?? user.id}
          onMove={offset => onChange(moveItem(backups, index, index + offset))}
        >
          {renderBackup(backup, index)}
        </ReorderableRow>
      ))}
      <VerificationBanner
        channels={backups.flatMap(backup => backup.channels)}
      />
      {backups.length < MAX_BACKUP_COUNT && (
        <ChipRow>
          <ChipButton icon={Plus} label="Add someone" onPress={picker.open} />
        </ChipRow>
      )}
      <ContactPicker
        sheet={picker}
        title="Who should check?"
        selectedIds={backups.flatMap(backup => backup.contact_id ?? [])}
        excludedIds={recipientIds}
        onToggle={toggleBackup}
      >
        <ChoiceRow
          role="checkbox"
          title="Me"
          leading={<Avatar name={user.name ?? ''} />}
          isChecked={backups.some(backup => backup.contact_id === null)}
          onPress={() => toggleBackup(null)}
        />
      </ContactPicker>
      {editedBackup && (
        <BackupSheet
          title={getBackupTitle(editedBackup.contact_id, contactsById)}
          backup={editedBackup}
          backups={backups}
          onChange={onChange}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </View>
  );
}
