import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import type { Labels, TranscribedClip } from './types';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/eval');
export const TRANSCRIBER_PATH = path.join(OUTPUT_DIRECTORY, 'transcribe');

const MAX_OUTPUT_BYTES = 2 ** 26;

export function runGo(...goArguments: string[]): void {
  execFileSync('go', goArguments, { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
}

export function buildTranscriber(): void {
  runGo('build', '-o', TRANSCRIBER_PATH, './cmd/transcribe');
}

export function listClips(directory: string): string[] {
  return fs
    .readdirSync(directory)
    .filter(name => name.endsWith('.flac'))
    .map(name => path.resolve(directory, name));
}

function transcribeClip(
  audioPath: string,
  estimateDirectory: string,
): TranscribedClip {
  const labelPath = audioPath.replace(/\.flac$/, '.json');
  const labels: Labels = JSON.parse(fs.readFileSync(labelPath, 'utf8'));
  const separateParts =
    labels.separateParts ?? Object.keys(labels.parts ?? {}).length > 1;
  const { status, stdout, stderr } = spawnSync(
    TRANSCRIBER_PATH,
    [
      `-separate-parts=${separateParts}`,
      `-words=${labels.typedWords ?? ''}`,
      audioPath,
    ],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES },
  );
  fs.writeFileSync(
    path.join(estimateDirectory, path.basename(labelPath)),
    stdout,
  );
  if (status !== 0) {
    console.warn(`${audioPath} scores zero: ${stderr.trim()}`);
    return { labels, transcription: { noteEvents: {} } };
  }
  return { labels, transcription: JSON.parse(stdout) };
}

/** Transcribes every clip, and keeps the outputs under build/eval/estimates. */
export function transcribeDirectory(directory: string): TranscribedClip[] {
  const estimateDirectory = path.join(
    OUTPUT_DIRECTORY,
    'estimates',
    path.basename(directory),
  );
  fs.mkdirSync(estimateDirectory, { recursive: true });
  return listClips(directory).map(audioPath =>
    transcribeClip(audioPath, estimateDirectory),
  );
}
