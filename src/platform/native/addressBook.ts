import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';
import type { AddressBook } from '../addressBook';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

export const addressBook: AddressBook = {
  async readEntries() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) {
      return { access: 'denied', entries: [] };
    }
    const contacts = await Contact.getAllDetails(FIELDS);
    return {
      access: accessPrivileges === 'limited' ? 'limited' : 'full',
      entries: contacts.map(({ fullName, phones, emails }) => ({
        name: fullName ?? '',
        phones: phones?.flatMap(({ number }) => number ?? []) ?? [],
        emails: emails?.flatMap(({ address }) => address ?? []) ?? [],
      })),
    };
  },
  openPermissionSettings: () => Linking.openSettings(),
};
