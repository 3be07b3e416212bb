import { buildItem, buildScan } from '../../../test/builders';
import { neverRespond, respondWithError } from '../../../test/fakes/stubServer';
import { advanceClock, installFakeClock, startSignedInApp } from '../../../test/testApp';

installFakeClock();

let app;
let stopRejecting;

beforeEach(async () => {
  app = await startSignedInApp({ items: [buildItem()], scans: [buildScan()] });
});

describe('a tag link submitted online', () => {
  test('resolves with saved when the server accepts it', async () => {
    expect(await app.actions.linkTag('suitcase', 'AAA-7K2Q')).toBe('saved');
  });

  test('throws the rejection and leaves nothing queued', async () => {
    app.server.override('/tag$', () => respondWithError(409, 'tag_claimed'));

    await expect(app.actions.linkTag('suitcase', 'AAA-7K2Q')).rejects.toMatchObject({
      code: 'tag_claimed',
    });
    expect(app.state.queue).toEqual([]);
  });

  test('resolves with queued when the server is slow', async () => {
    app.server.override('/tag$', neverRespond);

    const outcome = app.actions.linkTag('suitcase', 'AAA-7K2Q');
    await advanceClock();
    await advanceClock(8000);

    expect(await outcome).toBe('queued');
  });
});

describe('a queued tag link that the server rejects', () => {
  beforeEach(async () => {
    stopRejecting = app.server.override('/tag$', () => respondWithError(409, 'tag_claimed'));
    app.device.setConnected(false);
    await app.actions.linkTag('suitcase', 'AAA-7K2Q');
    app.device.setConnected(true);
    await advanceClock();
  });

  test('keeps its reason after a relaunch', async () => {
    await app.relaunch();

    expect(app.state.queue).toMatchObject([{ rejection: { code: 'tag_claimed' } }]);
  });

  test('is not shown as linked', () => {
    expect(app.state.view.items[0].idTagCode).toBeNull();
  });

  test('is not sent again by a refresh', async () => {
    await app.actions.refresh();

    expect(app.server.findRequests('/tag$')).toHaveLength(1);
  });

  test('is sent again on retry', async () => {
    await app.actions.retryOperation(app.state.queue[0].id);
    await advanceClock();

    expect(app.server.findRequests('/tag$')).toHaveLength(2);
  });

  test('is corrected by linking another tag', async () => {
    stopRejecting();

    await app.actions.linkTag('suitcase', 'AAA-9XMD');

    expect(app.state.queue).toEqual([]);
  });

  test('stays after an unrelated edit', async () => {
    await app.actions.updateItem('suitcase', { name: 'Trunk' });
    await advanceClock();

    expect(app.state.queue).toMatchObject([{ operation: { type: 'linkTag' } }]);
  });
});

describe('an item whose creation the server rejects', () => {
  let itemId;

  beforeEach(async () => {
    stopRejecting = app.server.override('POST /items', () =>
      respondWithError(422, 'item_limit_reached'),
    );
    itemId = await app.actions.createItem({ name: 'Camera', type: 'camera' });
    await app.actions.setItemStatus(itemId, 'lost');
    await advanceClock();
  });

  test('stays visible with its later changes', () => {
    expect(app.state.view.items[1]).toMatchObject({ name: 'Camera', status: 'lost' });
  });

  test('blocks the writes that depend on it', () => {
    expect(app.server.listWriteRoutes()).toEqual(['POST /items']);
  });

  test('is discarded together with the writes that depend on it', async () => {
    await app.actions.discardOperation(app.state.queue[0].id);

    expect(app.state.queue).toEqual([]);
  });

  test('is created with the correction when it is edited', async () => {
    stopRejecting();

    await app.actions.updateItem(itemId, { name: 'Film camera' });
    await advanceClock();

    expect(app.server.findRequests('POST /items')[1].body.name).toBe('Film camera');
  });

  test('leaves nothing queued when it is deleted', async () => {
    await app.actions.deleteItem(itemId);
    await advanceClock();

    expect(app.state.queue).toEqual([]);
  });
});

test('a rejected reply is kept when another reply is sent', async () => {
  stopRejecting = app.server.override('POST /scans', () =>
    respondWithError(409, 'conversation_closed'),
  );
  await app.actions.sendMessage('scan', { text: 'First' });
  await advanceClock();
  stopRejecting();

  await app.actions.sendMessage('scan', { text: 'Second' });
  await advanceClock();

  expect(app.state.queue).toMatchObject([
    { operation: { payload: { message: { text: 'First' } } } },
  ]);
});

test("a queued reply is sent before its item's deletion", async () => {
  app.server.override('POST .*/messages$', neverRespond);
  await app.actions.sendMessage('scan', { text: 'Keep it' });

  await app.actions.deleteItem('suitcase');
  await advanceClock();

  expect(app.state.queue.map(({ operation }) => operation.type)).toEqual([
    'sendMessage',
    'deleteItem',
  ]);
});

test('deleting an item removes its rejected replies', async () => {
  app.server.override('POST .*/messages$', () => respondWithError(409, 'conversation_closed'));
  await app.actions.sendMessage('scan', { text: 'Keep it' });
  await advanceClock();

  await app.actions.deleteItem('suitcase');
  await advanceClock();

  expect(app.state.queue).toEqual([]);
});
