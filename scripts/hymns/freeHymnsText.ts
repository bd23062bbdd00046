import path from 'node:path';
import {
  splitHyphenatedVerse,
  type Verse,
} from '../../src/music/lyrics/verseSyntax';
import { readFields, type SourceFile } from './sourceFile';

/** A text file of freehymns/hymns: a title, labelled stanzas, "---" and fields. */
export interface HymnText {
  title: string;
  verses: Verse[];
  refrain: Verse;
  credits: string[];
  /** The name of its tune's file, without the extension. */
  tuneName: string;
}

const CREDIT_LINE_PATTERN = /^(?:Author|Translat\w+)(?:, [^:\n]+)?: .+$/gm;

function readStanzas(body: string, labelPattern: RegExp): Verse[] {
  return body
    .split(/\n\s*\n/)
    .map(stanza => stanza.trim())
    .filter(stanza => labelPattern.test(stanza))
    .map(stanza => splitHyphenatedVerse(stanza.replace(labelPattern, '')));
}

export function parseHymnText(file: SourceFile): HymnText {
  const [body] = file.text.split(/^---/m);
  return {
    title: body.trim().split('\n')[0].trim(),
    verses: readStanzas(body, /^Verse \d+:/),
    refrain: readStanzas(body, /^(?:Refrain|Chorus):/)[0] ?? [],
    credits: file.text.match(CREDIT_LINE_PATTERN) ?? [],
    tuneName: readFields(file, 'Tune:')[0] ?? path.basename(file.path, '.txt'),
  };
}
