package progression

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"sync"

	"gonum.org/v1/gonum/floats"

	"dohray/server/internal/harmony/chord"
)

// A feature has one weight per chord, followed by two that apply to any chord.
const (
	// RepeatColumn, counted after the chords, scores keeping the previous chord.
	RepeatColumn = iota
	// DissonanceColumn, counted after the chords, scores a chord that lacks the melody note.
	DissonanceColumn
	// SharedColumnCount is the number of weights after those of the chords.
	SharedColumnCount
)

// NoChord is the chord index before the first note.
const NoChord = -1

// Model is a multinomial logistic regression from the melody and the previous chord to the next chord.
type Model struct {
	Chords  []chord.Chord        `json:"chords"`
	Weights map[string][]float64 `json:"weights"`
}

//go:embed model.generated.json
var trainedModel []byte

// GetTrainedModel returns the embedded model, which training/harmonymodel writes.
var GetTrainedModel = sync.OnceValue(func() *Model {
	var model Model
	if err := json.Unmarshal(trainedModel, &model); err != nil {
		panic(fmt.Errorf("decode embedded chord model: %w", err))
	}
	return &model
})

// SumWeights adds the weights of features. Features that training never saw have none.
func (model *Model) SumWeights(features []string) []float64 {
	sums := make([]float64, len(model.Chords)+SharedColumnCount)
	for _, feature := range features {
		if weights, isKnown := model.Weights[feature]; isKnown {
			floats.Add(sums, weights)
		}
	}
	return sums
}

// ComputeCosts returns the negative log probability of each chord under note.
// melodyWeights is the sum of the weights of the note's melody features.
func (model *Model) ComputeCosts(note Note, melodyWeights []float64, previousChordIndex int) []float64 {
	logits := slices.Clone(melodyWeights)
	costs, shared := logits[:len(model.Chords)], logits[len(model.Chords):]
	if previousChordIndex != NoChord {
		floats.Add(logits, model.SumWeights(ListTransitionFeatures(model.Chords[previousChordIndex], note)))
		logits[previousChordIndex] += shared[RepeatColumn]
	}
	for index, candidate := range model.Chords {
		if candidate.GetMember(note.Degree) == chord.NonMember {
			logits[index] += shared[DissonanceColumn]
		}
	}
	floats.AddConst(-floats.LogSumExp(costs), costs)
	floats.Scale(-1, costs)
	return costs
}
