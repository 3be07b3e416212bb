/** Generates the iOS and Android projects in a temporary directory and checks their settings. */
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './devServer';
import {
  createTemporaryDirectory,
  PLACEHOLDER_SETTINGS,
  runExpoForRelease,
} from './releaseEnvironment';

const INFO_PLIST = 'ios/Revoir/Info.plist';
const ENTITLEMENTS = 'ios/Revoir/Revoir.entitlements';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const REQUIRED_TEXTS = {
  [INFO_PLIST]: [
    'NFCReaderUsageDescription',
    'NSCameraUsageDescription',
    '<string>findmy</string>',
    '<string>D2760000850101</string>',
  ],
  [ENTITLEMENTS]: [
    '<string>TAG</string>',
    '<string>production</string>',
    'com.apple.developer.applesignin',
    'com.apple.developer.usernotifications.time-sensitive',
  ],
  'ios/Revoir/AppDelegate.swift': [
    PLACEHOLDER_SETTINGS.GOOGLE_MAPS_IOS_API_KEY,
    'FirebaseApp.configure()',
  ],
  'ios/Revoir/Supporting/en.lproj/InfoPlist.strings': ['Revoir uses NFC'],
  'ios/Revoir/Supporting/fr.lproj/InfoPlist.strings': ['Revoir utilise le NFC'],
  'ios/Podfile': ['react-native-maps/Google'],
  'ios/Podfile.properties.json': ['"ios.useFrameworks": "static"'],
  [MANIFEST]: [
    'android:allowBackup="false"',
    'default_notification_channel_id',
    PLACEHOLDER_SETTINGS.GOOGLE_MAPS_ANDROID_API_KEY,
  ],
  'android/gradle.properties': ['AsyncStorage_db_size_in_MB=64'],
  'android/app/build.gradle': ['com.google.firebase.crashlytics'],
};

const FORBIDDEN_TEXTS = {
  [INFO_PLIST]: ['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription', 'NSLocation'],
  [ENTITLEMENTS]: ['<string>NDEF</string>'],
  [MANIFEST]: ['usesCleartextTraffic="true"'],
};

const REQUIRED_IMAGES = [
  'ios/Revoir/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'android/app/src/main/res/drawable-xxhdpi/notification_icon.png',
  'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
  'android/app/src/main/res/mipmap-xxhdpi/ic_launcher_monochrome.webp',
];

/** Libraries add their own, such as CAMERA and POST_NOTIFICATIONS, when Gradle merges manifests. */
const EXPECTED_ANDROID_PERMISSIONS = ['INTERNET', 'NFC', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];

const directory = createTemporaryDirectory();
const resolveOutput = (filePath: string) => path.join(directory, filePath);
const readOutput = (filePath: string) => readFileSync(resolveOutput(filePath), 'utf8');

for (const name of ['package.json', 'app.config.ts', 'assets']) {
  cpSync(path.join(PROJECT_DIRECTORY, name), resolveOutput(name), { recursive: true });
}
symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), resolveOutput('node_modules'));
runExpoForRelease(['prebuild', '--no-install'], directory);

for (const [filePath, texts] of Object.entries(REQUIRED_TEXTS)) {
  const missingTexts = texts.filter((text) => !readOutput(filePath).includes(text));
  assert.deepEqual(missingTexts, [], `${filePath} lacks ${missingTexts.join(', ')}`);
}
for (const [filePath, texts] of Object.entries(FORBIDDEN_TEXTS)) {
  const presentTexts = texts.filter((text) => readOutput(filePath).includes(text));
  assert.deepEqual(presentTexts, [], `${filePath} contains ${presentTexts.join(', ')}`);
}
for (const filePath of REQUIRED_IMAGES) {
  assert(existsSync(resolveOutput(filePath)), `${filePath} was not generated`);
}
const permissions = [
  ...readOutput(MANIFEST).matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g),
]
  .filter(([element]) => !element.includes('tools:node="remove"'))
  .map(([, name]) => name);
assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

console.log('The generated iOS and Android projects have the expected settings.');
