import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Dimensions, StyleSheet } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { ProviderButton } from './ProviderButton';

jest.mock('@iconify-icons/logos/apple', () => ({
  width: 1,
  height: 1,
  body: '',
}));
jest.mock('@iconify-icons/logos/google-icon', () => ({}));

test.each([0.8, 1, 2])(
  'the title is 43%% of the height at font scale %d',
  fontScale => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    render(
      <I18nextProvider i18n={i18n}>
        <ProviderButton provider="apple" />
      </I18nextProvider>,
    );
    const { height } = StyleSheet.flatten(
      screen.getByRole('button').props.style,
    );
    const { fontSize } = StyleSheet.flatten(
      screen.getByText('Continue with Apple').props.style,
    );
    expect(fontSize / height).toBeCloseTo(0.43);
  },
);
