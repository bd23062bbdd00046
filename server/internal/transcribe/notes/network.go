package notes

import (
	_ "embed"
	"encoding/binary"
	"fmt"
	"sync"

	"github.com/tphakala/simd/f32"
)

// The shape of the network. training/solo/network.py declares the same one.
const (
	channelCount = 32
	kernelSize   = 3
)

var dilations = [...]int{1, 2, 4, 8, 16, 2}

// The columns of a row of outputs. Each is a probability.
const (
	// pitchOnsetOutput is trained on musicians' labels, which mark where a note's pitch begins.
	pitchOnsetOutput = iota
	// vowelOnsetOutput is trained on the synthesiser's labels, which mark where its vowel begins.
	vowelOnsetOutput
	soundingOutput
	melismaOutput
	outputCount
)

// weightBytes is written by `python -m solo` in the training directory.
//
//go:embed weights.f32
var weightBytes []byte

type convolution struct {
	inputCount, dilation int
	// kernel is indexed by output, tap and input.
	kernel, bias []float32
}

type network struct {
	input, output convolution
	blocks        []convolution
}

var getNetwork = sync.OnceValue(func() network {
	weights := make([]float32, len(weightBytes)/4)
	if _, err := binary.Decode(weightBytes, binary.LittleEndian, weights); err != nil {
		panic(fmt.Sprintf("decode embedded weights: %v", err))
	}
	readLayer := func(inputCount, outputCount, dilation int) convolution {
		kernelLength := outputCount * kernelSize * inputCount
		layer := convolution{inputCount, dilation, weights[:kernelLength], weights[kernelLength : kernelLength+outputCount]}
		weights = weights[kernelLength+outputCount:]
		return layer
	}
	result := network{input: readLayer(FeatureCount, channelCount, 1)}
	for _, dilation := range dilations {
		result.blocks = append(result.blocks, readLayer(channelCount, channelCount, dilation))
	}
	result.output = readLayer(channelCount, outputCount, 1)
	return result
})

// predict returns a row of outputs for each row of features.
func (network network) predict(features []float32) []float32 {
	frameCount := len(features) / FeatureCount
	hidden, residual := make([]float32, frameCount*channelCount), make([]float32, frameCount*channelCount)
	network.input.apply(hidden, features)
	f32.ReLUInPlace(hidden)
	for _, block := range network.blocks {
		block.apply(residual, hidden)
		f32.ReLUInPlace(residual)
		f32.Add(hidden, hidden, residual)
	}
	outputs := make([]float32, frameCount*outputCount)
	network.output.apply(outputs, hidden)
	f32.SigmoidInPlace(outputs)
	return outputs
}

// apply convolves rows of inputs over time, with zeros beyond both ends.
func (layer convolution) apply(outputs, inputs []float32) {
	width, height := layer.inputCount, len(layer.bias)
	frameCount := len(inputs) / width
	taps := make([]float32, kernelSize*width)
	for frame := range frameCount {
		for tapIndex := range kernelSize {
			tap := taps[tapIndex*width : (tapIndex+1)*width]
			if source := frame + (tapIndex-kernelSize/2)*layer.dilation; source >= 0 && source < frameCount {
				copy(tap, inputs[source*width:])
			} else {
				clear(tap)
			}
		}
		row := outputs[frame*height : (frame+1)*height]
		f32.DotProductStrided(row, layer.kernel, taps, height, len(taps), len(taps))
		f32.Add(row, row, layer.bias)
	}
}
