import { describeAttempt } from './deliveries';

test.each([
  ['queued', 'No receipt from your phone'],
  ['delivered', 'Shown'],
] as const)('a %s push is logged as "%s"', (result, expectedText) => {
  expect(
    describeAttempt({
      channel: 'push',
      result,
      skip_reason: null,
      failure_reason: null,
    }),
  ).toBe(expectedText);
});
