export interface SharedFile {
  /** Any text, such as a sheet's title. `getSafeFileName` makes it a file name. */
  title: string;
  /** Without the dot, such as "pdf". */
  extension: string;
  mimeType: string;
}

/** The system's share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareBytes(bytes: Uint8Array, file: SharedFile): Promise<void>;
  /** Moves the temporary file at `path`, so the caller need not delete it. */
  shareFile(path: string, file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Four UTF-8 bytes per character stay under the 255-byte limit for a file name. */
const MAX_NAME_CHARACTERS = 60;
const DEFAULT_NAME = 'Dohray';

/** Replaces what a file system or a file URL would misread, and keeps letters of every script. */
export function getSafeFileName({ title, extension }: SharedFile): string {
  const words = title.replace(/[\s/\\:*?"<>|#%.]+/g, ' ').trim();
  const name = Array.from(words).slice(0, MAX_NAME_CHARACTERS).join('').trim();
  return `${name || DEFAULT_NAME}.${extension}`;
}
