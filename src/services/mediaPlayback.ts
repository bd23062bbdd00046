import type { ComponentType } from 'react';

export interface MediaPlaybackProps {
  /** A path of the `files` service, with an extension from `getPlayableExtension`. */
  path: string;
  startSec: number;
  onPositionChange: (positionSec: number) => void;
  /** The file has ended, or a call has interrupted it. */
  onEnded: () => void;
  onError: () => void;
}

/**
 * Plays a file's sound for as long as it is mounted, without loading the file
 * into memory. It is a component because the audio library streams only
 * through one.
 */
export type MediaPlayback = ComponentType<MediaPlaybackProps>;

const BUILT_IN_DECODER_EXTENSIONS = ['wav', 'mp3', 'flac', 'ogg', 'opus'];

/** The audio library chooses its decoder by extension. "mp4" selects FFmpeg, which probes the content. */
export function getPlayableExtension(fileName: string): string {
  return (
    BUILT_IN_DECODER_EXTENSIONS.find(extension =>
      fileName.toLowerCase().endsWith(`.${extension}`),
    ) ?? 'mp4'
  );
}
