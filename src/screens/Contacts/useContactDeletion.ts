import { useState } from 'react';
import { showToast, type FinishEditing } from '@/components';
import { listContactsWithBackup } from '@/domain/reminders/backups';
import { isTeamReminder } from '@/domain/reminders/sources';
import { findNextDate } from '@/domain/teams/eventDates';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { contactSelectors, deleteContact } from '@/redux/contacts/contacts';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { selectEventsByAttendeeId } from '@/redux/teams/attendance';
import { selectUnpaidFeesByClientId } from '@/redux/teams/attendanceRows';
import type { Contact } from '@/services/api/types';
import { describeDateStart, describeFeeLoss } from '@/text/teams/attendance';
import { formatNames } from '@/text/phrases';

interface DeletionQuestion {
  title: string;
  message: string;
  onConfirm(): void;
}

/** Refuses to delete a contact who is due a message, and asks first if a backup or an unpaid fee would go too. */
export function useContactDeletion(contactId: string) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const contacts = useAppSelector(contactSelectors.selectAll);
  const reminders = useAppSelector(reminderSelectors.selectAll);
  const appointments = useAppSelector(selectEventsByAttendeeId).get(contactId);
  const unpaidFees = useAppSelector(selectUnpaidFeesByClientId).get(contactId);
  const [question, setQuestion] = useState<DeletionQuestion>();

  function describeRefusal(): string | undefined {
    const appointment = findNextDate(appointments ?? [], now);
    if (appointment) {
      return `First cancel “${appointment.event.title}” (${describeDateStart(appointment, now)}).`;
    }
    const upcomingReminder = reminders.find(
      reminder =>
        reminder.next_due_at &&
        !isTeamReminder(reminder) &&
        reminder.recipient_ids.includes(contactId),
    );
    return (
      upcomingReminder &&
      `First take them off the reminder “${upcomingReminder.title}”.`
    );
  }

  function listWarnings(contact: Contact): string[] {
    const names = listContactsWithBackup(contactId, contacts, reminders).map(
      ({ name }) => name,
    );
    const warnings = [];
    if (names.length > 0) {
      warnings.push(
        `${contact.name} is a backup for ${formatNames(names)}, and will no longer be asked to check when a reminder goes unanswered.`,
      );
    }
    if (unpaidFees) {
      warnings.push(describeFeeLoss(unpaidFees.map(({ fee }) => fee)));
    }
    return warnings;
  }

  /** Returns whether the contact was deleted without a question. */
  function requestDeletion(
    contact: Contact,
    finishEditing: FinishEditing,
  ): boolean {
    const refusal = describeRefusal();
    if (refusal) {
      showToast(refusal);
      return false;
    }
    const applyDeletion = () =>
      showToast('Contact deleted', dispatch(deleteContact(contact)));
    const warnings = listWarnings(contact);
    if (warnings.length > 0) {
      setQuestion({
        title: `Delete ${contact.name}?`,
        message: warnings.join(' '),
        onConfirm: () => finishEditing(applyDeletion),
      });
      return false;
    }
    applyDeletion();
    return true;
  }

  return {
    question,
    requestDeletion,
    closeQuestion: () => setQuestion(undefined),
  };
}
