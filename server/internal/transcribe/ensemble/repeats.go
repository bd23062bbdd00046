package ensemble

import (
	"math"

	"github.com/tphakala/simd/f32"
)

// The log odds of a repeated note, from a logistic regression on synthesised training hymns.
const (
	repeatBias = 1.6
	// strengthWeight applies to the onset itself, and recurrenceWeight to those in similar rhythms.
	strengthWeight   = 0.83
	recurrenceWeight = 0.76
	// phraseEndBias applies to the pitch before a rest, which is usually held.
	phraseEndBias = -1.1
)

const (
	// Weaker peaks are not examined.
	minPeakProbability = 0.02
	// This is under one half because the rhythm decoder joins a doubtful repeat again if it is off the beat.
	minRepeatProbability = 0.45
	// A sixteenth note at 117 beats a minute.
	minRepeatFrameCount = 4
	// A new pitch can start this many frames early, on a voiced consonant. Its vowel is no repeat.
	consonantFrameCount = 4
)

// The network marks an onset in two frames, and spreads it over more when its time is uncertain.
// Each kernel starts two frames before the onset.
var (
	// peakKernel locates an onset.
	peakKernel = []float32{0, 0, 0.5, 0.5}
	// strengthKernel sums its probability.
	strengthKernel = []float32{0.15, 0.4, 0.5, 0.5, 0.4, 0.15}
)

// estimateRepeats returns, for each frame, the probability that a pitch of path starts again there.
func (line line) estimateRepeats(path []int) []float64 {
	peaks, strengths := line.filterOnsets(path, peakKernel), line.filterOnsets(path, strengthKernel)
	matcher := newRhythmMatcher(strengths)
	probabilities := make([]float64, len(path))
	for _, held := range listSegments(path) {
		bias := repeatBias
		if held.end == len(path) || path[held.end] == line.getRestState() {
			bias += phraseEndBias
		}
		for frame := held.start + consonantFrameCount + 1; frame <= held.end-minRepeatFrameCount; frame++ {
			if peaks[frame] >= max(minPeakProbability, peaks[frame-1], peaks[frame+1]) {
				logOdds := bias + strengthWeight*computeLogOdds(strengths[frame]) + recurrenceWeight*computeLogOdds(matcher.predictStrength(frame))
				probabilities[frame] = 1 / (1 + math.Exp(-logOdds))
			}
		}
	}
	return probabilities
}

// filterOnsets applies kernel to the onset probabilities along path.
func (line line) filterOnsets(path []int, kernel []float32) []float32 {
	const leadingFrameCount = 2
	onsets := make([]float32, len(path)+len(kernel)-1)
	for frame, state := range path {
		if state != line.getRestState() {
			onsets[leadingFrameCount+frame] = line.estimates[frame].Onset[state]
		}
	}
	filtered := make([]float32, len(path))
	f32.ConvolveValid(filtered, onsets, kernel)
	f32.Clamp(filtered, filtered, 0, 1)
	return filtered
}

func computeLogOdds(probability float32) float64 {
	// The margin keeps the result finite.
	const margin = 0.01
	return math.Log(float64((probability + margin) / (1 - probability + margin)))
}

// splitAtRepeats splits at the likeliest repeat, and then each half in the same way.
func splitAtRepeats(held segment, probabilities []float64) []segment {
	bestFrame, bestProbability := 0, 0.0
	for frame := held.start + minRepeatFrameCount; frame <= held.end-minRepeatFrameCount; frame++ {
		if probabilities[frame] > bestProbability {
			bestFrame, bestProbability = frame, probabilities[frame]
		}
	}
	if bestProbability < minRepeatProbability {
		return []segment{held}
	}
	before, after := segment{held.start, bestFrame, held.state}, segment{bestFrame, held.end, held.state}
	return append(splitAtRepeats(before, probabilities), splitAtRepeats(after, probabilities)...)
}
