package hymn

import (
	"math"
	"slices"

	"dohray/server/internal/transcribe/performance"
)

const (
	// fingerprintNoteCount is the opening that a performance should cover.
	fingerprintNoteCount = 16
	// comparedNoteCount is how far a longer performance is followed, which separates
	// tunes that only begin alike.
	comparedNoteCount = 28
	// maxFalseStartNoteCount is how many notes may precede the real start.
	maxFalseStartNoteCount = 12
	maxSungNoteCount       = 56
	// maxStep is the distance between consecutive aligned notes: 3 skips two notes.
	maxStep = 3
)

// Costs are in units of one wrong interval.
const (
	inTuneSemitones    = 0.6
	outOfTuneSemitones = 2.0
	repeatedPitchCost  = 0.25
	falseStartNoteCost = 0.06
	uncoveredNoteCost  = 0.4
	pruningMargin      = 1.5
	// repeatedPitchWeight is the evidence in a repeated pitch, relative to a pitch change.
	repeatedPitchWeight = 0.5
)

type costTable [comparedNoteCount][maxSungNoteCount]float64

// startCosts holds the cost of beginning an alignment at each pair of notes.
var startCosts = func() (costs costTable) {
	for melodyIndex := range costs {
		for sungIndex := range costs[melodyIndex] {
			lateNoteCount := max(0, sungIndex-maxFalseStartNoteCount)
			costs[melodyIndex][sungIndex] = falseStartNoteCost*float64(sungIndex) + float64(melodyIndex+lateNoteCount)
		}
	}
	return costs
}()

// aligner aligns one performance with melodies by their intervals, so the key does not matter.
type aligner struct {
	sungPitches []float64
	// skipCosts holds the cost of leaving each sung note out of the alignment.
	skipCosts []float64
	// costs[melodyIndex][sungIndex] is the cheapest alignment that ends by pairing those notes.
	costs costTable
}

func newAligner(melody []performance.NoteEvent) *aligner {
	melody = melody[:min(len(melody), maxSungNoteCount)]
	var result aligner
	var durations []float64
	for _, event := range melody {
		result.sungPitches = append(result.sungPitches, event.MIDIPitch)
		durations = append(durations, event.DurationSec())
	}
	slices.Sort(durations)
	for index, event := range melody {
		// A short extra note is a slide or a passing note, and a repeated pitch is a split note.
		cost := min(1, event.DurationSec()/durations[len(durations)/2])
		if index > 0 && math.Abs(event.MIDIPitch-melody[index-1].MIDIPitch) < inTuneSemitones {
			cost = min(cost, repeatedPitchCost)
		}
		result.skipCosts = append(result.skipCosts, cost)
	}
	return &result
}

// computeSimilarity returns 1 minus the alignment's cost per interval, from 0 to 1. The
// alignment runs until the performance or the compared notes end. An alignment that falls
// far below minSimilarity is abandoned.
func (aligner *aligner) computeSimilarity(melodyPitches []int, minSimilarity float64) float64 {
	melodyPitches = melodyPitches[:min(len(melodyPitches), comparedNoteCount)]
	aligner.costs = startCosts
	similarity, intervalWeight := 0.0, 0.0
	for melodyIndex, lastExtendedIndex := 0, 0; melodyIndex < len(melodyPitches) && melodyIndex <= lastExtendedIndex+maxStep; melodyIndex++ {
		intervalWeight += getIntervalWeight(melodyPitches, melodyIndex)
		row := aligner.costs[melodyIndex][:len(aligner.sungPitches)]
		for sungIndex, cost := range row {
			if cost < pruningMargin+(1-minSimilarity)*intervalWeight {
				aligner.extendAlignment(melodyPitches, melodyIndex, sungIndex)
				lastExtendedIndex = melodyIndex
			}
		}
		cost := row[len(row)-1]
		if melodyIndex == len(melodyPitches)-1 {
			cost = slices.Min(row)
		}
		cost += uncoveredNoteCost * float64(max(0, fingerprintNoteCount-1-melodyIndex))
		similarity = max(similarity, 1-cost/intervalWeight)
	}
	return similarity
}

// extendAlignment offers the alignment that ends at one pair of notes to each pair that can follow it.
func (aligner *aligner) extendAlignment(melodyPitches []int, melodyIndex, sungIndex int) {
	omissionCost := 0.0
	for nextMelody := melodyIndex + 1; nextMelody <= min(len(melodyPitches)-1, melodyIndex+maxStep); nextMelody++ {
		expected := float64(melodyPitches[nextMelody] - melodyPitches[melodyIndex])
		cost := aligner.costs[melodyIndex][sungIndex] + omissionCost
		for nextSung := sungIndex + 1; nextSung <= min(len(aligner.sungPitches)-1, sungIndex+maxStep); nextSung++ {
			actual := aligner.sungPitches[nextSung] - aligner.sungPitches[sungIndex]
			nextCost := &aligner.costs[nextMelody][nextSung]
			*nextCost = min(*nextCost, cost+computeIntervalCost(actual-expected))
			cost += aligner.skipCosts[nextSung]
		}
		omissionCost += getOmissionCost(melodyPitches, nextMelody)
	}
}

func computeIntervalCost(errorSemitones float64) float64 {
	cost := (math.Abs(errorSemitones) - inTuneSemitones) / (outOfTuneSemitones - inTuneSemitones)
	return max(0, min(1, cost))
}

func isRepeatedPitch(pitches []int, index int) bool {
	return index > 0 && pitches[index] == pitches[index-1]
}

// getOmissionCost is low for a repeated pitch, which legato singing merges with the note before.
func getOmissionCost(melodyPitches []int, index int) float64 {
	if isRepeatedPitch(melodyPitches, index) {
		return repeatedPitchCost
	}
	return 1
}

// getIntervalWeight returns the evidence in the interval that leads to the note at index.
func getIntervalWeight(melodyPitches []int, index int) float64 {
	switch {
	case index == 0:
		return 0
	case isRepeatedPitch(melodyPitches, index):
		return repeatedPitchWeight
	default:
		return 1
	}
}
