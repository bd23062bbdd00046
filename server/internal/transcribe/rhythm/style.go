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
	// Previous lengths from this one up share one context.
	maxContextLengthSteps = 3 * quarterSteps
	// Each distribution falls back on a less specific one, which counts as this many occurrences.
	genericWeight  = 30
	positionWeight = 10
	edgeWeight     = 10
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
	steps    int
	logSteps float64
	cost     float64
}

// getStyles returns the hymn-like style of each metre, and a style without the hymns'
// counts, which admits syncopation.
var getStyles = sync.OnceValue(func() []*style {
	counts := prior.MustParseCounts(countsJSON)
	return []*style{
		createStyle(quadruple, counts, 0.5),
		createStyle(triple, counts, 0.3),
		createStyle(compound, counts, 0.1),
		createStyle(quadruple, nil, 0.1),
	}
})

func createStyle(metre metre, counts prior.Counts, probability float64) *style {
	choices := make([][maxContextLengthSteps + 1][]lengthChoice, metre.barSteps)
	onsetWeights := make([]float64, metre.barSteps)
	for position := range choices {
		if level := metre.getLevel(position); level != offGrid {
			onsetWeights[position] = onsetWeightByLevel[level] * onsetWeightByLevel[level]
			choices[position] = estimateChoices(metre, counts, position)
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

func estimateChoices(metre metre, counts prior.Counts, position int) (choices [maxContextLengthSteps + 1][]lengthChoice) {
	atPosition := counts.Estimate(formatPositionContext(metre, position), metre.computeGenericWeights(position), genericWeight)
	fallback := listChoices(atPosition)
	for previousLength := range choices {
		choices[previousLength] = fallback
		if context := formatLengthContext(metre, position, previousLength); counts[context] != nil {
			choices[previousLength] = listChoices(counts.Estimate(context, atPosition, positionWeight))
		}
	}
	return choices
}

func listChoices(probabilities []float64) []lengthChoice {
	var choices []lengthChoice
	for steps, probability := range probabilities {
		if probability > 0 {
			choices = append(choices, lengthChoice{steps, math.Log(float64(steps)), -math.Log(probability)})
		}
	}
	return choices
}
