import { decodeText, readDeclaredEncoding } from '../decodeText';
import { ImportError, parseAtLocation } from '../importError';
import type { Incremental } from '../incremental';
import { assertWithinLimit } from '../limits';
import type { ParsedScore } from '../parsedScore';
import { readHeader, readPartNames } from './header';
import { joinMeasures } from './measures';
import { PartReader } from './PartReader';
import { readXml, type XmlElement, type XmlHandler } from './xml';

const ENCODING_PATTERN = /^\s*<\?xml[^>]*?encoding\s*=\s*["']([^"']+)/;
const ROOT_NAMES = ['score-partwise', 'score-timewise'];

/** Hands each measure to its part's reader as soon as it closes. */
class ScoreHandler implements XmlHandler {
  readonly namesWithAttributes = new Set(
    (
      'score-part part measure note tie tied slur lyric barline repeat ending ' +
      'sound miscellaneous-field lyric-language'
    ).split(' '),
  );
  readonly parts = new Map<string, PartReader>();
  root: XmlElement | undefined;
  private noteCount = 0;

  consumeElement(element: XmlElement, ancestors: XmlElement[]): boolean {
    if (ancestors.length === 0) {
      this.root = element;
    } else if (ancestors.length === 2) {
      const parent = ancestors[1];
      const [part, measure] =
        parent.name === 'part' ? [parent, element] : [element, parent];
      if (part.name === 'part' && measure.name === 'measure') {
        this.readMeasure(
          part.attributes.id ?? '',
          measure.attributes.number ?? '',
          element.children,
        );
        return true;
      }
    }
    return false;
  }

  private readMeasure(
    partId: string,
    measureNumber: string,
    elements: XmlElement[],
  ): void {
    const part = this.parts.get(partId) ?? new PartReader();
    this.parts.set(partId, part);
    assertWithinLimit('tooManyVoices', this.parts.size);
    const bar = /^\d+$/.test(measureNumber)
      ? Number(measureNumber)
      : part.measures.length + 1;
    this.noteCount += elements.filter(
      element => element.name === 'note',
    ).length;
    assertWithinLimit('tooManyNotes', this.noteCount);
    parseAtLocation({ bar }, () => part.readMeasure(elements));
  }
}

/** The first part supplies the key and time of the score. */
function putKeyPartFirst(parts: PartReader[]): PartReader[] {
  const keyPart =
    parts.find(part => part.hasWords) ??
    parts.find(part => part.isAtConcertPitch);
  return keyPart ? [keyPart, ...parts.filter(part => part !== keyPart)] : parts;
}

/** Parses an uncompressed MusicXML document, partwise or timewise. */
export function* parseMusicXml(
  bytes: Uint8Array,
  encoding?: string,
): Incremental<ParsedScore> {
  const handler = new ScoreHandler();
  yield* readXml(
    decodeText(
      bytes,
      readDeclaredEncoding(bytes, ENCODING_PATTERN) ?? encoding,
    ),
    handler,
  );
  const { root } = handler;
  if (!root || !ROOT_NAMES.includes(root.name)) {
    throw new ImportError(
      'unsupportedFormat',
      `root element <${root?.name}> is not a MusicXML score`,
      { line: 1 },
    );
  }
  const partNames = readPartNames(root);
  const parts = putKeyPartFirst([...handler.parts.values()]);
  const structure = joinMeasures(parts.map(part => part.measures));
  const tracks = [...handler.parts].flatMap(([id, part]) =>
    part.createTracks(partNames.get(id) ?? ''),
  );
  if (tracks.length === 0) {
    throw new ImportError('noNotes', 'the score has no pitched notes');
  }
  assertWithinLimit('tooManyVoices', tracks.length);
  return {
    ...readHeader(root),
    ...structure,
    tempoBpm: parts.find(part => part.tempoBpm)?.tempoBpm,
    isModeStated: parts[0].isModeStated,
    keyCandidates: [],
    tracks,
    warnings: parts.some(part => part.hasUnpitchedNotes)
      ? ['percussionOmitted']
      : [],
  };
}
