import type { AudioGraph } from '../services/audio';
import type { CountInClick } from './countIn';
import { Mixer, type PartGains } from './mixer';
import type { ScheduledNote } from './schedule';

const TIMER_INTERVAL_MS = 30;
/** Notes are created this far ahead, so a stall of the JavaScript thread is not heard. */
const LOOKAHEAD_SEC = 1;
/** Time for a new note to reach the audio thread before it starts. */
const START_DELAY_SEC = 0.04;
const MIN_NOTE_SEC = 0.02;

export interface SequencerOptions {
  /** Sorted by `startSec`. */
  notes: ScheduledNote[];
  durationSec: number;
  fromSec: number;
  speed: number;
  isLooped: boolean;
  partGains: PartGains;
  countIn: CountInClick[];
  onProgress?(): void;
  onEnd(): void;
}

/**
 * Plays notes from one position at one speed. Every time is computed from a
 * single origin on the audio clock, so neither the timer nor a loop drifts.
 */
export class Sequencer {
  private readonly mixer: Mixer;
  /** The audio clock's time at which `fromSec` sounds. */
  private readonly entryTime: number;
  private readonly timer: ReturnType<typeof setInterval>;
  /** Counts on through the repetitions of a loop. */
  private noteCounter = 0;

  constructor(
    private readonly graph: AudioGraph,
    private readonly options: SequencerOptions,
  ) {
    const { notes, partGains, countIn, speed } = options;
    const partNames = [...new Set(notes.map(note => note.partName))];
    this.mixer = new Mixer(graph, partNames, partGains);
    this.entryTime =
      graph.currentTime + START_DELAY_SEC + (countIn[0]?.leadSec ?? 0) / speed;
    for (const { leadSec, isDownbeat } of countIn) {
      this.mixer.playClick(this.entryTime - leadSec / speed, isDownbeat);
    }
    this.scheduleNotes();
    this.timer = setInterval(() => this.handleTimer(), TIMER_INTERVAL_MS);
  }

  isCountingIn(): boolean {
    return (
      this.options.countIn.length > 0 && this.graph.currentTime < this.entryTime
    );
  }

  getPositionSec(): number {
    const { fromSec, speed, isLooped, durationSec } = this.options;
    const playedSec = Math.max(0, this.graph.currentTime - this.entryTime);
    const positionSec = fromSec + playedSec * speed;
    return isLooped ? positionSec % durationSec : positionSec;
  }

  setPartGains(partGains: PartGains): void {
    this.mixer.setGains(partGains);
  }

  stop(): void {
    clearInterval(this.timer);
    this.mixer.stop();
  }

  private handleTimer(): void {
    if (this.getPositionSec() < this.options.durationSec) {
      this.mixer.disconnectEndedVoices();
      this.scheduleNotes();
      this.options.onProgress?.();
    } else {
      this.options.onEnd();
    }
  }

  private scheduleNotes(): void {
    const { notes, durationSec, fromSec, speed, isLooped } = this.options;
    const { currentTime } = this.graph;
    // A note that began before the entry, or during a stall, joins late.
    const earliestTime = Math.max(
      this.entryTime,
      currentTime + START_DELAY_SEC,
    );
    const noteLimit = isLooped && notes.length > 0 ? Infinity : notes.length;
    for (; this.noteCounter < noteLimit; this.noteCounter += 1) {
      const note = notes[this.noteCounter % notes.length];
      const loopCount = Math.floor(this.noteCounter / notes.length);
      const originTime =
        this.entryTime + (loopCount * durationSec - fromSec) / speed;
      const startTime = Math.max(
        earliestTime,
        originTime + note.startSec / speed,
      );
      const endTime = originTime + note.endSec / speed;
      if (startTime > currentTime + LOOKAHEAD_SEC) {
        return;
      }
      if (endTime - startTime >= MIN_NOTE_SEC) {
        this.mixer.playNote(note.partName, note.midiPitch, startTime, endTime);
      }
    }
  }
}
