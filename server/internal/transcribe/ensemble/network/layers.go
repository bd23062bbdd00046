package network

import (
	"slices"

	"github.com/tphakala/simd/f32"
)

// dense is an affine map with one row of Weights per output channel.
type dense struct {
	Weights [][]float32
	Bias    []float32
}

// applyByChannel writes the first output channel for all inputs, then the second, and so on.
func (layer dense) applyByChannel(outputs []float32, inputs [][]float32) {
	for channel, weights := range layer.Weights {
		output := outputs[channel*len(inputs):][:len(inputs)]
		f32.DotProductBatch(output, inputs, weights)
		f32.AddScalar(output, output, layer.Bias[channel])
	}
}

// convolution applies a dense layer and ReLU to the zero-padded neighbourhood of each pitch.
type convolution struct {
	dense
	FrameOffsets []int
	PitchRadius  int
}

func (layer convolution) connect(source stream, pitchCount int) stream {
	return layer.readFrom(layer.createBuffer(source), pitchCount)
}

func (layer convolution) createBuffer(source stream) *ringBuffer {
	return newRingBuffer(source, slices.Max(layer.FrameOffsets)-slices.Min(layer.FrameOffsets)+1)
}

func (layer convolution) readFrom(input *ringBuffer, pitchCount int) stream {
	inputCount, outputCount := input.source.frameSize/pitchCount, len(layer.Bias)
	biases := slices.Repeat(layer.Bias, pitchCount)
	frames := make([][]float32, len(layer.FrameOffsets))
	patch := make([]float32, len(layer.Weights[0]))
	return stream{input.source.frameCount, len(biases), func(index int, output []float32) {
		for tap, offset := range layer.FrameOffsets {
			frames[tap] = input.getFrame(index + offset)
		}
		for pitch := range pitchCount {
			start, end := (pitch-layer.PitchRadius)*inputCount, (pitch+layer.PitchRadius+1)*inputCount
			if start < 0 || end > input.source.frameSize {
				clear(patch)
			}
			for tap, frame := range frames {
				copy(patch[tap*(end-start)+max(-start, 0):], frame[max(start, 0):min(end, len(frame))])
			}
			f32.DotProductBatch(output[pitch*outputCount:][:outputCount], layer.Weights, patch)
		}
		f32.Add(output, output, biases)
		f32.ReLUInPlace(output)
	}}
}

// block adds to each pitch a summary of the whole frame, then a convolution over nearby frames.
type block struct {
	Gates dense
	// IntervalWeights holds each gate's weight for every interval, from the widest downwards.
	IntervalWeights [][]float32
	// ContextWeights holds the channels that each mixed gate adds to its pitch.
	ContextWeights [][]float32
	Convolution    convolution
}

func (block block) connect(source stream, pitchCount int) stream {
	input := block.Convolution.createBuffer(source.modify(block.createContextAdder(pitchCount)))
	convolved := block.Convolution.readFrom(input, pitchCount)
	return stream{source.frameCount, source.frameSize, func(index int, output []float32) {
		convolved.compute(index, output)
		f32.Add(output, output, input.getFrame(index))
	}}
}

func (block block) createContextAdder(pitchCount int) func(frame []float32) {
	matrices := make([][][]float32, len(block.IntervalWeights))
	for gate, weights := range block.IntervalWeights {
		for pitch := range pitchCount {
			matrices[gate] = append(matrices[gate], weights[pitchCount-1-pitch:][:pitchCount])
		}
	}
	gateCount, contextRows := len(matrices), transposeMatrix(block.ContextWeights)
	gates, mixedByPitch := make([]float32, gateCount*pitchCount), make([]float32, gateCount*pitchCount)
	mixedByGate := slices.Collect(slices.Chunk(make([]float32, gateCount*pitchCount), pitchCount))
	context := make([]float32, len(contextRows)*pitchCount)
	var channelsByPitch [][]float32
	return func(frame []float32) {
		channelsByPitch = slices.AppendSeq(channelsByPitch[:0], slices.Chunk(frame, len(frame)/pitchCount))
		block.Gates.applyByChannel(gates, channelsByPitch)
		f32.SigmoidInPlace(gates)
		for gate, matrix := range matrices {
			f32.DotProductBatch(mixedByGate[gate], matrix, gates[gate*pitchCount:][:pitchCount])
		}
		f32.InterleaveN(mixedByPitch, mixedByGate)
		for pitch := range pitchCount {
			f32.DotProductBatch(context[pitch*len(contextRows):], contextRows, mixedByPitch[pitch*gateCount:][:gateCount])
		}
		f32.Add(frame, frame, context)
	}
}

func transposeMatrix(rows [][]float32) [][]float32 {
	values := make([]float32, len(rows)*len(rows[0]))
	f32.InterleaveN(values, rows)
	return slices.Collect(slices.Chunk(values, len(rows)))
}
