import { formatNamingExample } from './namingExample';

test.each([
  ['standard', 'd de r ma m f fe s se l ta t'],
  ['asSpelled', 'd de r re m f fe s se l le t'],
  ['diRi', 'd di r ri m f fi s si l ta t'],
])('the %s example is "%s"', (naming, expected) => {
  expect(formatNamingExample(naming)).toBe(expected);
});
