import { useState } from 'react';
import { isInBarRange, type BarRange } from '../../audio/schedule';
import { locateNote } from '../../music/edits/position';
import type { PartName } from '../../music/score';
import type { TitledScore } from '../../music/sheet';
import { usePreference } from '../preferences/usePreference';
import { usePlayback, type Playback } from '../sheet/usePlayback';
import {
  createLoop,
  getPracticeGains,
  getPracticePart,
  LOOP_BAR_COUNTS,
} from './practiceRules';

export const NO_LOOP = 0;

export interface PracticeSong {
  score: TitledScore;
  transposeSemitones: number;
  verseIndex: number;
}

export interface Practice extends PracticeSong, Playback {
  partName: PartName;
  speed: number;
  countIn: boolean;
  loop: BarRange | undefined;
  /** One of `LOOP_BAR_COUNTS`, or `NO_LOOP`. */
  loopBarCount: number;
  choosePart: (partName: PartName) => void;
  setSpeed: (speed: number) => void;
  setCountIn: (countIn: boolean) => void;
  setLoopBarCount: (barCount: number) => void;
  /** Starts the loop at `firstBar`, turning it on if need be. */
  loopFrom: (firstBar: number) => void;
  /** Moves playback to `tick`, or the loop when `tick` lies outside it. */
  goToTick: (tick: number) => void;
}

export function usePractice({
  score,
  transposeSemitones,
  verseIndex,
}: PracticeSong): Practice {
  const [rememberedPart, choosePart] = usePreference('practicePart');
  const [speed, setSpeed] = useState(1);
  const [countIn, setCountIn] = useState(true);
  const [loopChoice, setLoopChoice] = useState({
    firstBar: 1,
    barCount: NO_LOOP,
  });

  const partName = getPracticePart(score, rememberedPart).name;
  const loop =
    loopChoice.barCount === NO_LOOP
      ? undefined
      : createLoop(score.bars, loopChoice.firstBar, loopChoice.barCount);
  const partGains = getPracticeGains(score, partName);
  const { player, cursorTick } = usePlayback({
    score,
    transposeSemitones,
    partGains,
    speed,
    loop,
    countIn,
  });

  function setLoopBarCount(barCount: number): void {
    const firstBar = loop?.firstBar ?? Math.max(1, player.getState().barNumber);
    setLoopChoice({ firstBar, barCount });
  }

  function loopFrom(firstBar: number): void {
    setLoopChoice({
      firstBar,
      barCount: loop ? loopChoice.barCount : LOOP_BAR_COUNTS[0],
    });
  }

  function goToTick(tick: number): void {
    const { part, noteIndex } = locateNote(score, { partName, tick });
    const { bar } = part.notes[noteIndex];
    if (loop && !isInBarRange(bar, loop)) {
      loopFrom(bar);
    } else {
      player.seek(tick);
    }
  }

  return {
    score,
    transposeSemitones,
    verseIndex,
    player,
    cursorTick,
    partName,
    speed,
    countIn,
    loop,
    loopBarCount: loopChoice.barCount,
    choosePart,
    setSpeed,
    setCountIn,
    setLoopBarCount,
    loopFrom,
    goToTick,
  };
}
