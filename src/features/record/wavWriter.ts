import { Buffer } from 'buffer';
import type { Files } from '../../services/files';
import { MICROPHONE_SAMPLE_RATE } from '../../services/microphone';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const BYTES_PER_SEC = MICROPHONE_SAMPLE_RATE * BYTES_PER_SAMPLE;

function createHeader(dataByteCount: number): Uint8Array {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(MICROPHONE_SAMPLE_RATE, 24);
  header.writeUInt32LE(BYTES_PER_SEC, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

/** Writes a WAV file that is valid after every flush, so it survives the process being killed. */
export class WavWriter {
  private readonly files: Files;
  private readonly path: string;
  private readonly unwrittenBlocks: Buffer[] = [];
  private dataByteCount = 0;

  constructor(files: Files, path: string) {
    this.files = files;
    this.path = path;
  }

  appendSamples(samples: Int16Array): void {
    this.unwrittenBlocks.push(
      Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength),
    );
  }

  /**
   * Resolves to the duration on disk in seconds. Calls must not overlap.
   * After a failure, the next call writes the same samples again.
   */
  async flushSamples(): Promise<number> {
    const { files, path } = this;
    const blockCount = this.unwrittenBlocks.length;
    const bytes = Buffer.concat(this.unwrittenBlocks);
    if (this.dataByteCount === 0) {
      await files.writeFile(path, createHeader(0));
    }
    await files.writeRange(path, HEADER_BYTE_COUNT + this.dataByteCount, bytes);
    await files.writeRange(
      path,
      0,
      createHeader(this.dataByteCount + bytes.length),
    );
    this.dataByteCount += bytes.length;
    this.unwrittenBlocks.splice(0, blockCount);
    return this.dataByteCount / BYTES_PER_SEC;
  }
}
