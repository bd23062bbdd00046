import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { DeviceEventEmitter } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { createPosition } from '../../music/edits/testing/createPosition';
import { buildSheet } from '../../music/testing/buildScore';
import { ServicesContext } from '../../services/ServicesContext';
import { describeNote } from './describeNote';
import { EditPanel } from './EditPanel';

function emitKeyboardEvent(name) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 300 } }));
}

beforeEach(() => {
  const sheet = buildSheet('C4=Sing');
  const position = createPosition(0);
  const editor = {
    sheet,
    position,
    verseIndex: 0,
    selection: describeNote(sheet, position, 'standard'),
  };
  render(
    <ServicesContext value={{}}>
      <I18nextProvider i18n={i18n}>
        <NavigationContainer>
          <EditPanel editor={editor} />
        </NavigationContainer>
      </I18nextProvider>
    </ServicesContext>,
  );
  emitKeyboardEvent('keyboardDidShow');
});

test('with the keyboard open, only the word is left', () => {
  expect(screen.getByDisplayValue('Sing')).toBeOnTheScreen();
  expect(screen.queryByText('Split')).toBeNull();
});

test('the tools return when the keyboard closes', () => {
  emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByText('Split')).toBeOnTheScreen();
});
