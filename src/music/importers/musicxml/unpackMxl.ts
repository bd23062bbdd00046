import { decodeXML } from 'entities';
import { decodeText } from '../decodeText';
import { ImportError } from '../importError';
import { runToCompletion } from '../incremental';
import { readXml } from './xml';
import { listZipEntries, unpackZipEntry } from './zip';

const CONTAINER_PATH = 'META-INF/container.xml';
const SCORE_PATH_PATTERN = /^(?!META-INF|__MACOSX).*\.(music)?xml$/i;

function readRootPath(containerBytes: Uint8Array): string | undefined {
  let rootPath: string | undefined;
  runToCompletion(
    readXml(decodeText(containerBytes), {
      namesWithAttributes: new Set(['rootfile']),
      consumeElement: element => {
        rootPath ??= element.attributes['full-path'];
        return true;
      },
    }),
  );
  return rootPath && decodeXML(rootPath);
}

/** Returns the MusicXML document inside a compressed (.mxl) file. */
export async function unpackMxl(bytes: Uint8Array): Promise<Uint8Array> {
  const entries = listZipEntries(bytes);
  const container = entries.find(entry => entry.path === CONTAINER_PATH);
  const rootPath = container && readRootPath(await unpackZipEntry(container));
  const score =
    entries.find(entry => entry.path === rootPath) ??
    entries.find(entry => SCORE_PATH_PATTERN.test(entry.path));
  if (!score) {
    throw new ImportError(
      'unsupportedFormat',
      'the archive holds no MusicXML document',
    );
  }
  return unpackZipEntry(score);
}
