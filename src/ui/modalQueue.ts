import { useEffect, useId, useSyncExternalStore } from 'react';

/**
 * iOS drops a modal that is presented while another is on screen. The queue
 * therefore shows one at a time: the latest request, once the previous modal
 * has finished hiding.
 */
export class ModalQueue {
  private requestedIds: string[] = [];
  private presentedId: string | undefined;
  private readonly listeners = new Set<() => void>();

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  isVisible(id: string): boolean {
    return id === this.presentedId && id === this.requestedIds.at(-1);
  }

  addRequest(id: string): void {
    this.requestedIds.push(id);
    this.presentNext();
  }

  removeRequest(id: string): void {
    this.requestedIds = this.requestedIds.filter(other => other !== id);
    this.presentNext();
  }

  markHidden(id: string): void {
    if (this.presentedId === id) {
      this.presentedId = undefined;
      this.presentNext();
    }
  }

  private presentNext(): void {
    this.presentedId ??= this.requestedIds.at(-1);
    this.listeners.forEach(listener => listener());
  }
}

const modalQueue = new ModalQueue();

interface QueuedModal {
  isVisible: boolean;
  /** Call when the modal's exit animation has ended. */
  markHidden: () => void;
}

export function useQueuedModal(isRequested: boolean): QueuedModal {
  const id = useId();
  useEffect(() => {
    if (isRequested) {
      modalQueue.addRequest(id);
      return () => modalQueue.removeRequest(id);
    }
  }, [id, isRequested]);
  useEffect(() => () => modalQueue.markHidden(id), [id]);
  return {
    isVisible: useSyncExternalStore(modalQueue.subscribe, () =>
      modalQueue.isVisible(id),
    ),
    markHidden: () => modalQueue.markHidden(id),
  };
}
