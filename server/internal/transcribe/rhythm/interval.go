package rhythm

import (
	"math"
	"slices"
)

// A note is free when the pulse stops on it: at a breath, a fermata or a hesitation,
// or because a long note is cut short.
const (
	freeNoteProbability         = 0.02
	freeBeforeBreathProbability = 0.15
	// A free note is lengthened by about this time, or shortened by about this share of its length.
	typicalLengtheningSec = 0.8
	typicalShortening     = 0.2
	shorteningProbability = 0.3
	// shortFreeNoteCost applies to a free note that is written shorter than a quarter.
	shortFreeNoteCost = 2

	// Silence of this length is certainly a breath.
	breathSec = 0.3
	// A phrase ends at a silence of minCadenceSilenceSec after a note that is longer than usual.
	minCadenceSilenceSec = 0.15
	minCadenceRatio      = 1.3
)

// interval is the time from one onset to the next.
type interval struct {
	end        Onset
	endIndex   int
	endsPhrase bool
	// freeCost and steadyCost are the costs of the note being free and of its keeping the pulse.
	freeCost, steadyCost float64
}

// findMedianIntervalSec counts the last note up to its release.
func findMedianIntervalSec(onsets []Onset) float64 {
	durations := make([]float64, len(onsets))
	for index, onset := range onsets {
		durations[index] = onset.ReleaseSec - onset.TimeSec
		if index+1 < len(onsets) {
			durations[index] = onsets[index+1].TimeSec - onset.TimeSec
		}
	}
	slices.Sort(durations)
	return durations[(len(durations)-1)/2]
}

func listIntervals(onsets []Onset, medianIntervalSec float64) []interval {
	intervals := make([]interval, len(onsets)-1)
	for index := range intervals {
		durationSec := onsets[index+1].TimeSec - onsets[index].TimeSec
		silenceSec := max(0, onsets[index+1].TimeSec-onsets[index].ReleaseSec)
		freeProbability := freeNoteProbability + square(min(1, silenceSec/breathSec))*freeBeforeBreathProbability
		intervals[index] = interval{
			end:        onsets[index+1],
			endIndex:   index + 1,
			endsPhrase: silenceSec > minCadenceSilenceSec && durationSec > minCadenceRatio*medianIntervalSec,
			freeCost:   -math.Log(freeProbability),
			steadyCost: -math.Log(1 - freeProbability),
		}
	}
	return intervals
}

// computeFreeCost returns the cost of a free note that outlasts writtenSec by excessSec, which may be negative.
func computeFreeCost(excessSec, writtenSec float64) float64 {
	if excessSec > 0 {
		// A Lomax distribution, whose long tail admits a silence of any length.
		tail := 1 + excessSec/typicalLengtheningSec/2
		return math.Log(tail * tail * tail * typicalLengtheningSec / (1 - shorteningProbability))
	}
	spreadSec := typicalShortening * writtenSec
	return -excessSec/spreadSec + math.Log(spreadSec/shorteningProbability)
}
