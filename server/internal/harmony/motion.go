package harmony

import (
	"math"

	"dohray/server/internal/harmony/chord"
)

const (
	hiddenParallelCost    = 0.8
	overlapCost           = 0.5
	unresolvedSeventhCost = 2
	unresolvedLeadingCost = 0.6
	unsingableLeapCost    = 6
)

// Costs of a melodic interval, indexed by its semitones.
var (
	innerLeapCosts = []float64{0, 0.1, 0.1, 0.35, 0.4, 0.7, 3, 1.3, 2.5, 2.5}
	bassLeapCosts  = []float64{0, 0, 0, 0.1, 0.1, 0.1, 1.5, 0.15, 1, 1, 4, 5, 0.7}
)

// computeMotionCost rates the voice leading between consecutive voicings. Parallels cost infinity.
func computeMotionCost(from, to *voicing, changesRoot bool) float64 {
	if hasParallels(from, to) {
		return math.Inf(1)
	}
	cost := 0.0
	if hasHiddenParallel(from, to) {
		cost += hiddenParallelCost
	}
	for voice := alto; voice <= bass; voice++ {
		interval := to.tones[voice].pitch - from.tones[voice].pitch
		cost += getLeapCost(voice, interval)
		if to.tones[voice].pitch > from.tones[voice-1].pitch || to.tones[voice-1].pitch < from.tones[voice].pitch {
			cost += overlapCost
		}
		if changesRoot {
			cost += computeResolutionCost(from, to, voice)
		}
	}
	return cost
}

func computeResolutionCost(from, to *voicing, voice int) float64 {
	const augmentedSecond = 3
	switch interval := to.tones[voice].pitch - from.tones[voice].pitch; {
	case from.tones[voice].member == chord.Seventh && (interval >= 0 || interval < -2):
		return unresolvedSeventhCost
	case from.tones[voice].isLeadingNote && interval == -augmentedSecond, to.tones[voice].isLeadingNote && interval == augmentedSecond:
		return unsingableLeapCost
	case from.tones[voice].isLeadingNote && interval != 1 && interval != 0:
		return unresolvedLeadingCost
	default:
		return 0
	}
}

func getLeapCost(voice, interval int) float64 {
	costs := innerLeapCosts
	if voice == bass {
		costs = bassLeapCosts
	}
	if semitones := max(interval, -interval); semitones < len(costs) {
		return costs[semitones]
	}
	return unsingableLeapCost
}

func isPerfect(interval int) bool {
	return interval%octave == 0 || interval%octave == fifth
}

// hasParallels reports consecutive fifths, octaves or unisons, in similar or contrary motion.
func hasParallels(from, to *voicing) bool {
	for upper := range bass {
		if to.tones[upper].pitch == from.tones[upper].pitch {
			continue
		}
		for lower := upper + 1; lower < voiceCount; lower++ {
			interval := to.getInterval(upper, lower)
			if isPerfect(interval) && to.tones[lower].pitch != from.tones[lower].pitch && interval%octave == from.getInterval(upper, lower)%octave {
				return true
			}
		}
	}
	return false
}

// hasHiddenParallel reports a soprano that leaps, in the direction of the bass, to a fifth or octave above it.
func hasHiddenParallel(from, to *voicing) bool {
	sopranoInterval, bassInterval := to.tones[soprano].pitch-from.tones[soprano].pitch, to.tones[bass].pitch-from.tones[bass].pitch
	isLeap := max(sopranoInterval, -sopranoInterval) > 2
	return isLeap && sopranoInterval*bassInterval > 0 && isPerfect(to.getInterval(soprano, bass))
}
