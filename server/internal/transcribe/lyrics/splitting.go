package lyrics

import (
	"math"

	"dohray/server/internal/score"
)

const (
	// Two syllables under a shorter note, relative to the typical one, are more likely an elision.
	minSplitLengthRatio = 1.5
	// No onset was heard for the second half of a split note, so the app should mark it as uncertain.
	splitNoteConfidence = 0.4
)

// findSplitTick returns where sound would have a second onset: at the bar line, beat or eighth
// within it that is nearest to its middle, in that order of preference. A triplet is not split.
func findSplitTick(written score.Score, sound score.Sound) (tick int, isFound bool) {
	const eighthTicks, sixteenthTicks = score.TicksPerQuarter / 2, score.TicksPerQuarter / 4
	if sound.StartTick%sixteenthTicks != 0 || sound.DurationTicks%sixteenthTicks != 0 {
		return 0, false
	}
	beatTicks := score.TicksPerQuarter
	if _, denominator := score.ParseTimeSignature(written.TimeSig); denominator == 8 {
		beatTicks = 3 * eighthTicks
	}
	offsetTicks := written.GetOpeningOffsetTicks()
	middleTick := offsetTicks + sound.StartTick + sound.DurationTicks/2
	for _, gridTicks := range []int{written.GetFullBarTicks(), beatTicks, eighthTicks} {
		tick = (middleTick+gridTicks/2)/gridTicks*gridTicks - offsetTicks
		if min(tick-sound.StartTick, sound.EndTick()-tick) >= eighthTicks {
			return tick, true
		}
	}
	return 0, false
}

// setSyllables returns sounds[index] with at most two syllables under it. A long sound with two
// has a missed onset, and becomes two sounds of the same pitch.
func (melody Melody) setSyllables(index int, syllables []syllable) []score.Sound {
	sound, cue := melody.sounds[index], melody.cues[index]
	tick, canSplit := findSplitTick(melody.score, sound)
	if len(syllables) < 2 || !canSplit || cue.lengthRatio < minSplitLengthRatio && !cue.hasInnerOnset {
		sound.Syllable = joinSyllables(syllables)
		return []score.Sound{sound}
	}
	first, second := sound, sound
	first.Syllable, first.LineEnd = syllables[0].text, syllables[0].endsLine
	first.DurationTicks, first.Fermata = tick-sound.StartTick, false
	second.Syllable, second.Confidence = syllables[1].text, new(splitNoteConfidence)
	second.StartTick, second.DurationTicks = tick, sound.EndTick()-tick
	splitSec := cue.onsetSec + cue.durationSec*float64(first.DurationTicks)/float64(sound.DurationTicks)
	second.RecordingSec = new(math.Round(splitSec*1000) / 1000)
	return []score.Sound{first, second}
}
