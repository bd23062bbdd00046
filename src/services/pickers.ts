/** A copy of the chosen file in the cache directory. The caller moves or deletes it. */
export interface PickedFile {
  name: string;
  path: string;
}

/** A file outside the `files` service, such as one that another app has opened with this one. */
export interface ExternalFile {
  name: string;
  /** A `content:` or `file:` URI. */
  uri: string;
}

export type PickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

/**
 * `media` offers audio and video. `any` offers every file, because neither
 * platform has a registered type for ABC or MusicXML.
 */
export type DocumentKind = 'media' | 'any';

/** The system's pickers. A file over `maxByteCount` is refused without being kept. */
export interface Pickers {
  pickDocument(kind: DocumentKind, maxByteCount: number): Promise<PickResult>;
  /** Picks from the photo library. */
  pickVideo(maxByteCount: number): Promise<PickResult>;
  /** Receives `file` as if the user had picked it. */
  receiveFile(file: ExternalFile, maxByteCount: number): Promise<PickResult>;
}
