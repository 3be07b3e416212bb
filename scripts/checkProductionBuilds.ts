/** Builds the iOS and Android bundles and the server, and checks their size and content. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DEVICE_STORAGE_KEY } from '../dev/device/types';
import sampleAccount from '../dev/sampleAccount.json';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from './devServer';
import { createTemporaryDirectory, runExpoForRelease } from './releaseEnvironment';

const MAX_BUNDLE_BYTES = 7_500_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

/** Strings that only the stand-ins, the fakes and the test login contain. */
const DEVELOPMENT_STRINGS = [
  sampleAccount.email,
  sampleAccount.password,
  DEVICE_STORAGE_KEY,
  'revoirPreview',
  'dev-apple:',
  '/dev/pushes',
  '/dev/mail',
];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function checkContent(name: string, content: Buffer): void {
  const foundStrings = DEVELOPMENT_STRINGS.filter((text) => content.includes(text));
  assert.deepEqual(foundStrings, [], `The ${name} contains ${foundStrings.join(', ')}`);
}

function checkAppBundles(): void {
  const outputDirectory = createTemporaryDirectory();
  const readOutput = (filePath: string) => readFileSync(path.join(outputDirectory, filePath));
  runExpoForRelease(
    ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', outputDirectory],
    PROJECT_DIRECTORY,
  );

  const { fileMetadata }: ExportMetadata = JSON.parse(readOutput('metadata.json').toString());
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bytecode = readOutput(bundle);
    console.log(`${platform} bundle: ${(bytecode.length / 1e6).toFixed(2)} MB`);
    assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER, `${bundle} is not bytecode`);
    assert(
      bytecode.length < MAX_BUNDLE_BYTES,
      `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`,
    );
    checkContent(`${platform} bundle`, bytecode);
  }
}

/** The debug profile compiles the same sources as a release, in a fraction of the time. */
function checkServerBinary(): void {
  const messages = execFileSync(
    'cargo',
    ['build', '--quiet', '--locked', '--bin', 'revoir-server', '--message-format', 'json'],
    {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  const executablePath = messages.match(/"executable":"([^"]+)"/)?.[1];
  assert(executablePath, 'cargo reported no executable');
  checkContent('server binary', readFileSync(executablePath));
}

checkAppBundles();
checkServerBinary();
console.log('The production builds contain no stand-in and no test login.');
