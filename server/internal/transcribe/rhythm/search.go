package rhythm

import (
	"math"

	"dohray/server/internal/transcribe/beam"
)

const (
	// The beam narrows after the opening onsets, by which tempo and bar line have settled.
	openingBeamWidth = 60
	laterBeamWidth   = 16
	wideBeamCount    = 40
	beamCostMargin   = 11
	// Hypotheses merge when their tempos agree within about this ratio.
	tempoMergeRatio = 0.1
	// Neither the written nor the performed length is under this share of the other,
	// except that a quarter note or more can be held indefinitely.
	minPerformedRatio = 0.45
	// spuriousOnsetCost stands in for the costs of length and timing that a skipped onset avoids.
	spuriousOnsetCost = 1

	// Tempos count quarter notes per minute.
	minTempoBPM        = 40
	maxTempoBPM        = 210
	openingTempoStep   = 1.25
	typicalTempoBPM    = 100
	typicalIntervalSec = 0.6
	// tempoSpread is the standard deviation of the logarithm of the tempo.
	tempoSpread = 0.35
	// Every note repeats this share of the tempo's cost. Otherwise the rewards for repetition
	// would halve the note values of a long tune.
	tempoCostPerNote = 0.15
	// Every chord of several parts costs this much in 3/4 and 6/8. Their merged onsets are so dense
	// that shorter bars earn more of the rewards for repetition by chance.
	shortBarCostPerChord = 0.1
)

type hypothesis = beam.Hypothesis[state]

// search decodes onsets in one style.
type search struct {
	style            *style
	beam             *beam.Search[state]
	hypotheses       []*hypothesis
	expectedTempoBPM float64
	costPerOnset     float64
}

func startSearch(style *style, first Onset, expectedTempoBPM float64, partCount int) *search {
	search := &search{style: style, expectedTempoBPM: expectedTempoBPM, beam: beam.NewSearch[state](openingBeamWidth, beamCostMargin)}
	if partCount > 1 && style.metre != quadruple {
		search.costPerOnset = shortBarCostPerChord
	}
	for tempo := float64(minTempoBPM); tempo <= maxTempoBPM; tempo *= openingTempoStep {
		cost := style.cost + computeTempoCost(math.Log(tempo/expectedTempoBPM))
		for position, positionCost := range style.firstCosts {
			if style.metre.getLevel(position) != offGrid {
				opening := state{clock: newClock(first.TimeSec, 60/tempo/quarterSteps), midiPitch: first.MIDIPitch, position: position}
				search.hypotheses = append(search.hypotheses, &hypothesis{State: opening, Cost: cost + positionCost})
			}
		}
	}
	return search
}

// estimateTempo expects long notes to be partly a slow tempo and partly long values.
func estimateTempo(medianIntervalSec float64) float64 {
	return typicalTempoBPM * min(1, math.Sqrt(typicalIntervalSec/medianIntervalSec))
}

func computeTempoCost(logRelativeTempo float64) float64 {
	return square(logRelativeTempo/tempoSpread) / 2
}

// advance reads the end of the interval as a note, and also as a spurious onset if it may be one.
func (search *search) advance(interval *interval) {
	if interval.endIndex == wideBeamCount {
		search.beam.Width = laterBeamWidth
	}
	for rank, parent := range search.hypotheses {
		search.extend(parent, interval)
		if probability := interval.end.SpuriousProbability; probability > 0 {
			unchanged := *parent
			unchanged.Cost += spuriousOnsetCost + math.Log((1-probability)/probability)
			// No other candidate has a length of 0, so this merge key is unique.
			search.beam.Add(rank<<8, unchanged)
		}
	}
	search.hypotheses = search.beam.FinishStep()
}

// extend offers the beam each written length that the interval could have after parent.
func (search *search) extend(parent *hypothesis, interval *interval) {
	current := &parent.State
	logRelativeTempo := math.Log(60 / (current.clock.stepSec * quarterSteps) / search.expectedTempoBPM)
	tempoClass := int(math.Floor(logRelativeTempo / tempoMergeRatio))
	baseCost := parent.Cost + search.costPerOnset + tempoCostPerNote*computeTempoCost(logRelativeTempo)
	precedents := findPrecedents(parent, search.style.metre)
	performedSteps := (interval.end.TimeSec - current.clock.timeSec) / current.clock.stepSec

	choices := search.style.choices[current.position][min(current.length, maxContextLengthSteps)]
	for _, choice := range selectPlausibleChoices(choices, performedSteps) {
		child := hypothesis{State: *current, Parent: parent}
		child.Cost = baseCost + precedents.computeCost(choice) + child.State.advance(interval, choice.steps, search.style.metre)
		search.beam.Add(tempoClass<<16|child.State.position<<8|choice.steps, child)
	}
}

// selectPlausibleChoices trims both ends of choices, which are sorted by length, and leaves at least one.
func selectPlausibleChoices(choices []lengthChoice, performedSteps float64) []lengthChoice {
	for len(choices) > 1 && float64(choices[0].steps) < min(quarterSteps, minPerformedRatio*performedSteps) {
		choices = choices[1:]
	}
	count := 1
	for count < len(choices) && minPerformedRatio*float64(choices[count].steps) <= performedSteps {
		count++
	}
	return choices[:count]
}

// finish returns the best hypothesis and its cost, with the cost of the last onset's position.
func (search *search) finish() (best *hypothesis, bestCost float64) {
	for _, hypothesis := range search.hypotheses {
		if cost := hypothesis.Cost + search.style.lastCosts[hypothesis.State.position]; best == nil || cost < bestCost {
			best, bestCost = hypothesis, cost
		}
	}
	return best, bestCost
}
