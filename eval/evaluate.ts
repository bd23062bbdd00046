/** Prints the accuracy and speed tables of docs/accuracy.md. */
import fs from 'node:fs';
import path from 'node:path';

import { measureAccuracy } from './transcription/accuracy';
import { measureCalibration } from './transcription/calibration';
import { measureSpeed } from './transcription/speed';
import {
  buildTranscriber,
  OUTPUT_DIRECTORY,
  runGo,
  transcribeDirectory,
} from './transcription/transcriber';
import type { TranscribedClip } from './transcription/types';

const SOLO_GROUPS = ['sight-singing', 'words', 'played'];
const ENSEMBLE_GROUPS = ['choir', 'instrumental-quartet', 'accompanied'];

function printTable(title: string, rows: object): void {
  console.log(`\n${title}`);
  console.table(rows);
}

function reportAccuracy(
  title: string,
  directory: string,
  groups: string[],
): TranscribedClip[] {
  const clipsByGroup = groups.map(group =>
    transcribeDirectory(path.join(directory, group)),
  );
  const rows = clipsByGroup.map((clips, index) => [
    groups[index],
    { clips: clips.length, ...measureAccuracy(clips) },
  ]);
  printTable(title, Object.fromEntries(rows));
  return clipsByGroup.flat();
}

function reportSynthesisedSet(
  title: string,
  trainingPackage: string,
): TranscribedClip[] {
  const directory = path.join(OUTPUT_DIRECTORY, 'synthesised', trainingPackage);
  fs.rmSync(directory, { recursive: true, force: true });
  runGo('run', `./training/${trainingPackage}/testset`, '-output', directory);
  return reportAccuracy(title, directory, fs.readdirSync(directory));
}

/** Matches HELD_OUT_NAMES in server/training/solo. */
function isHeldOutSinger({ labels }: TranscribedClip): boolean {
  return (
    labels.source === 'vocadito' && Number(labels.singer?.slice(1)) % 3 === 1
  );
}

const REPORTS: Record<string, (audioDirectory: string) => void> = {
  solo(audioDirectory) {
    const clips = reportAccuracy('One voice', audioDirectory, SOLO_GROUPS);
    const heldOut = clips.filter(isHeldOutSinger);
    printTable('Singers that the onset network was not trained on', {
      words: { clips: heldOut.length, ...measureAccuracy(heldOut) },
    });
    printTable('Key confidence on those clips', measureCalibration(clips));
  },
  ensemble(audioDirectory) {
    reportAccuracy('Several voices', audioDirectory, ENSEMBLE_GROUPS);
  },
  synthetic() {
    const clips = reportSynthesisedSet('Synthetic amateur', 'solo');
    printTable('Key confidence on those clips', measureCalibration(clips));
  },
  choirs() {
    reportSynthesisedSet('Synthetic choirs', 'ensemble');
  },
  speed(audioDirectory) {
    printTable(
      'Speed on 180 s of one voice',
      measureSpeed(path.join(audioDirectory, SOLO_GROUPS[0])),
    );
  },
};

const [dataDirectory, ...selectedReports] = process.argv.slice(2);
if (
  !dataDirectory ||
  selectedReports.some(name => !Object.hasOwn(REPORTS, name))
) {
  console.error(
    `Usage: npm run eval -- DATA_DIRECTORY [${Object.keys(REPORTS).join(
      '] [',
    )}]`,
  );
  process.exit(1);
}
buildTranscriber();
for (const name of selectedReports.length > 0
  ? selectedReports
  : Object.keys(REPORTS)) {
  REPORTS[name](path.join(dataDirectory, 'audio'));
}
