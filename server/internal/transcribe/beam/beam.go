// Package beam implements the beam search that the key and rhythm decoders share.
// Costs are negative natural logarithms of probabilities.
package beam

import (
	"cmp"
	"math"
	"slices"
)

// Hypothesis is one path through the steps of a search, represented by its latest state.
type Hypothesis[State any] struct {
	State  State
	Cost   float64
	Parent *Hypothesis[State]
}

// TracePath returns the state of each step, from the first step to this one.
func (hypothesis *Hypothesis[State]) TracePath() []State {
	var path []State
	for ; hypothesis != nil; hypothesis = hypothesis.Parent {
		path = append(path, hypothesis.State)
	}
	slices.Reverse(path)
	return path
}

// Search collects the candidates of one step at a time and prunes them.
type Search[State any] struct {
	// Width is the largest number of hypotheses that survive a step.
	Width      int
	costMargin float64
	bestCost   float64
	candidates []Hypothesis[State]
	indexByKey map[int]int
	ranking    []rankedCandidate
}

type rankedCandidate struct {
	cost  float64
	index int
}

// NewSearch keeps at most width hypotheses per step, all within costMargin of the best.
func NewSearch[State any](width int, costMargin float64) *Search[State] {
	return &Search[State]{Width: width, costMargin: costMargin, bestCost: math.Inf(1), indexByKey: map[int]int{}}
}

// GetCostLimit returns the cost that a candidate must stay under to survive the current step.
func (search *Search[State]) GetCostLimit() float64 {
	return search.bestCost + search.costMargin
}

// Accepts reports whether a candidate of this cost can still survive the current step.
func (search *Search[State]) Accepts(cost float64) bool {
	return cost < search.GetCostLimit()
}

// Add offers a candidate. Of those with one mergeKey, only the cheapest is kept.
func (search *Search[State]) Add(mergeKey int, candidate Hypothesis[State]) {
	if !search.Accepts(candidate.Cost) {
		return
	}
	search.bestCost = min(search.bestCost, candidate.Cost)
	index, exists := search.indexByKey[mergeKey]
	if !exists {
		search.indexByKey[mergeKey] = len(search.candidates)
		search.candidates = append(search.candidates, candidate)
	} else if candidate.Cost < search.candidates[index].Cost {
		search.candidates[index] = candidate
	}
}

// FinishStep returns the surviving candidates, cheapest first, and starts the next step.
func (search *Search[State]) FinishStep() []*Hypothesis[State] {
	search.ranking = search.ranking[:0]
	for index := range search.candidates {
		if cost := search.candidates[index].Cost; search.Accepts(cost) {
			search.ranking = append(search.ranking, rankedCandidate{cost, index})
		}
	}
	slices.SortFunc(search.ranking, func(left, right rankedCandidate) int { return cmp.Compare(left.cost, right.cost) })

	survivors := make([]*Hypothesis[State], min(len(search.ranking), search.Width))
	for rank := range survivors {
		survivors[rank] = new(search.candidates[search.ranking[rank].index])
	}
	search.candidates, search.bestCost = search.candidates[:0], math.Inf(1)
	clear(search.indexByKey)
	return survivors
}
