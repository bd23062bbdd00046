package lyrics

import (
	"cmp"
	"math"
	"slices"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/performance"
)

const (
	// A stored onset is rounded to a millisecond.
	onsetToleranceSec = 0.001
	// Silence of this length is certainly a breath.
	breathSec = 0.25
	// No acoustic evidence for or against a melisma is trusted beyond this probability.
	minCueProbability = 0.01
)

// Costs are negative natural logarithms of probabilities.
const (
	// Words have fewer melismas than the detector assumes.
	melismaCost = 1
	// The cost of a second syllable under one note, because an onset was missed. It falls from
	// the first value to the second as the note grows from the typical length to twice that.
	sharedTypicalNoteCost = 5.5
	sharedLongNoteCost    = 2.5
	// The last note of a phrase is usually long without having two syllables.
	sharedPhraseEndCost = 1.5
	// The costs of a breath elsewhere than between lines, and of no breath between lines.
	breathInLineCost    = 2.5
	breathInWordCost    = 3.5
	breathInMelismaCost = 4
	unbrokenLinesCost   = 1.5
)

// cue describes how one sound of the melody was performed.
type cue struct {
	onsetSec, durationSec float64
	silenceBeforeSec      float64
	melismaProbability    float64
	// lengthRatio is durationSec relative to the median of the melody.
	lengthRatio float64
	// hasInnerOnset means that the sound was merged from several events.
	hasInnerOnset bool
	endsPhrase    bool
}

// listCues returns a cue for each of sounds, which were written from events.
func listCues(sounds []score.Sound, events []performance.NoteEvent) []cue {
	cues := make([]cue, len(sounds))
	for index, sound := range sounds {
		first, last := findLatestEventIndex(events, *sound.RecordingSec+onsetToleranceSec), len(events)-1
		if index+1 < len(sounds) {
			last = findLatestEventIndex(events, *sounds[index+1].RecordingSec-onsetToleranceSec)
		}
		cues[index] = newCue(events, first, last)
	}
	medianSec := findMedianDurationSec(cues)
	for index := range cues {
		cues[index].lengthRatio = cues[index].durationSec / medianSec
		cues[index].endsPhrase = index+1 == len(cues) || cues[index+1].getBreathShare() > 0.5
	}
	return cues
}

// findLatestEventIndex returns the index of the last event that starts before timeSec.
func findLatestEventIndex(events []performance.NoteEvent, timeSec float64) int {
	index, _ := slices.BinarySearchFunc(events, timeSec, func(event performance.NoteEvent, timeSec float64) int {
		return cmp.Compare(event.OnsetSec, timeSec)
	})
	return max(0, index-1)
}

// newCue describes the sound that was written from events[first] to events[last].
func newCue(events []performance.NoteEvent, first, last int) cue {
	onsetSec := events[first].OnsetSec
	cue := cue{onsetSec: onsetSec, durationSec: events[last].OffsetSec - onsetSec, silenceBeforeSec: breathSec, hasInnerOnset: last > first}
	if first > 0 {
		cue.silenceBeforeSec, cue.melismaProbability = onsetSec-events[first-1].OffsetSec, events[first].MelismaProbability
	}
	return cue
}

func findMedianDurationSec(cues []cue) float64 {
	durationsSec := make([]float64, len(cues))
	for index, cue := range cues {
		durationsSec[index] = cue.durationSec
	}
	slices.Sort(durationsSec)
	return durationsSec[len(cues)/2]
}

func (cue cue) getBreathShare() float64 {
	share := min(1, cue.silenceBeforeSec/breathSec)
	return share * share
}

func (cue cue) computeMelismaCost() float64 {
	return melismaCost - math.Log(max(minCueProbability, cue.melismaProbability)) + cue.getBreathShare()*breathInMelismaCost
}

// computeSyllableCost returns the cost of starting the syllable after previous on this note.
func (cue cue) computeSyllableCost(previous syllable) float64 {
	cost := -math.Log(max(minCueProbability, 1-cue.melismaProbability))
	switch {
	case previous.endsLine:
		return cost + (1-cue.getBreathShare())*unbrokenLinesCost
	case previous.endsWord():
		return cost + cue.getBreathShare()*breathInLineCost
	default:
		return cost + cue.getBreathShare()*breathInWordCost
	}
}

// computeSharingCost returns the further cost of singing both first and the next syllable on this note.
func (cue cue) computeSharingCost(first syllable) float64 {
	cost := sharedLongNoteCost
	if !cue.hasInnerOnset {
		cost = max(cost, sharedTypicalNoteCost-(sharedTypicalNoteCost-sharedLongNoteCost)*math.Log2(cue.lengthRatio))
		if cue.endsPhrase {
			cost += sharedPhraseEndCost
		}
	}
	if first.endsLine {
		cost += unbrokenLinesCost
	}
	return cost
}
