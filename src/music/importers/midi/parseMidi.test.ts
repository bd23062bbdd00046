import {
  createKeyEvent,
  createTempoEvent,
  createTextEvent,
  createTimeEvent,
  encodeMidiFile,
} from '../../exporters/midi/encodeMidiFile';
import { createKeyFromFifths } from '../../key';
import { META_TYPE } from '../../midiEvents';
import { formatPart } from '../../testing/formatPart';
import {
  convertBeatsToTicks,
  parseTimeSignature,
  TICKS_PER_QUARTER as QUARTER,
} from '../../time';
import { importScore } from '../importScore';
import { buildMidiNotes, importMidi } from '../testing/files';

const TUNE =
  'G4 A4 B4 C5 | D5*3/2 C5/2 B4 A4 | G4/2 A4/2 B4 A4 F#4 | G4*2 D4 E4 | F#4 A4 B4 A4 | G4*4';
const MELODY = TUNE.replace(/ \|/g, '');

function createTime(timeSig, beat = 0) {
  return createTimeEvent(beat * QUARTER, parseTimeSignature(timeSig));
}

function createKey(fifths) {
  return createKeyEvent(0, createKeyFromFifths(fifths, 'major'));
}

function createTexts(type, texts) {
  return texts.map((text, beat) => createTextEvent(beat * QUARTER, type, text));
}

function addJitter(beat) {
  return beat + 0.06 + 0.05 * Math.sin(beat * 7);
}

test('reads running status, and a note-on of velocity 0 as a note-off', () => {
  const { score } = importMidi([
    { tick: 0, bytes: [0x90, 60, 80] },
    { tick: 2 * QUARTER, bytes: [60, 0] },
    { tick: 2 * QUARTER, bytes: [62, 80] },
    { tick: 4 * QUARTER, bytes: [62, 0] },
  ]);
  expect(formatPart(score)).toBe('C4*2 D4*2');
});

test('separates the channels of one track', () => {
  const { score } = importMidi([
    ...buildMidiNotes('G4*4'),
    ...buildMidiNotes('R*2 C3*2', { channel: 1 }),
  ]);
  expect(formatPart(score, 'B')).toBe('R*2 C3*2');
});

test('leaves out percussion and reports it', () => {
  const result = importMidi(
    buildMidiNotes('G4*4'),
    buildMidiNotes('C2 C2', { channel: 9 }),
  );
  expect(result).toMatchObject({
    score: { parts: [{ name: 'melody' }] },
    warnings: ['percussionOmitted'],
  });
});

test('takes the tempo that lasts longest', () => {
  const tempos = [
    createTempoEvent(0, 200),
    createTempoEvent(QUARTER, 84),
    createTempoEvent(22 * QUARTER, 60),
  ];
  expect(importMidi(tempos, buildMidiNotes(MELODY)).score.tempoBpm).toBe(84);
});

describe('rhythm', () => {
  test.each([
    ['sequenced with detached notes', { gate: 5 / 6 }],
    ['played to a click', { gate: 0.85, getPlayedBeat: addJitter }],
    [
      'played legato',
      { gate: 1.04, getPlayedBeat: beat => addJitter(beat + 4) - 0.1 },
    ],
    [
      'played in free time',
      {
        gate: 0.9,
        getPlayedBeat: beat => 0.7 + 1.27 * addJitter(beat) + 0.004 * beat ** 2,
      },
    ],
  ])('is recovered when %s', (_, performance) => {
    expect(
      formatPart(
        importMidi([createTime('4/4')], buildMidiNotes(MELODY, performance))
          .score,
      ),
    ).toBe(TUNE);
  });

  test('keeps played triplets', () => {
    const melody = 'C4 D4 E4/3 F4/3 G4/3 A4';
    const { score } = importMidi(
      buildMidiNotes(melody, {
        getPlayedBeat: beat => (beat + addJitter(beat)) / 2,
      }),
    );
    expect(formatPart(score)).toBe(melody);
  });

  test('is reported as quantised only when it was played in', () => {
    const warnings = [{ getPlayedBeat: addJitter }, {}].map(
      performance => importMidi(buildMidiNotes(MELODY, performance)).warnings,
    );
    expect(warnings).toEqual([['quantised'], []]);
  });
});

describe('a pickup is found', () => {
  const melody = 'D4 G4*2 B4 A4*2 F#4 G4*2 E4 D4*3 G4*3';

  test.each([
    ['after leading silence', [createTime('3/4')], `R*5 ${melody}`],
    [
      'from a short first time signature',
      [createTime('1/4'), createTime('3/4', 1)],
      melody,
    ],
    ['from the accents', [createTime('3/4')], melody],
    ['with the metre when the file states none', [], melody],
  ])('%s', (_, timeEvents, notes) => {
    const { score } = importMidi(timeEvents, buildMidiNotes(notes));
    expect([score.timeSig, formatPart(score)]).toEqual([
      '3/4',
      'D4 | G4*2 B4 | A4*2 F#4 | G4*2 E4 | D4*3 | G4*3',
    ]);
  });
});

describe('the key', () => {
  test.each([
    ['is missing', []],
    ['is the default C major', [createKey(0)]],
    ['contradicts the notes', [createKey(-3)]],
  ])('is inferred when the signature %s', (_, keyEvents) => {
    const { score } = importMidi(keyEvents, buildMidiNotes(MELODY));
    expect(score).toMatchObject({
      keyTonic: 7,
      keyCandidates: [{ tonic: 7, mode: 'major' }, {}, {}],
    });
  });

  test('is kept, without candidates, when the signature fits', () => {
    const { score } = importMidi([createKey(1)], buildMidiNotes(MELODY));
    expect(score).toMatchObject({ keyFifths: 1, keyCandidates: [] });
  });

  test('can be minor', () => {
    const { score } = importMidi(
      buildMidiNotes('A4 C5 E5 D5 C5 B4 A4 G#4 A4*4'),
    );
    expect(score).toMatchObject({ keyTonic: 9, mode: 'minor' });
  });

  test('has low confidence when the notes fit several', () => {
    const { score } = importMidi(buildMidiNotes('C4 D4 G4 A4 D4'));
    expect(score.keyCandidates[0].confidence).toBeLessThan(0.75);
  });
});

describe('words', () => {
  const notes = buildMidiNotes('C4 D4 E4 F4');

  test('come from lyric events', () => {
    const { score } = importMidi([
      ...createTexts(META_TYPE.lyric, ['Ho', 'ly\r', 'is ', 'He ']),
      ...notes,
    ]);
    expect(formatPart(score)).toBe('C4=Ho- D4;=ly E4=is F4=He');
  });

  test('come from karaoke text events', () => {
    const header = createTexts(META_TYPE.text, ['@KMIDI KARAOKE FILE']);
    const { score } = importMidi(
      header,
      createTexts(META_TYPE.text, ['\\Ho', 'ly', '/is', ' He']),
      notes,
    );
    expect(formatPart(score)).toBe('C4=Ho- D4;=ly E4=is F4=He');
  });

  test('in separate tracks are verses', () => {
    const { score } = importMidi(
      notes,
      createTexts(META_TYPE.lyric, ['one']),
      createTexts(META_TYPE.lyric, ['two']),
    );
    expect(score.parts[0].notes[0]).toMatchObject({
      syllable: 'one',
      laterSyllables: ['two'],
    });
  });
});

test('a truncated file fails at the bar where it ends', () => {
  const bytes = encodeMidiFile([buildMidiNotes(MELODY)]).subarray(0, -8);
  expect(() => importScore({ name: 'song.mid', bytes })).toThrow(
    expect.objectContaining({ code: 'damagedFile', location: { bar: 6 } }),
  );
});

test('one bar of 2/4 in mid-piece keeps its time signature', () => {
  const timeEvents = [
    [0, 4],
    [4, 2],
    [6, 4],
  ].map(([beat, numerator]) =>
    createTimeEvent(convertBeatsToTicks(beat), { numerator, denominator: 4 }),
  );
  const { score } = importMidi(timeEvents, buildMidiNotes('C4*4 D4*2 E4*4'));
  expect(score.bars[1].timeSig).toBe('2/4');
});
