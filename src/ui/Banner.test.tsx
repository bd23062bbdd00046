import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';

test('the screen reader speaks the title and message of an error', () => {
  render(<Banner isError title="Choir is full" message="Ask your director." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Choir is full. Ask your director.',
  );
});

test('the screen reader speaks an announced notice', () => {
  render(<Banner isAnnounced message="Purchase cancelled" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Purchase cancelled',
  );
});
