import { buildItem } from '../../../test/builders';
import { failConnection, neverRespond, respondWithError } from '../../../test/fakes/stubServer';
import { advanceClock, installFakeClock, startSignedInApp } from '../../../test/testApp';
import { isOffline } from '../userStore';

const PICKED_PHOTO = 'data:image/jpeg;base64,AAAA';

installFakeClock();

let app;

beforeEach(async () => {
  app = await startSignedInApp({ items: [buildItem(), buildItem({ id: 'bike', name: 'Bike' })] });
});

describe('without a connection', () => {
  beforeEach(async () => {
    app.device.setConnected(false);
    await app.actions.updateItem('suitcase', { name: 'Trunk', colour: 'blue' });
  });

  test('an edit is visible at once', () => {
    expect(app.state.view.items[0].name).toBe('Trunk');
  });

  test('an edit survives a relaunch', async () => {
    await app.relaunch();

    expect(app.state.view.items[0].name).toBe('Trunk');
  });

  test('only the changed fields are sent when the connection returns', async () => {
    app.device.setConnected(true);
    await advanceClock();

    expect(app.server.findRequests('PATCH').map(({ body }) => body)).toEqual([{ name: 'Trunk' }]);
  });

  test('editing one item leaves the other item objects identical', async () => {
    const [, bike] = app.state.view.items;

    await app.actions.updateItem('suitcase', { brand: 'Delsey' });

    expect(app.state.view.items[1]).toBe(bike);
  });

  test('linking a tag reports that it is queued', async () => {
    expect(await app.actions.linkTag('suitcase', 'AAA-7K2Q')).toBe('queued');
  });
});

describe('retries', () => {
  test('a loss report that gets no response times out and stays pending', async () => {
    app.server.override('.', neverRespond);

    await app.actions.setItemStatus('suitcase', 'lost');
    await advanceClock(15_000);

    expect(app.state.queue).toMatchObject([{ rejection: null }]);
    expect(isOffline(app.state)).toBe(true);
  });

  test('a loss report that timed out is sent again', async () => {
    const restore = app.server.override('.', neverRespond);
    await app.actions.setItemStatus('suitcase', 'lost');
    await advanceClock(15_000);

    restore();
    await advanceClock(1000);

    expect(app.server.findRequests('PUT /items/suitcase/status')).toHaveLength(2);
    expect(app.state.queue).toEqual([]);
  });

  test('the delay between attempts grows while the server fails', async () => {
    app.server.override('PATCH', () => respondWithError(503, 'service_unavailable'));

    await app.actions.updateItem('suitcase', { name: 'Trunk' });
    for (let second = 0; second < 30; second += 1) await advanceClock(1000);

    expect(app.server.findRequests('PATCH').length).toBeGreaterThanOrEqual(4);
    expect(app.server.findRequests('PATCH').length).toBeLessThanOrEqual(6);
  });

  test('no attempt is made before Retry-After has passed', async () => {
    app.server.override('PATCH', () =>
      respondWithError(429, 'rate_limited', { 'Retry-After': '120' }),
    );

    await app.actions.updateItem('suitcase', { name: 'Trunk' });
    await advanceClock();
    await advanceClock(119_000);

    expect(app.server.findRequests('PATCH')).toHaveLength(1);
  });

  test('a write that was in flight when the app was killed is replayed with the same id', async () => {
    const restore = app.server.override('POST /items', neverRespond);
    const itemId = await app.actions.createItem({ name: 'Camera', type: 'camera' });
    await advanceClock();

    restore();
    await app.relaunch();
    await advanceClock();

    expect(app.server.findRequests('POST /items').map(({ body }) => body.id)).toEqual([
      itemId,
      itemId,
    ]);
  });

  test('an item is listed once when the server has it but its response was lost', async () => {
    app.server.override('POST /items', ({ body }) => {
      app.server.data.items = [buildItem(body)];
      return failConnection();
    });

    await app.actions.createItem({ name: 'Camera', type: 'camera' });
    await advanceClock();

    expect(app.state.view.items.map(({ name }) => name)).toEqual(['Camera']);
  });

  test('a 404 on a deletion counts as success', async () => {
    app.server.override('DELETE', () => respondWithError(404, 'not_found'));

    await app.actions.deleteItem('suitcase');
    await advanceClock();

    expect(app.state.queue).toEqual([]);
  });
});

describe('ordering', () => {
  test.each([
    ['a photo', '/photo$', () => app.actions.setPhoto('suitcase', PICKED_PHOTO)],
    ['a tag link', '/tag$', () => void app.actions.linkTag('suitcase', 'AAA-7K2Q')],
    ['another item', '/bike/status$', () => app.actions.setItemStatus('bike', 'lost')],
  ])('a loss report does not wait for %s', async (_, blockedRoute, write) => {
    app.server.override(blockedRoute, neverRespond);
    await write();

    await app.actions.setItemStatus('suitcase', 'lost');
    await advanceClock();

    expect(app.server.listWriteRoutes()).toEqual([
      expect.stringMatching(blockedRoute),
      'PUT /items/suitcase/status',
    ]);
  });

  test('a write to a new item waits for its creation', async () => {
    app.server.override('POST /items', neverRespond);

    const itemId = await app.actions.createItem({ name: 'Camera', type: 'camera' });
    await app.actions.setItemStatus(itemId, 'lost');
    await advanceClock();

    expect(app.server.listWriteRoutes()).toEqual(['POST /items']);
  });

  test('two edits of one field are sent in order', async () => {
    const restore = app.server.override('PATCH', failConnection);
    await app.actions.updateItem('suitcase', { name: 'First' });
    await app.actions.updateItem('suitcase', { name: 'Second' });
    await advanceClock();

    restore();
    await advanceClock(1000);

    expect(app.server.findRequests('PATCH').map(({ body }) => body.name)).toEqual([
      'First',
      'First',
      'Second',
    ]);
  });

  test('photos are uploaded one at a time', async () => {
    app.server.override('/photo$', neverRespond);

    await app.actions.setPhoto('suitcase', PICKED_PHOTO);
    await app.actions.setPhoto('bike', PICKED_PHOTO);
    await advanceClock();

    expect(app.server.listWriteRoutes()).toEqual(['PUT /items/suitcase/photo']);
  });
});

describe('when the storage is full', () => {
  beforeEach(() => {
    app.device.storage.isFull = true;
  });

  test('a write fails with storage_failed', async () => {
    await expect(app.actions.setItemStatus('suitcase', 'lost')).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });

  test('a write that was not stored is not shown', async () => {
    await app.actions.setItemStatus('suitcase', 'lost').catch(() => {});

    expect(app.state.view.items[0].status).toBe('normal');
  });

  test('a cache that cannot be written is reported', async () => {
    app.server.data.items = [];

    await app.actions.refresh();

    expect(app.state.hasStorageFailure).toBe(true);
  });
});
