import type { FlashListProps } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import type * as React from 'react';
import { Text } from 'react-native';
import { RecordList } from './RecordList';

interface Item {
  title: string;
}

// Keeps the indexes of its first render, as FlashList does until it has measured those rows.
jest.mock('@shopify/flash-list', () => {
  const { Fragment, useState } = jest.requireActual<typeof React>('react');
  return {
    FlashList({ data, renderItem }: FlashListProps<Item>) {
      const [indexes] = useState([...data!.keys()]);
      return indexes.map(index => (
        <Fragment key={index}>
          {renderItem!({ item: data![index]!, index, target: 'Cell' })}
        </Fragment>
      ));
    },
  };
});
jest.mock('./Screen', () => ({ useSyncedScrollProps: () => ({}) }));

function createList(titles: string[]) {
  return (
    <RecordList<Item>
      items={titles.map(title => ({ title }))}
      getKey={item => item.title}
      renderItem={item => <Text key={item.title}>{item.title}</Text>}
      emptyState={null}
    />
  );
}

test('a list that shrinks before it is measured renders only the remaining items', () => {
  render(createList(['Milk', 'Eggs']));

  screen.rerender(createList(['Milk']));

  expect(screen.getAllByText(/Milk|Eggs/)).toHaveLength(1);
});
