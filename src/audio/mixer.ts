import { sumBy } from '../music/arithmetic';
import type { PartName } from '../music/score';
import type { AudioGraph, GainGraphNode } from '../services/audio';
import { fadeOut } from './fadeOut';
import { startVoice, type Voice } from './tone';

const PEAK_LEVEL = 0.95;
/** Keeps a single part from being much louder than a chord. */
const MIN_GAIN_SUM = 1.5;
const GAIN_RAMP_SEC = 0.05;
const CLICK_SEC = 0.05;
const CLICK_LEVEL = 0.6;
const DOWNBEAT_CLICK_PITCH = 96;
const CLICK_PITCH = 89;

/** Linear gain from 0 to 1 for each part; a missing part has gain 1. */
export type PartGains = Partial<Record<PartName, number>>;

/** The nodes of one run of playback: a gain for each part, and the notes that sound. */
export class Mixer {
  private readonly master: GainGraphNode;
  private readonly clickNode: GainGraphNode;
  private readonly partNodes = new Map<PartName, GainGraphNode>();
  private voices: Voice[] = [];

  constructor(
    private readonly graph: AudioGraph,
    private readonly partNames: PartName[],
    private gains: PartGains,
  ) {
    this.master = graph.createGain();
    this.master.connect(graph.destination);
    this.clickNode = this.createChannel(CLICK_LEVEL);
    for (const name of partNames) {
      this.partNodes.set(name, this.createChannel(this.getLevel(name, gains)));
    }
  }

  setGains(gains: PartGains): void {
    const { currentTime } = this.graph;
    this.partNodes.forEach(({ gain }, name) => {
      gain.setValueAtTime(this.getLevel(name, this.gains), currentTime);
      gain.linearRampToValueAtTime(
        this.getLevel(name, gains),
        currentTime + GAIN_RAMP_SEC,
      );
    });
    this.gains = gains;
  }

  playNote(
    partName: PartName,
    midiPitch: number,
    startTime: number,
    endTime: number,
  ): void {
    const node = this.partNodes.get(partName) ?? this.master;
    this.voices.push(
      startVoice(this.graph, node, midiPitch, startTime, endTime),
    );
  }

  playClick(time: number, isDownbeat: boolean): void {
    const midiPitch = isDownbeat ? DOWNBEAT_CLICK_PITCH : CLICK_PITCH;
    this.voices.push(
      startVoice(this.graph, this.clickNode, midiPitch, time, time + CLICK_SEC),
    );
  }

  disconnectEndedVoices(): void {
    const { currentTime } = this.graph;
    for (const voice of this.voices) {
      if (voice.endTime < currentTime) {
        voice.envelope.disconnect();
      }
    }
    this.voices = this.voices.filter(voice => voice.endTime >= currentTime);
  }

  stop(): void {
    const startTimes = this.voices.map(voice => voice.startTime);
    const stopTime = fadeOut(
      this.graph,
      this.master,
      Math.max(0, ...startTimes),
    );
    for (const voice of this.voices) {
      voice.oscillator.stop(Math.min(stopTime, voice.endTime));
    }
  }

  private createChannel(level: number): GainGraphNode {
    const node = this.graph.createGain();
    node.gain.value = level;
    node.connect(this.master);
    return node;
  }

  /** Scales the gains so that the mix is as loud as it can be without clipping. */
  private getLevel(partName: PartName, gains: PartGains): number {
    const gainSum = sumBy(this.partNames, name => gains[name] ?? 1);
    return (
      ((gains[partName] ?? 1) * PEAK_LEVEL) / Math.max(gainSum, MIN_GAIN_SUM)
    );
  }
}
