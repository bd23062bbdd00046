import fs from 'node:fs';
import { decodeText } from '../../src/music/importers/decodeText';
import { importScore } from '../../src/music/importers/importScore';
import type { TitledScore } from '../../src/music/sheet';
import {
  correctBeatGrouping,
  correctTimeSignature,
  joinSplitBars,
} from './barRepairs';

export interface SourceFile {
  path: string;
  text: string;
}

export function readSourceFile(path: string, encoding?: string): SourceFile {
  return { path, text: decodeText(fs.readFileSync(path), encoding) };
}

/** Returns the rest of every line of the file that starts with `prefix`. */
export function readFields({ text }: SourceFile, prefix: string): string[] {
  return text
    .split('\n')
    .filter(line => line.startsWith(prefix))
    .map(line => line.slice(prefix.length).replace(/\s+/g, ' ').trim());
}

/** Throws when the file cannot be imported or its voices are out of step. */
export function importAbcFile({ path, text }: SourceFile): TitledScore {
  const { score, warnings } = importScore({
    name: path,
    bytes: Buffer.from(text),
  });
  if (warnings.includes('unevenVoices')) {
    throw new Error('the voices disagree about the lengths of the bars');
  }
  return correctBeatGrouping(correctTimeSignature(joinSplitBars(score)));
}
