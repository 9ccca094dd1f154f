import { render, screen } from '@testing-library/react-native';

import { MatchCount } from './SearchResult';

jest.mock('@/contexts/MarksContext', () => ({ useMarks: () => ({ decimal: '.', group: ',' }) }));

test('a first search says that it is at work, while the whole list still shows', async () => {
  await render(<MatchCount found={[1, 2, 3]} query="" pending noun="correction" />);
  expect(screen.getByRole('status')).toHaveTextContent('Searching…');
  await screen.rerender(<MatchCount found={[2]} query="ada" pending={false} noun="correction" />);
  expect(screen.getByRole('status')).toHaveTextContent('1 correction found');
});
