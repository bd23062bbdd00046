/** A soft organ with a struck attack: one oscillator and one gain for each note. */
import type {
  AudioGraph,
  GraphNode,
  OscillatorGraphNode,
} from '../services/audio';

const A4_MIDI_PITCH = 69;
const A4_HZ = 440;
const ATTACK_SEC = 0.012;
const DECAY_SEC = 0.3;
/** The release lies inside the note, so that a repeated pitch is heard twice. */
const RELEASE_SEC = 0.045;
const SUSTAIN_LEVEL = 0.68;

/**
 * Harmonic amplitudes by register. A phone's speaker gives almost nothing
 * under 300 Hz, so low notes carry their pitch in higher harmonics.
 */
const REGISTERS = [
  {
    maxPitch: 47,
    harmonics: [0.5, 0.6, 0.7, 0.9, 0.7, 0.7, 0.3, 0.45, 0.15, 0.15],
  },
  { maxPitch: 55, harmonics: [0.6, 0.8, 0.9, 0.65, 0.3, 0.25, 0.08, 0.1] },
  { maxPitch: 63, harmonics: [0.8, 0.9, 0.45, 0.28, 0.1, 0.06] },
  { maxPitch: Infinity, harmonics: [1, 0.55, 0.22, 0.12, 0.03] },
];

export interface Voice {
  oscillator: OscillatorGraphNode;
  envelope: GraphNode;
  startTime: number;
  endTime: number;
}

const wavesByGraph = new WeakMap<AudioGraph, object[]>();

function getWave(graph: AudioGraph, midiPitch: number): object {
  const waves =
    wavesByGraph.get(graph) ??
    REGISTERS.map(({ harmonics }) =>
      graph.createPeriodicWave(
        new Float32Array(harmonics.length + 1),
        new Float32Array([0, ...harmonics]),
      ),
    );
  wavesByGraph.set(graph, waves);
  return waves[REGISTERS.findIndex(({ maxPitch }) => midiPitch <= maxPitch)];
}

/** Schedules one note between two times of the audio clock. Its peak amplitude is 1. */
export function startVoice(
  graph: AudioGraph,
  destination: GraphNode,
  midiPitch: number,
  startTime: number,
  endTime: number,
): Voice {
  const thirdSec = (endTime - startTime) / 3;
  const attackEndTime = startTime + Math.min(ATTACK_SEC, thirdSec / 2);
  const decayEndTime = attackEndTime + Math.min(DECAY_SEC, thirdSec);
  const releaseTime = endTime - Math.min(RELEASE_SEC, thirdSec);

  const envelope = graph.createGain();
  envelope.gain.value = 0;
  envelope.gain.setValueAtTime(0, startTime);
  envelope.gain.linearRampToValueAtTime(1, attackEndTime);
  envelope.gain.linearRampToValueAtTime(SUSTAIN_LEVEL, decayEndTime);
  envelope.gain.linearRampToValueAtTime(SUSTAIN_LEVEL, releaseTime);
  envelope.gain.linearRampToValueAtTime(0, endTime);
  envelope.connect(destination);

  const oscillator = graph.createOscillator();
  oscillator.setPeriodicWave(getWave(graph, midiPitch));
  oscillator.frequency.value = A4_HZ * 2 ** ((midiPitch - A4_MIDI_PITCH) / 12);
  oscillator.connect(envelope);
  oscillator.start(startTime);
  oscillator.stop(endTime);
  return { oscillator, envelope, startTime, endTime };
}
