export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

/** The notification of a finished job. A failed job has no `sheetId`. */
export interface JobNotice {
  jobId: string;
  sheetId?: string;
}

/** System notifications. Each `watch` function returns the function that stops it. */
export interface Notices {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Reports the device's token, and each replacement. Requires permission. */
  watchPushToken(listener: (token: PushToken) => void): () => void;
  /** Reports each notice that the user taps, including one that launched the app. */
  watchOpenedNotices(listener: (notice: JobNotice) => void): () => void;
}
