import { getMetre } from './metre';
import { findTuplets, splitDuration } from './noteValues';
import { convertBeatsToTicks } from './time';

/** Writes one bar as note denominators: "4." is a dotted quarter, "8t3" a triplet eighth and "~" a tie. */
function writeBar(timeSig: string, lengths: number[], isRest = false) {
  const boundaries = [0];
  lengths.forEach((beats, index) =>
    boundaries.push(boundaries[index] + convertBeatsToTicks(beats)),
  );
  const tuplets = findTuplets(boundaries);
  return lengths
    .map((_, index) =>
      splitDuration(
        boundaries[index],
        boundaries[index + 1],
        isRest,
        getMetre(timeSig),
        tuplets,
      )
        .map(({ value, tuplet }) =>
          [
            4 * 2 ** value.flagLevel,
            value.isDotted ? '.' : '',
            tuplet ? `t${tuplet.number}` : '',
          ].join(''),
        )
        .join('~'),
    )
    .join(' ');
}

test.each([
  ['dots a note that starts on a beat', '4/4', [1.5, 0.5, 2], '4. 8 2'],
  ['ties a length that no value has', '4/4', [2.5, 1.5], '2~8 4.'],
  ['keeps a syncopated quarter whole', '2/4', [0.5, 1, 0.5], '8 4 8'],
  ['shows the middle of the bar', '4/4', [1.5, 1, 1.5], '4. 8~8 4.'],
  ['shows the beats of compound time', '6/8', [2, 1], '4.~8 4'],
  ['fills a bar of 9/8 with tied dotted notes', '9/8', [4.5], '2.~4.'],
  ['writes triplet quarters', '2/4', [2 / 3, 2 / 3, 2 / 3], '4t3 4t3 4t3'],
  [
    'ties a plain note into a triplet',
    '2/4',
    [4 / 3, 1 / 3, 1 / 3],
    '4~8t3 8t3 8t3',
  ],
  ['writes a quintuplet', '1/4', [0.2, 0.2, 0.2, 0.4], '16t5 16t5 16t5 8t5'],
])('%s', (_, timeSig, lengths, expected) => {
  expect(writeBar(timeSig, lengths)).toBe(expected);
});

test('a rest never hides the middle of the bar', () => {
  expect(writeBar('4/4', [1, 3], true)).toBe('4 4~2');
});
