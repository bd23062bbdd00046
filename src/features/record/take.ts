import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import type { Files } from '../../services/files';
import { MICROPHONE_SAMPLE_RATE } from '../../services/microphone';
import type { AppDispatch } from '../../sync/dataStore';
import { getDraftPath, MAX_EXCERPT_SEC } from '../../sync/transcriptions/draft';
import {
  createDraft,
  discardDraft,
} from '../../sync/transcriptions/draftActions';
import { changeDraft } from '../../sync/transcriptions/transcriptionsSlice';
import { getPeakLevel, resampleLevels } from './levels';
import { WavWriter } from './wavWriter';

export const LEVELS_PER_SEC = 10;

const MIN_TAKE_SEC = 1;
const MAX_SAMPLE_COUNT = MAX_EXCERPT_SEC * MICROPHONE_SAMPLE_RATE;
const SAMPLES_PER_LEVEL = MICROPHONE_SAMPLE_RATE / LEVELS_PER_SEC;
const STORED_LEVEL_COUNT = 80;

/** The sound of one recording, and the draft in which it is saved. */
export class Take {
  /** Replaced, never mutated, so that React can compare it by identity. */
  levels: number[] = [];

  private readonly dispatch: AppDispatch;
  private readonly title: string;
  private readonly fileName = `${createUuid()}.wav`;
  private readonly writer: WavWriter;
  private readonly mutex = new Mutex();
  private sampleCount = 0;
  private pendingLevel = 0;
  private draftId: string | null = null;

  constructor(files: Files, dispatch: AppDispatch, title: string) {
    this.dispatch = dispatch;
    this.title = title;
    this.writer = new WavWriter(files, getDraftPath(files, this.fileName));
  }

  getDurationSec(): number {
    return this.sampleCount / MICROPHONE_SAMPLE_RATE;
  }

  isFull(): boolean {
    return this.sampleCount === MAX_SAMPLE_COUNT;
  }

  /** Drops the samples past the three-minute limit. */
  appendSamples(block: Int16Array): void {
    const samples = block.subarray(0, MAX_SAMPLE_COUNT - this.sampleCount);
    this.writer.appendSamples(samples);
    this.sampleCount += samples.length;
    this.pendingLevel = Math.max(this.pendingLevel, getPeakLevel(samples));
    const newLevelCount =
      Math.floor(this.sampleCount / SAMPLES_PER_LEVEL) - this.levels.length;
    if (newLevelCount > 0) {
      this.levels = this.levels.concat(
        Array(newLevelCount).fill(this.pendingLevel),
      );
      this.pendingLevel = 0;
    }
  }

  /** Writes the sound so far. Resolves to the draft's id, or to null while the take is too short. */
  saveDraft(): Promise<string | null> {
    return this.mutex.runExclusive(async () => {
      if (this.getDurationSec() >= MIN_TAKE_SEC) {
        const { fileName, title } = this;
        const durationSec = await this.writer.flushSamples();
        const levels = resampleLevels(this.levels, STORED_LEVEL_COUNT);
        this.draftId ??= this.dispatch(
          createDraft({ source: 'mic', fileName, title, durationSec }),
        );
        this.dispatch(
          changeDraft({
            id: this.draftId,
            durationSec,
            excerptEndSec: durationSec,
            levels,
          }),
        );
      }
      return this.draftId;
    });
  }

  discardDraft(): Promise<void> {
    return this.mutex.runExclusive(() => {
      if (this.draftId) {
        this.dispatch(discardDraft(this.draftId));
      }
    });
  }
}
