import { Mutex } from 'async-mutex';
import type { CaptureListener, Microphone } from './microphone';

type CloseInput = () => Promise<void>;

/** Opens the input device, which reports a phone call through `onInterrupted`. */
export type OpenInput = (listener: CaptureListener) => Promise<CloseInput>;

interface Owner {
  listener: CaptureListener;
  closeInput: CloseInput;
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

  async function interruptOwner(): Promise<void> {
    const owner = currentOwner;
    if (owner) {
      await releaseInput(owner);
      owner.listener.onInterrupted();
    }
  }

  return listener =>
    mutex.runExclusive(async () => {
      await interruptOwner();
      const closeInput = await openInput({
        onSamples: listener.onSamples,
        onInterrupted: () => mutex.runExclusive(interruptOwner),
      });
      const owner = { listener, closeInput };
      currentOwner = owner;
      return { stop: () => mutex.runExclusive(() => releaseInput(owner)) };
    });
}
