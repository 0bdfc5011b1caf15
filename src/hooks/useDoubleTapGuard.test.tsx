import { renderHook } from '@testing-library/react-native';
import type { GestureResponderEvent } from 'react-native';
import { createTask } from '@/redux/tasks/tasks';
import { buildTask } from '@/testing/planRecords';
import { createTestStore } from '@/testing/store';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useServices } from './useServices';

jest.mock('./useServices');

let now = 0;

function renderControl({ queuesWrite = true } = {}) {
  now += 10_000;
  const store = createTestStore();
  jest.mocked(useServices).mockReturnValue({ store } as never);
  const onPress = jest.fn(
    () => queuesWrite && store.dispatch(createTask(buildTask())),
  );
  const { result } = renderHook(() => useDoubleTapGuard('button', onPress));
  function tapControl({ delayMs = 0, pageY = 100 } = {}) {
    now += delayMs;
    result.current({
      timeStamp: now,
      nativeEvent: { pageX: 50, pageY },
    } as GestureResponderEvent);
  }
  tapControl();
  return { onPress, tapControl };
}

test('a double tap writes once', () => {
  const { onPress, tapControl } = renderControl();

  tapControl({ delayMs: 200, pageY: 105 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a quick tap on the next row counts', () => {
  const { onPress, tapControl } = renderControl();

  tapControl({ delayMs: 200, pageY: 152 });

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a later tap at the same position counts', () => {
  const { onPress, tapControl } = renderControl();

  tapControl({ delayMs: 600 });

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a control that writes nothing, such as a stepper, repeats', () => {
  const { onPress, tapControl } = renderControl({ queuesWrite: false });

  tapControl({ delayMs: 100 });

  expect(onPress).toHaveBeenCalledTimes(2);
});
