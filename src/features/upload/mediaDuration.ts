import { parseFromTokenizer } from 'music-metadata';
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  ReadAheadTokenizer,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from 'strtok3';
import type { Files } from '../../services/files';

const MAX_READ_AHEAD_BYTE_COUNT = 256 * 1024;

class FileTokenizer extends AbstractRandomAccessTokenizer {
  constructor(
    private readonly files: Files,
    private readonly path: string,
    readonly fileInfo: IRandomAccessFileInfo,
  ) {
    super();
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const byteCount = Math.max(
      0,
      Math.min(length, this.fileInfo.size - position),
    );
    if (byteCount < length && !mayBeLess) {
      throw new EndOfStreamError();
    }
    if (byteCount > 0) {
      target.set(await this.files.readRange(this.path, position, byteCount));
    }
    return byteCount;
  }
}

/**
 * Reads the duration from the file's headers, rounded up. Returns null for a
 * format that states none or that music-metadata cannot parse: the server
 * decodes more formats, so it decides whether the file is usable.
 */
export async function readDurationSec(
  files: Files,
  path: string,
): Promise<number | null> {
  const source = new FileTokenizer(files, path, {
    size: await files.getByteCount(path),
  });
  const tokenizer = new ReadAheadTokenizer(source, {
    maxWindowSize: MAX_READ_AHEAD_BYTE_COUNT,
  });
  try {
    const { format } = await parseFromTokenizer(tokenizer, {
      skipCovers: true,
      skipPostHeaders: true,
      mkvUseIndex: true,
    });
    return format.duration ? Math.ceil(format.duration) : null;
  } catch {
    return null;
  }
}
