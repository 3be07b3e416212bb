import { createHash } from 'node:crypto';

import { createAppStore } from '@/store/appStore';

import { createFakeDevice } from '../../fakes/fakeDevice';
import { apiUrl, type Owner } from '../support';
import { createClientHeaders } from '../support/randomValues';

/** Two generators with the same `seed` return the same UUIDs. */
function createIdGenerator(seed: string) {
  let idCount = 0;
  return function createId() {
    idCount += 1;
    const hex = createHash('md5').update(`${seed}/${idCount}`).digest('hex');
    return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  };
}

/** The app's store in Node, signed in to the real server through a connection that can fail. */
export async function startStoreRunner(owner: Owner) {
  const device = createFakeDevice();
  const headers = createClientHeaders();
  const createId = createIdGenerator(owner.email);
  const openRequests = new Set<Promise<unknown>>();
  /** Each entry applies to the next write request. */
  const faults: ('loseRequest' | 'loseResponse')[] = [];

  async function fetchWithFaults(request: Request) {
    const fault = request.method === 'GET' ? undefined : faults.shift();
    if (!device.isConnected || fault === 'loseRequest') throw new TypeError('The request was lost');
    Object.entries(headers).forEach(([name, value]) => request.headers.set(name, value));
    const response = fetch(request);
    openRequests.add(response);
    await response.finally(() => openRequests.delete(response));
    if (!device.isConnected || fault) throw new TypeError('The response was lost');
    return response;
  }

  const createStore = () => createAppStore({ ...device, apiUrl, createId, fetch: fetchWithFaults });
  let store = createStore();

  const runner = {
    faults,
    setConnected: device.setConnected,
    getActions: () => store.getState().userSession.actions,
    getState: () => store.getState().userSession.store.getState(),

    /** The server still commits the requests in flight, and their responses are discarded. */
    async stop() {
      await store.stop();
      await Promise.allSettled(openRequests);
    },

    async restart() {
      await runner.stop();
      store = createStore();
      await store.start();
    },
  };

  await store.start();
  await store.actions.signIn({ email: owner.email, password: owner.password });
  await runner.getActions().refresh();
  return runner;
}
