// Package pitch follows the fundamental frequency of one voice, frame by frame. It is a
// probabilistic YIN (Mauch and Dixon, 2014) on an autocorrelation that is computed by FFT.
package pitch

import (
	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
)

const (
	// HopLength is the number of samples between frames. Frame n is centred on sample n × HopLength.
	HopLength = 320
	// FrameSec is the time between frames.
	FrameSec = float64(HopLength) / audio.SampleRate
	// FFTSize leaves room for maxLag after the window, so the autocorrelation does not wrap around.
	FFTSize = 1024

	windowLength = 768
	binCount     = FFTSize/2 + 1
)

// Frame is the pitch at one moment.
type Frame struct {
	// MIDIPitch is fractional, and 0 when the frame is unvoiced.
	MIDIPitch float32
	// Periodicity is the normalised autocorrelation at the period, from 0 to 1.
	Periodicity float32
}

// IsVoiced reports whether the frame has a pitch.
func (frame Frame) IsVoiced() bool {
	return frame.MIDIPitch > 0
}

// CountFrames returns the number of frames that Track returns for samples.
func CountFrames(samples []float32) int {
	return len(samples)/HopLength + 1
}

// Track returns the pitch of every frame. It passes each frame's magnitude spectrum to
// observeSpectrum, in order, so that later stages need no transform of their own.
func Track(samples []float32, observeSpectrum func(frameIndex int, magnitudes []float32)) []Frame {
	analyser := audio.NewSpectrumAnalyser(windowLength, FFTSize)
	finder := newCandidateFinder(analyser)
	magnitudes := make([]float32, binCount)
	lattice := make([]candidateSet, CountFrames(samples))
	for index := range lattice {
		f32.Sqrt(magnitudes, analyser.ComputePower(samples, index*HopLength))
		observeSpectrum(index, magnitudes)
		finder.findCandidates(&lattice[index], magnitudes)
	}
	return decodePath(lattice)
}
