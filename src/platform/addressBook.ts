/** A person in the phone's contacts. The addresses are as the user typed them. */
export interface AddressBookEntry {
  name: string;
  phones: string[];
  emails: string[];
}

export interface AddressBookContents {
  /** With `limited`, iOS reveals only the entries that the user has chosen. */
  access: 'full' | 'limited' | 'denied';
  entries: AddressBookEntry[];
}

export interface AddressBook {
  /** Asks for the permission first, unless the user has already answered. */
  readEntries(): Promise<AddressBookContents>;
  openPermissionSettings(): Promise<void>;
}
