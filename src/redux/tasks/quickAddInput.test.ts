import { createId } from '@/domain/ids';
import { createTestStore } from '@/testing/store';
import { taskStarted, textChanged, textsIgnored } from './quickAddInput';
import { createTask } from './tasks';

jest.useFakeTimers();

const TEXT = 'Shop on Black Friday';
const TASK_ID = createId();

function createStore() {
  const store = createTestStore();
  store.dispatch(textChanged(TEXT));
  store.dispatch(taskStarted(TASK_ID));
  return store;
}

test('saving its task clears the text', () => {
  const store = createStore();

  store.dispatch(createTask({ id: TASK_ID, title: TEXT }));

  expect(store.getState().quickAddInput.text).toBe('');
});

test('saving another task keeps the text', () => {
  const store = createStore();

  store.dispatch(createTask({ id: createId(), title: 'Bins' }));

  expect(store.getState().quickAddInput.text).toBe(TEXT);
});

test('a phrase is no longer ignored once it has been deleted', () => {
  const store = createStore();
  store.dispatch(textsIgnored(['Friday']));

  store.dispatch(textChanged('Shop on '));

  expect(store.getState().quickAddInput.ignoredTexts).toEqual([]);
});
