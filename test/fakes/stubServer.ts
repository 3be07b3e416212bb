import { buildUser } from '../builders';

export const respondWithJson = (body, status = 200, headers = {}) =>
  new Response(JSON.stringify(body), { status, headers });

export const respondWithError = (status, code, headers = {}) =>
  respondWithJson({ code, message: code }, status, headers);

export const failConnection = () => Promise.reject(new TypeError('Network request failed'));

export const neverRespond = () => new Promise(() => {});

/**
 * Serves reads from `data` and accepts every write without applying it. The server's rules are
 * not modelled here: the tests in e2e/ run against the real one.
 */
export function createStubServer(initialData = {}) {
  const data = {
    account: buildUser(),
    items: [],
    scans: [],
    nextCursor: null,
    messages: [],
    flights: [],
    tracker: { tracker: null, assignments: [] },
    service: {
      publicUrl: 'https://revoir.example',
      hasPush: true,
      hasMail: true,
      hasFlightSource: true,
      hasAppleSignIn: false,
    },
    ...initialData,
  };
  const requests = [];
  const overrides = [];
  const openRequestRejecters = new Set();

  function respondByDefault({ route }) {
    const scanId = /^GET \/scans\/(.+)\/messages$/.exec(route)?.[1];
    const body = {
      'POST /auth/sign-in': { token: `token-${requests.length}`, user: data.account },
      'GET /service': data.service,
      'GET /account': data.account,
      'GET /items': { items: data.items },
      'GET /scans': { scans: data.scans, nextCursor: data.nextCursor },
      [`GET /scans/${scanId}/messages`]: {
        messages: data.messages.filter((message) => message.scanId === scanId),
      },
      'GET /flights': { flights: data.flights },
      'GET /tracker': data.tracker,
    }[route];
    if (body) return respondWithJson(body);
    return route.startsWith('GET')
      ? respondWithError(404, 'not_found')
      : new Response(null, { status: 204 });
  }

  async function fetch(request) {
    const url = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const received = {
      route: `${request.method} ${url.pathname.replace('/api/v1', '')}`,
      query: Object.fromEntries(url.searchParams),
      token: request.headers.get('Authorization')?.replace('Bearer ', ''),
      body: isJson ? JSON.parse((await request.text()) || 'null') : null,
    };
    requests.push(received);
    const respond =
      overrides.find(({ pattern }) => received.route.match(pattern))?.respond ?? respondByDefault;
    return new Promise((resolve, reject) => {
      openRequestRejecters.add(reject);
      request.signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
      Promise.resolve(respond(received)).then(resolve, reject);
    });
  }

  return {
    apiUrl: 'https://revoir.example',
    data,
    fetch,
    /** `pattern` is matched against routes such as `PUT /items/bag/status`. Returns an undo. */
    override(pattern, respond) {
      const override = { pattern, respond };
      overrides.unshift(override);
      return () => void overrides.splice(overrides.indexOf(override), 1);
    },
    findRequests: (pattern) => requests.filter(({ route }) => route.match(pattern)),
    listWriteRoutes: () =>
      requests.map(({ route }) => route).filter((route) => !/^GET|\/auth\//.test(route)),
    closeConnections: () =>
      openRequestRejecters.forEach((reject) => reject(new Error('The connection was closed'))),
  };
}
