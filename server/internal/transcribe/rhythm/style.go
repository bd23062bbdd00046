package rhythm

import (
	_ "embed"
	"math"
	"sync"

	"dohray/server/internal/transcribe/prior"
)

// countsJSON is written by `go run ./training/priors`.
//
//go:embed counts.generated.json
var countsJSON []byte

var getCounts = sync.OnceValue(func() prior.Counts { return prior.MustParseCounts(countsJSON) })

const (
	// Each distribution falls back on a less specific one, which counts as this many occurrences.
	innerFallbackWeight   = 30.0
	contextFallbackWeight = 4.0
	phraseFallbackWeight  = 10.0

	// The fallback lengths centre on these.
	typicalInnerSteps   = 8.0
	typicalCadenceSteps = 24.0
	// A note at a position that no hymn uses ends a phrase with this probability.
	fallbackCadenceProbability = 0.03
	// This share of the cadences ignore the length of the phrase, since singers also breathe within a line.
	freePhrasingShare = 0.2
	// weakEndingFactor applies when the last note starts on a weak beat or between beats.
	weakEndingFactor = 0.15
	// A recording that stops early may end on any note.
	earlyEndingProbability = 0.01

	// A chorus starts a note an eighth ahead of beats 1 and 3, or of beats 2 and 4, with these probabilities.
	strongAnticipationProbability = 0.22
	weakAnticipationProbability   = 0.1

	// These shares of the lengths follow computeGenericWeights instead of the counts.
	hymnGenericShare   = 0.05
	chorusGenericShare = 0.35

	// Compound time gets less than its share of the hymns, because its finer beat also fits
	// uneven singing in simple time.
	quadrupleProbability = 0.6
	tripleProbability    = 0.2
	compoundProbability  = 0.01
	chorusProbability    = 0.1
)

// idiom says how far a style departs from the hymns.
type idiom struct {
	genericShare      float64
	syncopationWeight float64
	anticipatesBeats  bool
}

// style is a metre with the probabilities of its rhythms.
type style struct {
	metre metre
	idiom idiom
	// openingCosts is indexed by the position of the first onset, and includes the cost of the style.
	openingCosts []float64
	// lengths is indexed by position.
	lengths []lengthModel
	// cadenceProbabilities is indexed by state.getPhrasePosition.
	cadenceProbabilities []float64
}

// lengthModel describes the notes that start at one position.
type lengthModel struct {
	// writable lists the possible lengths in ascending order.
	writable []int
	// inner holds probabilities by previous length and length, and cadence by length.
	inner   [maxContextLengthSteps + 1][]float64
	cadence []float64
}

var getStyles = sync.OnceValue(createStyles)

func createStyles() []*style {
	hymn := idiom{genericShare: hymnGenericShare, syncopationWeight: 0.25}
	chorus := idiom{genericShare: chorusGenericShare, syncopationWeight: 0.65, anticipatesBeats: true}
	return []*style{
		createStyle(quadruple, hymn, quadrupleProbability),
		createStyle(triple, hymn, tripleProbability),
		createStyle(compound, hymn, compoundProbability),
		createStyle(quadruple, chorus, chorusProbability),
	}
}

func createStyle(metre metre, idiom idiom, probability float64) *style {
	lengths := make([]lengthModel, metre.barSteps)
	onsetWeights := make([]float64, metre.barSteps)
	for position := range lengths {
		if level := metre.getLevel(position); level != offGrid {
			onsetWeights[position] = square(onsetWeightByLevel[level])
			lengths[position] = estimateLengths(metre, idiom, position)
		}
	}
	openingCosts := prior.ConvertToCosts(getCounts().Estimate(formatOpeningContext(metre), onsetWeights, phraseFallbackWeight))
	for position := range openingCosts {
		openingCosts[position] -= math.Log(probability)
	}
	return &style{metre, idiom, openingCosts, lengths, estimateCadenceProbabilities(metre)}
}

func estimateLengths(metre metre, idiom idiom, position int) lengthModel {
	counts := getCounts()
	generic := prior.Normalise(metre.computeGenericWeights(position, typicalInnerSteps, idiom.syncopationWeight))
	genericCadence := metre.computeGenericWeights(position, typicalCadenceSteps, idiom.syncopationWeight)
	model := lengthModel{cadence: counts.Estimate(formatCadenceContext(metre, position), genericCadence, phraseFallbackWeight)}
	for length, probability := range generic {
		if probability > 0 {
			model.writable = append(model.writable, length)
		}
	}
	atPosition := counts.Estimate(formatPositionContext(metre, position), generic, innerFallbackWeight)
	fallback := prior.Blend(atPosition, generic, idiom.genericShare)
	for previousLength := range model.inner {
		model.inner[previousLength] = fallback
		if context := formatLengthContext(metre, position, previousLength); counts[context] != nil {
			model.inner[previousLength] = prior.Blend(counts.Estimate(context, atPosition, contextFallbackWeight), generic, idiom.genericShare)
		}
	}
	return model
}

func estimateCadenceProbabilities(metre metre) []float64 {
	counts := getCounts()
	fallback := []float64{innerNote: 1 - fallbackCadenceProbability, cadenceNote: fallbackCadenceProbability}
	probabilities := make([]float64, 2*phraseContextBarCount*metre.barSteps)
	for position := range metre.barSteps {
		if metre.getLevel(position) == offGrid {
			continue
		}
		inBar := counts.Estimate(formatRoleContext(metre, position), fallback, contextFallbackWeight)
		for phrasePosition := position; phrasePosition < len(probabilities); phrasePosition += metre.barSteps {
			inPhrase := counts.Estimate(formatPhraseRoleContext(metre, phrasePosition), inBar, contextFallbackWeight)
			probabilities[phrasePosition] = prior.Blend(inPhrase, inBar, freePhrasingShare)[cadenceNote]
		}
	}
	return probabilities
}

// getAnticipationProbability applies to the onset that comes length steps after current.
func (style *style) getAnticipationProbability(current *state, length int) float64 {
	if !style.idiom.anticipatesBeats || length%eighthSteps != 0 || current.getWrittenLength(length, eighthSteps) == 0 {
		return 0
	}
	switch style.metre.getStress(current.step + length) {
	case downbeatStress, midBarStress:
		return strongAnticipationProbability
	case weakStress:
		return weakAnticipationProbability
	default:
		return 0
	}
}

// computeEndingCost returns the cost of last being the last onset.
func (style *style) computeEndingCost(last *state) float64 {
	probability := style.cadenceProbabilities[last.getPhrasePosition(style.metre)]
	if style.metre.getStress(last.step) >= weakStress {
		probability *= weakEndingFactor
	}
	return -math.Log(probability + earlyEndingProbability)
}
