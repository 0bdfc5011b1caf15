import { deriveId } from './ids';

test.each([
  ['successor', '5974e883-b39a-53c3-87e9-9b84e5e2c4cb'],
  ['2027-01-09/0', 'cb30ba54-a86c-5dc3-8a0f-0c7127d17a94'],
  ['Łódź 💊', 'ac698b8f-6f5e-504b-8457-646ffd13e3b9'],
])("deriveId of name=%s equals Python's uuid5", (name, expectedId) => {
  expect(deriveId('f3b1c2d4-9a7e-4c80-b1ff-0123456789ab', name)).toBe(
    expectedId,
  );
});
