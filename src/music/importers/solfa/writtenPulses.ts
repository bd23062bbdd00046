import type { Bar } from '../../score';
import { getPulseOffsets } from './pulseDivision';
import {
  getLastSound,
  splitSlots,
  type Row,
  type Slot,
  type SlotOpening,
  type WrittenSound,
} from './slots';
import type { Separator } from './tokens';

export type BarMarks = Omit<Bar, 'number' | 'durationBeats'>;

export interface WrittenPulse {
  slot: Slot;
  /** The last pulse mark before it. */
  accent?: 'bar' | 'medium' | 'weak';
  /** A new row, a double bar or a repeat sign stands before it. */
  followsBreak?: boolean;
  precedesDoubleBar?: boolean;
  /** The pulse is the blank of "|:" or ":|", which may be a repeat sign instead. */
  repeatDots?: 'start' | 'end';
  declaredPulseCount?: number;
  barMarks: BarMarks;
}

export interface PositionedSound {
  sound: WrittenSound;
  /** From 0 at the start of the pulse to 1 at its end. */
  offset: number;
}

function isInnerMark(opening?: SlotOpening): opening is 'weak' | 'medium' {
  return opening === 'weak' || opening === 'medium';
}

/** A blank is a rest, unless it only separates two marks of one boundary. */
function isPulse(slot: Slot, next: Slot | undefined): boolean {
  if (slot.items.length > 0) {
    return true;
  }
  if (isInnerMark(slot.opening)) {
    const marksNextRow = next?.opening === 'rowStart' && next.items.length > 0;
    return next !== undefined && !marksNextRow;
  }
  return slot.opening === 'bar' && isInnerMark(next?.opening);
}

function findRepeatDots(slot: Slot, next?: Slot): WrittenPulse['repeatDots'] {
  if (slot.start < slot.end) {
    return undefined;
  }
  if (slot.opening === 'bar' && next?.opening === 'weak') {
    return 'start';
  }
  const precedesBar = next?.opening === 'bar' || next?.opening === 'doubleBar';
  return slot.opening === 'weak' && precedesBar ? 'end' : undefined;
}

function createRest({ start, end }: Slot): WrittenSound {
  return { token: { kind: 'rest', start, end }, continuesSlur: false };
}

/** Applies the mark that opens `slot` to the pulse before it. */
function closePulse(pulse: WrittenPulse, { opening }: Slot): void {
  if (opening === 'repeatEnd') {
    pulse.barMarks.repeatEnd = true;
  } else if (opening === 'doubleBar') {
    pulse.precedesDoubleBar = true;
    const lastSound = getLastSound(pulse.slot);
    if (lastSound) {
      lastSound.lineEnd = true;
    } else {
      pulse.slot.items.push({ ...createRest(pulse.slot), lineEnd: true });
    }
  }
}

/** Applies the mark that opens `slot` to the pulse after it. */
function openPulse(pulse: Omit<WrittenPulse, 'slot'>, slot: Slot): void {
  if (slot.opening === 'bar' || isInnerMark(slot.opening)) {
    pulse.accent = slot.opening;
  } else {
    pulse.followsBreak = true;
  }
  if (slot.opening === 'repeatStart') {
    pulse.barMarks.repeatStart = true;
  }
  pulse.declaredPulseCount ??= slot.declaredPulseCount;
  Object.assign(pulse.barMarks, slot.openingDirections);
}

/** Whether the pulse is only the end of one, as in the pickup ".s". */
function isPartial({ accent, slot }: WrittenPulse): boolean {
  const hasOwnMark = isInnerMark(accent) || slot.opening === 'bar';
  return !hasOwnMark && typeof slot.items[0] === 'string';
}

/** Whether `pulse` finishes the one that a line end interrupted: "d:-||.s". */
function completesPulse(pulse: WrittenPulse, previous: WrittenPulse): boolean {
  return (
    isPartial(pulse) &&
    !pulse.declaredPulseCount &&
    !pulse.barMarks.repeatStart &&
    !previous.barMarks.repeatEnd
  );
}

/** Reads the rows of one part. */
export function readPulses(rows: Row[]): WrittenPulse[] {
  const slots = splitSlots(rows);
  const pulses: WrittenPulse[] = [];
  let pending: Omit<WrittenPulse, 'slot'> = { barMarks: {} };
  slots.forEach((slot, index) => {
    let last: WrittenPulse | undefined = pulses[pulses.length - 1];
    if (last) {
      closePulse(last, slot);
    }
    openPulse(pending, slot);
    if (isPulse(slot, slots[index + 1])) {
      const repeatDots = findRepeatDots(slot, slots[index + 1]);
      const pulse = { ...pending, slot, repeatDots };
      pending = { barMarks: {} };
      if (last && completesPulse(pulse, last)) {
        last.slot.items.push(...slot.items);
      } else {
        pulses.push(pulse);
        last = pulse;
      }
    }
    Object.assign(last?.barMarks ?? {}, slot.closingDirections);
  });
  return pulses;
}

/** Returns the sounds of a pulse in order, with a rest for each blank. */
export function positionSounds(pulse: WrittenPulse): PositionedSound[] {
  const separators: Separator[] = [];
  const sounds: (WrittenSound | undefined)[] = [];
  for (const item of pulse.slot.items) {
    if (typeof item === 'string') {
      separators.push(item);
    } else {
      sounds[separators.length] = item;
    }
  }
  return getPulseOffsets(separators)
    .map((offset, index) => ({
      offset,
      sound: sounds[index] ?? createRest(pulse.slot),
    }))
    .slice(isPartial(pulse) ? Math.max(1, sounds.findIndex(Boolean)) : 0);
}
