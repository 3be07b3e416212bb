import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { expoEnvironment } from './devServer';

/** Enough for a release configuration to evaluate; nothing built with it can reach a service. */
export const PLACEHOLDER_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://revoir.example',
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder-ios-maps-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder-android-maps-key',
};

function createFirebasePlaceholders() {
  const directory = createTemporaryDirectory();
  const GOOGLE_SERVICES_JSON = path.join(directory, 'google-services.json');
  const GOOGLE_SERVICES_PLIST = path.join(directory, 'GoogleService-Info.plist');
  writeFileSync(GOOGLE_SERVICES_JSON, '{}');
  writeFileSync(GOOGLE_SERVICES_PLIST, '<plist><dict/></plist>');
  return { GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST };
}

export function runExpoForRelease(expoArguments: string[], workingDirectory: string): void {
  execFileSync('expo', expoArguments, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      ...expoEnvironment,
      ...PLACEHOLDER_SETTINGS,
      ...createFirebasePlaceholders(),
      APP_VARIANT: '',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** The directory is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'revoir-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
