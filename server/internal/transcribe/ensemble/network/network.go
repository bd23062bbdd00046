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
	// GroupFrameCount consecutive frames of features make one frame of the hidden layers.
	GroupFrameCount int
	// InputIndices lists the features of a group that each pitch reads. The index after the last reads 0.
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

	lines := make([][]Estimate, len(network.Head.Bias)/outputsPerLine/network.GroupFrameCount)
	frame, outputs := make([]float32, hidden.frameSize), make([]float32, pitchCount*len(network.Head.Bias))
	for index := range hidden.frameCount {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		hidden.compute(index, frame)
		network.Head.applyByChannel(outputs, slices.Collect(slices.Chunk(frame, len(frame)/pitchCount)))
		for frameOutputs := range slices.Chunk(outputs, len(outputs)/network.GroupFrameCount) {
			channels := slices.Collect(slices.Chunk(frameOutputs, pitchCount))
			for line := range lines {
				lines[line] = append(lines[line], createEstimate(channels[line], channels[len(lines)+line], channels[2*len(lines)+line]))
			}
		}
	}
	for line := range lines {
		lines[line] = lines[line][:len(features)]
	}
	return lines, nil
}

// gatherInputs completes the last group by repeating the last frame of features.
func (network *Network) gatherInputs(features [][]float32) stream {
	indices := slices.Concat(network.InputIndices...)
	var padded []float32
	groupCount := (len(features) + network.GroupFrameCount - 1) / network.GroupFrameCount
	return stream{groupCount, len(indices), func(index int, output []float32) {
		padded = padded[:0]
		for offset := range network.GroupFrameCount {
			padded = append(padded, features[min(index*network.GroupFrameCount+offset, len(features)-1)]...)
		}
		padded = append(padded, 0)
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
