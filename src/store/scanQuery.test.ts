import { buildItem, buildScan } from '../../test/builders';
import { failConnection, respondWithJson } from '../../test/fakes/stubServer';
import { startSignedInApp } from '../../test/testApp';
import { createScanQuery, mergeScans } from './scanQuery';

const HOUR_MS = 3_600_000;
const NEWEST_TIME = Date.parse('2027-01-10T00:00:00Z');
const getTimeHoursAgo = (hourCount) => new Date(NEWEST_TIME - hourCount * HOUR_MS).toISOString();

const cachedScans = Array.from({ length: 500 }, (_, index) =>
  buildScan({ id: `scan-${index}`, at: getTimeHoursAgo(index), lat: index === 0 ? 48.85 : null }),
);
const oldScan = buildScan({ id: 'old', at: getTimeHoursAgo(900), lat: 52.5 });

let app;

beforeEach(async () => {
  app = await startSignedInApp({
    items: [buildItem()],
    scans: cachedScans,
    nextCursor: 'after-cache',
  });
  app.server.override('GET /scans$', () => respondWithJson({ scans: [oldScan], nextCursor: null }));
});

async function runQuery(filter) {
  const query = createScanQuery(app.session.api, app.session.store, filter);
  await query.loadMore();
  const { scans, hasMore } = mergeScans(app.state.view, query.getState().page, filter);
  return { ids: scans.map(({ id }) => id), hasMore };
}

const listPagedQueries = () =>
  app.server
    .findRequests('GET /scans$')
    .map(({ query }) => query)
    .filter(({ cursor }) => cursor);

test('a filter covers scans beyond the cache', async () => {
  expect(await runQuery({ hasLocation: true })).toEqual({ ids: ['scan-0', 'old'], hasMore: false });
});

test('the server is asked with the filter, from the end of the cache', async () => {
  await runQuery({ itemId: 'suitcase' });

  expect(listPagedQueries()).toEqual([{ itemId: 'suitcase', cursor: 'after-cache', limit: '500' }]);
});

test('a date range inside the cache needs no request', async () => {
  await runQuery({ createdAfter: getTimeHoursAgo(2) });

  expect(listPagedQueries()).toEqual([]);
});

test('offline, the cached matches are returned and marked as incomplete', async () => {
  app.server.override('.', failConnection);

  expect(await runQuery({ hasLocation: true })).toEqual({ ids: ['scan-0'], hasMore: true });
});

test('the scans of an item that is being deleted are left out', async () => {
  app.device.setConnected(false);
  await app.actions.deleteItem('suitcase');

  expect((await runQuery({})).ids).toEqual([]);
});
