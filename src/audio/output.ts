import type { AudioGraph, AudioService } from '../services/audio';

/** The output stays open this long after a sound, so that the next starts at once. */
const IDLE_TIMEOUT_MS = 10000;

export interface OutputClient {
  onReady(graph: AudioGraph): void;
  /** The device refused its output, as during a phone call. */
  onFailed(): void;
  /** Another sound or an interruption took the output. */
  onRevoked(): void;
}

/** Lends the device's output to one sound at a time. */
export class AudioOutput {
  private client: OutputClient | null = null;
  private graph: Promise<AudioGraph> | null = null;
  private stopped: Promise<unknown> = Promise.resolve();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly service: AudioService) {
    service.addInterruptionListener(() => {
      this.revokeClient();
      this.stop();
    });
  }

  /** Returns a function that releases the output; `client` is not called after it. */
  acquire(client: OutputClient): () => void {
    this.revokeClient();
    clearTimeout(this.idleTimer);
    this.client = client;
    this.graph ??= this.stopped.then(() => this.service.startOutput());
    this.graph.then(
      graph => this.client === client && client.onReady(graph),
      () => {
        this.graph = null;
        if (this.client === client) {
          this.client = null;
          client.onFailed();
        }
      },
    );
    return () => {
      if (this.client === client) {
        this.client = null;
        this.idleTimer = setTimeout(() => this.stop(), IDLE_TIMEOUT_MS);
      }
    };
  }

  private revokeClient(): void {
    const { client } = this;
    this.client = null;
    client?.onRevoked();
  }

  private stop(): void {
    if (this.graph) {
      // The next start waits for this stop, whether or not the device accepts it.
      this.stopped = Promise.allSettled([
        this.graph.then(() => this.service.stopOutput()),
      ]);
      this.graph = null;
    }
  }
}
