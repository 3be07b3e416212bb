import BottomSheet from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { MapSheet } from './MapSheet';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  default: class extends require('react').Component {
    close = jest.fn();
    render = () => null;
  },
}));
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

test('Android’s back key closes the sheet and does not leave the screen', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<MapSheet />);
  const [[, handleBackPress]] = addEventListener.mock.calls;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(screen.UNSAFE_getByType(BottomSheet).instance.close).toHaveBeenCalledTimes(1);
});
