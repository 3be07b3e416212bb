import { databaseUrl } from '../../../scripts/devServer';

const { env } = process;

/** With E2E_REUSE_SERVERS the tests use a running `npm run dev`, on its ports. */
export const reusesServers = Boolean(env.E2E_REUSE_SERVERS);

export const apiPort = Number(env.API_PORT ?? (reusesServers ? 8080 : 18080));
export const appPort = Number(env.APP_PORT ?? (reusesServers ? 8081 : 18081));
export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const appUrl = `http://${reusesServers ? 'localhost' : '127.0.0.1'}:${appPort}`;

/** A database of its own beside the development one, unless the servers are reused. */
export const testDatabaseUrl = reusesServers
  ? databaseUrl
  : Object.assign(new URL(databaseUrl), { pathname: env.E2E_DATABASE_NAME ?? 'revoir_e2e' }).href;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
