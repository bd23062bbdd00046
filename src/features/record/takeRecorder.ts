import { Mutex } from 'async-mutex';
import type { Capture, Microphone } from '../../services/microphone';
import type { Take } from './take';

export interface RecorderState {
  status: 'ready' | 'recording' | 'paused' | 'finished';
  errorCode: 'permission' | 'microphone' | 'storage' | 'tooShort' | null;
  durationSec: number;
  levels: number[];
  /** Set once the take is long enough to have been saved. */
  draftId: string | null;
}

export const INITIAL_RECORDER_STATE: RecorderState = {
  status: 'ready',
  errorCode: null,
  durationSec: 0,
  levels: [],
  draftId: null,
};

interface RecorderOptions {
  microphone: Microphone;
  createTake: () => Take;
  onChange: (state: RecorderState) => void;
}

/** Feeds the microphone into a take. Commands run one at a time, in the order of their calls. */
export class TakeRecorder {
  private readonly options: RecorderOptions;
  private readonly mutex = new Mutex();
  private state = INITIAL_RECORDER_STATE;
  private capture: Capture | null = null;
  private take: Take;

  constructor(options: RecorderOptions) {
    this.options = options;
    this.take = options.createTake();
  }

  /** Starts the take, or continues it after a pause. */
  startRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.status === 'ready' || this.state.status === 'paused') {
        await this.startCapture().catch(() =>
          this.updateState({ errorCode: 'microphone' }),
        );
      }
    });
  }

  pauseRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.capture) {
        await this.stopCapture();
        await this.saveTake();
        this.updateState({ status: 'paused' });
      }
    });
  }

  finishRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.stopCapture();
      await this.saveTake();
      if (this.state.draftId) {
        this.updateState({ status: 'finished' });
      } else {
        await this.resetTake(this.state.errorCode ?? 'tooShort');
      }
    });
  }

  discardRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.stopCapture();
      await this.resetTake(null);
    });
  }

  private async startCapture(): Promise<void> {
    const { microphone } = this.options;
    if (!(await microphone.requestPermission())) {
      this.updateState({ errorCode: 'permission' });
      return;
    }
    this.capture = await microphone.startCapture({
      onSamples: samples => this.handleSamples(samples),
      onInterrupted: () => this.pauseRecording(),
    });
    this.updateState({ status: 'recording', errorCode: null });
  }

  private async stopCapture(): Promise<void> {
    await this.capture?.stop();
    this.capture = null;
  }

  private handleSamples(samples: Int16Array): void {
    const { take } = this;
    if (!this.capture || take.isFull()) {
      return;
    }
    take.appendSamples(samples);
    const durationSec = take.getDurationSec();
    const hasNewSecond =
      Math.floor(durationSec) > Math.floor(this.state.durationSec);
    if (take.levels !== this.state.levels) {
      this.updateState({ durationSec, levels: take.levels });
    }
    if (take.isFull()) {
      void this.finishRecording();
    } else if (hasNewSecond) {
      void this.saveTake();
    }
  }

  private async saveTake(): Promise<void> {
    try {
      this.updateState({ draftId: await this.take.saveDraft() });
    } catch {
      this.updateState({ errorCode: 'storage' });
      void this.pauseRecording();
    }
  }

  private async resetTake(
    errorCode: RecorderState['errorCode'],
  ): Promise<void> {
    await this.take.discardDraft();
    this.take = this.options.createTake();
    this.updateState({ ...INITIAL_RECORDER_STATE, errorCode });
  }

  private updateState(changes: Partial<RecorderState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onChange(this.state);
  }
}
