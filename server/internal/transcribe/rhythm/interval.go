package rhythm

import (
	"math"
	"slices"
)

const (
	// Silence of this length is certainly a breath.
	breathSec = 0.45

	// The pulse stops after a legato note, or after a breath, with these probabilities.
	hesitationProbability  = 0.009
	breathPauseProbability = 0.08
	// It then stops for about minPauseSec plus pauseShare of the silence.
	minPauseSec = 0.2
	pauseShare  = 0.4

	// cadenceShare of all notes end a phrase.
	cadenceShare = 0.17
	// A legato note ends a phrase with this weight, against 1 for a note before a breath.
	legatoCadenceWeight   = 0.015
	maxCadenceProbability = 0.85

	// spuriousOnsetCost stands in for the costs of length and timing that a skipped onset avoids.
	spuriousOnsetCost = 1.0
	// spuriousWeight multiplies the log odds that an onset is real.
	spuriousWeight = 1.45
)

// interval is the time from one onset to the next.
type interval struct {
	end      Onset
	endIndex int
	// stressCosts applies when the end is written, and spuriousCost when it is skipped.
	stressCosts  [stressCount]float64
	spuriousCost float64
	// roleLikelihoods holds the relative likelihood of the silence after the note.
	roleLikelihoods                   [roleCount]float64
	pauseProbability, typicalPauseSec float64
	// medianSec is the median of all intervals.
	medianSec float64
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

func listIntervals(onsets []Onset, medianSec float64) []interval {
	intervals := make([]interval, len(onsets)-1)
	stressCosts := computeStressCosts(onsets)
	breaths, meanBreath := make([]float64, len(intervals)), 0.0
	for index, end := range onsets[1:] {
		silenceSec := max(0, end.TimeSec-onsets[index].ReleaseSec)
		breaths[index] = square(min(1, silenceSec/breathSec))
		meanBreath += breaths[index] / float64(len(breaths))
		intervals[index] = interval{
			end:              end,
			endIndex:         index + 1,
			stressCosts:      stressCosts[index+1],
			spuriousCost:     computeSpuriousCost(end.SpuriousProbability) + stressCosts[index+1][weakStress],
			pauseProbability: hesitationProbability + breaths[index]*breathPauseProbability,
			typicalPauseSec:  minPauseSec + pauseShare*silenceSec,
			medianSec:        medianSec,
		}
	}
	for index, breath := range breaths {
		intervals[index].roleLikelihoods = computeRoleLikelihoods(breath, meanBreath)
	}
	return intervals
}

func computeSpuriousCost(probability float64) float64 {
	return spuriousOnsetCost + spuriousWeight*math.Log((1-probability)/probability)
}

// computeRoleLikelihoods compares breath, from 0 to 1, with the performance's mean. A silence says
// little when every note is detached, and its absence says little when an organ fills every gap.
func computeRoleLikelihoods(breath, meanBreath float64) [roleCount]float64 {
	probability := min(maxCadenceProbability, cadenceShare*(legatoCadenceWeight+breath)/(legatoCadenceWeight+meanBreath))
	return [...]float64{innerNote: (1 - probability) / (1 - cadenceShare), cadenceNote: probability / cadenceShare}
}
