import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportMidi } from '../../src/music/exporters/midi/exportMidi';
import { exportMusicXml } from '../../src/music/exporters/musicxml/exportMusicXml';
import { importScore } from '../../src/music/importers/importScore';
import { buildZip } from '../../src/music/importers/testing/files';
import type { SampleFile, SampleFiles } from './parityCases';

const MEDIA_EXTENSIONS = ['wav', 'mp3', 'm4a', 'flac', 'ogg', 'webm'];

const ABC_TEXT = `X:1
T:Chant de Noël
M:3/4
L:1/4
%%score (1 2) (3 4)
K:Eb
[V:1] B, |: E F G | (3A/G/F/ E- E |1 G =A B :|2 HE2 |]
w: Chan-tons No-ël à plei-ne voix * dans la nuit, oui.
[V:2] B, |: B, D E | C B,2 |1 E E D :|2 B,2 |]
[V:3] G, |: G, B, B, | A, G,2 |1 B, C B, :|2 G,2 |]
[V:4] E, |: E, B,, E, | A,, E,2 |1 E, F, B,, :|2 E,2 |]
`;

function createSample(name: string, bytes: Uint8Array): SampleFile {
  return { name, base64: Buffer.from(bytes).toString('base64') };
}

function createScoreSamples(): SampleFile[] {
  const abcBytes = Buffer.from(ABC_TEXT);
  const imported = importScore({ name: 'carol.abc', bytes: abcBytes });
  const score = { ...imported.score, title: 'Ẹ́ ṣeun & <Olúwa> 𝄞' };
  const xml = exportMusicXml(score);
  const encodeUtf16 = (): Buffer => Buffer.from(`\ufeff${xml}`, 'utf16le');
  return [
    createSample('utf-8.abc', abcBytes),
    createSample(
      'latin-1.abc',
      Buffer.from(`%%abc-charset iso-8859-1\n${ABC_TEXT}`, 'latin1'),
    ),
    createSample('utf-8.musicxml', Buffer.from(xml)),
    createSample('utf-16le.musicxml', encodeUtf16()),
    createSample('utf-16be.musicxml', encodeUtf16().swap16()),
    createSample('compressed.mxl', buildZip({ 'score.xml': xml })),
    createSample('song.mid', exportMidi(score)),
  ];
}

function createMediaSamples(): SampleFile[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'dohray-'));
  const names = MEDIA_EXTENSIONS.map(extension => `tone.${extension}`);
  try {
    execFileSync(
      'ffmpeg',
      ['-v', 'error', '-f', 'lavfi', '-i', 'sine=duration=2.5', ...names],
      { cwd: directory },
    );
    return names.map(name =>
      createSample(name, readFileSync(path.join(directory, name))),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function createSampleFiles(): SampleFiles {
  return { scores: createScoreSamples(), media: createMediaSamples() };
}
