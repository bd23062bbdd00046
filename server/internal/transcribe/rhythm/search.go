package rhythm

import (
	"math"

	"dohray/server/internal/transcribe/beam"
)

const (
	beamWidth      = 100
	beamCostMargin = 12
	// Hypotheses merge when their tempos agree within about this ratio.
	tempoMergeRatio = 0.1

	// Tempos count quarter notes per minute.
	minTempoBPM      = 40
	maxTempoBPM      = 210
	typicalTempoBPM  = 95
	tempoSpread      = 0.35
	openingTempoStep = 1.25

	// A note is free when the pulse stops on it: a breath, a fermata, a hesitation,
	// or a long note that is cut short.
	freeNoteProbability       = 0.02
	freeBeforeRestProbability = 0.3
	// Mean natural logarithms of the factor by which a free note is lengthened or shortened.
	lengtheningSpread = 0.35
	shorteningSpread  = 0.2
	// Silence of this length is certainly a breath.
	breathSec = 0.3
	// No written length is performed in less than this share of its time.
	minPerformedRatio = 0.35
)

// state is the reading of one onset.
type state struct {
	clock clock
	// position is in steps from the bar line, and length in steps from the previous onset.
	position, length int
	followsFreeNote  bool
}

type hypothesis = beam.Hypothesis[state]

// search decodes onsets in one style.
type search struct {
	style      *style
	beam       *beam.Search[state]
	hypotheses []*hypothesis
}

func startSearch(style *style, first Onset) *search {
	search := &search{style: style, beam: beam.NewSearch[state](beamWidth, beamCostMargin)}
	for tempo := float64(minTempoBPM); tempo <= maxTempoBPM; tempo *= openingTempoStep {
		tempoCost := square(math.Log(tempo/typicalTempoBPM)/tempoSpread) / 2
		for position, positionCost := range style.firstCosts {
			if style.metre.getLevel(position) != offGrid {
				opening := state{clock: newClock(first.TimeSec, 60/tempo/quarterSteps), position: position}
				search.hypotheses = append(search.hypotheses, &hypothesis{State: opening, Cost: style.cost + tempoCost + positionCost})
			}
		}
	}
	return search
}

// advance extends every hypothesis from the previous onset to the next.
func (search *search) advance(previous, next Onset) {
	breathShare := min(1, max(0, next.TimeSec-previous.ReleaseSec)/breathSec)
	freeProbability := freeNoteProbability + square(breathShare)*freeBeforeRestProbability
	freeCost, regularCost := -math.Log(freeProbability), -math.Log(1-freeProbability)
	intervalSec := next.TimeSec - previous.TimeSec
	freeCost += math.Log(intervalSec * (lengtheningSpread + shorteningSpread))

	for _, parent := range search.hypotheses {
		current := &parent.State
		performedSteps := intervalSec / current.clock.stepSec
		logPerformedSteps := math.Log(performedSteps)
		tempoClass := int(math.Floor(logPerformedSteps / tempoMergeRatio))
		for rank, choice := range search.style.choices[current.position][min(current.length, maxContextLengthSteps)] {
			if rank > 0 && performedSteps < minPerformedRatio*float64(choice.steps) {
				break
			}
			child := state{position: (current.position + choice.steps) % search.style.metre.barSteps, length: choice.steps}
			predicted := current.clock.predict(float64(choice.steps))
			regular := regularCost + predicted.computeOnsetCost(next.TimeSec)
			free := freeCost + computeStretchCost(logPerformedSteps-choice.logSteps)
			cost := parent.Cost + choice.cost + min(regular, free)
			if !search.beam.Accepts(cost) {
				continue
			}
			if child.followsFreeNote = free < regular; child.followsFreeNote {
				child.clock = predicted.restart(next.TimeSec)
			} else {
				child.clock = predicted.correct(next.TimeSec)
			}
			search.beam.Add(tempoClass<<16|child.position<<8|child.length, hypothesis{State: child, Cost: cost, Parent: parent})
		}
	}
	search.hypotheses = search.beam.FinishStep()
}

func computeStretchCost(logRatio float64) float64 {
	return max(logRatio/lengtheningSpread, -logRatio/shorteningSpread)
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
