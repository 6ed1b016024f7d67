import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary, PagedList, QueryState } from '../../src/components';
import { renderComponent } from './renderComponent';

const buildFailedQuery = (code, overrides) => ({
  isError: true,
  error: { code },
  refetch: jest.fn(),
  ...overrides,
});
const buildPages = (...pages) => ({
  pages: pages.map(ids => ({ items: ids.map(id => ({ id })) })),
});

describe('QueryState', () => {
  const renderQuery = (query, options) =>
    renderComponent(
      <QueryState query={query}>{data => <Text>{data}</Text>}</QueryState>,
      options,
    );

  test("shows a skeleton instead of the previous argument's data", async () => {
    await renderQuery({ data: 'Previous order' });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['rateLimited', /Too many tries/],
    ['undocumentedCode', /Something went wrong/],
  ])('explains the error %s', async (code, expected) => {
    await renderQuery(buildFailedQuery(code));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('refetches on Retry', async () => {
    const query = buildFailedQuery('timeout');
    await renderQuery(query);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(query.refetch).toHaveBeenCalled();
  });

  test('keeps cached data while offline', async () => {
    await renderQuery(
      buildFailedQuery('networkError', { currentData: 'Cached order' }),
      { isOnline: false },
    );

    expect(screen.getByText('Cached order')).toBeOnTheScreen();
  });

  test('hides cached data after a 404', async () => {
    await renderQuery({
      isError: true,
      error: { status: 404, code: 'notFound' },
      currentData: 'Cached order',
    });

    expect(screen.queryByText('Cached order')).toBeNull();
  });
});

describe('PagedList', () => {
  const renderList = async query => {
    await renderComponent(
      <PagedList
        testID="list"
        query={query}
        empty={<Text>No offers</Text>}
        renderItem={({ item }) => <Text>{item.id}</Text>}
      />,
    );
    return screen.getByTestId('list');
  };

  test('shows the empty state for an empty first page', async () => {
    await renderList({ currentData: buildPages([]) });

    expect(screen.getByText('No offers')).toBeOnTheScreen();
  });

  test('shows an item that is in two pages once', async () => {
    await renderList({ currentData: buildPages(['bagel'], ['bagel']) });

    expect(screen.getAllByText('bagel')).toHaveLength(1);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'with isFetching %s, the end of the list requests %i pages',
    async (isFetching, expectedCount) => {
      const fetchNextPage = jest.fn();
      const list = await renderList({
        currentData: buildPages(['bagel']),
        hasNextPage: true,
        isFetching,
        fetchNextPage,
      });

      fireEvent(list, 'endReached');

      expect(fetchNextPage).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('retries a failed next page', async () => {
    const fetchNextPage = jest.fn();
    await renderList(
      buildFailedQuery('timeout', {
        currentData: buildPages(['bagel']),
        isFetchNextPageError: true,
        fetchNextPage,
      }),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(fetchNextPage).toHaveBeenCalled();
  });

  test('refetches on pull-to-refresh', async () => {
    const refetch = jest.fn();
    const list = await renderList({
      currentData: buildPages(['bagel']),
      refetch,
    });

    await act(async () => list.props.refreshControl.props.onRefresh());

    expect(refetch).toHaveBeenCalled();
  });
});

test('ErrorBoundary renders its children again on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  Child.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
