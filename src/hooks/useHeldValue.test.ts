import { act, renderHook } from '@testing-library/react-native';
import { useHeldValue } from './useHeldValue';

jest.useFakeTimers();

function renderHeldValue() {
  const hook = renderHook(
    ({ value, resetKey }: { value: string; resetKey: string }) =>
      useHeldValue(value, resetKey),
    {
      initialProps: { value: 'old', resetKey: 'today' },
    },
  );
  act(hook.result.current[1]);
  hook.rerender({ value: 'new', resetKey: 'today' });
  return hook;
}

test('a held value ignores a change', () => {
  expect(renderHeldValue().result.current[0]).toBe('old');
});

test('a hold ends by itself', () => {
  const { result } = renderHeldValue();

  act(() => jest.runOnlyPendingTimers());

  expect(result.current[0]).toBe('new');
});

test('a new reset key ends a hold', () => {
  const { result, rerender } = renderHeldValue();

  rerender({ value: 'new', resetKey: 'all' });

  expect(result.current[0]).toBe('new');
});
