import { Mutex } from 'async-mutex';
import type { CaptureListener, Microphone } from './microphone';

/** Opens the input device and returns a function that closes it. */
export type OpenInput = (
  onSamples: (samples: Int16Array) => void,
) => Promise<() => Promise<void>>;

interface Owner {
  listener: CaptureListener;
  closeInput(): Promise<void>;
}

/** Gives the input one owner at a time, and never overlaps opening with closing. */
export function createExclusiveCapture(
  openInput: OpenInput,
): Microphone['startCapture'] {
  const mutex = new Mutex();
  let currentOwner: Owner | null = null;

  async function releaseInput(owner: Owner): Promise<void> {
    if (currentOwner === owner) {
      currentOwner = null;
      await owner.closeInput();
    }
  }

  return listener =>
    mutex.runExclusive(async () => {
      const previousOwner = currentOwner;
      if (previousOwner) {
        await releaseInput(previousOwner);
        previousOwner.listener.onPreempted();
      }
      const owner = {
        listener,
        closeInput: await openInput(listener.onSamples),
      };
      currentOwner = owner;
      return { stop: () => mutex.runExclusive(() => releaseInput(owner)) };
    });
}
