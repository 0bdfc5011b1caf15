import { createSelector } from '@reduxjs/toolkit';
import { sortByName } from '@/text/search';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';

export const contactSelectors = createEntitySelectors('contacts');

export const selectSortedContacts = createSelector(
  [contactSelectors.selectAll],
  contacts => sortByName(contacts),
);

export const selectContactsById = createSelector(
  [contactSelectors.selectAll],
  contacts => new Map(contacts.map(contact => [contact.id, contact])),
);

export const {
  createRecord: createContact,
  updateRecord: updateContact,
  deleteRecord: deleteContact,
} = createEntityWrites({
  selectors: contactSelectors,
  path: '/contacts',
  buildRecord: body => ({
    phone: null,
    email: null,
    is_client: false,
    default_backups: [],
    ...body,
    is_phone_opted_out: false,
    is_email_opted_out: false,
  }),
  getLabel: contact => contact.name,
});
