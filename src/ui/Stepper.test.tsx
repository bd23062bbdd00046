import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ServicesContext } from '../services/ServicesContext';
import { Stepper } from './Stepper';

function buildStepper(valueText) {
  return (
    <ServicesContext value={{}}>
      <Stepper
        decrementLabel="Slower"
        incrementLabel="Faster"
        valueText={valueText}
      />
    </ServicesContext>
  );
}

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(buildStepper('84'));
});

test('the screen reader does not speak the initial value', () => {
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('the screen reader speaks each new value', () => {
  screen.rerender(buildStepper('88'));
  screen.rerender(buildStepper('84'));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['88'],
    ['84'],
  ]);
});
