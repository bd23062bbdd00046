// Package network runs the ensemble networks. training/ensemble/network.py defines the same layers.
package network

import (
	"context"
	"slices"

	"github.com/tphakala/simd/f32"
)

// Network is a convolutional network over frames and pitches. It is safe for concurrent use.
type Network struct {
	// LowestPitch is the MIDI pitch at index 0 of an Estimate.
	LowestPitch int
	// InputIndices lists the features that each pitch reads. The index after the last reads 0.
	InputIndices   [][]int32
	Stem           convolution
	Reduction      convolution
	PitchEmbedding []float32
	Blocks         []block
	Head           dense
}

// Estimate is what one line does in one frame. Its slices are indexed by pitch.
type Estimate struct {
	// Pitch is a probability distribution. Its additional last element is that of a rest.
	Pitch []float32
	// Onset is the probability that a note started within the last two frames, given its pitch.
	Onset []float32
	// Deviation is the interval from a pitch to the performed note, in semitones.
	Deviation []float32
}

// Predict returns the estimates of each line for each frame of features.
func (network *Network) Predict(ctx context.Context, features [][]float32) ([][]Estimate, error) {
	const outputsPerLine = 3
	pitchCount := len(network.InputIndices)
	hidden := network.Reduction.connect(network.Stem.connect(network.gatherInputs(features), pitchCount), pitchCount)
	hidden = hidden.modify(func(frame []float32) { f32.Add(frame, frame, network.PitchEmbedding) })
	for _, block := range network.Blocks {
		hidden = block.connect(hidden, pitchCount)
	}

	lines := make([][]Estimate, len(network.Head.Bias)/outputsPerLine)
	frame, outputs := make([]float32, hidden.frameSize), make([]float32, pitchCount*len(network.Head.Bias))
	for index := range features {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		hidden.compute(index, frame)
		network.Head.applyByChannel(outputs, slices.Collect(slices.Chunk(frame, len(frame)/pitchCount)))
		channels := slices.Collect(slices.Chunk(outputs, pitchCount))
		for line := range lines {
			lines[line] = append(lines[line], createEstimate(channels[line], channels[len(lines)+line], channels[2*len(lines)+line]))
		}
	}
	return lines, nil
}

func (network *Network) gatherInputs(features [][]float32) stream {
	indices := slices.Concat(network.InputIndices...)
	var padded []float32
	return stream{len(features), len(indices), func(index int, output []float32) {
		padded = append(append(padded[:0], features[index]...), 0)
		for position, featureIndex := range indices {
			output[position] = padded[featureIndex]
		}
	}}
}

func createEstimate(pitchLogits, onsetLogits, deviation []float32) Estimate {
	const restLogit = 0
	pitch := slices.Concat(pitchLogits, []float32{restLogit})
	f32.AddScalar(pitch, pitch, -f32.Max(pitch))
	f32.ExpInPlace(pitch)
	f32.Scale(pitch, pitch, 1/f32.Sum(pitch))
	onset := slices.Clone(onsetLogits)
	f32.SigmoidInPlace(onset)
	return Estimate{Pitch: pitch, Onset: onset, Deviation: slices.Clone(deviation)}
}
