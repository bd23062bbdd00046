import { buildScore } from '../../music/testing/buildScore';
import { TICKS_PER_QUARTER } from '../../music/time';
import { engraveScore, getTextCommands } from '../testing/engrave';
import { measureTextInNode } from '../testing/nodeFonts';
import {
  getBarBoxes,
  getCursor,
  getNoteBoxes,
  getUncertainNoteBoxes,
} from './highlights';

const score = buildScore({
  S: 'G4_=Sing A4 B4*2=now G4*4',
  A: 'C4*2 D4*2 E4*4',
});

test('the cursor lights the notes that sound, including a held one', () => {
  const [system] = engraveScore(score);
  const { noteCommands } = getCursor(system, TICKS_PER_QUARTER);
  expect(new Set(noteCommands.map(({ role }) => role.note?.midiPitch))).toEqual(
    new Set([69, 60]),
  );
});

test('the cursor keeps a word lit through its melisma', () => {
  const [system] = engraveScore(score);
  expect(getCursor(system, TICKS_PER_QUARTER).wordCommands[0]).toMatchObject({
    text: 'Sing',
  });
});

test('a selected note is outlined in each notation', () => {
  const [system] = engraveScore(score, { notation: 'both' });
  expect(
    getNoteBoxes(system, { partName: 'A', note: score.parts[1].notes[0] }),
  ).toHaveLength(2);
});

test('only low-confidence notes are marked', () => {
  const transcription = buildScore('C4 D4 E4*2');
  const [certain, , uncertain] = transcription.parts[0].notes;
  certain.confidence = 0.9;
  uncertain.confidence = 0.3;
  const [system] = engraveScore(transcription);
  expect(getUncertainNoteBoxes(system)).toEqual(
    getNoteBoxes(system, { partName: 'melody', note: uncertain }),
  );
});

test('the box of a doubtful note cuts through no dot or colon', () => {
  const transcription = buildScore('A4/2 E4/2 B3*3/4 A4/4 '.repeat(4));
  transcription.parts[0].notes.forEach(note => (note.confidence = 0.3));
  const [system] = engraveScore(transcription);
  const sideXs = getUncertainNoteBoxes(system).flatMap(({ x, width }) => [
    x,
    x + width,
  ]);
  const crossedTexts = getTextCommands([system]).filter(({ text, font, x }) =>
    sideXs.some(
      sideX => sideX > x && sideX < x + measureTextInNode(text, font),
    ),
  );
  expect(crossedTexts).toEqual([]);
});

test('neighbouring bars are shaded as one box', () => {
  const [system] = engraveScore(score);
  expect(getBarBoxes(system, barNumber => barNumber <= 2)).toHaveLength(1);
});
