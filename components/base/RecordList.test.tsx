import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecordList } from './RecordList';

const listOf = (items) => <RecordList items={items} keyOf={String} rowFor={(item) => <Text>{item}</Text>} />;

// It holds the patch to FlashList in place.
test('a row’s size may arrive after a search has taken the row away', async () => {
  await render(listOf(['first', 'second']));
  let cell = screen.getByText('second');
  while (cell.props.index === undefined) cell = cell.parent;
  const { onLayout } = cell.props;
  await screen.rerender(listOf(['first']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 300, height: 60 } } })).not.toThrow();
});
