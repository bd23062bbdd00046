package notation

import (
	"math"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/rhythm"
)

const (
	// A singer releases a note this early to breathe.
	breathAllowanceSec = 0.3
	// A shorter silence is never written as a rest.
	minRestSec = 0.45
	// A free note that sounds this many times its written length carries a fermata.
	minFermataRatio = 1.4
)

// timing positions events on the decoded rhythm. Ticks of sounds count from the start of the score.
type timing struct {
	rhythm.Rhythm
	chords chords
}

// getOpeningTick returns where the score starts in its first bar: at the first onset,
// or at the beat before it when the pickup would otherwise start inside an eighth.
func (timing timing) getOpeningTick() int {
	tick := timing.Positions[0].Tick
	if tick%(score.TicksPerQuarter/2) != 0 {
		return tick - tick%timing.BeatTicks
	}
	return tick
}

func (timing timing) positionEvent(partIndex, eventIndex int, event performance.NoteEvent) score.Sound {
	indices := timing.chords.indices[partIndex]
	start := timing.Positions[indices[eventIndex]]
	sound := score.Sound{StartTick: start.Tick - timing.getOpeningTick()}
	endTick := timing.findReleaseTick(indices[eventIndex], event.OffsetSec)

	if eventIndex+1 < len(indices) {
		nextIndex := indices[eventIndex+1]
		next := timing.Positions[nextIndex]
		silenceSec := timing.chords.onsets[nextIndex].TimeSec - event.OffsetSec
		if silenceSec < minRestSec || next.Tick-endTick < timing.BeatTicks {
			endTick = next.Tick
			sound.Fermata = next.FollowsFreeNote && event.DurationSec() > minFermataRatio*float64(endTick-start.Tick)*start.TickSec
		}
	}
	sound.DurationTicks = endTick - start.Tick
	return sound
}

// findReleaseTick returns the beat nearest to the release of a note of the chord at startIndex.
func (timing timing) findReleaseTick(startIndex int, releaseSec float64) int {
	onsets, index := timing.chords.onsets, startIndex
	for index+1 < len(onsets) && onsets[index+1].TimeSec < releaseSec {
		index++
	}
	if onsets[index].ReleaseSec-releaseSec < minRestSec {
		// Parts that stop together are written together.
		releaseSec = onsets[index].ReleaseSec
	}
	position := timing.Positions[index]
	heldTicks := (releaseSec + breathAllowanceSec - onsets[index].TimeSec) / position.TickSec
	beat := int(math.Round((float64(position.Tick) + heldTicks) / float64(timing.BeatTicks)))
	return max(beat, timing.Positions[startIndex].Tick/timing.BeatTicks+1) * timing.BeatTicks
}

// createBars returns an optional pickup and the bars that the sounds need. As in hymn books,
// the last bar gives up the pickup's beats when it can.
func (timing timing) createBars(soundsByPart [][]score.Sound) []score.Bar {
	endTick := 0
	for _, sounds := range soundsByPart {
		endTick = max(endTick, sounds[len(sounds)-1].EndTick())
	}
	openingTick := timing.getOpeningTick()
	bars := []score.Bar{{Number: 1, DurationBeats: score.ConvertTicksToBeats(timing.BarTicks - openingTick)}}
	if openingTick > 0 {
		bars[0].Number = 0
	}
	for tick := timing.BarTicks - openingTick; tick < endTick; tick += timing.BarTicks {
		barTicks := timing.BarTicks
		if endTick-tick <= openingTick && openingTick%timing.BeatTicks == 0 {
			barTicks = openingTick
		}
		bars = append(bars, score.Bar{Number: bars[0].Number + len(bars), DurationBeats: score.ConvertTicksToBeats(barTicks)})
	}
	return bars
}
