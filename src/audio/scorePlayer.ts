import { shallowEqual } from 'react-redux';
import type { Score } from '../music/score';
import type { AudioGraph } from '../services/audio';
import { createCountIn } from './countIn';
import type { PartGains } from './mixer';
import type { AudioOutput } from './output';
import {
  createSchedule,
  findStepAtTick,
  findStepAtTime,
  type BarRange,
  type Schedule,
} from './schedule';
import { Sequencer } from './sequencer';

/** Listeners hear of the elapsed time only this often. */
const ELAPSED_STEP_SEC = 0.25;

export interface PlayerSettings {
  score: Score;
  transposeSemitones: number;
  partGains?: PartGains;
  /** Multiplies the tempo and leaves the pitch. */
  speed?: number;
  loop?: BarRange;
  countIn?: boolean;
}

export interface PlayerState {
  isPlaying: boolean;
  isCountingIn: boolean;
  /** The device refused its output at the last `play`. */
  hasFailed: boolean;
  /** Written position of the latest onset in any part; null when rewound. */
  tick: number | null;
  barNumber: number;
  /** Measured at the written tempo. */
  elapsedSec: number;
}

/** Transport for one score. Every setting can change while it plays. */
export class ScorePlayer {
  private schedule: Schedule | null = null;
  private state: PlayerState | null = null;
  private readonly listeners = new Set<() => void>();
  /** The position while no sequencer runs; null when rewound. */
  private pausedSec: number | null = null;
  private hasFailed = false;
  private releaseOutput: (() => void) | null = null;
  private running: { graph: AudioGraph; sequencer: Sequencer } | null = null;

  constructor(
    private readonly output: AudioOutput,
    private settings: PlayerSettings,
  ) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  getState(): PlayerState {
    this.state ??= this.computeState();
    return this.state;
  }

  /** Measured at the written tempo. */
  getDurationSec = (): number => this.getSchedule().durationSec;

  configure(settings: PlayerSettings): void {
    const previous = this.settings;
    const { tick } = this.getState();
    this.settings = settings;
    if (
      settings.score.bars !== previous.score.bars ||
      settings.score.parts !== previous.score.parts ||
      settings.score.tempoBpm !== previous.score.tempoBpm ||
      !shallowEqual(settings.loop, previous.loop)
    ) {
      this.schedule = null;
      this.moveTo(tick === null ? null : this.findSec(tick));
      this.notifyListeners();
    } else if (settings.transposeSemitones !== previous.transposeSemitones) {
      this.schedule = null;
      this.moveTo(this.getPositionSec());
    } else if (settings.speed !== previous.speed) {
      this.moveTo(this.getPositionSec());
    } else if (!shallowEqual(settings.partGains, previous.partGains)) {
      this.running?.sequencer.setPartGains(settings.partGains ?? {});
    }
  }

  play(): void {
    if (this.releaseOutput) {
      return;
    }
    this.hasFailed = false;
    this.releaseOutput = this.output.acquire({
      onReady: graph => {
        this.startSequencer(graph, this.settings.countIn ?? false);
        this.publishState();
      },
      onFailed: () => {
        this.hasFailed = true;
        this.pause();
      },
      onRevoked: () => this.pause(),
    });
    this.publishState();
  }

  /** Playing resumes from the start of the note that was sounding. */
  pause(): void {
    if (this.running) {
      const positionSec = this.running.sequencer.getPositionSec();
      this.pausedSec =
        findStepAtTime(this.getSchedule(), positionSec)?.timeSec ?? null;
      this.running.sequencer.stop();
      this.running = null;
    }
    this.releaseOutput?.();
    this.releaseOutput = null;
    this.publishState();
  }

  stop(): void {
    this.pause();
    this.moveTo(null);
  }

  /** Moves to the note that starts at the written `tick`, or rewinds if none is played. */
  seek(tick: number): void {
    this.moveTo(this.findSec(tick));
  }

  /** Moves to the note that sounds after `fraction` of the whole length. */
  seekFraction(fraction: number): void {
    const schedule = this.getSchedule();
    const step = findStepAtTime(schedule, fraction * schedule.durationSec);
    this.moveTo(step?.timeSec ?? null);
  }

  private getSchedule(): Schedule {
    const { score, transposeSemitones, loop } = this.settings;
    this.schedule ??= createSchedule(score, transposeSemitones, loop);
    return this.schedule;
  }

  private findSec(tick: number): number | null {
    return findStepAtTick(this.getSchedule(), tick)?.timeSec ?? null;
  }

  private getPositionSec(): number | null {
    return this.running?.sequencer.getPositionSec() ?? this.pausedSec;
  }

  private moveTo(positionSec: number | null): void {
    this.pausedSec = positionSec;
    if (this.running) {
      const { graph, sequencer } = this.running;
      sequencer.stop();
      this.startSequencer(graph, sequencer.isCountingIn());
    }
    this.publishState();
  }

  private startSequencer(graph: AudioGraph, hasCountIn: boolean): void {
    const { score, speed = 1, partGains = {}, loop } = this.settings;
    const schedule = this.getSchedule();
    const fromSec = this.pausedSec ?? 0;
    const entryTick = findStepAtTime(schedule, fromSec)?.tick ?? 0;
    const sequencer = new Sequencer(graph, {
      notes: schedule.notes,
      durationSec: schedule.durationSec,
      fromSec,
      speed,
      isLooped: loop !== undefined,
      partGains,
      countIn: hasCountIn ? createCountIn(score, entryTick) : [],
      onProgress: () => this.publishState(),
      onEnd: () => this.stop(),
    });
    this.running = { graph, sequencer };
  }

  private computeState(): PlayerState {
    const positionSec = this.getPositionSec();
    const { score, loop } = this.settings;
    // A rewound player builds no schedule, so that edits stay fast.
    const step =
      positionSec === null
        ? undefined
        : findStepAtTime(this.getSchedule(), positionSec);
    return {
      isPlaying: this.releaseOutput !== null,
      isCountingIn: this.running?.sequencer.isCountingIn() ?? false,
      hasFailed: this.hasFailed,
      tick: step?.tick ?? null,
      barNumber: step?.barNumber ?? loop?.firstBar ?? score.bars[0].number,
      elapsedSec:
        Math.floor((positionSec ?? 0) / ELAPSED_STEP_SEC) * ELAPSED_STEP_SEC,
    };
  }

  private publishState(): void {
    const state = this.computeState();
    if (!shallowEqual(state, this.state)) {
      this.state = state;
      this.notifyListeners();
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
