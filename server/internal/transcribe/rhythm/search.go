package rhythm

import (
	"math"

	"dohray/server/internal/transcribe/beam"
)

const (
	// The beam narrows after the opening onsets, by which tempo and bar line have settled.
	openingBeamWidth = 80
	laterBeamWidth   = 30
	wideBeamCount    = 40
	beamCostMargin   = 9.0

	// Mistimed and false onsets fit 6/8, 3/4 and the fine grid of a fast tempo by chance, so every
	// note pays for those. The last two costs are multiplied by the result of measureNoise.
	compoundCostPerNote  = 0.08
	shortBarCostPerNoise = 0.4
	logTempoCostPerNoise = 1.0

	// Tempos count quarter notes per minute.
	minTempoBPM        = 40
	maxTempoBPM        = 210
	openingTempoStep   = 1.25
	typicalTempoBPM    = 102.0
	typicalIntervalSec = 0.6
	// The expected tempo falls with this power of a longer median interval.
	slowTempoExponent = 0.27
	// tempoSpread is the standard deviation of the logarithm of the tempo.
	tempoSpread = 0.23
	// Every note repeats this share of the tempo's cost, so that the tempo of a long recording does not wander.
	tempoCostPerNote = 0.06
)

type hypothesis = beam.Hypothesis[state]

// search decodes onsets in one style.
type search struct {
	style            *style
	beam             *beam.Search[state]
	hypotheses       []*hypothesis
	expectedTempoBPM float64
	noise            float64
}

func startSearch(style *style, onsets []Onset, expectedTempoBPM float64) *search {
	search := &search{
		style:            style,
		beam:             beam.NewSearch[state](openingBeamWidth, beamCostMargin),
		expectedTempoBPM: expectedTempoBPM,
		noise:            measureNoise(onsets),
	}
	for tempo := float64(minTempoBPM); tempo <= maxTempoBPM; tempo *= openingTempoStep {
		for position, openingCost := range style.openingCosts {
			if style.metre.getLevel(position) >= tripletLevel {
				continue
			}
			typical := hypothesis{
				State: state{step: position, phraseStartStep: position, performer: performer{clock: newClock(onsets[0].TimeSec, 60/tempo/quarterSteps)}},
				Cost:  openingCost + computeTempoCost(math.Log(tempo/expectedTempoBPM)),
			}
			levelling := typical
			levelling.State.levelsLengths = true
			levelling.Cost -= math.Log(levellingProbability)
			search.hypotheses = append(search.hypotheses, &typical, &levelling)
		}
	}
	return search
}

// measureNoise returns almost 0 when only a few onsets are doubtful, and 1 when every one is as
// likely to be spurious as real.
func measureNoise(onsets []Onset) float64 {
	sum := 0.0
	for _, onset := range onsets {
		sum += min(onset.SpuriousProbability, 1-onset.SpuriousProbability)
	}
	return square(2 * sum / float64(len(onsets)))
}

// computeCostPerNote returns the cost of the next note after current, whatever its length.
func (search *search) computeCostPerNote(current *state, logRelativeTempo float64) float64 {
	cost := tempoCostPerNote*computeTempoCost(logRelativeTempo) + logTempoCostPerNoise*search.noise*logRelativeTempo
	if search.style.metre != quadruple {
		cost += shortBarCostPerNoise * search.noise
	}
	if search.style.metre == compound {
		cost += compoundCostPerNote
	}
	if current.levelsLengths {
		cost += levellingCostPerNote
	}
	return cost
}

// estimateTempo expects long notes to be partly a slow tempo and partly long values.
func estimateTempo(medianIntervalSec float64) float64 {
	return typicalTempoBPM * min(1, math.Pow(typicalIntervalSec/medianIntervalSec, slowTempoExponent))
}

func computeTempoCost(logRelativeTempo float64) float64 {
	return square(logRelativeTempo/tempoSpread) / 2
}

// advance reads the end of the interval as a note, and also as a spurious onset if it may be one.
// It drops the hypotheses that cost more than maxCost.
func (search *search) advance(interval *interval, maxCost float64) {
	if interval.endIndex == wideBeamCount {
		search.beam.Width = laterBeamWidth
	}
	for rank, parent := range search.hypotheses {
		if parent.Cost > maxCost {
			continue
		}
		expansion := search.startExpansion(parent, interval)
		expansion.offerMoves()
		if interval.end.SpuriousProbability > 0 {
			unchanged := *parent
			unchanged.Cost += interval.spuriousCost
			// The merge keys of all other candidates are positive.
			search.beam.Add(-rank, unchanged)
		}
	}
	search.hypotheses = search.beam.FinishStep()

	// Most candidates are pruned, so only the survivors update their Kalman filter.
	for _, survivor := range search.hypotheses {
		if state := &survivor.State; state.onsetIndex == interval.endIndex {
			writtenLength := survivor.Parent.State.getWrittenLength(state.length, state.anticipation)
			state.observe(interval, writtenLength, state.getPreviousRole(), state.timing)
		}
	}
}

// finish returns the best hypothesis and its cost, with the cost of ending there.
func (search *search) finish() (best *hypothesis, bestCost float64) {
	for _, hypothesis := range search.hypotheses {
		if cost := hypothesis.Cost + search.style.computeEndingCost(&hypothesis.State); best == nil || cost < bestCost {
			best, bestCost = hypothesis, cost
		}
	}
	return best, bestCost
}
