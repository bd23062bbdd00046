import fc from 'fast-check';
import { importScore } from '../importers/importScore';
import { importAbc, importMusicXml } from '../importers/testing/files';
import { buildScore } from '../testing/buildScore';
import { formatPart } from '../testing/formatPart';
import { convertBeatsToTicks, getBarSpans, getNoteStartTick } from '../time';
import { exportMidi } from './midi/exportMidi';
import { exportMusicXml } from './musicxml/exportMusicXml';
import { arbitraryScore } from './testing/arbitraryScore';
import { transposeScore } from './transposeScore';

const PARAMETERS = { seed: 1858, numRuns: 100 };

function reimportMusicXml(score) {
  return importMusicXml(exportMusicXml(score)).score;
}

function reimportMidi(score) {
  return importScore({ name: 'a.mid', bytes: exportMidi(score) }).score;
}

/** Lists attacks and releases, because a format may tie a note differently. */
function listSounds(score, noteFields) {
  const barSpans = getBarSpans(score);
  return score.parts.map(({ name, notes }) => ({
    name,
    attacks: notes
      .filter(
        (note, index) => note.midiPitch !== null && !notes[index - 1]?.tie,
      )
      .map(note => [
        getNoteStartTick(barSpans, note),
        ...noteFields.attack.map(field => note[field]),
      ]),
    releases: notes
      .filter(note => note.midiPitch !== null && !note.tie)
      .map(note => [
        getNoteStartTick(barSpans, note) +
          convertBeatsToTicks(note.durationBeats),
        ...noteFields.release.map(field => note[field]),
      ]),
  }));
}

describe.each([
  [
    'MusicXML',
    reimportMusicXml,
    {
      attack: ['midiPitch', 'syllable', 'laterSyllables'],
      release: ['fermata', 'lineEnd'],
    },
  ],
  [
    'MIDI',
    reimportMidi,
    { attack: ['midiPitch', 'syllable'], release: ['lineEnd'] },
  ],
])('export then import as %s', (_, reimport, noteFields) => {
  test('returns the same notes and words', () => {
    const property = fc.property(arbitraryScore, score => {
      expect(listSounds(reimport(score), noteFields)).toEqual(
        listSounds(score, noteFields),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  test('returns the same bars and headings', () => {
    const property = fc.property(arbitraryScore, score => {
      const { title, keyFifths, timeSig, tempoBpm, bars } = score;
      expect(reimport(score)).toMatchObject({
        title,
        keyFifths,
        timeSig,
        tempoBpm,
        bars,
      });
    });
    fc.assert(property, PARAMETERS);
  });
});

test.each([
  ['repeats and endings', 'C |: D4 |1,2 E4 | F3 :|3 G4 |]'],
  ['a jump', 'C4 | !segno!D4 !fine!| E4 !D.S.!|]'],
  ['key and time changes', 'K:Em\nE4 | [K:Bb][M:6/8] B3 |'],
  ['chromatic spellings', '^D _E ^^F _c'],
  ['a slur through a tie', '(C2 D2- | D2 E) F'],
  ['a line that ends on a melisma', 'C (D E) F\nw: a b_\n+: c'],
  ['credits and stanzas', 'T:Ọlọ́run & <Son>\nC:"Anon."\nC4\nW: one\nW: two'],
])('MusicXML keeps %s', (_, body) => {
  const { score } = importAbc(body);
  expect(reimportMusicXml(score)).toEqual(score);
});

test('MusicXML drops characters that XML cannot hold', () => {
  expect(
    reimportMusicXml(buildScore('C4', { title: 'A\0men\x1b' })).title,
  ).toBe('Amen');
});

test('MIDI plays repeats out', () => {
  const { score } = importAbc('|: C4 |1 D4 :|2 E4 |]');
  expect(formatPart(reimportMidi(score))).toBe('C4*4 | D4*4 | C4*4 | E4*4');
});

test.each([
  ['a short bar in mid-piece', 'C4 | D4 | E | F4 | G4 |'],
  ['a silent first bar', 'z4 | C4 |'],
  ['a septuplet', '(7:4:7CDEFGAB | c4 |'],
])('MIDI keeps %s', (_, body) => {
  const { score } = importAbc(body);
  expect(formatPart(reimportMidi(score))).toBe(formatPart(score));
});

test.each([
  ['a long bar', 'C4 | D4 E | F4 |'],
  ['a short bar', 'C4 | D | F4 |'],
  ['one bar in another time', 'C4 | [M:2/4] D2 | [M:4/4] F4 |'],
])('MIDI keeps the time signatures around %s', (_, body) => {
  const { score } = importAbc(body);
  expect(reimportMidi(score).bars).toEqual(score.bars);
});

test('MIDI keeps a doh that the notes do not suggest', () => {
  expect(reimportMidi(buildScore('G4*2 F#4*2 G4*4')).keyFifths).toBe(0);
});

test('a transposed score equals the same music written in the new key', () => {
  const transposed = transposeScore(
    importAbc('K:G\nG ^A _B2 | [K:D] F4').score,
    2,
  );
  expect(reimportMusicXml(transposed)).toEqual(
    importAbc('K:A\nA ^B =c2 | [K:E] G4').score,
  );
});
