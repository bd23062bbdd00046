import type { AudioOutput } from './output';
import type { ScheduledNote } from './schedule';
import { Sequencer } from './sequencer';

const PITCH_PREVIEW_SEC = 0.7;

export class PreviewPlayer {
  private sequencer: Sequencer | null = null;
  private finish: (() => void) | null = null;

  constructor(private readonly output: AudioOutput) {}

  playPitch(midiPitch: number): void {
    this.playPhrase([
      { partName: 'melody', midiPitch, startSec: 0, endSec: PITCH_PREVIEW_SEC },
    ]);
  }

  /** Plays `notes`, sorted by start. `onFinish` is called once, however the phrase ends. */
  playPhrase(notes: ScheduledNote[], onFinish?: () => void): void {
    this.stop();
    const releaseOutput = this.output.acquire({
      onReady: graph => {
        this.sequencer = new Sequencer(graph, {
          notes,
          durationSec: Math.max(...notes.map(note => note.endSec)),
          fromSec: 0,
          speed: 1,
          isLooped: false,
          partGains: {},
          countIn: [],
          onEnd: () => this.stop(),
        });
      },
      onFailed: () => this.stop(),
      onRevoked: () => this.stop(),
    });
    this.finish = () => {
      releaseOutput();
      onFinish?.();
    };
  }

  stop(): void {
    this.sequencer?.stop();
    this.sequencer = null;
    this.finish?.();
    this.finish = null;
  }
}
