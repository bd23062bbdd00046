import { splitIntoRuns } from '../../collections';
import { readStanzaLabel } from '../../lyrics/stanzas';
import type { PartName } from '../../score';
import type { Line } from './lines';
import { readWordsLabel } from './partLabels';

export const EXTRA_VERSES_LABEL = 'More verses:';

export interface Words {
  /** To be set under the notes. The key is undefined for the top part. */
  versesByPart: Map<PartName | undefined, string[]>;
  /** To be printed as stanzas only. */
  extraVerses: string[];
}

/** Verses under the rows are often numbered only once, as in print. This numbers the rest. */
function repeatVerseNumbers(lines: Line[]): Line[] {
  const runs = splitIntoRuns(
    lines,
    (previous, line) => previous.kind === line.kind,
  );
  let verseCount = 0;
  return runs.flatMap((run, runIndex) => {
    if (run[0].kind !== 'words' || runs[runIndex - 1]?.[0].kind !== 'row') {
      return run;
    }
    const labels = run.map(line => readStanzaLabel(line.text));
    if (labels.every((label, index) => label?.verseIndex === index)) {
      verseCount = run.length;
    }
    return run.length === verseCount && !labels.some(Boolean)
      ? run.map((line, index) => ({
          ...line,
          text: `${index + 1}. ${line.text}`,
        }))
      : run;
  });
}

/**
 * Collects the lines of each verse, and ends the first with the refrain. Unnumbered
 * words after a row continue the first verse, and after a blank line begin the next.
 */
function collectVerses(lines: Line[]): string[] {
  const verses: string[][] = [[]];
  const refrains: string[][] = [];
  let stanza: string[] | undefined;
  let followsRow = true;
  for (const { kind, text } of repeatVerseNumbers(lines)) {
    if (kind !== 'words') {
      followsRow ||= kind === 'row';
      stanza = stanza?.length === 0 ? stanza : undefined;
      continue;
    }
    const label = readStanzaLabel(text);
    if (label && label.verseIndex === undefined) {
      stanza = [];
      refrains.push(stanza);
    } else if (label || !stanza) {
      const index = label?.verseIndex ?? (followsRow ? 0 : verses.length);
      verses[index] ??= [];
      stanza = verses[index];
    }
    const words = text.slice(label?.length).replace(/\| */g, '');
    if (words !== '') {
      stanza.push(words);
    }
    followsRow = false;
  }
  verses[0].push(...new Set(refrains.map(refrain => refrain.join('\n'))));
  return verses.map(verse => verse.join('\n').trim()).filter(Boolean);
}

/**
 * Words belong to a lower part after its label ("Alto words:"), or directly under
 * its row when the top part's row has words too. All others have no key.
 */
function groupLinesByPart(lines: Line[]): Map<PartName | undefined, Line[]> {
  let topPart: PartName | undefined;
  let rowPart: PartName | undefined;
  let wordedRowPart: PartName | undefined;
  let labelledPart: PartName | undefined;
  let hasTopWords = false;
  const linesByPart = new Map<PartName | undefined, Line[]>();
  for (const line of lines) {
    const wordsLabel = readWordsLabel(line.text);
    if (wordsLabel) {
      labelledPart = wordsLabel;
      continue;
    }
    if (line.kind === 'row' || line.kind === 'label') {
      rowPart = line.partName ?? rowPart;
      topPart ??= rowPart;
      hasTopWords &&= rowPart !== topPart;
      wordedRowPart = hasTopWords ? rowPart : undefined;
      labelledPart = undefined;
    } else if (line.kind === 'words') {
      hasTopWords ||= rowPart === topPart;
    } else {
      wordedRowPart = undefined;
    }
    const partName = labelledPart ?? wordedRowPart;
    const partLines = linesByPart.get(partName) ?? [];
    partLines.push(line);
    linesByPart.set(partName, partLines);
  }
  return linesByPart;
}

export function readWords(lines: Line[]): Words {
  const labelIndex = lines.findIndex(line => line.text === EXTRA_VERSES_LABEL);
  const sungCount = labelIndex < 0 ? lines.length : labelIndex;
  const linesByPart = [...groupLinesByPart(lines.slice(0, sungCount))];
  return {
    versesByPart: new Map(
      linesByPart.map(([name, partLines]) => [name, collectVerses(partLines)]),
    ),
    extraVerses: collectVerses(lines.slice(sungCount + 1)),
  };
}
