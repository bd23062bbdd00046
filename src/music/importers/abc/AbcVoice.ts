import { transposeKey } from '../../key';
import { getFullBarTicks, parseTimeSignature } from '../../time';
import { parseDirection } from '../directions';
import { ImportError } from '../importError';
import { assertWithinLimit } from '../limits';
import type {
  BarSigns,
  BarStructure,
  Ending,
  ParsedNote,
  ParsedRest,
  ParsedVoice,
} from '../parsedScore';
import { DEFAULT_TIME_SIG } from '../signatures';
import {
  parseMeter,
  parsePitchOffsets,
  parseUnitTicks,
  TICKS_PER_WHOLE,
} from './fields';
import { parseKeyField } from './keyField';
import { LyricAligner } from './LyricAligner';
import { PitchResolver } from './PitchResolver';
import type { AbcPitch, BarlineToken, MusicToken, TupletToken } from './tokens';

/** How many notes' time a tuplet takes, where the metre does not decide it. */
const TUPLET_NORMAL_COUNTS: Record<number, number> = {
  2: 3,
  3: 2,
  4: 3,
  6: 2,
  8: 3,
};
const BASS_CLEF_PATTERN = /(?:\s|clef=)bass\b/;
const FERMATA_PATTERN = /^(inverted)?ferm(ata)?$/;

/** Collects the notes and bar lines of one `V:` voice. */
export class AbcVoice {
  name = '';
  isModeStated = false;
  hasBassClef = false;
  /** The voice itself, then the overlays that `&` adds to a bar. */
  readonly layers: ParsedVoice[] = [{ notes: [], rests: [] }];
  readonly structure: BarStructure = {
    barlineTicks: [],
    marks: [],
    endings: [],
  };
  readonly lyrics = new LyricAligner();
  readonly pitches = new PitchResolver();

  private timeSig: string | undefined;
  private openingTimeSig: string | undefined;
  private explicitUnitTicks: number | undefined;
  /** Fractional inside a tuplet, so that rounding errors do not add up. */
  private position = 0;
  private barStartPosition = 0;
  private barEndPosition = 0;
  private layerIndex = 0;
  private slurDepth = 0;
  private tuplet = { factor: 1, remainingCount: 0 };
  private brokenRhythmFactor = 1;
  private decorations: string[] = [];
  private previousChord: ParsedNote[] = [];
  private previousRanges: ParsedRest[] = [];
  private openEnding: Ending | undefined;

  get tick(): number {
    return Math.round(this.position);
  }

  /** Without `L:`, the opening metre decides: a sixteenth below 3/4, else an eighth. */
  get unitTicks(): number {
    if (this.explicitUnitTicks) {
      return this.explicitUnitTicks;
    }
    const isShortBar =
      getFullBarTicks(this.openingTimeSig ?? DEFAULT_TIME_SIG) <
      0.75 * TICKS_PER_WHOLE;
    return TICKS_PER_WHOLE / (isShortBar ? 16 : 8);
  }

  /** Applies `K:`, `L:` or `M:`. */
  applyField(field: string, text: string): void {
    if (field === 'L') {
      this.explicitUnitTicks = parseUnitTicks(text);
    } else if (field === 'M') {
      this.timeSig = parseMeter(text);
      this.openingTimeSig ??= this.timeSig;
      this.addMark({ timeSig: this.timeSig });
    } else {
      this.applyKeyField(text);
    }
  }

  /** Reads the opening clef from the text of a `K:` or `V:` field. */
  applyClef(text: string): void {
    this.hasBassClef ||= this.tick === 0 && BASS_CLEF_PATTERN.test(text);
  }

  applyToken(token: MusicToken): void {
    switch (token.type) {
      case 'chord':
        return this.addChord(token.pitches, token.length * this.unitTicks);
      case 'rest':
        return this.addRest(token.isPrinted, token.length * this.unitTicks);
      case 'barRest':
        return this.addBarRests(token.isPrinted, token.barCount);
      case 'barline':
        return this.addBarline(token);
      case 'ending':
        return this.startEnding(token.passes);
      case 'tuplet':
        return this.startTuplet(token);
      case 'brokenRhythm':
        return this.applyBrokenRhythm(token.firstFactor);
      case 'overlay':
        return this.startOverlay();
      case 'decoration':
        this.decorations.push(token.name);
        return;
      case 'tie':
        return this.previousChord.forEach(note => (note.tie = true));
      case 'slurStart':
        this.slurDepth++;
        return;
      case 'slurEnd':
        this.slurDepth = Math.max(0, this.slurDepth - 1);
        return this.previousChord.forEach(
          note => (note.slur = this.slurDepth > 0),
        );
    }
  }

  private applyKeyField(text: string): void {
    this.pitches.setOffsets(parsePitchOffsets(text));
    this.applyClef(text);
    const keyField = parseKeyField(text);
    if (keyField) {
      this.pitches.setKey(keyField.alterations);
      this.isModeStated ||= keyField.isModeStated;
      this.addMark({
        key: transposeKey(keyField.key, this.pitches.offsetSemitones % 12),
      });
    }
  }

  private addMark(signs: BarSigns, tick = this.tick): void {
    this.structure.marks.push({ ...signs, tick });
    assertWithinLimit('tooManyNotes', this.structure.marks.length);
  }

  /** Applies the pending decorations to what starts at `startTick`, and returns whether one is a fermata. */
  private consumeDecorations(startTick: number): boolean {
    if (this.decorations.length === 0) {
      return false;
    }
    const names = this.decorations.splice(0);
    for (const signs of names.map(parseDirection)) {
      if (signs) {
        this.addMark(
          signs,
          signs.segno || signs.toCoda ? startTick : this.tick,
        );
      }
    }
    return names.some(name => FERMATA_PATTERN.test(name));
  }

  private advancePosition(writtenTicks: number): ParsedRest {
    const startTick = this.tick;
    const tupletFactor =
      this.tuplet.remainingCount-- > 0 ? this.tuplet.factor : 1;
    const ticks = writtenTicks * tupletFactor * this.brokenRhythmFactor;
    if (!Number.isFinite(ticks) || ticks < 1) {
      throw new ImportError(
        'invalidDuration',
        `invalid note length of ${ticks} ticks`,
      );
    }
    this.position += ticks;
    this.brokenRhythmFactor = 1;
    if (this.openEnding) {
      this.openEnding.endTick = this.tick;
    }
    return {
      startTick,
      endTick: this.tick,
      fermata: this.consumeDecorations(startTick),
    };
  }

  private addChord(pitches: AbcPitch[], writtenTicks: number): void {
    const { startTick, endTick, fermata } = this.advancePosition(writtenTicks);
    const chord = pitches.map(pitch => ({
      startTick,
      endTick,
      fermata,
      midiPitch: this.pitches.resolvePitch(pitch, this.previousChord),
      spelling: pitch.letter,
      tie: pitch.tie,
      slur: this.slurDepth > 0,
    }));
    this.layers[this.layerIndex].notes.push(...chord);
    if (this.layerIndex === 0) {
      this.lyrics.addChord(chord, this.structure.barlineTicks.length);
    }
    this.previousChord = chord;
    this.previousRanges = chord;
  }

  private addRest(isPrinted: boolean, writtenTicks: number): void {
    const rest = this.advancePosition(writtenTicks);
    if (isPrinted) {
      this.layers[this.layerIndex].rests.push(rest);
    }
    this.previousChord.forEach(note => (note.slur = false));
    this.previousChord = [];
    this.previousRanges = [rest];
  }

  private addBarRests(isPrinted: boolean, barCount: number): void {
    for (let index = 0; index < barCount; index++) {
      this.addRest(
        isPrinted,
        getFullBarTicks(this.timeSig ?? DEFAULT_TIME_SIG),
      );
      this.closeBar();
    }
  }

  private applyBrokenRhythm(firstFactor: number): void {
    const [first] = this.previousRanges;
    if (first) {
      this.position += (first.endTick - first.startTick) * (firstFactor - 1);
      this.previousRanges.forEach(range => (range.endTick = this.tick));
      this.previousRanges = [];
      this.brokenRhythmFactor = 2 - firstFactor;
    }
  }

  private startTuplet({
    actualCount,
    normalCount,
    noteCount,
  }: TupletToken): void {
    const { numerator } = parseTimeSignature(this.timeSig ?? DEFAULT_TIME_SIG);
    const isCompound = numerator > 3 && numerator % 3 === 0;
    const defaultCount =
      TUPLET_NORMAL_COUNTS[actualCount] ?? (isCompound ? 3 : 2);
    this.tuplet = {
      factor: (normalCount ?? defaultCount) / actualCount,
      remainingCount: noteCount,
    };
  }

  private startOverlay(): void {
    this.barEndPosition = Math.max(this.barEndPosition, this.position);
    this.position = this.barStartPosition;
    this.previousRanges = [];
    this.layerIndex++;
    assertWithinLimit('tooManyVoices', this.layerIndex + 1);
    this.layers[this.layerIndex] ??= { notes: [], rests: [] };
  }

  private startEnding(passes: number[]): void {
    this.openEnding = { startTick: this.tick, endTick: this.tick, passes };
    this.structure.endings.push(this.openEnding);
    assertWithinLimit('tooManyBars', this.structure.endings.length);
  }

  private closeBar(): void {
    this.position = Math.max(this.position, this.barEndPosition);
    if (this.position > this.barStartPosition) {
      this.structure.barlineTicks.push(this.tick);
      assertWithinLimit('tooManyBars', this.structure.barlineTicks.length);
    }
    this.barStartPosition = this.position;
    this.layerIndex = 0;
    this.pitches.clearAccidentals();
  }

  private addBarline(barline: BarlineToken): void {
    this.closeBar();
    if (this.consumeDecorations(this.tick)) {
      this.previousRanges.forEach(range => (range.fermata = true));
    }
    if (barline.isSectionEnd) {
      this.openEnding = undefined;
      this.addMark({
        repeatStart: barline.isRepeatStart,
        repeatEnd: barline.isRepeatEnd,
      });
    }
    if (barline.passes.length > 0) {
      this.startEnding(barline.passes);
    }
  }
}
