import { getInitials } from './initials';

test.each([
  ['ada', 'A'],
  [' Mary  Ann Owusu ', 'MO'],
  ['ọlá ṣadé', 'ỌṢ'],
  ['🎵 Kwame', '🎵K'],
])('%j has the initials %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
