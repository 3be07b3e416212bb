import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui';

import { renderScreen } from '../../../test/renderScreen';
import { startSignedInApp } from '../../../test/testApp';
import { CrashBoundary } from './CrashBoundary';

const RENDER_ERROR = new TypeError('render failed');

async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { recordError: jest.fn() };
  const Content = jest.fn(() => {
    throw RENDER_ERROR;
  });
  renderScreen(await startSignedInApp(), () => (
    <CrashBoundary crashReporter={crashReporter}>
      <Content />
    </CrashBoundary>
  ));
  return { crashReporter, Content };
}

test('a render error is reported', async () => {
  const { crashReporter } = await renderFailingScreen();

  expect(crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('"Try again" mounts the content again', async () => {
  const { Content } = await renderFailingScreen();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
