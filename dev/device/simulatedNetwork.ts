/** Applies the `network` setting to the app's requests, but not to Metro's or the preview's. */
import { configuration } from '../configuration';
import { subscribeToDeviceField, useDeviceStore } from './deviceStore';

const apiHost = new URL(configuration.apiUrl).host;
const browserFetch = window.fetch.bind(window);

function isApiUrl(url: string | URL): boolean {
  const { host, pathname } = new URL(url, location.href);
  return host === apiHost && pathname.startsWith('/api/');
}

window.fetch = (input, init) => {
  const { network } = useDeviceStore.getState();
  const isRequest = input instanceof Request;
  if (network === 'online' || !isApiUrl(isRequest ? input.url : input)) {
    return browserFetch(input, init);
  }
  if (network === 'offline') return Promise.reject(new TypeError('Network request failed'));

  const { signal } = new Request(input, init);
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (!isApiUrl(url)) return;
    if (useDeviceStore.getState().network !== 'online') this.close();
    const unsubscribe = subscribeToDeviceField('network', () => this.close());
    this.addEventListener('close', unsubscribe);
  }
};
