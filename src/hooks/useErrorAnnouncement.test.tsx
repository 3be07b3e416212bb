import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Notice, TextField } from '@/components/ui';
import { createI18n } from '@/i18n/createI18n';

const i18n = createI18n('en');
const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

beforeEach(() => jest.clearAllMocks());

test("announces a field's error once", () => {
  const { rerender } = render(<TextField label="Email" error="Enter your email" />, { wrapper });
  rerender(<TextField label="Email" error="Enter your email" value=" " />);
  expect(listAnnouncements()).toEqual(['Enter your email']);
});

test('announces a danger notice with its title', () => {
  render(<Notice tone="danger" title="Flight not found" message="Check the date" />, { wrapper });
  expect(listAnnouncements()).toEqual(['Flight not found. Check the date']);
});

test('does not announce an informative notice', () => {
  render(<Notice message="Finders never see this" />, { wrapper });
  expect(listAnnouncements()).toEqual([]);
});

test('does not announce an error on an unfocused screen', () => {
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <Notice tone="danger" message="Not saved" />
    </NavigationContext>,
    { wrapper },
  );
  expect(listAnnouncements()).toEqual([]);
});
