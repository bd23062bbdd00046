/** The subset of the Web Audio API that playback uses. */
export interface AudioGraph {
  readonly currentTime: number;
  readonly destination: GraphNode;
  createGain(): GainGraphNode;
  createOscillator(): OscillatorGraphNode;
  createBufferSource(): BufferGraphNode;
  createPeriodicWave(real: Float32Array, imag: Float32Array): object;
}

interface GraphParam {
  value: number;
  setValueAtTime(value: number, time: number): void;
  linearRampToValueAtTime(value: number, time: number): void;
}

export interface GraphNode {
  connect(destination: object): void;
  disconnect(): void;
}

export interface GainGraphNode extends GraphNode {
  readonly gain: GraphParam;
}

export interface OscillatorGraphNode extends GraphNode {
  readonly frequency: GraphParam;
  setPeriodicWave(wave: object): void;
  start(time: number): void;
  stop(time: number): void;
}

export interface DecodedAudio {
  /** Length in seconds. */
  readonly duration: number;
}

interface BufferGraphNode extends GraphNode {
  buffer: DecodedAudio | null;
  start(time: number, offsetSec: number): void;
  stop(time: number): void;
}

export interface AudioService {
  /** Takes the device's audio output and resolves with the running graph. */
  startOutput(): Promise<AudioGraph>;
  /** Ends one `startOutput`. The last suspends the graph and gives the output back to other apps. */
  stopOutput(): Promise<void>;
  /** Decodes a whole file of the `files` service into memory. */
  decodeFile(path: string): Promise<DecodedAudio>;
  /** Reports that sound must stop, as for a phone call. Returns an unsubscribe function. */
  addInterruptionListener(listener: () => void): () => void;
}
