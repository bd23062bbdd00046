import type { Bar } from '../../score';
import {
  createElement,
  createOptionalElement,
  type XmlChild,
  type XmlNode,
} from './xml';

const SEGNO_ID = 'segno';

function createDirection(
  content: XmlNode,
  sound: XmlNode['attributes'],
): XmlNode {
  return createElement(
    'direction',
    [
      createElement('direction-type', [content]),
      createElement('sound', [], sound),
    ],
    { placement: 'above' },
  );
}

export function createTempo(tempoBpm: number): XmlNode {
  const metronome = createElement('metronome', [
    createElement('beat-unit', 'quarter'),
    createElement('per-minute', tempoBpm),
  ]);
  return createDirection(metronome, { tempo: tempoBpm });
}

/** Returns the edge of an ending's bracket, unless it continues into `neighbour`. */
function createEnding(
  bar: Bar,
  neighbour: Bar | undefined,
  type: string,
): XmlChild {
  const number = bar.endings?.join(', ');
  return (
    number &&
    number !== neighbour?.endings?.join(', ') &&
    createElement('ending', [], { number, type })
  );
}

export function createOpeningSigns(bars: Bar[], barIndex: number): XmlChild[] {
  const bar = bars[barIndex];
  return [
    createOptionalElement(
      'barline',
      [
        bar.repeatStart && createElement('bar-style', 'heavy-light'),
        createEnding(bar, bars[barIndex - 1], 'start'),
        bar.repeatStart &&
          createElement('repeat', [], { direction: 'forward' }),
      ],
      { location: 'left' },
    ),
    bar.segno && createDirection(createElement('segno'), { segno: SEGNO_ID }),
  ];
}

function createJump(bars: Bar[], jump: Bar['jump']): XmlNode {
  const destination = bars.some(bar => bar.fine) ? ' al Fine' : '';
  return jump === 'daCapo'
    ? createDirection(createElement('words', `D.C.${destination}`), {
        dacapo: 'yes',
      })
    : createDirection(createElement('words', `D.S.${destination}`), {
        dalsegno: SEGNO_ID,
      });
}

export function createClosingSigns(bars: Bar[], barIndex: number): XmlChild[] {
  const bar = bars[barIndex];
  return [
    bar.fine &&
      createDirection(createElement('words', 'Fine'), { fine: 'yes' }),
    bar.jump && createJump(bars, bar.jump),
    createOptionalElement(
      'barline',
      [
        (bar.repeatEnd || barIndex === bars.length - 1) &&
          createElement('bar-style', 'light-heavy'),
        createEnding(
          bar,
          bars[barIndex + 1],
          bar.repeatEnd ? 'stop' : 'discontinue',
        ),
        bar.repeatEnd && createElement('repeat', [], { direction: 'backward' }),
      ],
      { location: 'right' },
    ),
  ];
}
