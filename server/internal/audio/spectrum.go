package audio

import (
	"fmt"
	"math"

	"github.com/tphakala/simd/f32"
)

// SpectrumAnalyser computes Hann-windowed power spectra without allocating.
// It is not safe for concurrent use.
type SpectrumAnalyser struct {
	plan   *f32.STFTPlan
	window []float32
	frame  []float32
	power  []float32
}

// NewSpectrumAnalyser pads windowLength samples with zeros to fftSize.
// It panics unless fftSize is a power of two.
func NewSpectrumAnalyser(windowLength, fftSize int) *SpectrumAnalyser {
	plan, err := f32.NewSTFTPlan(fftSize)
	if err != nil {
		panic(fmt.Sprintf("fftSize %d: %v", fftSize, err))
	}
	window := make([]float32, windowLength)
	for index := range window {
		sine := math.Sin(math.Pi * (float64(index) + 0.5) / float64(windowLength))
		window[index] = float32(4 * sine * sine / float64(windowLength))
	}
	return &SpectrumAnalyser{
		plan:   plan,
		window: window,
		frame:  make([]float32, fftSize),
		power:  make([]float32, plan.NumBins()),
	}
}

// ComputePower returns the fftSize/2+1 power bins of the window centred on samples[centre].
// A sinusoid of amplitude 1 has a peak of 1. The next call overwrites the result.
func (analyser *SpectrumAnalyser) ComputePower(samples []float32, centre int) []float32 {
	start := centre - len(analyser.window)/2
	first, end := max(start, 0), min(start+len(analyser.window), len(samples))
	clear(analyser.frame[:len(analyser.window)])
	if first < end {
		f32.Mul(analyser.frame[first-start:end-start], samples[first:end], analyser.window[first-start:end-start])
	}
	analyser.plan.STFTPowerInto(analyser.power, analyser.frame, nil, 1, f32.NoPad)
	return analyser.power
}
