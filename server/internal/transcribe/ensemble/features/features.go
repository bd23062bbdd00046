// Package features computes the input of the ensemble network, for training and inference alike.
package features

import (
	"math"
	"slices"

	"github.com/tphakala/simd/f32"
	"gonum.org/v1/gonum/stat"

	"dohray/server/internal/audio"
)

const (
	// HopLength is the number of samples between frames. Frame 0 is centred on sample 0.
	HopLength = 512
	// FrameSec is the time between frames.
	FrameSec = float64(HopLength) / audio.SampleRate
	// FrameSize is the number of values in a frame: one log-frequency spectrum per window length.
	FrameSize = len(windowLengths) * binCount

	// A frame is scaled by the loudest frame within levelRadius frames, so that quiet and loud
	// passages look alike. minRelativeLevel keeps the noise in long pauses from being amplified.
	levelRadius      = 64
	minRelativeLevel = 0.1
	// Magnitudes more than 50 dB below the level are compressed to nearly zero.
	compressionGain = 300
)

// The short window resolves onsets and glides. The long one resolves bass notes, and tells the
// steady partials of instruments from those of voices.
var windowLengths = [...]int{1024, 2560, 6144}

// Spectrogram holds compressed magnitudes on a pitch grid that follows the performers' tuning.
type Spectrogram struct {
	Frames [][]float32
	// Tuning is the offset of each frame's pitch grid from A4 = 440 Hz, in semitones.
	Tuning []float64
}

// ComputeSpectrogram analyses mono samples at audio.SampleRate.
func ComputeSpectrogram(samples []float32) Spectrogram {
	tuning := estimateTuning(samples, len(samples)/HopLength+1)
	frames := computeMagnitudes(samples, tuning)
	for index, level := range computeLevels(frames) {
		f32.Affine(frames[index], frames[index], float32(compressionGain/level), 1)
		f32.LogInPlace(frames[index])
	}
	return Spectrogram{Frames: frames, Tuning: tuning}
}

func computeMagnitudes(samples []float32, tuning []float64) [][]float32 {
	frames := make([][]float32, len(tuning))
	for index := range frames {
		frames[index] = make([]float32, FrameSize)
	}
	filterbanks := filterbankCache{}
	for plane, windowLength := range windowLengths {
		analyser := audio.NewSpectrumAnalyser(windowLength, fftSize)
		for index, frame := range frames {
			power := analyser.ComputePower(samples, index*HopLength)
			filterbanks.get(tuning[index]).apply(frame[plane*binCount:][:binCount], power)
		}
	}
	return frames
}

// computeLevels returns the reference magnitude of each frame, which is always positive.
func computeLevels(frames [][]float32) []float64 {
	const minLevel = 1e-6
	peaks := make([]float64, len(frames))
	for index, frame := range frames {
		peaks[index] = float64(f32.Max(frame))
	}
	floor := max(slices.Max(peaks)*minRelativeLevel, minLevel)
	logPeaks := make([]float64, len(frames))
	for index := range frames {
		logPeaks[index] = math.Log(max(floor, slices.Max(getNeighbours(peaks, index, levelRadius))))
	}
	levels := computeMovingAverage(logPeaks, levelRadius)
	for index, level := range levels {
		levels[index] = math.Exp(level)
	}
	return levels
}

func getNeighbours(values []float64, index, radius int) []float64 {
	return values[max(0, index-radius):min(len(values), index+radius+1)]
}

func computeMovingAverage(values []float64, radius int) []float64 {
	averages := make([]float64, len(values))
	for index := range values {
		averages[index] = stat.Mean(getNeighbours(values, index, radius), nil)
	}
	return averages
}
