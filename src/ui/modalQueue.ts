import { useEffect, useId, useLayoutEffect, useSyncExternalStore } from 'react';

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
    const isBlocked = this.presentedId !== undefined && this.presentedId !== id;
    return !isBlocked && id === this.requestedIds.at(-1);
  }

  addRequest(id: string): void {
    this.requestedIds.push(id);
    this.notifyListeners();
  }

  removeRequest(id: string): void {
    this.requestedIds = this.requestedIds.filter(other => other !== id);
    this.notifyListeners();
  }

  /** Only a modal that has been rendered visible blocks the others, because only it reports hiding. */
  markPresented(id: string): void {
    this.presentedId = id;
    this.notifyListeners();
  }

  markHidden(id: string): void {
    if (this.presentedId === id && !this.isVisible(id)) {
      this.presentedId = undefined;
      this.notifyListeners();
    }
  }

  private notifyListeners(): void {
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
  const isVisible = useSyncExternalStore(modalQueue.subscribe, () =>
    modalQueue.isVisible(id),
  );
  useLayoutEffect(() => {
    if (isVisible) {
      modalQueue.markPresented(id);
    }
  }, [id, isVisible]);
  return { isVisible, markHidden: () => modalQueue.markHidden(id) };
}
