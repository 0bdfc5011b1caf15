import { biometrics } from './biometrics';

const mockPrompt = jest.fn();
jest.mock(
  'react-native-biometrics',
  () =>
    class {
      simplePrompt = () => mockPrompt();
    },
);

test.each([
  [-1, 'failed'],
  [-8, 'failed'],
  [-4, 'cancelled'],
  [-9, 'cancelled'],
  [-1004, 'cancelled'],
])('the iOS error code %i counts as %s', async (code, expected) => {
  mockPrompt.mockRejectedValue(
    new Error(`Error Domain=com.apple.LocalAuthentication Code=${code} "..."`),
  );

  expect(await biometrics.authenticateUser('Unlock')).toBe(expected);
});
