// Package melody gives the probability of a part's next written note. It is a log-linear model,
// trained on the hymn collection.
package melody

import (
	_ "embed"
	"encoding/binary"
	"fmt"
	"sync"

	"dohray/server/internal/score"
)

const (
	// Wider intervals are modelled an octave narrower.
	maxInterval   = 12
	intervalCount = 2*maxInterval + 1
	// Other songs move more freely than hymns, so this share of intervals ignores the preceding notes.
	genericShare = 0.1
)

// Model describes the top line, an inner voice or the bass. Its fields are exported for encoding/binary.
type Model struct {
	Weights Weights
	// First is the probability of each degree in the first note.
	First [ModeCount][DegreeCount]float32
	// Last is the probability of each degree in the last note, relative to that in any note.
	Last [ModeCount][DegreeCount]float32
	// Generic is the probability of each interval from a degree, given only how common its size and its target are.
	Generic [ModeCount][DegreeCount]Distribution
}

// Models holds the Model of every kind of part.
type Models [roleCount]Model

// modelBytes is written by `go run ./training/priors`.
//
//go:embed models.f32
var modelBytes []byte

var getModels = sync.OnceValue(func() *Models {
	var models Models
	if _, err := binary.Decode(modelBytes, binary.LittleEndian, &models); err != nil {
		panic(fmt.Sprintf("decode embedded melody models: %v", err))
	}
	return &models
})

// GetModel returns the embedded model for a part of a score.
func GetModel(partIndex int, name score.PartName) *Model {
	return &getModels()[getRole(partIndex, name)]
}

// Context is what is known before the pitch of the next note.
type Context struct {
	Mode   Mode
	Latest *Note
	// HeightSemitones is how far Latest lies above the mean pitch of the part.
	HeightSemitones float64
	NextLength      Length
}

// Distribution holds the probability of each interval, indexed by getIntervalIndex.
type Distribution [intervalCount]float32

// GetProbability returns the probability of an interval in semitones.
func (distribution *Distribution) GetProbability(interval int) float64 {
	return float64(distribution[getIntervalIndex(interval)])
}

func getIntervalIndex(interval int) int {
	if interval < -maxInterval || interval > maxInterval {
		interval %= DegreeCount
	}
	return interval + maxInterval
}

// Predict returns the distribution of the interval from context.Latest to the next note.
func (model *Model) Predict(context Context) Distribution {
	factors := model.Weights.selectFactors(context)
	distribution := factors.multiply()
	for index, generic := range &model.Generic[context.Mode][GetDegree(context.Latest.Pitch)] {
		distribution[index] += genericShare * (generic - distribution[index])
	}
	return distribution
}
