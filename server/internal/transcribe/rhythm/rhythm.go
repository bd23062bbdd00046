// Package rhythm decodes tempo, metre, bar lines and written lengths together from onset times.
package rhythm

import (
	"math"
	"slices"
)

// A hypothesis is abandoned when it falls this far behind the best of any style.
const styleCostMargin = 14.0

// Onset is a moment at which one or more notes start.
type Onset struct {
	TimeSec float64
	// MIDIPitch is that of the highest note that starts.
	MIDIPitch float64
	// ReleaseSec is when the last sounding note stops.
	ReleaseSec float64
	// Accent is the log odds, apart from the rhythm, that the onset falls on a beat.
	Accent float64
	// BarAccent is the log odds, apart from the rhythm, that a beat here starts a bar.
	BarAccent float64
	// SpreadSec is the uncertainty of TimeSec beyond that of a soloist's onset.
	SpreadSec float64
	// SpuriousProbability is the probability, apart from the rhythm, that no written note starts here.
	SpuriousProbability float64
}

// Position is the written position of an Onset.
type Position struct {
	OnsetIndex int
	// Tick counts from the bar line at or before the first onset.
	Tick int
	// TickSec is the local tempo, as the duration of one tick.
	TickSec float64
	// FollowsFreeNote means that the previous note may have been held or cut without regard to the pulse.
	FollowsFreeNote bool
}

// Rhythm is the written form of a sequence of onsets.
type Rhythm struct {
	TimeSig             string
	BarTicks, BeatTicks int
	// TempoBPM counts quarter notes per minute.
	TempoBPM int
	// Positions has the first onset, and each later one that is not spurious.
	Positions []Position
}

// Decode returns the most probable rhythm of at least one onset. Times must strictly increase.
func Decode(onsets []Onset) Rhythm {
	medianIntervalSec := findMedianIntervalSec(onsets)
	var searches []*search
	for _, style := range getStyles() {
		searches = append(searches, startSearch(style, onsets, estimateTempo(medianIntervalSec)))
	}
	maxCost := math.Inf(1)
	for _, interval := range listIntervals(onsets, medianIntervalSec) {
		lowestCost := math.Inf(1)
		for _, search := range searches {
			search.advance(&interval, maxCost)
			lowestCost = min(lowestCost, search.hypotheses[0].Cost)
		}
		maxCost = lowestCost + styleCostMargin
		searches = slices.DeleteFunc(searches, func(search *search) bool { return search.hypotheses[0].Cost > maxCost })
	}

	var best Rhythm
	lowestCost := math.Inf(1)
	for _, search := range searches {
		if hypothesis, cost := search.finish(); cost < lowestCost {
			best, lowestCost = createRhythm(search.style.metre, hypothesis.TracePath()), cost
		}
	}
	return best
}

func createRhythm(metre metre, path []state) Rhythm {
	positions := make([]Position, len(path))
	stepSecSum := 0.0
	for index, state := range path {
		tick := (state.step - state.anticipation) * ticksPerStep
		stepSecSum += state.clock.stepSec
		positions[index] = Position{state.onsetIndex, tick, state.clock.stepSec / ticksPerStep, state.timing != steadyTiming}
	}
	quarterSec := quarterSteps * stepSecSum / float64(len(path))
	return Rhythm{
		TimeSig:   metre.timeSig,
		BarTicks:  metre.barSteps * ticksPerStep,
		BeatTicks: metre.beatSteps * ticksPerStep,
		TempoBPM:  min(maxTempoBPM, max(minTempoBPM, int(math.Round(60/quarterSec)))),
		Positions: positions,
	}
}
