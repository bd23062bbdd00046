import Color from 'color';
import { darkTheme, lightTheme } from './tokens';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'primary',
  'soprano',
  'alto',
  'tenor',
  'bass',
  'success',
  'danger',
];

describe.each([
  ['dark', darkTheme.colors],
  ['light', lightTheme.colors],
])('the %s theme', (_, colors) => {
  test.each(['background', 'surface', 'scoreBackground'])(
    'every text colour is legible on %s',
    backgroundName => {
      const illegibleNames = TEXT_COLORS.filter(
        name =>
          Color(colors[name]).contrast(Color(colors[backgroundName])) <
          MIN_CONTRAST,
      );
      expect(illegibleNames).toEqual([]);
    },
  );

  test('the label of a primary button is legible', () => {
    expect(
      Color(colors.onPrimary).contrast(Color(colors.primary)),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
