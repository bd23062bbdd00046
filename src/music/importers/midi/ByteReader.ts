import { ImportError } from '../importError';

const MAX_VARIABLE_LENGTH_BYTES = 4;

/** Reads big-endian values, and raises `damagedFile` past the end of the data. */
export class ByteReader {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  get remainingCount(): number {
    return this.bytes.length - this.offset;
  }

  readBytes(count: number): Uint8Array {
    return this.bytes.subarray(this.advanceOffset(count), this.offset);
  }

  readByte(): number {
    return this.bytes[this.advanceOffset(1)];
  }

  readUnsigned(byteCount: number): number {
    return this.readBytes(byteCount).reduce(
      (value, byte) => value * 256 + byte,
      0,
    );
  }

  readVariableLength(): number {
    let value = 0;
    for (let index = 0; index < MAX_VARIABLE_LENGTH_BYTES; index++) {
      const byte = this.readByte();
      value = (value << 7) | (byte & 0x7f);
      if (byte < 0x80) {
        return value;
      }
    }
    throw new ImportError(
      'damagedFile',
      'variable-length quantity exceeds 4 bytes',
    );
  }

  /** Returns the offset before the advance. */
  private advanceOffset(count: number): number {
    if (count > this.remainingCount) {
      throw new ImportError('damagedFile', 'unexpected end of MIDI data');
    }
    this.offset += count;
    return this.offset - count;
  }
}
