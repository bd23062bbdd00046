/** A slot is the text between two marks. Most slots are one pulse. */
import type { Key, PartName } from '../../score';
import type { TextRange } from './problems';
import {
  isMark,
  isSound,
  type Directions,
  type Mark,
  type Separator,
  type Sound,
  type Token,
} from './tokens';

/** A count such as "x2" that applies to one or more rows. */
export interface Repeat {
  count: number;
}

/** A line of notes with the headings in force above it. */
export interface Row {
  tokens: Token[];
  partName?: PartName;
  key: Key;
  timeSig?: string;
  repeat?: Repeat;
}

export interface WrittenSound {
  token: Sound & TextRange;
  /** An underline joins it to the sound before. */
  continuesSlur: boolean;
  fermata?: boolean;
  lineEnd?: boolean;
}

export type SlotOpening = Exclude<Mark, 'slash'> | 'rowStart' | 'barLength';

export interface Slot extends TextRange {
  opening: SlotOpening;
  row: Row;
  items: (WrittenSound | Separator)[];
  /** Directions for the bar that starts here, and for the bar that ends here. */
  openingDirections?: Directions;
  closingDirections?: Directions;
  declaredPulseCount?: number;
}

function createSlot(opening: SlotOpening, row: Row, start: number): Slot {
  return { opening, row, items: [], start, end: start };
}

export function getLastSound(slot: Slot): WrittenSound | undefined {
  const item = slot.items[slot.items.length - 1];
  return typeof item === 'object' ? item : undefined;
}

function findOpening(
  token: Token,
  slot: Slot,
  slashOpening: SlotOpening,
): SlotOpening | undefined {
  if (token.kind === 'mark') {
    return token.mark === 'slash' ? slashOpening : token.mark;
  }
  if (token.kind === 'barLength') {
    return 'barLength';
  }
  // Notes with no mark between them take a pulse each: "d r m".
  return isSound(token) && getLastSound(slot) ? 'weak' : undefined;
}

function addAnnotation(slot: Slot, token: Token): void {
  const lastSound = getLastSound(slot);
  if (token.kind === 'separator') {
    slot.items.push(token.separator);
  } else if (token.kind === 'fermata' && lastSound) {
    lastSound.fermata = true;
  } else if (token.kind === 'barLength') {
    slot.declaredPulseCount = token.pulseCount;
  } else if (token.kind === 'openingDirection') {
    slot.openingDirections = { ...slot.openingDirections, ...token.directions };
  } else if (token.kind === 'closingDirection') {
    slot.closingDirections = { ...slot.closingDirections, ...token.directions };
  }
}

/** Splits the rows of one part at every mark. */
export function splitSlots(rows: Row[]): Slot[] {
  // A slash is the medium accent, or the bar line of someone who has no "|" key.
  const hasBarLines = rows.some(row =>
    row.tokens.some(token => isMark(token, 'bar')),
  );
  const slots: Slot[] = [];
  let slurState: 'closed' | 'opened' | 'continuing' = 'closed';
  for (const row of rows) {
    let slot = createSlot('rowStart', row, row.tokens[0].start);
    slots.push(slot);
    for (const token of row.tokens) {
      const opening = findOpening(token, slot, hasBarLines ? 'medium' : 'bar');
      if (opening) {
        slot.end = token.start;
        slot = createSlot(
          opening,
          row,
          isSound(token) ? token.start : token.end,
        );
        slots.push(slot);
      }
      slot.end = token.end;
      if (isSound(token)) {
        slot.items.push({ token, continuesSlur: slurState === 'continuing' });
        slurState = slurState === 'closed' ? 'closed' : 'continuing';
      } else if (token.kind === 'slurStart' || token.kind === 'slurEnd') {
        slurState = token.kind === 'slurStart' ? 'opened' : 'closed';
      } else {
        addAnnotation(slot, token);
      }
    }
  }
  return slots;
}
