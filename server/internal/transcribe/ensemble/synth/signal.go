package synth

import (
	"math"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
)

// Pitch, loudness and formants are updated once per control block.
const (
	controlLength = 128
	controlRate   = float64(audio.SampleRate) / controlLength
)

// biquad holds the coefficients b0, b1, b2, a1 and a2 of a second-order filter.
type biquad [5]float64

const biquadStateSize = 4

// createResonator has unit gain at 0 Hz.
func createResonator(frequencyHz, bandwidthHz float64) biquad {
	radius := math.Exp(-math.Pi * bandwidthHz / audio.SampleRate)
	a1, a2 := -2*radius*math.Cos(2*math.Pi*frequencyHz/audio.SampleRate), radius*radius
	return biquad{1 + a1 + a2, 0, 0, a1, a2}
}

func createPeakingFilter(frequencyHz, quality, gainDB float64) biquad {
	sine, cosine := math.Sincos(2 * math.Pi * frequencyHz / audio.SampleRate)
	alpha, gain := sine/(2*quality), convertDBToGain(gainDB/2)
	a0 := 1 + alpha/gain
	return biquad{(1 + alpha*gain) / a0, -2 * cosine / a0, (1 - alpha*gain) / a0, -2 * cosine / a0, (1 - alpha/gain) / a0}
}

func createLowPassFilter(cutoffHz float64) biquad {
	pole := math.Exp(-2 * math.Pi * cutoffHz / audio.SampleRate)
	return biquad{1 - pole, 0, 0, -pole, 0}
}

func createHighPassFilter(cutoffHz float64) biquad {
	sine, cosine := math.Sincos(2 * math.Pi * cutoffHz / audio.SampleRate)
	a0 := 1 + sine/math.Sqrt2
	b0 := (1 + cosine) / 2 / a0
	return biquad{b0, -2 * b0, b0, -2 * cosine / a0, (2 - a0) / a0}
}

func appendCoefficients(coefficients []float32, filters ...biquad) []float32 {
	for _, filter := range filters {
		for _, coefficient := range filter {
			coefficients = append(coefficients, float32(coefficient))
		}
	}
	return coefficients
}

func applyFilters(samples []float32, filters ...biquad) {
	// An inaudible tone at the Nyquist frequency keeps the state out of the slow subnormal range.
	for index := 0; index < len(samples); index += 2 {
		samples[index] += 1e-12
	}
	f32.BiquadCascade(samples, samples, appendCoefficients(nil, filters...), make([]float32, biquadStateSize*len(filters)))
}

// CreateSilence returns durationSec of zero samples.
func CreateSilence(durationSec float64) []float32 {
	return make([]float32, convertSecToSamples(durationSec))
}

// Mix adds source to output, scaled so that it has levelDB while it sounds.
func Mix(output, source []float32, levelDB float64) {
	if level := measureLevel(source); level > 0 {
		f32.AddScaled(output, float32(convertDBToGain(levelDB)/level), source)
	}
}

// measureLevel returns an RMS in which each block counts by its own RMS, so that rests do not.
func measureLevel(samples []float32) float64 {
	const blockLength = 1024
	const minLevel = 1e-9
	var powerSum, rmsSum float64
	for start := 0; start+blockLength <= len(samples); start += blockLength {
		power := float64(f32.SumOfSquares(samples[start:start+blockLength])) / blockLength
		powerSum += power
		rmsSum += math.Sqrt(power)
	}
	if powerSum <= minLevel*rmsSum {
		return 0
	}
	return powerSum / rmsSum
}

// addAt adds source to output from startSec on, and drops the samples outside output.
func addAt(output, source []float32, startSec, gain float64) {
	start := convertSecToSamples(startSec)
	if start < len(output) && -start < len(source) {
		f32.AddScaled(output[max(start, 0):], float32(gain), source[max(-start, 0):])
	}
}

// applyEnvelope multiplies samples by gains, which holds one value per control block and one more.
func applyEnvelope(samples []float32, gains []float64) {
	for index := range samples {
		block := index / controlLength
		samples[index] *= float32(interpolate(gains[block], gains[block+1], float64(index%controlLength)/controlLength))
	}
}

// smoothControl low-passes control values in place, without delaying them.
func smoothControl(values []float64, timeConstantSec float64) {
	weight := math.Exp(-1 / (timeConstantSec * controlRate))
	for index := 1; index < len(values); index++ {
		values[index] = interpolate(values[index], values[index-1], weight)
	}
	for index := len(values) - 2; index >= 0; index-- {
		values[index] = interpolate(values[index], values[index+1], weight)
	}
}

// getControlSpan returns the control values from startSec to endSec.
func getControlSpan(values []float64, startSec, endSec float64) []float64 {
	end := max(0, min(int(math.Round(endSec*controlRate)), len(values)))
	return values[max(0, min(int(math.Round(startSec*controlRate)), end)):end]
}

// fillRamp sets values to a straight line.
func fillRamp(values []float64, first, last float64) {
	for index := range values {
		values[index] = interpolate(first, last, float64(index)/float64(len(values)))
	}
}

func interpolate(first, second, fraction float64) float64 {
	return first + (second-first)*fraction
}

func convertDBToGain(levelDB float64) float64 {
	return math.Pow(10, levelDB/20)
}

func convertSecToSamples(timeSec float64) int {
	return int(math.Round(timeSec * audio.SampleRate))
}
