import { addressBook } from './addressBook';

const mockRequestPermissions = jest.fn();
jest.mock('expo-contacts', () => ({
  ContactField: {},
  Contact: {
    getAllDetails: async () => [
      {
        fullName: 'Gran',
        phones: [{ number: '07400 123456' }, {}],
        emails: [],
      },
    ],
  },
  requestPermissionsAsync: () => mockRequestPermissions(),
}));

test('a denied permission gives no entries', async () => {
  mockRequestPermissions.mockResolvedValue({ granted: false });

  expect(await addressBook.readEntries()).toEqual({
    access: 'denied',
    entries: [],
  });
});

test('limited access gives the shared entries', async () => {
  mockRequestPermissions.mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited',
  });

  expect(await addressBook.readEntries()).toEqual({
    access: 'limited',
    entries: [{ name: 'Gran', phones: ['07400 123456'], emails: [] }],
  });
});
