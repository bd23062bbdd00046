import { parseDirection } from '../directions';
import type { BarSigns } from '../parsedScore';
import {
  findChild,
  findChildren,
  getChildText,
  getText,
  type XmlElement,
} from './xml';

const SOUND_ATTRIBUTE_SIGNS: [string, BarSigns][] = [
  ['dacapo', { jump: 'daCapo' }],
  ['dalsegno', { jump: 'dalSegno' }],
  ['segno', { segno: true }],
  ['fine', { fine: true }],
  ['tocoda', { toCoda: true }],
];
const BEAT_UNIT_QUARTERS = new Map([
  ['whole', 4],
  ['half', 2],
  ['quarter', 1],
  ['eighth', 0.5],
]);

/** Returns a `<direction>`, `<barline>` or `<sound>` with the elements inside it. */
function listContents(element: XmlElement): XmlElement[] {
  const directionTypes = findChildren(element, 'direction-type');
  return [
    element,
    ...element.children,
    ...directionTypes.flatMap(type => type.children),
  ];
}

/** Reads segno, D.C., D.S., Fine and coda, whether they are printed or only meant for playback. */
export function readJumpSigns(element: XmlElement): BarSigns[] {
  return listContents(element).flatMap(content => {
    switch (content.name) {
      case 'sound':
        return SOUND_ATTRIBUTE_SIGNS.filter(
          ([name]) => (content.attributes[name] ?? 'no') !== 'no',
        ).map(([, signs]) => signs);
      case 'words':
        return parseDirection(getText(content)) ?? [];
      case 'segno':
      case 'coda':
        return parseDirection(content.name) ?? [];
      default:
        return [];
    }
  });
}

function readMetronome(metronome: XmlElement | undefined): number {
  const beatQuarters =
    BEAT_UNIT_QUARTERS.get(getChildText(metronome, 'beat-unit')) ?? 0;
  const dotFactor = findChild(metronome, 'beat-unit-dot') ? 1.5 : 1;
  const beatsPerMinute = /\d+/.exec(getChildText(metronome, 'per-minute'))?.[0];
  return Number(beatsPerMinute) * beatQuarters * dotFactor;
}

/** Returns quarter notes per minute. */
export function readTempo(element: XmlElement): number | undefined {
  const contents = listContents(element);
  const sound = contents.find(content => content.name === 'sound');
  const metronome = contents.find(content => content.name === 'metronome');
  return (
    Number(sound?.attributes.tempo) || readMetronome(metronome) || undefined
  );
}
