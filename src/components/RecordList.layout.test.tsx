// Covers patches/@shopify+flash-list.
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecordList } from './RecordList';

jest.mock('./Screen', () => ({ useSyncedScrollProps: () => ({}) }));
jest.mock('./sync/SyncBanner', () => ({ SyncBanner: () => null }));
jest.useFakeTimers();

const MILK = { title: 'Milk' };
const EGGS = { title: 'Eggs' };
const LIST_PROPS = {
  getKey: (item: typeof MILK) => item.title,
  renderItem: (item: typeof MILK) => <Text>{item.title}</Text>,
  emptyState: null,
};

test('a layout event that arrives after its row was removed is ignored', () => {
  render(<RecordList {...LIST_PROPS} items={[MILK, EGGS]} />);
  const { onLayout } = screen.root.find(
    ({ props }) => props.index === 1 && props.onLayout,
  ).props;

  screen.rerender(<RecordList {...LIST_PROPS} items={[MILK]} />);

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 56 } } }),
  ).not.toThrow();
});
