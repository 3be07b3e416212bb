import { buildItem, buildUser } from '../../../test/builders';
import { failConnection, neverRespond, respondWithError } from '../../../test/fakes/stubServer';
import { advanceClock, installFakeClock, startSignedInApp } from '../../../test/testApp';

installFakeClock();

let app;

beforeEach(async () => {
  app = await startSignedInApp({ items: [buildItem()] });
});

async function storeLocalData() {
  app.server.override('/photo$', neverRespond);
  await app.actions.setPhoto('suitcase', 'data:image/jpeg;base64,AAAA');
  await app.device.reminders.replaceAll([{ id: 'deadline' }]);
}

function listLocalData() {
  return [
    ...[...app.device.storage.values.keys()].filter((key) => key.startsWith('user/')),
    ...app.device.photoStore.files.keys(),
    ...app.device.scheduledReminders,
  ];
}

describe('at launch', () => {
  test('the cache is shown without waiting for the network', async () => {
    app.server.override('.', neverRespond);

    await app.relaunch();

    expect(app.state.view.items).toEqual([buildItem()]);
  });

  test('a corrupt collection is fetched again', async () => {
    app.device.storage.values.set('user/ana/items', '{"version":1,"val');

    await app.relaunch();
    await advanceClock();

    expect(app.state.view.items).toEqual([buildItem()]);
  });

  test('an unreadable queue is reported', async () => {
    app.device.storage.values.set('user/ana/queue', '{"version":1,"val');

    await app.relaunch();

    expect(app.state.hasStorageFailure).toBe(true);
  });

  test('a token that outlived a reinstall does not sign in', async () => {
    app.device.storage.values.clear();

    await app.relaunch();

    expect(app.store.getState().status).toBe('signedOut');
  });
});

test('a corrupt queue does not block later writes', async () => {
  app.device.storage.values.set('user/ana/queue', '{"version":1,"val');
  app.device.setConnected(false);
  await app.relaunch();

  await app.actions.setItemStatus('suitcase', 'lost');

  expect(app.state.view.items[0].status).toBe('lost');
});

describe('after reading the queue failed at launch', () => {
  const listOperationTypes = () => app.state.queue.map(({ operation }) => operation.type);

  beforeEach(async () => {
    app.device.setConnected(false);
    await app.actions.setPhoto('suitcase', 'data:image/jpeg;base64,AAAA');
    app.device.storage.unreadableKey = 'user/ana/queue';
    await app.relaunch();
    await advanceClock();
  });

  test('a write is rejected while the queue stays unreadable', async () => {
    await expect(app.actions.setItemStatus('suitcase', 'lost')).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });

  test('a later write is appended to the stored operations', async () => {
    app.device.storage.unreadableKey = null;

    await app.actions.setItemStatus('suitcase', 'lost');

    expect(listOperationTypes()).toEqual(['setPhoto', 'setItemStatus']);
  });

  test('a refresh loads the stored operations', async () => {
    app.device.storage.unreadableKey = null;

    await app.actions.refresh();
    await advanceClock();

    expect(listOperationTypes()).toEqual(['setPhoto']);
  });

  test('a pending photo is not deleted', () => {
    expect(app.device.photoStore.files.size).toBe(1);
  });
});

describe('after the session expired', () => {
  beforeEach(async () => {
    const restore = app.server.override('PATCH', () => respondWithError(401, 'session_expired'));
    await app.actions.updateItem('suitcase', { name: 'Trunk' });
    await advanceClock();
    restore();
    await app.relaunch();
  });

  test('the app is signed out and says why', () => {
    expect(app.store.getState()).toMatchObject({
      status: 'signedOut',
      signOutReason: 'session_expired',
    });
  });

  test('the session is not revoked, so that alerts continue', async () => {
    await advanceClock();

    expect(app.server.findRequests('/auth/sign-out')).toEqual([]);
  });

  test('the queue is sent when the same user signs in', async () => {
    await app.signIn();

    expect(app.server.findRequests('PATCH')).toHaveLength(2);
  });

  test('the queue is not sent for another user', async () => {
    app.server.data.account = buildUser({ id: 'ben' });

    await app.signIn();

    expect(app.server.findRequests('PATCH')).toHaveLength(1);
  });
});

describe('signing out', () => {
  test('erases the cache, the queue, photos and reminders', async () => {
    await storeLocalData();

    await app.store.actions.signOut();

    expect(listLocalData()).toEqual([]);
  });

  test('is not undone by a response that arrives later', async () => {
    app.server.data.items = [buildItem({ name: 'Trunk' })];
    void app.actions.refresh();

    await app.store.actions.signOut();
    await advanceClock();

    expect(listLocalData()).toEqual([]);
  });

  test('while offline reaches the server after a relaunch', async () => {
    const [{ token }] = app.server.findRequests('GET /items');
    const restore = app.server.override('.', failConnection);
    await app.store.actions.signOut();
    await advanceClock();

    restore();
    await app.relaunch();
    await advanceClock();

    expect(app.server.findRequests('/auth/sign-out').map((request) => request.token)).toEqual([
      token,
      token,
    ]);
  });

  test("keeps the account's language for the sign-in screen", async () => {
    app.device.setConnected(false);
    await app.store.actions.setLanguage('fr');

    await app.store.actions.signOut();
    await app.relaunch();

    expect(app.store.getState().preferences.language).toBe('fr');
  });
});

describe('account deletion', () => {
  test('on another device erases the data on this one', async () => {
    await storeLocalData();
    app.server.override('GET', () => respondWithError(401, 'account_deleted'));

    await app.actions.refresh();
    await advanceClock();

    expect(listLocalData()).toEqual([]);
  });

  test('succeeds when an earlier attempt already deleted the account', async () => {
    app.server.override('DELETE /account', () => respondWithError(401, 'account_deleted'));

    await app.store.actions.deleteAccount();

    expect(app.store.getState()).toMatchObject({
      status: 'signedOut',
      signOutReason: 'account_deleted',
    });
  });

  test('fails offline and keeps the session', async () => {
    app.server.override('.', failConnection);

    await expect(app.store.actions.deleteAccount()).rejects.toMatchObject({ code: 'network' });
    expect(app.store.getState().status).toBe('signedIn');
  });
});
