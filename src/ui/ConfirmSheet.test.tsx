import { fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import { ConfirmSheet } from './ConfirmSheet';

jest.useFakeTimers();

function Confirmation(props) {
  return (
    <ConfirmSheet title="Replace the code?" confirmLabel="Replace" {...props} />
  );
}

test('a second tap during the exit animation is ignored', () => {
  const onConfirm = jest.fn();
  render(<Confirmation isVisible onConfirm={onConfirm} />);
  fireEvent.press(screen.getByText('Replace'));
  screen.rerender(<Confirmation isVisible={false} onConfirm={onConfirm} />);
  fireEvent.press(screen.getByText('Replace'));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('an action that has started offers no cancellation', () => {
  render(<Confirmation isVisible isBusy />);
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});
