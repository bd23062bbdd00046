import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { roundToThousandths } from './statistics';
import {
  listClips,
  OUTPUT_DIRECTORY,
  SERVER_DIRECTORY,
  TRANSCRIBER_PATH,
} from './transcriber';

const DURATION_SEC = 180;
const RUN_COUNT = 7;

/** aubionotes analyses at the rate of the file, so the comparison depends on the format. */
const FORMATS = [
  { name: 'WAV 44.1 kHz', extension: 'wav', sampleRate: 44100 },
  { name: 'M4A 44.1 kHz', extension: 'm4a', sampleRate: 44100 },
  { name: 'FLAC 22.05 kHz', extension: 'flac', sampleRate: 22050 },
  { name: 'WAV 16 kHz', extension: 'wav', sampleRate: 16000 },
];

interface Usage {
  cpuSec: number;
  peakMegabytes: number;
}

interface SpeedRow extends Usage {
  aubioCpuSec: number;
  timesFaster: number;
}

function joinClips(
  clipPaths: string[],
  sampleRate: number,
  outputPath: string,
): void {
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-y'],
    ...clipPaths.flatMap(clipPath => ['-i', clipPath]),
    ...['-filter_complex', `concat=n=${clipPaths.length}:v=0:a=1`],
    ...['-t', `${DURATION_SEC}`, '-ar', `${sampleRate}`, outputPath],
  ]);
}

/** GNU time adds the CPU time of child processes, and reports the largest process's memory. */
function measureUsage(command: string[]): Usage {
  const reportPath = path.join(OUTPUT_DIRECTORY, 'usage.json');
  execFileSync('time', ['-f', '[%U, %S, %M]', '-o', reportPath, ...command], {
    cwd: SERVER_DIRECTORY,
    stdio: 'ignore',
  });
  const [userSec, systemSec, peakKilobytes]: number[] = JSON.parse(
    fs.readFileSync(reportPath, 'utf8'),
  );
  return {
    cpuSec: roundToThousandths(userSec + systemSec),
    peakMegabytes: Math.round(peakKilobytes / 1024),
  };
}

function findMedianCpuSec(runs: Usage[]): number {
  return runs.map(run => run.cpuSec).sort((left, right) => left - right)[
    Math.floor(runs.length / 2)
  ];
}

/** Runs the two programs alternately, so that both meet the same load. */
function compareSpeed(audioPath: string): SpeedRow {
  const ownRuns: Usage[] = [];
  const aubioRuns: Usage[] = [];
  for (let run = 0; run < RUN_COUNT; run++) {
    ownRuns.push(measureUsage([TRANSCRIBER_PATH, audioPath]));
    aubioRuns.push(measureUsage(['aubionotes', audioPath]));
  }
  const cpuSec = findMedianCpuSec(ownRuns);
  const aubioCpuSec = findMedianCpuSec(aubioRuns);
  return {
    cpuSec,
    aubioCpuSec,
    timesFaster: Number((aubioCpuSec / cpuSec).toFixed(1)),
    peakMegabytes: Math.max(...ownRuns.map(run => run.peakMegabytes)),
  };
}

/** Times cmd/transcribe and aubionotes on three minutes of the solo clips in `directory`. */
export function measureSpeed(directory: string): Record<string, SpeedRow> {
  return Object.fromEntries(
    FORMATS.map(({ name, extension, sampleRate }) => {
      const audioPath = path.join(OUTPUT_DIRECTORY, `speed.${extension}`);
      joinClips(listClips(directory), sampleRate, audioPath);
      return [name, compareSpeed(audioPath)];
    }),
  );
}
