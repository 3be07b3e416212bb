/** Starts the dev server with the browser preview, or with `--device` for a development build. */
import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import sampleAccount from '../dev/sampleAccount.json';
import {
  databaseUrl,
  devServerCommand,
  expoEnvironment,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from './devServer';

const CONNECT_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 500;

const isDevice = process.argv.includes('--device');
const apiPort = Number(process.env.API_PORT ?? 8080);
const appPort = Number(process.env.APP_PORT ?? 8081);

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function getLanAddress(): string {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return (
    process.env.LAN_ADDRESS ??
    lanAddress?.address ??
    exitWithError('No LAN address found. Join the same network as the phone, or set LAN_ADDRESS.')
  );
}

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function waitUntilHealthy(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await setTimeout(POLL_INTERVAL_MS);
}

/** Reports the common failures before the first build, which takes minutes. */
async function checkPrerequisites(apiHost: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    exitWithError('DATABASE_URL must have the form postgres://user:password@host:port/database.');
  }
  const { hostname, port } = new URL(databaseUrl);
  const databaseHost = hostname.replace(/^\[|\]$/g, '');
  const databasePort = Number(port || 5432);
  const isUnixSocket = databaseHost === '' || databaseHost.startsWith('%2F');
  if (!isUnixSocket && !(await isListening(databaseHost, databasePort))) {
    exitWithError(
      `PostgreSQL is unreachable at ${hostname}:${databasePort}. Start it, or set DATABASE_URL.`,
    );
  }
  if (await isListening(apiHost, apiPort))
    exitWithError(`Port ${apiPort} is in use. Set API_PORT.`);
  if (await isListening('localhost', appPort)) {
    exitWithError(`Port ${appPort} is in use. Set APP_PORT.`);
  }
}

async function printSummary(apiUrl: string): Promise<void> {
  const appUrl = `http://localhost:${appPort}`;
  await Promise.all([waitUntilHealthy(`${apiUrl}/health`), waitUntilHealthy(`${appUrl}/status`)]);
  console.log(`
  Preview      ${isDevice ? 'open the QR code above in the development build' : appUrl}
  Test login   ${sampleAccount.email} / ${sampleAccount.password}
  Finder page  ${apiUrl}/t/${sampleAccount.tagCode}

  Press Ctrl-C to stop.
`);
}

async function startDevelopment(): Promise<void> {
  const apiHost = isDevice ? getLanAddress() : '127.0.0.1';
  const apiUrl = `http://${apiHost}:${apiPort}`;
  await checkPrerequisites(apiHost);

  const server = {
    command: devServerCommand,
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: databaseUrl,
      LISTEN_ADDRESS: `${apiHost}:${apiPort}`,
      PUBLIC_URL: apiUrl,
      PHOTO_DIRECTORY: path.join(PROJECT_DIRECTORY, 'dev/.data/photos'),
    },
  };
  const appEnvironment = { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl };
  const app = isDevice
    ? {
        command: `expo start --dev-client --port ${appPort}`,
        env: { ...appEnvironment, APP_VARIANT: 'development' },
      }
    : {
        command: `expo start dev --web --localhost --port ${appPort}`,
        env: { ...appEnvironment, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
      };

  const { result } = concurrently([server, app], {
    raw: true,
    killOthersOn: ['success', 'failure'],
  });
  void printSummary(apiUrl);
  // The failing command has already printed its error.
  await result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

void startDevelopment();
