import type { TitledScore } from '../../sheet';
import { PART_LABELS } from '../partLabels';
import { createMeasures } from './measures';
import {
  createElement,
  createOptionalElement,
  formatXml,
  type XmlChild,
  type XmlNode,
} from './xml';

const PROLOG =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" ' +
  '"http://www.musicxml.org/dtds/partwise.dtd">\n';

/** Declared unsupported, so that the reading program works them out itself. */
const OMITTED_ELEMENTS = ['accidental', 'beam', 'stem'];

function createField(name: string, text: string | undefined): XmlChild {
  return text && createElement('miscellaneous-field', text, { name });
}

function createIdentification({
  credits = [],
  extraVerses = [],
  tune,
  metre,
}: TitledScore): XmlNode {
  return createElement('identification', [
    ...credits.map(credit =>
      createElement('creator', credit, { type: 'composer' }),
    ),
    createElement('encoding', [
      createElement('software', 'Dohray'),
      ...OMITTED_ELEMENTS.map(element =>
        createElement('supports', [], { element, type: 'no' }),
      ),
    ]),
    createOptionalElement('miscellaneous', [
      createField('tune', tune),
      createField('metre', metre),
      ...extraVerses.map(stanza => createField('stanza', stanza)),
    ]),
  ]);
}

/** Writes an open score, one staff per part, as partwise MusicXML 4.0. */
export function exportMusicXml(score: TitledScore): string {
  const root = createElement(
    'score-partwise',
    [
      createElement('work', [createElement('work-title', score.title)]),
      createIdentification(score),
      createOptionalElement('defaults', [
        score.lyricsLang &&
          createElement('lyric-language', [], { 'xml:lang': score.lyricsLang }),
      ]),
      createElement(
        'part-list',
        score.parts.map(({ name }) =>
          createElement(
            'score-part',
            [createElement('part-name', PART_LABELS[name])],
            { id: name },
          ),
        ),
      ),
      ...score.parts.map(part =>
        createElement('part', createMeasures(score, part), { id: part.name }),
      ),
    ],
    { version: '4.0' },
  );
  return PROLOG + formatXml(root);
}
