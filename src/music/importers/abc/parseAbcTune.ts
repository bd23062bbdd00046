import { sumBy } from '../../arithmetic';
import { ImportError, parseAtLocation } from '../importError';
import { assertWithinLimit } from '../limits';
import type { ParsedScore } from '../parsedScore';
import { groupStanzas } from '../verseNumbers';
import { AbcVoice } from './AbcVoice';
import {
  parseStaffLayout,
  parseTempo,
  parseVoiceField,
  type VoiceField,
} from './fields';
import { createTracks, hasUnevenVoices, mergeStructures } from './staves';
import { decodeAbcText } from './text';
import { scanMusicLine, type AbcToken } from './tokens';
import type { AbcLine, AbcTune } from './tunes';

const DEFAULT_VOICE_ID = '1';

/** The standard's decoration symbols. */
const DEFAULT_SYMBOLS = {
  '~': 'roll',
  H: 'fermata',
  L: 'accent',
  M: 'lowermordent',
  O: 'coda',
  P: 'uppermordent',
  S: 'segno',
  T: 'trill',
  u: 'upbow',
  v: 'downbow',
};

/** Routes the lines of one tune to its voices. */
class TuneReader {
  readonly voices = new Map<string, AbcVoice>();
  staffLayout: string[][] = [];
  tempoText: string | undefined;

  private readonly symbols = new Map(Object.entries(DEFAULT_SYMBOLS));
  /** The header's `K:`, `L:` and `M:`, with which every voice starts. */
  private readonly headerFields = new Map<string, string>();
  private selectedVoice: AbcVoice | undefined;
  private isInHeader = true;
  private noteCount = 0;

  readLine({ field, text }: AbcLine): void {
    if (field) {
      this.applyField(field, text);
    } else if (!this.isInHeader) {
      this.readMusic(text);
    } else if (text.includes('|')) {
      throw new ImportError('invalidKey', 'music before the K: field');
    }
  }

  private get voice(): AbcVoice {
    if (!this.selectedVoice) {
      const [id = DEFAULT_VOICE_ID] = this.voices.keys();
      this.selectedVoice = this.declareVoice({ id, offsets: {} });
    }
    return this.selectedVoice;
  }

  private declareVoice({ id, name, offsets }: VoiceField): AbcVoice {
    const voice = this.voices.get(id) ?? new AbcVoice();
    voice.name = name ?? voice.name;
    voice.pitches.setOffsets(offsets);
    if (!this.voices.has(id)) {
      this.voices.set(id, voice);
      assertWithinLimit('tooManyVoices', this.voices.size);
      this.headerFields.forEach((text, field) => voice.applyField(field, text));
    }
    return voice;
  }

  private applyField(field: string, text: string): void {
    if (field === 'K' || field === 'L' || field === 'M') {
      this.applyVoiceField(field, text);
    } else if (field === 'V') {
      const voice = this.declareVoice(parseVoiceField(text));
      voice.applyClef(text);
      this.selectedVoice = this.isInHeader ? undefined : voice;
    } else if (field === 'w' && !this.isInHeader) {
      this.voice.lyrics.addVerseLine(text);
    } else if (field === 'Q') {
      this.tempoText ??= text;
    } else if (field === 'U') {
      this.symbols.set(text.charAt(0), text.slice(1).replace(/[\s=!+]/g, ''));
    } else if (field === 'I' && /^(score|staves)\b/.test(text)) {
      this.staffLayout = parseStaffLayout(text.replace(/^\w+/, ''));
    }
  }

  /** Until a voice is selected, `K:`, `L:` and `M:` apply to all of them. */
  private applyVoiceField(field: string, text: string): void {
    if (this.selectedVoice) {
      this.selectedVoice.applyField(field, text);
      return;
    }
    // The unused voice reports an invalid field on this line, even before any `V:`.
    [new AbcVoice(), ...this.voices.values()].forEach(voice =>
      voice.applyField(field, text),
    );
    this.headerFields.set(field, text);
    this.isInHeader &&= field !== 'K';
  }

  private readMusic(text: string): void {
    let lineVoice: AbcVoice | undefined;
    scanMusicLine(text, token => {
      if (token.type !== 'field' && lineVoice !== this.voice) {
        lineVoice = this.voice;
        lineVoice.lyrics.startMusicLine(text.endsWith('\\'));
      }
      this.applyToken(token);
    });
  }

  /** One undefined symbol is some program's ornament. Several in a row are stray prose. */
  private applySymbols(symbols: string): void {
    const names = [...symbols].flatMap(
      symbol => this.symbols.get(symbol) ?? [],
    );
    if (symbols.length - names.length > 1) {
      throw new ImportError('invalidSyntax', `undefined symbols "${symbols}"`);
    }
    names.forEach(name => this.voice.applyToken({ type: 'decoration', name }));
  }

  private applyToken(token: AbcToken): void {
    if (token.type === 'field') {
      this.applyField(token.field, token.text);
    } else if (token.type === 'symbols') {
      this.applySymbols(token.symbols);
    } else {
      if (token.type === 'chord' || token.type === 'rest') {
        this.noteCount += token.type === 'chord' ? token.pitches.length : 1;
        assertWithinLimit('tooManyNotes', this.noteCount);
      }
      this.voice.applyToken(token);
    }
  }
}

export function parseAbcTune(tune: AbcTune): ParsedScore {
  const lines = [...tune.fileHeader, ...tune.lines];
  assertWithinLimit(
    'tooManySymbols',
    sumBy(lines, line => line.text.length),
  );
  const reader = new TuneReader();
  for (const line of lines) {
    parseAtLocation({ line: line.lineNumber }, () => reader.readLine(line));
  }
  const voices = [...reader.voices.values()].filter(voice => voice.tick > 0);
  voices.forEach(voice => voice.lyrics.markLineEnds());
  const tracks = createTracks(reader.voices, reader.staffLayout);
  if (tracks.length === 0 || voices.length === 0) {
    throw new ImportError('noNotes', 'the tune has no notes', {
      line: tune.lines[0].lineNumber,
    });
  }
  const getFieldTexts = (field: string): string[] =>
    lines.filter(line => line.field === field).map(line => line.text);
  return {
    ...mergeStructures(voices),
    title: tune.title,
    credits: getFieldTexts('C').map(decodeAbcText),
    tempoBpm: parseTempo(reader.tempoText ?? '', voices[0].unitTicks),
    extraVerses: groupStanzas(getFieldTexts('W').map(decodeAbcText)),
    isModeStated: voices[0].isModeStated,
    keyCandidates: [],
    tracks,
    warnings: hasUnevenVoices(voices) ? ['unevenVoices'] : [],
  };
}
