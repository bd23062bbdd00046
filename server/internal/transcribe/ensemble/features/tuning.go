package features

import (
	"math"

	"dohray/server/internal/audio"
)

const (
	tuningWindowLength = 3072
	tuningFFTSize      = 4096
	tuningFrameStride  = 3
	// Peaks from 200 Hz to 2 kHz are measured.
	firstTuningIndex = 200 * tuningFFTSize / audio.SampleRate
	lastTuningIndex  = 2000 * tuningFFTSize / audio.SampleRate
	// Two moving averages of this radius, in frames, span 6 seconds each way.
	tuningRadius = 96
	// The limit keeps the grid from moving under a held note where the estimate is unstable.
	maxDriftSemitonesPerSec = 0.05
)

// estimateTuning returns each frame's offset from the equal-tempered grid, as the circular mean
// of nearby spectral peaks. It is unwrapped, so it follows a drift of more than half a semitone.
func estimateTuning(samples []float32, frameCount int) []float64 {
	analyser := audio.NewSpectrumAnalyser(tuningWindowLength, tuningFFTSize)
	sines, cosines := make([]float64, frameCount), make([]float64, frameCount)
	for index := 0; index < frameCount; index += tuningFrameStride {
		sines[index], cosines[index] = sumPeakPhasors(analyser.ComputePower(samples, index*HopLength))
	}
	sines = computeMovingAverage(computeMovingAverage(sines, tuningRadius), tuningRadius)
	cosines = computeMovingAverage(computeMovingAverage(cosines, tuningRadius), tuningRadius)

	const maxStep = maxDriftSemitonesPerSec * FrameSec
	tuning := make([]float64, frameCount)
	for index := range tuning {
		tuning[index] = math.Atan2(sines[index], cosines[index]) / (2 * math.Pi)
		if index > 0 {
			step := math.Remainder(tuning[index]-tuning[index-1], 1)
			tuning[index] = tuning[index-1] + max(-maxStep, min(step, maxStep))
		}
	}
	return tuning
}

// sumPeakPhasors maps each peak to a vector whose angle is the fractional part of its pitch and
// whose length is its magnitude.
func sumPeakPhasors(power []float32) (sineSum, cosineSum float64) {
	for _, peak := range FindPeaks(power, firstTuningIndex, lastTuningIndex) {
		sine, cosine := math.Sincos(2 * math.Pi * audio.ConvertHzToMIDI(peak.FrequencyHz))
		sineSum += peak.Magnitude * sine
		cosineSum += peak.Magnitude * cosine
	}
	return sineSum, cosineSum
}
