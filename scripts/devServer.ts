import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

export const databaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/revoir_dev';

/** Runs in SERVER_DIRECTORY. The variable can name a binary that is already built. */
export const devServerCommand = process.env.DEV_SERVER_COMMAND ?? 'cargo run --example dev';

/** Expo's CLI runs without an account or telemetry. */
export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
