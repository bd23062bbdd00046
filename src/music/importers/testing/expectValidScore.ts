import type { Score } from '../../score';
import { convertBeatsToTicks, getBarSpans, getNoteStartTick } from '../../time';

/** Asserts what layout, playback and the server rely on. */
export function expectValidScore(score: Score): void {
  const barSpans = getBarSpans(score);
  expect(score.parts.map(part => part.name).join('')).toMatch(
    /^(melody|(?=..)S?A?T?B?)$/,
  );
  expect(Number.isInteger(score.tempoBpm) && score.tempoBpm > 0).toBe(true);
  expect(barSpans.filter(span => !(span.endTick > span.startTick))).toEqual([]);
  for (const { notes } of score.parts) {
    const startTicks = notes.map(note => getNoteStartTick(barSpans, note));
    const endTicks = notes.map(
      (note, index) =>
        startTicks[index] + convertBeatsToTicks(note.durationBeats),
    );
    expect([0, ...endTicks]).toEqual([
      ...startTicks,
      barSpans[barSpans.length - 1].endTick,
    ]);
    expect(notes.filter(note => !(note.durationBeats > 0))).toEqual([]);
    expect(
      notes.filter(
        (note, index) =>
          note.tie && note.midiPitch !== notes[index + 1]?.midiPitch,
      ),
    ).toEqual([]);
  }
}
