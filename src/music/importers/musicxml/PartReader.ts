import { getFullBarTicks, TICKS_PER_QUARTER } from '../../time';
import { parseEndingPasses } from '../directions';
import { ImportError } from '../importError';
import { assertWithinLimit } from '../limits';
import { compareOnsets, type ParsedTrack } from '../parsedScore';
import { DEFAULT_TIME_SIG } from '../signatures';
import {
  readKey,
  readTimeSig,
  readTransposition,
  type Transposition,
} from './attributes';
import { LyricReader } from './LyricReader';
import { MEASURE_END_TICK, type Measure } from './measures';
import { readJumpSigns, readTempo } from './playbackSigns';
import { VoiceReader } from './VoiceReader';
import { findChild, findChildren, getChildText, type XmlElement } from './xml';

interface StaffVoice {
  staffNumber: number;
  voiceId: string;
  reader: VoiceReader;
}

/** Reads the measures of one `<part>`, in order. */
export class PartReader {
  readonly measures: Measure[] = [];
  tempoBpm: number | undefined;
  isModeStated = false;
  hasUnpitchedNotes = false;

  private readonly voices: StaffVoice[] = [];
  private readonly lyricReader = new LyricReader();
  /** Grace notes are left out, and their syllables pass to the main note. */
  private readonly graceLyrics: XmlElement[] = [];
  private transposition: Transposition = { semitones: 0, fifths: 0 };
  private timeSig = DEFAULT_TIME_SIG;
  private ticksPerDivision = TICKS_PER_QUARTER;
  private openEndingPasses: number[] | undefined;
  /** Ticks from the start of the measure; fractional inside a tuplet. */
  private position = 0;
  private chordPosition = 0;

  get hasWords(): boolean {
    return this.voices.some(({ reader }) =>
      reader.notes.some(note => note.syllables),
    );
  }

  /** Horns and drums often have no key signature, whatever the key. */
  get isAtConcertPitch(): boolean {
    return (
      this.transposition.fifths === 0 &&
      this.measures.some(measure => measure.hasNotes)
    );
  }

  readMeasure(elements: XmlElement[]): void {
    const measure: Measure = {
      ranges: [],
      marks: [],
      contentTicks: 0,
      fullTicks: 0,
      hasNotes: false,
      endingPasses: this.openEndingPasses,
    };
    this.measures.push(measure);
    assertWithinLimit('tooManyBars', this.measures.length);
    this.position = 0;
    this.chordPosition = 0;
    for (const element of elements) {
      this.readElement(element, measure);
      measure.contentTicks = Math.max(
        measure.contentTicks,
        Math.round(this.position),
      );
    }
    measure.fullTicks = getFullBarTicks(this.timeSig);
  }

  /** Returns one track per staff. Call it after the measures have been joined. */
  createTracks(name: string): ParsedTrack[] {
    const voices = this.voices
      .filter(voice => voice.reader.notes.length > 0)
      .sort(
        (first, second) =>
          first.staffNumber - second.staffNumber ||
          Number(first.voiceId) - Number(second.voiceId) ||
          0,
      );
    return [...new Set(voices.map(voice => voice.staffNumber))].map(
      staffNumber => ({
        name,
        voices: voices
          .filter(voice => voice.staffNumber === staffNumber)
          .map(({ reader }) => ({
            notes: reader.notes.sort(compareOnsets),
            rests: reader.rests.sort(compareOnsets),
          })),
      }),
    );
  }

  private readElement(element: XmlElement, measure: Measure): void {
    switch (element.name) {
      case 'note':
        return this.readNote(element, measure);
      case 'backup':
        this.position = Math.max(0, this.position - this.readDuration(element));
        return;
      case 'forward':
        this.position += this.readDuration(element);
        return;
      case 'attributes':
        return this.readAttributes(element, measure);
      case 'barline':
        return this.readBarline(element, measure);
      case 'direction':
      case 'sound':
        return this.readDirection(element, measure);
    }
  }

  private readDuration(element: XmlElement): number {
    const duration = getChildText(element, 'duration');
    const ticks = parseFloat(duration) * this.ticksPerDivision;
    if (!Number.isFinite(ticks) || ticks < 0) {
      throw new ImportError(
        'invalidDuration',
        `invalid <duration> "${duration}" or <divisions>`,
      );
    }
    return ticks;
  }

  private getVoiceReader(note: XmlElement): VoiceReader {
    const staffNumber = Number(getChildText(note, 'staff')) || 1;
    const voiceId = getChildText(note, 'voice') || '1';
    const existing = this.voices.find(
      voice => voice.staffNumber === staffNumber && voice.voiceId === voiceId,
    );
    const reader = existing?.reader ?? new VoiceReader(this.lyricReader);
    if (!existing) {
      this.voices.push({ staffNumber, voiceId, reader });
      assertWithinLimit('tooManyVoices', this.voices.length);
    }
    return reader;
  }

  private readNote(element: XmlElement, measure: Measure): void {
    if (findChild(element, 'grace')) {
      this.graceLyrics.push(...findChildren(element, 'lyric'));
      return;
    }
    const graceLyrics = this.graceLyrics.splice(0);
    if (graceLyrics.length > 0 && !findChild(element, 'lyric')) {
      element.children.push(...graceLyrics);
    }
    const ticks = this.readDuration(element);
    if (!findChild(element, 'chord')) {
      this.chordPosition = this.position;
      this.position += ticks;
    }
    const range = {
      startTick: Math.round(this.chordPosition),
      endTick: Math.round(this.chordPosition + ticks),
    };
    const voice = this.getVoiceReader(element);
    const pitch = findChild(element, 'pitch');
    if (pitch) {
      measure.ranges.push(
        voice.addNote(element, pitch, range, this.transposition),
      );
      measure.hasNotes = true;
    } else {
      measure.ranges.push(voice.addRest(element, range));
      this.hasUnpitchedNotes ||= findChild(element, 'unpitched') !== undefined;
    }
  }

  private readAttributes(attributes: XmlElement, measure: Measure): void {
    const divisions = getChildText(attributes, 'divisions');
    const transpose = findChild(attributes, 'transpose');
    const time = findChild(attributes, 'time');
    const key = findChild(attributes, 'key');
    if (divisions) {
      this.ticksPerDivision = TICKS_PER_QUARTER / Number(divisions);
    }
    if (transpose) {
      this.transposition = readTransposition(transpose);
    }
    const timeSig = time && readTimeSig(time);
    this.timeSig = timeSig ?? this.timeSig;
    this.isModeStated ||= !['', 'none'].includes(getChildText(key, 'mode'));
    measure.marks.push({
      tick: Math.round(this.position),
      timeSig,
      key: key && readKey(key, this.transposition),
    });
  }

  private readBarline(barline: XmlElement, measure: Measure): void {
    const direction = findChild(barline, 'repeat')?.attributes.direction;
    if (direction === 'forward') {
      const isAtEnd =
        barline.attributes.location !== 'left' && this.position > 0;
      measure.marks.push({
        tick: isAtEnd ? MEASURE_END_TICK : 0,
        repeatStart: true,
      });
    } else if (direction === 'backward') {
      const isAtStart = barline.attributes.location === 'left';
      measure.marks.push({
        tick: isAtStart ? 0 : MEASURE_END_TICK,
        repeatEnd: true,
      });
    }
    const ending = findChild(barline, 'ending')?.attributes;
    if (ending?.type === 'start') {
      this.openEndingPasses = parseEndingPasses(ending.number ?? '');
      measure.endingPasses = this.openEndingPasses;
    }
    if ((ending && ending.type !== 'start') || direction === 'backward') {
      this.openEndingPasses = undefined;
    }
    this.readDirection(barline, measure);
  }

  private readDirection(element: XmlElement, measure: Measure): void {
    this.tempoBpm ??= readTempo(element);
    for (const signs of readJumpSigns(element)) {
      measure.marks.push({
        ...signs,
        tick: signs.segno ? Math.round(this.position) : MEASURE_END_TICK,
      });
    }
  }
}
