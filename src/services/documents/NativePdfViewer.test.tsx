import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativePdfViewer } from './NativePdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<NativePdfViewer uri="file:///guide.pdf" accessibilityLabel="Guide" {...handlers} />);
  return { ...handlers, pdf: screen.UNSAFE_getByType('Pdf') };
}

test('reports the first page once the file has loaded', () => {
  const { pdf, onPageChange } = renderViewer();
  fireEvent(pdf, 'loadComplete', 8, '/guide.pdf');
  expect(onPageChange).toHaveBeenCalledWith(1, 8);
});

test('reports a file that cannot be opened', () => {
  const { pdf, onError } = renderViewer();
  pdf.props.onError(new Error('Load pdf failed'));
  expect(onError).toHaveBeenCalledTimes(1);
});
