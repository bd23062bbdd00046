import { META_TYPE } from '../../midiEvents';
import { decodeText } from '../decodeText';
import { isInstrumentName, isSingerName } from '../reduction/trackNames';
import type { MetaEvent } from './metaEvents';
import type { MidiFile } from './readMidiFile';

export interface TextEvent extends Omit<MetaEvent, 'data'> {
  text: string;
}

/** What sequencers call a sequence that the user has not named. */
const DEFAULT_NAME_PATTERN =
  /^(untitled|unnamed|<unknown>|control track|conductor|tempo|soft karaoke|(track|staff|inst|seq(uence)?)[ -]?\d)/i;

export function readTextEvents(
  events: MetaEvent[],
  encoding?: string,
): TextEvent[] {
  return events
    .filter(
      event => event.type >= META_TYPE.text && event.type <= META_TYPE.lyric,
    )
    .map(({ data, ...event }) => ({
      ...event,
      text: decodeText(data, encoding).replace(/\0/g, ''),
    }));
}

export function findChunkName(events: TextEvent[], chunkIndex: number): string {
  const event = events.find(
    other =>
      other.type === META_TYPE.trackName && other.chunkIndex === chunkIndex,
  );
  return event?.text.trim() ?? '';
}

/** The first chunk's name is the title, unless it names that chunk's own notes. */
export function findTitle(events: TextEvent[], { notes }: MidiFile): string {
  const karaokeTitle = events
    .find(event => event.text.startsWith('@T'))
    ?.text.slice(2);
  const name = findChunkName(events, 0);
  const isPerformerName =
    notes[0].chunkIndex === 0 && (isInstrumentName(name) || isSingerName(name));
  return (
    karaokeTitle?.trim() ??
    (isPerformerName || DEFAULT_NAME_PATTERN.test(name) ? '' : name)
  );
}

export function listCopyrightNotices(events: TextEvent[]): string[] {
  return events
    .filter(event => event.type === META_TYPE.copyright)
    .map(event => event.text.trim());
}
