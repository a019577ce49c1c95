import { render, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';

import { QueryView, type QueryViewProps } from './QueryView';
import { Text } from './Text';

function renderQuery(overrides: Partial<QueryViewProps<string>['query']>) {
  const query = {
    data: undefined,
    error: null,
    fetchStatus: 'idle' as const,
    refetch: jest.fn(),
    ...overrides,
  };
  render(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);
  return query;
}

test('a first fetch shows a spinner', () => {
  renderQuery({ fetchStatus: 'fetching' });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a paused first fetch says that it needs a connection', () => {
  renderQuery({ fetchStatus: 'paused' });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a failed first fetch can be retried', async () => {
  const query = renderQuery({ error: new Error('status 500') });

  await pressButton('Retry');

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('cached data stays on screen after a failed refetch', () => {
  renderQuery({ data: 'Lake House', error: new Error('status 500') });

  expect(screen.getByText('Lake House')).toBeOnTheScreen();
});

test('a 404 offers no retry', () => {
  renderQuery({ error: { isAxiosError: true, response: { status: 404 } } });

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
