import { findMaximum, sortByTick } from '../../collections';
import { createKeyFromFifths, MAX_KEY_FIFTHS } from '../../key';
import {
  META_TYPE,
  MICROSECONDS_PER_MINUTE,
  WRITTEN_TIME_PREFIX,
} from '../../midiEvents';
import type { Key } from '../../score';
import { isValidTimeSig } from '../signatures';

export interface MetaEvent {
  tick: number;
  chunkIndex: number;
  type: number;
  data: Uint8Array;
}

export interface TimeSigChange {
  tick: number;
  timeSig: string;
}

export interface KeyChange {
  tick: number;
  key: Key;
}

const DEFAULT_TEMPO_BPM = 120;

/** Returns the events of one type in time order. Of several on one tick, the last wins. */
function listChanges(events: MetaEvent[], type: number): MetaEvent[] {
  const changes = sortByTick(
    events.filter(event => event.type === type && event.data.length >= 2),
  );
  return changes.filter(
    (event, index) => changes[index + 1]?.tick !== event.tick,
  );
}

function decodeTimeSignatures(events: MetaEvent[]): TimeSigChange[] {
  return events
    .filter(({ data }) => isValidTimeSig(data[0], 2 ** data[1]))
    .map(({ tick, data }) => ({ tick, timeSig: `${data[0]}/${2 ** data[1]}` }));
}

export function readTimeSignatures(events: MetaEvent[]): TimeSigChange[] {
  return decodeTimeSignatures(listChanges(events, META_TYPE.timeSignature));
}

/** Returns nothing unless the file is one of our exports. */
export function readWrittenTimeSignatures(
  events: MetaEvent[],
): TimeSigChange[] {
  return decodeTimeSignatures(
    listChanges(events, META_TYPE.sequencerSpecific)
      .filter(({ data }) =>
        WRITTEN_TIME_PREFIX.every((byte, index) => data[index] === byte),
      )
      .map(event => ({
        ...event,
        data: event.data.subarray(WRITTEN_TIME_PREFIX.length),
      })),
  );
}

export function readKeySignatures(events: MetaEvent[]): KeyChange[] {
  return listChanges(events, META_TYPE.keySignature).flatMap(
    ({ tick, data }) => {
      const [fifths, isMinor] = Int8Array.from(data.subarray(0, 2));
      return Math.abs(fifths) <= MAX_KEY_FIFTHS
        ? {
            tick,
            key: createKeyFromFifths(fifths, isMinor ? 'minor' : 'major'),
          }
        : [];
    },
  );
}

/** Returns the tempo that is in force for longest, which ignores count-ins and ritardandos. */
export function readPrevailingTempo(
  events: MetaEvent[],
  endTick: number,
): number {
  const changes = listChanges(events, META_TYPE.tempo);
  const ticksByTempo = new Map([
    [DEFAULT_TEMPO_BPM, changes[0]?.tick ?? endTick],
  ]);
  changes.forEach(({ tick, data }, index) => {
    const microsecondsPerQuarter = (data[0] << 16) | (data[1] << 8) | data[2];
    const tempoBpm =
      MICROSECONDS_PER_MINUTE / Math.max(microsecondsPerQuarter, 1);
    const ticks =
      Math.min(changes[index + 1]?.tick ?? endTick, endTick) -
      Math.min(tick, endTick);
    ticksByTempo.set(tempoBpm, (ticksByTempo.get(tempoBpm) ?? 0) + ticks);
  });
  return findMaximum([...ticksByTempo], ([, ticks]) => ticks)[0];
}
