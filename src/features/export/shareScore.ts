import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { exportMidi } from '../../music/exporters/midi/exportMidi';
import { exportMusicXml } from '../../music/exporters/musicxml/exportMusicXml';
import { exportSolfa } from '../../music/exporters/solfa/exportSolfa';
import { transposeScore } from '../../music/exporters/transposeScore';
import { getDohPitchClass, getOpeningKey } from '../../music/key';
import { getPitchClass } from '../../music/pitch';
import type { TitledScore } from '../../music/sheet';
import type { SolfaNaming } from '../../music/solfa/naming';
import type { Sharing } from '../../services/sharing';

export type ExportFormat = 'solfa' | 'musicxml' | 'midi';

interface ExportOptions {
  format: ExportFormat;
  transposeSemitones: number;
  naming: SolfaNaming;
}

/** Solfa's unmarked doh always lies in C4 to B4, so the notes follow it when it wraps. */
function getSolfaSemitones(
  score: TitledScore,
  transposeSemitones: number,
): number {
  const doh = getDohPitchClass(getOpeningKey(score));
  return getPitchClass(doh + transposeSemitones) - doh;
}

/** Exports `score` in its transposed key and opens the system's share sheet. */
export async function shareScore(
  sharing: Sharing,
  score: TitledScore,
  { format, transposeSemitones, naming }: ExportOptions,
): Promise<void> {
  const transposed = transposeScore(
    score,
    format === 'solfa'
      ? getSolfaSemitones(score, transposeSemitones)
      : transposeSemitones,
  );
  switch (format) {
    case 'solfa':
      return sharing.shareText(exportSolfa(transposed, naming));
    case 'musicxml':
      return sharing.shareBytes(
        new TextEncoder().encode(exportMusicXml(transposed)),
        {
          title: score.title,
          extension: 'musicxml',
          mimeType: 'application/vnd.recordare.musicxml+xml',
        },
      );
    case 'midi':
      return sharing.shareBytes(exportMidi(transposed), {
        title: score.title,
        extension: 'mid',
        mimeType: 'audio/midi',
      });
  }
}
