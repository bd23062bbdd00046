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

const (
	// The share of lengths that follow computeGenericWeights instead of the hymns.
	hymnGenericShare   = 0.12
	chorusGenericShare = 0.6
	// Previous lengths from this one up share one context.
	maxContextLengthSteps = 3 * quarterSteps
	// Each distribution falls back on a less specific one, which counts as this many occurrences.
	genericWeight  = 30
	positionWeight = 10
	edgeWeight     = 10
)

// The probability of each style. Compound time is held under its share of the hymns,
// because its finer beat also fits uneven singing in simple time.
const (
	quadrupleProbability = 0.6
	tripleProbability    = 0.27
	compoundProbability  = 0.01
	chorusProbability    = 0.12
)

// style is a metre with the costs of its rhythms.
type style struct {
	metre metre
	cost  float64
	// firstCosts and lastCosts are indexed by the position of the first and the last onset.
	firstCosts, lastCosts []float64
	// choices is indexed by position and previous length.
	choices [][maxContextLengthSteps + 1][]lengthChoice
}

// lengthChoice is one written length that can follow an onset.
type lengthChoice struct {
	steps       int
	probability float64
}

// getStyles returns the hymn-like style of each metre, and a chorus style, which admits
// more syncopation and triplets.
var getStyles = sync.OnceValue(func() []*style {
	counts := prior.MustParseCounts(countsJSON)
	return []*style{
		createStyle(quadruple, counts, quadrupleProbability, hymnGenericShare),
		createStyle(triple, counts, tripleProbability, hymnGenericShare),
		createStyle(compound, counts, compoundProbability, hymnGenericShare),
		createStyle(quadruple, counts, chorusProbability, chorusGenericShare),
	}
})

func createStyle(metre metre, counts prior.Counts, probability, genericShare float64) *style {
	choices := make([][maxContextLengthSteps + 1][]lengthChoice, metre.barSteps)
	onsetWeights := make([]float64, metre.barSteps)
	for position := range choices {
		if level := metre.getLevel(position); level != offGrid {
			onsetWeights[position] = onsetWeightByLevel[level] * onsetWeightByLevel[level]
			choices[position] = estimateChoices(metre, counts, position, genericShare)
		}
	}
	return &style{
		metre:      metre,
		cost:       -math.Log(probability),
		firstCosts: prior.ConvertToCosts(counts.Estimate(metre.timeSig+" first", onsetWeights, edgeWeight)),
		lastCosts:  prior.ConvertToCosts(counts.Estimate(metre.timeSig+" last", onsetWeights, edgeWeight)),
		choices:    choices,
	}
}

func estimateChoices(metre metre, counts prior.Counts, position int, genericShare float64) (choices [maxContextLengthSteps + 1][]lengthChoice) {
	generic := prior.Normalise(metre.computeGenericWeights(position))
	atPosition := counts.Estimate(formatPositionContext(metre, position), generic, genericWeight)
	fallback := listChoices(prior.Blend(atPosition, generic, genericShare))
	for previousLength := range choices {
		choices[previousLength] = fallback
		if context := formatLengthContext(metre, position, previousLength); counts[context] != nil {
			choices[previousLength] = listChoices(prior.Blend(counts.Estimate(context, atPosition, positionWeight), generic, genericShare))
		}
	}
	return choices
}

func listChoices(probabilities []float64) []lengthChoice {
	var choices []lengthChoice
	for steps, probability := range probabilities {
		if probability > 0 {
			choices = append(choices, lengthChoice{steps, probability})
		}
	}
	return choices
}
