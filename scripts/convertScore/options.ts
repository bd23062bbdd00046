import { parseArgs } from 'node:util';
import type { ImportChoices } from '../../src/music/importers/importScore';

const OUTPUT_FORMATS = [
  'json',
  'solfa',
  'svg',
  'musicxml',
  'midi',
  'notes',
] as const;

export type OutputFormat = (typeof OUTPUT_FORMATS)[number];

export interface ConversionOptions extends ImportChoices {
  inputPath: string;
  outputFormat: OutputFormat;
  encoding?: string;
}

const USAGE =
  `usage: score:convert FILE --output-format ${OUTPUT_FORMATS.join('|')} ` +
  '[--tune N] [--tracks N,N] [--encoding LABEL]';

/** Converts a one-based option value to an index. */
function parseIndex(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new RangeError(
      `--${optionName} expects positive integers, got "${text}"`,
    );
  }
  return Number(text) - 1;
}

export function parseOptions(args: string[]): ConversionOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'output-format': { type: 'string' },
      tune: { type: 'string', default: '1' },
      tracks: { type: 'string' },
      encoding: { type: 'string' },
    },
  });
  const outputFormat = OUTPUT_FORMATS.find(
    format => format === values['output-format'],
  );
  if (!outputFormat || positionals.length !== 1) {
    throw new Error(USAGE);
  }
  return {
    inputPath: positionals[0],
    outputFormat,
    encoding: values.encoding,
    tuneIndex: parseIndex('tune', values.tune),
    trackIndexes: values.tracks
      ?.split(',')
      .map(text => parseIndex('tracks', text)),
  };
}
