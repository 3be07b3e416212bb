import { buildItem, buildMessage, buildScan } from '../../../test/builders';
import { failConnection, neverRespond, respondWithJson } from '../../../test/fakes/stubServer';
import { advanceClock, installFakeClock, startSignedInApp } from '../../../test/testApp';
import { isOffline } from '../userStore';

installFakeClock();

let app;

beforeEach(async () => {
  app = await startSignedInApp({ items: [buildItem()] });
  await advanceClock();
});

describe('fetching', () => {
  test.each([
    ['a live event', () => app.device.emitLiveEvent({ type: 'changed', collection: 'scans' })],
    ['a reopened socket', () => app.device.emitLiveEvent({ type: 'ready' })],
    ['a notification', () => app.device.pushDevice.emitNotification({ scanId: 'scan' })],
    ['a return to the foreground', () => app.device.emitForeground()],
    ['a reconnection', () => [false, true].forEach(app.device.setConnected)],
  ])('a new scan appears after %s', async (_, trigger) => {
    app.server.data.scans = [buildScan()];

    trigger();
    await advanceClock();

    expect(app.state.view.scans.scans).toEqual([buildScan()]);
  });

  test('a burst of live events causes one fetch', async () => {
    const countBefore = app.server.findRequests('GET /flights').length;

    for (let index = 0; index < 50; index += 1)
      app.device.emitLiveEvent({ type: 'changed', collection: 'flights' });
    await advanceClock();

    expect(app.server.findRequests('GET /flights')).toHaveLength(countBefore + 1);
  });

  test('a refresh without changes keeps the view identical', async () => {
    const { view } = app.state;

    await app.actions.refresh();

    expect(app.state.view).toBe(view);
  });

  test('a response requested before an acknowledged write is discarded', async () => {
    let respond;
    app.server.override('GET /items', () => new Promise((resolve) => (respond = resolve)));
    void app.actions.refresh();
    await app.actions.updateItem('suitcase', { name: 'Trunk' });
    await advanceClock();

    respond(respondWithJson({ items: [buildItem()] }));
    await advanceClock();

    expect(app.state.view.items[0].name).toBe('Trunk');
  });

  test("a proxy's error page counts as offline", async () => {
    app.server.override('.', () => new Response('<h1>Bad gateway</h1>', { status: 502 }));

    await app.actions.refresh();

    expect(isOffline(app.state)).toBe(true);
  });

  test('the offline state ends automatically when the server responds again', async () => {
    const restore = app.server.override('.', failConnection);
    await app.actions.refresh();
    await advanceClock();

    restore();
    await advanceClock(1000);

    expect(isOffline(app.state)).toBe(false);
  });
});

describe('the live socket', () => {
  test('sends the token as its first message', () => {
    const [socket] = app.device.sockets;
    const [{ token }] = app.server.findRequests('GET /items');

    socket.onopen();

    expect(socket.sentMessages).toEqual([JSON.stringify({ token })]);
  });

  test('is replaced after a minute without a ping', async () => {
    await advanceClock(61_000);

    expect(app.device.sockets).toHaveLength(2);
  });
});

describe('conversations', () => {
  const message = buildMessage();

  beforeEach(async () => {
    app.server.data.scans = [
      buildScan({ lastMessageAt: message.at, latestMessage: message, unreadCount: 1 }),
    ];
    app.server.data.messages = [message];
    await app.actions.refresh();
  });

  test('an unread conversation can be read offline without having been opened', async () => {
    app.device.setConnected(false);

    await app.relaunch();

    expect(app.state.view.conversations.scan.messages).toEqual([message]);
  });

  test('an unchanged conversation is not fetched again', async () => {
    await app.actions.refresh();

    expect(app.server.findRequests('/messages')).toHaveLength(1);
  });

  test('a message that arrives while a read mark is pending stays unread', async () => {
    app.server.override('/read$', neverRespond);
    await app.actions.markScanRead('scan');
    const laterMessage = buildMessage({ id: 'later', at: '2027-01-10T10:05:00Z' });
    app.server.data.scans = [
      buildScan({ lastMessageAt: laterMessage.at, latestMessage: laterMessage, unreadCount: 2 }),
    ];

    await app.actions.refresh();

    expect(app.state.view.scans.scans[0].unreadCount).toBeGreaterThan(0);
  });
});

describe('scans older than the cached page', () => {
  const oldScan = buildScan({ id: 'old', at: '2025-01-01T00:00:00Z' });

  beforeEach(() => {
    app.server.data.nextCursor = 'cursor';
  });

  test('an unread one is cached', async () => {
    app.server.override('GET /scans$', ({ query }) =>
      respondWithJson({ scans: query.hasUnread ? [oldScan] : [], nextCursor: 'cursor' }),
    );

    await app.actions.refresh();

    expect(app.state.view.scans.scans).toEqual([oldScan]);
  });

  test('a watched one is fetched by id', async () => {
    app.server.override('GET /scans/old$', () => respondWithJson(oldScan));

    await app.session.watchScan('old').fetched;

    expect(app.state.view.scans.scans).toEqual([oldScan]);
  });
});

describe('photos', () => {
  beforeEach(async () => {
    app.server.override('/photos/photo$', () => new Response(new Uint8Array([1, 2, 3])));
    app.server.data.items = [buildItem({ photoId: 'photo' })];
    await app.actions.refresh();
    await advanceClock();
  });

  test('a photo from another device is visible offline', async () => {
    app.device.setConnected(false);

    await app.relaunch();
    await advanceClock();

    expect(app.state.photoUris).toEqual({ photo: 'file:///ana/photo' });
  });

  test('a photo that no item uses is deleted', async () => {
    app.server.data.items = [buildItem()];

    await app.actions.refresh();
    await advanceClock();

    expect(app.device.photoStore.files.size).toBe(0);
  });

  test('a photo that waits for its upload survives a relaunch', async () => {
    app.device.setConnected(false);
    await app.actions.setPhoto('suitcase', 'data:image/jpeg;base64,AAAA');

    await app.relaunch();
    await advanceClock();

    expect(app.state.photoUris).toHaveProperty(app.state.view.items[0].photoId);
  });
});

describe('the push token', () => {
  const listRegisteredTokens = () =>
    app.server.findRequests('PUT /account/push-token').map(({ body }) => body.pushToken);

  test('is not registered without permission', () => {
    expect(listRegisteredTokens()).toEqual([]);
  });

  describe('with permission', () => {
    beforeEach(async () => {
      app.device.pushDevice.permission = 'granted';
      await app.actions.registerPushToken();
    });

    test('is registered once', async () => {
      await app.actions.registerPushToken();

      expect(listRegisteredTokens()).toEqual(['device-token']);
    });

    test('is registered again when it changes', async () => {
      app.device.pushDevice.emitTokenChange({ pushToken: 'new-token', platform: 'ios' });
      await advanceClock();

      expect(listRegisteredTokens()).toEqual(['device-token', 'new-token']);
    });

    test('is removed when the permission is withdrawn', async () => {
      app.device.pushDevice.permission = 'denied';

      app.device.emitForeground();
      await advanceClock();

      expect(app.server.findRequests('DELETE /account/push-token')).toHaveLength(1);
    });
  });
});
