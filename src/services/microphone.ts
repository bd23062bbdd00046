/** Every Android device supports it, and three minutes take under 6 MB. */
export const MICROPHONE_SAMPLE_RATE = 16000;

export interface CaptureListener {
  /** Receives consecutive blocks of mono PCM, typically 40 to 130 ms long. */
  onSamples(samples: Int16Array): void;
  /** A phone call or another caller of `startCapture` has ended the capture. */
  onInterrupted(): void;
}

export interface Capture {
  /** Has no effect once the capture has been stopped or interrupted. */
  stop(): Promise<void>;
}

export interface Microphone {
  /** Shows the system's prompt when it can, and resolves whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Requires permission. Interrupts the capture in progress, if any. */
  startCapture(listener: CaptureListener): Promise<Capture>;
}
