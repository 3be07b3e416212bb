const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://revoir.example/',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
};
const LAN_URL = 'http://192.168.1.20:8080';

function loadConfig(overrides = {}) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...RELEASE_ENVIRONMENT, ...overrides });
  return require('../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test('passes the API origin to the app without a trailing slash', () => {
  expect(loadConfig().extra).toEqual({ apiUrl: 'https://revoir.example' });
});

test.each([LAN_URL, 'revoir.example', 'https://revoir.example/api/v1', undefined])(
  'a release build rejects the API URL %p',
  (url) => {
    expect(() => loadConfig({ EXPO_PUBLIC_API_URL: url })).toThrow('must be an https origin');
  },
);

test('a development build accepts an http API URL', () => {
  const config = loadConfig({ APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: LAN_URL });
  expect(config.extra).toEqual({ apiUrl: LAN_URL });
});

test('a production bundle rejects an http API URL despite APP_VARIANT', () => {
  expect(() =>
    loadConfig({
      APP_VARIANT: 'development',
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: LAN_URL,
    }),
  ).toThrow('must be an https origin');
});

test('a release build names a missing Maps key', () => {
  expect(() => loadConfig({ GOOGLE_MAPS_IOS_API_KEY: '' })).toThrow('GOOGLE_MAPS_IOS_API_KEY');
});
