import type { AddressBook, AddressBookEntry } from '@/platform/addressBook';

/** Set this key of `localStorage` to `limited` or `denied`; the default is `full`. */
export const ADDRESS_BOOK_ACCESS_KEY = 'addressBookAccess';
const LIMITED_ENTRY_COUNT = 2;

const ENTRIES: AddressBookEntry[] = [
  {
    name: 'Amara Okafor',
    phones: ['+44 7400 200101'],
    emails: ['amara@example.com'],
  },
  { name: 'Ben Whitlock', phones: ['+44 7400 200102'], emails: [] },
  { name: 'Chloé Martin', phones: [], emails: ['chloe@example.com'] },
  { name: 'David Lind', phones: ['+44 7400 123456'], emails: [] },
  { name: 'Gran', phones: ['+44 20 7946 0103', '+44 7400 200104'], emails: [] },
  { name: 'Hassan Rahimi', phones: ['+44 7400 200105'], emails: [] },
  { name: 'Ingrid Solberg', phones: ['+44 7400 200106'], emails: [] },
  { name: 'Luca Bianchi', phones: ['+44 7400 200107'], emails: [] },
  { name: 'Mei Tanaka', phones: ['+44 7400 200108'], emails: [] },
  { name: 'Nina Alvarez', phones: ['+1 202 555 0109'], emails: [] },
  { name: 'Voicemail', phones: ['121'], emails: [] },
];

export const addressBook: AddressBook = {
  async readEntries() {
    switch (localStorage.getItem(ADDRESS_BOOK_ACCESS_KEY)) {
      case 'denied':
        return { access: 'denied', entries: [] };
      case 'limited':
        return {
          access: 'limited',
          entries: ENTRIES.slice(0, LIMITED_ENTRY_COUNT),
        };
      default:
        return { access: 'full', entries: ENTRIES };
    }
  },
  async openPermissionSettings() {
    localStorage.removeItem(ADDRESS_BOOK_ACCESS_KEY);
  },
};
