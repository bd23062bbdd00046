import { Buffer } from 'buffer';
import { createInflateRaw } from 'react-zlib-js';
import { decodeText } from '../decodeText';
import { ImportError } from '../importError';
import { assertWithinLimit } from '../limits';

export interface ZipEntry {
  path: string;
  isCompressed: boolean;
  unpackedByteCount: number;
  packedBytes: Uint8Array;
}

const END_RECORD_SIGNATURE = Buffer.from('PK\x05\x06');
/** Byte offsets of the fields that we read, and the fixed size of each record. */
const END_RECORD = { entryCount: 10, directoryOffset: 16 };
const DIRECTORY_RECORD = {
  method: 10,
  packedSize: 20,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
  size: 46,
};
const LOCAL_HEADER = { nameLength: 26, extraLength: 28, size: 30 };

/** Deflate expands at most 1032 times, so one chunk yields at most 8 MB. */
const PACKED_CHUNK_BYTES = 8 * 1024;

export function isZipArchive(bytes: Uint8Array): boolean {
  return String.fromCharCode(bytes[0], bytes[1]) === 'PK';
}

function readDirectory(archive: Buffer): ZipEntry[] {
  const endOffset = archive.lastIndexOf(END_RECORD_SIGNATURE);
  if (endOffset < 0) {
    throw new RangeError('no end of central directory record');
  }
  let offset = archive.readUInt32LE(endOffset + END_RECORD.directoryOffset);
  return Array.from(
    { length: archive.readUInt16LE(endOffset + END_RECORD.entryCount) },
    () => {
      const record = archive.slice(offset);
      const nameEnd =
        DIRECTORY_RECORD.size +
        record.readUInt16LE(DIRECTORY_RECORD.nameLength);
      offset +=
        nameEnd +
        record.readUInt16LE(DIRECTORY_RECORD.extraLength) +
        record.readUInt16LE(DIRECTORY_RECORD.commentLength);
      const header = archive.slice(
        record.readUInt32LE(DIRECTORY_RECORD.headerOffset),
      );
      const dataStart =
        LOCAL_HEADER.size +
        header.readUInt16LE(LOCAL_HEADER.nameLength) +
        header.readUInt16LE(LOCAL_HEADER.extraLength);
      return {
        path: decodeText(record.slice(DIRECTORY_RECORD.size, nameEnd)),
        isCompressed: record.readUInt16LE(DIRECTORY_RECORD.method) !== 0,
        unpackedByteCount: record.readUInt32LE(DIRECTORY_RECORD.unpackedSize),
        packedBytes: header.slice(
          dataStart,
          dataStart + record.readUInt32LE(DIRECTORY_RECORD.packedSize),
        ),
      };
    },
  );
}

export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  try {
    return readDirectory(
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    );
  } catch (error) {
    throw new ImportError('damagedFile', `invalid ZIP directory: ${error}`);
  }
}

/** Inflates chunk by chunk, and stops once the output exceeds the size that the entry declares. */
function inflateEntry({
  path,
  packedBytes,
  unpackedByteCount,
}: ZipEntry): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    const rejectEntry = (detail: string): void =>
      reject(
        new ImportError('damagedFile', `cannot inflate "${path}": ${detail}`),
      );
    const stream = createInflateRaw()
      .on('data', chunk => {
        chunks.push(chunk);
        byteCount += chunk.length;
      })
      .on('end', () => resolve(Buffer.concat(chunks)))
      .on('error', error => rejectEntry(error.message));
    const writeChunk = (offset: number): void => {
      const endOffset = offset + PACKED_CHUNK_BYTES;
      if (byteCount > unpackedByteCount) {
        rejectEntry(`output exceeds the declared ${unpackedByteCount} bytes`);
      } else if (offset < packedBytes.length) {
        stream.write(packedBytes.subarray(offset, endOffset), () =>
          writeChunk(endOffset),
        );
      } else {
        stream.end();
      }
    };
    writeChunk(0);
  });
}

export async function unpackZipEntry(entry: ZipEntry): Promise<Uint8Array> {
  assertWithinLimit('unpackedTooLarge', entry.unpackedByteCount);
  return entry.isCompressed ? inflateEntry(entry) : entry.packedBytes;
}
