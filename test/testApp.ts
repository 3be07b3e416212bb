import { createAppStore } from '@/store/appStore';

import { createFakeDevice } from './fakes/fakeDevice';
import { createStubServer } from './fakes/stubServer';

const CREDENTIALS = { email: 'ana@example.com', password: 'correct horse' };

const runningApps = [];

afterEach(async () => {
  for (const { store, server } of runningApps.splice(0)) {
    await store.stop();
    server.closeConnections();
  }
});

/** The real store on a fake device and a stub server. It is stopped after each test. */
export function createTestApp(serverData = {}) {
  const device = createFakeDevice();
  const server = createStubServer(serverData);
  const createStore = () =>
    createAppStore({ ...device, apiUrl: server.apiUrl, fetch: server.fetch });

  const app = {
    device,
    server,
    store: createStore(),
    get session() {
      return app.store.getState().userSession;
    },
    get actions() {
      return app.session.actions;
    },
    get state() {
      return app.session.store.getState();
    },
    async signIn() {
      await app.store.actions.signIn(CREDENTIALS);
      await app.actions.refresh();
    },
    /** Keeps only what was stored on the device. */
    async relaunch() {
      await app.store.stop();
      app.store = createStore();
      await app.store.start();
    },
  };
  runningApps.push(app);
  return app;
}

export async function startSignedInApp(serverData = {}) {
  const app = createTestApp(serverData);
  await app.store.start();
  await app.signIn();
  return app;
}

/** Needs `installFakeClock`. Without an argument it lets all work that needs no timer finish. */
export async function advanceClock(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  for (let turn = 0; turn < 20; turn += 1)
    await new Promise(jest.requireActual('node:timers').setImmediate);
}

export function installFakeClock() {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterAll(() => jest.useRealTimers());
}
