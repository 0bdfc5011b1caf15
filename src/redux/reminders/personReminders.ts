import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '@/app/store';
import {
  buildHistory,
  findPersonDelivery,
  isRecipient,
} from '@/domain/reminders/history';
import { isManagedReminder } from '@/domain/reminders/sources';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import type { Contact, Reminder } from '@/services/api/types';
import { selectReminderHistories, type ReminderHistory } from './reminderLists';
import { reminderSelectors } from './reminders';

const MAX_UNFILTERED_CONTACT_COUNT = 5;

const getContactArgument = (_state: RootState, contact: Contact | undefined) =>
  contact;

/** Returns whether `contact`, or the owner if it is undefined, gets or got the reminder. */
export function involvesPerson(
  [reminder, occurrences = []]: ReminderHistory,
  contact: Contact | undefined,
): boolean {
  return (
    isRecipient(reminder, contact) ||
    occurrences.some(occurrence => findPersonDelivery(occurrence, contact))
  );
}

function filterByPerson(
  histories: ReminderHistory[],
  contact: Contact | undefined,
): ReminderHistory[] {
  return histories.filter(
    history =>
      !isManagedReminder(history[0]) && involvesPerson(history, contact),
  );
}

/** Takes `(state, contact)`, with undefined for the owner, and returns the reminders that they get or got. */
export const selectPersonReminders = createSelector(
  [selectReminderHistories, getContactArgument],
  (histories, contact) =>
    histories.deriveItems(filterByPerson, contact).toArray(),
);

/** Takes `(state, contact, today)`. */
export const selectPersonHistory = createSelector(
  [
    selectPersonReminders,
    getContactArgument,
    (_state: RootState, _contact: Contact | undefined, today: string) => today,
  ],
  buildHistory,
);

function listRecipientIds(reminders: Reminder[]): string[] {
  return reminders
    .filter(reminder => !isManagedReminder(reminder))
    .flatMap(reminder => reminder.recipient_ids);
}

/** Returns the contacts to filter reminders by: all of a short list, or else those who get a reminder. */
export const selectFilterContacts = createSingleEntrySelector(
  [reminderSelectors.selectCollection, selectSortedContacts],
  (reminders, contacts) => {
    if (contacts.length <= MAX_UNFILTERED_CONTACT_COUNT) {
      return contacts;
    }
    const ids = new Set(reminders.deriveItems(listRecipientIds).toArray());
    return contacts.filter(contact => ids.has(contact.id));
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
