// Package prior holds the probability models that the key and rhythm decoders share.
// Costs are negative natural logarithms of probabilities.
package prior

import (
	"encoding/json"
	"fmt"
	"math"
)

// Counts maps a context, then an outcome, to the weight of its occurrences in a corpus.
type Counts map[string]map[int]float64

// MustParseCounts parses embedded JSON and panics when it is invalid.
func MustParseCounts(data []byte) Counts {
	var counts Counts
	if err := json.Unmarshal(data, &counts); err != nil {
		panic(fmt.Sprintf("parse embedded counts: %v", err))
	}
	return counts
}

// Add increases the weight of outcome in context.
func (counts Counts) Add(context string, outcome int, weight float64) {
	if counts[context] == nil {
		counts[context] = map[int]float64{}
	}
	counts[context][outcome] += weight
}

// AddTune adds the square roots of one tune's counts, because a tune that repeats a figure is
// little further evidence for it.
func (counts Counts) AddTune(tuneCounts Counts) {
	for context, outcomes := range tuneCounts {
		for outcome, count := range outcomes {
			counts.Add(context, outcome, math.Sqrt(count))
		}
	}
}

// Estimate returns the probability of each outcome in context. The distribution fallback,
// which need not be normalised, counts as fallbackWeight further occurrences.
func (counts Counts) Estimate(context string, fallback []float64, fallbackWeight float64) []float64 {
	probabilities := Normalise(fallback)
	for outcome, weight := range counts[context] {
		probabilities[outcome] += weight / fallbackWeight
	}
	return Normalise(probabilities)
}

// Normalise returns weights scaled to a sum of 1.
func Normalise(weights []float64) []float64 {
	total := 0.0
	for _, weight := range weights {
		total += weight
	}
	probabilities := make([]float64, len(weights))
	for index, weight := range weights {
		probabilities[index] = weight / total
	}
	return probabilities
}

// Blend mixes two distributions, with secondShare of the second.
func Blend(first, second []float64, secondShare float64) []float64 {
	probabilities := make([]float64, len(first))
	for index := range probabilities {
		probabilities[index] = (1-secondShare)*first[index] + secondShare*second[index]
	}
	return probabilities
}

// ConvertToCosts returns the cost of each probability.
func ConvertToCosts(probabilities []float64) []float64 {
	costs := make([]float64, len(probabilities))
	for index, probability := range probabilities {
		costs[index] = -math.Log(probability)
	}
	return costs
}
