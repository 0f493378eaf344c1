import type { Page } from '@quadside/rules/common/pagination';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PagedList } from '../../../src/components/common/PagedList';
import { Screen } from '../../../src/components/common/Screen';
import { useDateFormatters } from '../../../src/hooks/useDateFormatters';
import { baseApi } from '../../../src/store/api/baseApi';
import { getItemId, pagedQueryOptions, type Cursor } from '../../../src/store/api/pagination';
import { createFakeServices } from '../../fakes/fakeServices';
import {
  createErrorResponse,
  createPageResponse,
  type RecordedRequest,
  type Responder,
} from '../../fakes/scriptedServer';
import { pressControl } from '../support/interactions';
import { pullToRefresh } from '../support/interactions';
import { advanceTime, renderComponent } from '../support/renderApp';
import { STUDENT } from '../support/users';

const { useListNotesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotes: build.infiniteQuery<Page<{ id: string }>, void, Cursor>({
      infiniteQueryOptions: pagedQueryOptions,
      query: ({ pageParam }) => ({ url: '/notes', params: { cursor: pageParam } }),
    }),
  }),
});

function NotesScreen() {
  const { formatRelativeTime } = useDateFormatters();
  return (
    <Screen title="Notes" subtitle={formatRelativeTime('2001-01-03T18:00:00Z')}>
      <PagedList
        testID="notes"
        query={useListNotesInfiniteQuery()}
        keyExtractor={getItemId}
        renderItem={({ item }) => <Text>{`Note ${item.id}`}</Text>}
        empty={<Text>No notes</Text>}
      />
    </Screen>
  );
}

function respondWithTwoPages({ params }: RecordedRequest) {
  return params.cursor
    ? createPageResponse([{ id: '2' }, { id: '3' }])
    : createPageResponse([{ id: '1' }, { id: '2' }], 'page-2');
}

async function renderNotes(responder: Responder = respondWithTwoPages) {
  const services = createFakeServices();
  services.server.setResponse('GET /notes', responder);
  return renderComponent(<NotesScreen />, { services, user: STUDENT });
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('notes'), 'endReached');
  await advanceTime();
}

function getRowTexts() {
  return screen.queryAllByText(/^Note \d/).map((row) => row.props.children);
}

test('skeleton rows show until the first page arrives', async () => {
  await renderNotes(() => new Promise(() => {}));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('an empty list shows its empty state', async () => {
  await renderNotes(createPageResponse([]));

  expect(screen.getByText('No notes')).toBeOnTheScreen();
});

test('a failed first page can be retried', async () => {
  const { server } = await renderNotes('timeout');
  server.setResponse('GET /notes', respondWithTwoPages);

  await pressControl('Retry');

  expect(getRowTexts()).toEqual(['Note 1', 'Note 2']);
});

test('the next page is appended without repeating a row', async () => {
  await renderNotes();

  await scrollToEnd();

  expect(getRowTexts()).toEqual(['Note 1', 'Note 2', 'Note 3']);
});

test('a failed next page can be retried', async () => {
  const { server } = await renderNotes();
  server.setResponse('GET /notes', 'timeout');
  await scrollToEnd();
  server.setResponse('GET /notes', respondWithTwoPages);

  await pressControl('Retry');

  expect(getRowTexts()).toEqual(['Note 1', 'Note 2', 'Note 3']);
});

test('a refresh requests only the first page', async () => {
  const { server } = await renderNotes();
  await scrollToEnd();

  await pullToRefresh();

  const cursors = server.getRequests('GET /notes').map(({ params }) => params.cursor);
  expect(cursors).toEqual([null, 'page-2', null]);
});

test('cached rows disappear when access is refused', async () => {
  const { server } = await renderNotes();
  server.setResponse('GET /notes', createErrorResponse(403, 'forbidden', 'Members only'));

  await pullToRefresh();

  expect(getRowTexts()).toEqual([]);
  expect(screen.getByText('Members only')).toBeOnTheScreen();
});

test('cached rows stay under the Offline banner', async () => {
  const { server } = await renderNotes();
  server.setOffline(true);

  await pullToRefresh();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(getRowTexts()).toEqual(['Note 1', 'Note 2']);
});

test('the list loads by itself when the server is reachable again', async () => {
  const { server } = await renderNotes('offline');
  server.setResponse('GET /notes', respondWithTwoPages);

  await advanceTime(6_000);

  expect(screen.queryByText('Offline')).toBeNull();
  expect(getRowTexts()).toEqual(['Note 1', 'Note 2']);
});

test.each([true, false])(
  'after a network loss, the banner follows the server (unreachable: %s)',
  async (isUnreachable) => {
    const { server, connectivity } = await renderNotes();
    server.setOffline(isUnreachable);

    connectivity.emitChange(false);
    await advanceTime();

    expect(screen.queryByText('Offline') !== null).toBe(isUnreachable);
  },
);

test('one timeout on a healthy server shows no Offline banner', async () => {
  await renderNotes('timeout');

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('relative times follow the server’s clock', async () => {
  await renderNotes({
    ...createPageResponse([]),
    headers: { date: 'Mon, 01 Jan 2001 12:00:00 GMT' },
  });

  expect(screen.getByText('in 2 days')).toBeOnTheScreen();
});
