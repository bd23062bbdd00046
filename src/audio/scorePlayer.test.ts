import { buildScore } from '../music/testing/buildScore';
import { convertBeatsToTicks } from '../music/time';
import { PreviewPlayer } from './previewPlayer';
import { ScorePlayer } from './scorePlayer';
import {
  findOnsets,
  getFrequency,
  getIntervals,
  getPeak,
  measureAmplitude,
  measureClick,
  sliceSeconds,
} from './testing/analyseAudio';
import { renderAudio } from './testing/renderAudio';

const [E2, E4, A4, C5] = [40, 64, 69, 72];
const repeatedNotes = buildScore('A4 A4 A4 A4 A4 A4 A4 A4');
const chords = buildScore({
  S: 'C5*2 D5*2 C5*4',
  A: 'E4*2 G4*2 E4*4',
  T: 'G3*2 B3*2 G3*4',
  B: 'C3*2 G2*2 C3*4',
});

function renderPlayback(durationSec, settings, act = () => {}) {
  return renderAudio(durationSec, session => {
    const initial = { transposeSemitones: 0, ...settings };
    const player = new ScorePlayer(session.output, initial);
    player.play();
    act({
      ...session,
      player,
      change: changes => player.configure({ ...initial, ...changes }),
    });
  });
}

function measurePitch(samples, midiPitch, fromSec) {
  return measureAmplitude(
    sliceSeconds(samples, fromSec, fromSec + 0.2),
    getFrequency(midiPitch),
  );
}

describe('learning the alto with a two-bar loop at half speed', () => {
  // At the written 120 beats a minute, a beat takes 0.5 s and two bars of 2/4 take 2 s.
  const score = buildScore(
    { S: 'G4*2 C5 R R*2 G4*2', A: 'D4*2 E4 E4 E4 E4 D4*2' },
    { timeSig: '2/4' },
  );
  let samples;

  beforeAll(async () => {
    samples = await renderPlayback(9, {
      score,
      partGains: { S: 0.25, A: 1 },
      speed: 0.5,
      loop: { firstBar: 2, lastBar: 3 },
    });
  });

  test('the loop repeats every four seconds', () => {
    expect(getIntervals(findOnsets(samples, C5))).toEqual([4, 4]);
  });

  test('every beat takes one second, also across the end of the loop', () => {
    expect(getIntervals(findOnsets(samples, E4))).toEqual(new Array(8).fill(1));
  });

  test('the soprano has a quarter of the amplitude of the alto', () => {
    expect(
      measurePitch(samples, C5, 0.5) / measurePitch(samples, E4, 0.5),
    ).toBeCloseTo(0.25);
  });
});

test('a change of speed takes effect while playing', async () => {
  const samples = await renderPlayback(
    4,
    { score: repeatedNotes },
    ({ change }) => setTimeout(() => change({ speed: 0.5 }), 700),
  );
  expect(getIntervals(findOnsets(samples, A4)).slice(-2)).toEqual([1, 1]);
});

test('a change of part takes effect while playing', async () => {
  const samples = await renderPlayback(
    1,
    { score: buildScore({ S: 'C5*4', A: 'E4*4' }) },
    ({ change }) => setTimeout(() => change({ partGains: { A: 0.25 } }), 300),
  );
  expect(
    measurePitch(samples, E4, 0.7) / measurePitch(samples, C5, 0.7),
  ).toBeCloseTo(0.25);
});

test('transposition moves the pitch that is played', async () => {
  const samples = await renderPlayback(1, {
    score: repeatedNotes,
    transposeSemitones: 3,
  });
  expect(measurePitch(samples, C5, 0.2)).toBeGreaterThan(
    100 * measurePitch(samples, A4, 0.2),
  );
});

test('notes, seeks, setting changes and a pause make no click', async () => {
  const samples = await renderPlayback(
    3,
    { score: chords },
    ({ player, change }) => {
      setTimeout(() => change({ partGains: { S: 0.25 } }), 400);
      setTimeout(() => change({ speed: 0.75 }), 1300);
      setTimeout(() => player.seek(0), 1800);
      setTimeout(() => player.pause(), 2400);
    },
  );
  expect(measureClick(samples)).toBeLessThan(0.01);
});

test('four parts do not clip', async () => {
  expect(getPeak(await renderPlayback(3, { score: chords }))).toBeLessThan(1);
});

test('most of the power of a low bass note is within reach of a phone speaker', async () => {
  const samples = sliceSeconds(
    await renderPlayback(1, { score: buildScore('E2*4') }),
    0.4,
    0.9,
  );
  const getPower = harmonics =>
    harmonics.reduce(
      (sum, harmonic) =>
        sum + measureAmplitude(samples, harmonic * getFrequency(E2)) ** 2,
      0,
    );
  const powerAbove300Hz = getPower([4, 5, 6, 7, 8, 9, 10]);
  expect(powerAbove300Hz).toBeGreaterThan(1.5 * getPower([1, 2, 3]));
});

test('a count-in of one bar comes before the first note', async () => {
  const samples = await renderPlayback(3, {
    score: repeatedNotes,
    countIn: true,
  });
  expect(findOnsets(samples, A4)[0]).toBeCloseTo(2.04, 1);
});

test('an interruption silences playback', async () => {
  const samples = await renderPlayback(
    2,
    { score: repeatedNotes },
    ({ interrupt }) => setTimeout(interrupt, 500),
  );
  expect(getPeak(sliceSeconds(samples, 0.7, 2))).toBeLessThan(1e-6);
});

test('a preview pauses the score', async () => {
  const samples = await renderPlayback(
    2,
    { score: repeatedNotes },
    ({ output }) =>
      setTimeout(() => new PreviewPlayer(output).playPitch(C5), 300),
  );
  expect([
    findOnsets(samples, A4).length,
    findOnsets(samples, C5).length,
  ]).toEqual([1, 1]);
});

test('the cursor visits each note and is hidden at the end', async () => {
  const ticks = new Set();
  await renderPlayback(3, { score: buildScore('C4 D4*2 E4') }, ({ player }) =>
    player.subscribe(() => ticks.add(player.getState().tick)),
  );
  expect([...ticks]).toEqual([...[0, 1, 3].map(convertBeatsToTicks), null]);
});

test('only the next second of a long score has nodes', async () => {
  let createOscillator;
  await renderPlayback(
    1,
    { score: buildScore('A4 '.repeat(800)) },
    ({ context }) => {
      createOscillator = jest.spyOn(context, 'createOscillator');
    },
  );
  expect(createOscillator).toHaveBeenCalledTimes(4);
});

test('a rewound player tells its listeners of a new duration', () => {
  const settings = { score: repeatedNotes, transposeSemitones: 0 };
  const player = new ScorePlayer({}, settings);
  const durations = [];
  player.subscribe(() => durations.push(player.getDurationSec()));

  player.configure({ ...settings, score: { ...repeatedNotes, tempoBpm: 60 } });

  expect(durations).toEqual([8]);
});
