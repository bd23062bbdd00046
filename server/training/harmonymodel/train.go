package main

import (
	"math"
	"math/rand/v2"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/floats/scalar"

	"dohray/server/internal/harmony/chord"
	"dohray/server/internal/harmony/progression"
	"dohray/server/training/corpus"
)

const (
	seed                = 1
	epochCount          = 12
	initialLearningRate = 0.05
	minChordCount       = 60
	minFeatureCount     = 24
	weightDecimalPlaces = 1
)

// trainModel fits the weights by stochastic gradient descent with a falling learning rate.
func trainModel(tunes []corpus.Tune) *progression.Model {
	examples := listExamples(tunes)
	model := createModel(examples)
	examples = slices.DeleteFunc(examples, func(example example) bool {
		return !slices.Contains(model.Chords, example.expected) ||
			example.previous != nil && !slices.Contains(model.Chords, *example.previous)
	})
	random := rand.New(rand.NewPCG(seed, seed))
	for epoch := range epochCount {
		for _, index := range random.Perm(len(examples)) {
			updateWeights(model, examples[index], initialLearningRate/float64(1+epoch))
		}
	}
	for _, weights := range model.Weights {
		for index, weight := range weights {
			weights[index] = scalar.Round(weight, weightDecimalPlaces)
		}
	}
	return model
}

// createModel returns zero weights for the chords and features that are frequent in examples.
func createModel(examples []example) *progression.Model {
	model := &progression.Model{Weights: map[string][]float64{}}
	chordCounts, featureCounts := map[chord.Chord]int{}, map[string]int{}
	for _, example := range examples {
		if chordCounts[example.expected]++; chordCounts[example.expected] == minChordCount {
			model.Chords = append(model.Chords, example.expected)
		}
		for _, feature := range example.listFeatures() {
			featureCounts[feature]++
		}
	}
	for feature, count := range featureCounts {
		if count >= minFeatureCount {
			model.Weights[feature] = make([]float64, len(model.Chords)+progression.SharedColumnCount)
		}
	}
	return model
}

func updateWeights(model *progression.Model, example example, learningRate float64) {
	previousIndex := progression.NoChord
	if example.previous != nil {
		previousIndex = slices.Index(model.Chords, *example.previous)
	}
	gradient := make([]float64, len(model.Chords)+progression.SharedColumnCount)
	shared := gradient[len(model.Chords):]
	for index, cost := range model.ComputeCosts(example.note, model.SumWeights(example.melodyFeatures), previousIndex) {
		gradient[index] = math.Exp(-cost)
		if model.Chords[index] == example.expected {
			gradient[index]--
		}
		if index == previousIndex {
			shared[progression.RepeatColumn] += gradient[index]
		}
		if model.Chords[index].GetMember(example.note.Degree) == chord.NonMember {
			shared[progression.DissonanceColumn] += gradient[index]
		}
	}
	for _, feature := range example.listFeatures() {
		if weights, isKnown := model.Weights[feature]; isKnown {
			floats.AddScaled(weights, -learningRate, gradient)
		}
	}
}
