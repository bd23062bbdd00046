import { extractCode } from './signInCode';

test('keeps a partly typed code', () => {
  expect(extractCode('04')).toBe('04');
});

test('joins a code that is written in two groups', () => {
  expect(extractCode('041 952')).toBe('041952');
});

test('finds the code among other numbers in a pasted message', () => {
  expect(extractCode('For 10 minutes, your code is 041952.')).toBe('041952');
});

test('ignores digits past the sixth', () => {
  expect(extractCode('0419527')).toBe('041952');
});
