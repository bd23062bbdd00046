import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePreference } from '../preferences/usePreference';
import { ScoreCard } from '../sheet/ScoreCard';
import type { Practice } from './usePractice';

/** Room for one system with its words, in points at normal zoom. */
const SYSTEM_HEIGHTS = { solfa: 160, staff: 215, both: 160 };
const MAX_RESERVED_SCREEN_SHARE = 0.38;
const MAX_FOUR_PART_FONT_SCALE = 1.2;

interface PracticeScoreProps {
  practice: Practice;
  missedBars: number[];
}

/** Takes the room that the controls leave. Where four parts would not fit, it shows the singer's alone. */
export function PracticeScore({
  practice,
  missedBars,
}: PracticeScoreProps): ReactElement {
  const { score, partName } = practice;
  const { height, fontScale } = useWindowDimensions();
  const [notation] = usePreference('notation');
  const [zoom] = usePreference('scoreScale');
  const showsOnePart =
    notation === 'both' || fontScale > MAX_FOUR_PART_FONT_SCALE;
  const minHeight = Math.min(
    SYSTEM_HEIGHTS[notation] * zoom,
    height * MAX_RESERVED_SCREEN_SHARE,
  );
  return (
    <View style={[styles.score, { minHeight }]}>
      <ScoreCard
        score={score}
        transposeSemitones={practice.transposeSemitones}
        verseIndex={practice.verseIndex}
        partNames={showsOnePart ? [partName] : undefined}
        showsHeadings={false}
        cursorTick={practice.cursorTick}
        emphasisedPart={score.parts.length > 1 ? partName : undefined}
        shadedBars={practice.loop}
        markedBars={missedBars}
        onNotePress={({ tick }) => practice.goToTick(tick)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ score: { flex: 1 } });
