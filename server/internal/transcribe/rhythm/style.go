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

// idiom says how far a style departs from the hymns.
type idiom struct {
	// genericShare of the lengths follow computeGenericWeights instead of the counts.
	genericShare      float64
	syncopationWeight float64
}

var (
	hymnIdiom   = idiom{genericShare: 0.12, syncopationWeight: 0.3}
	chorusIdiom = idiom{genericShare: 0.6, syncopationWeight: 0.9}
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

// getStyles gives compound time less than its share of the hymns, because its finer beat
// also fits uneven singing in simple time.
var getStyles = sync.OnceValue(func() []*style {
	counts := prior.MustParseCounts(countsJSON)
	return []*style{
		createStyle(quadruple, hymnIdiom, counts, 0.6),
		createStyle(triple, hymnIdiom, counts, 0.27),
		createStyle(compound, hymnIdiom, counts, 0.01),
		createStyle(quadruple, chorusIdiom, counts, 0.12),
	}
})

func createStyle(metre metre, idiom idiom, counts prior.Counts, probability float64) *style {
	choices := make([][maxContextLengthSteps + 1][]lengthChoice, metre.barSteps)
	onsetWeights := make([]float64, metre.barSteps)
	for position := range choices {
		if level := metre.getLevel(position); level != offGrid {
			onsetWeights[position] = onsetWeightByLevel[level] * onsetWeightByLevel[level]
			choices[position] = estimateChoices(metre, idiom, counts, position)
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

func estimateChoices(metre metre, idiom idiom, counts prior.Counts, position int) (choices [maxContextLengthSteps + 1][]lengthChoice) {
	generic := prior.Normalise(metre.computeGenericWeights(position, idiom.syncopationWeight))
	atPosition := counts.Estimate(formatPositionContext(metre, position), generic, genericWeight)
	fallback := listChoices(prior.Blend(atPosition, generic, idiom.genericShare))
	for previousLength := range choices {
		choices[previousLength] = fallback
		if context := formatLengthContext(metre, position, previousLength); counts[context] != nil {
			choices[previousLength] = listChoices(prior.Blend(counts.Estimate(context, atPosition, positionWeight), generic, idiom.genericShare))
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
