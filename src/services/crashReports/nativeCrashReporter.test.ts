import { recordError } from '@react-native-firebase/crashlytics';

import { createNativeCrashReporter } from './nativeCrashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordError: jest.fn(),
}));

const PERSONAL_TEXT = 'Bag AAA-7K2Q is\n at the baggage office';

function createReporter() {
  const reportUncaughtError = jest.fn();
  let globalHandler = reportUncaughtError;
  global.ErrorUtils.getGlobalHandler = () => globalHandler;
  global.ErrorUtils.setGlobalHandler = (handler) => (globalHandler = handler);
  return { reporter: createNativeCrashReporter(), reportUncaughtError };
}

test.each([new TypeError(PERSONAL_TEXT), PERSONAL_TEXT])('drops the text of %p', (error) => {
  createReporter().reporter.recordError(error);
  const { message, stack } = recordError.mock.lastCall[1];
  expect(message + stack).not.toMatch(/AAA-7K2Q|baggage/);
});

test('keeps the type and the stack frames', () => {
  const error = new TypeError(PERSONAL_TEXT);
  error.stack = `TypeError: ${PERSONAL_TEXT}\n    at saveItem (address at main.jsbundle:1:204)`;
  createReporter().reporter.recordError(error);
  expect(recordError.mock.lastCall[1].stack).toBe(
    'Error: TypeError\n    at saveItem (address at main.jsbundle:1:204)',
  );
});

test('drops the message of an uncaught error', () => {
  const { reportUncaughtError } = createReporter();
  ErrorUtils.getGlobalHandler()(new TypeError(PERSONAL_TEXT), true);
  expect(reportUncaughtError).toHaveBeenCalledWith(new Error('TypeError'), true);
});
