package synth

import (
	"math"
	"slices"
	"sync"

	"github.com/tphakala/simd/f32"
	"gonum.org/v1/gonum/stat"

	"dohray/server/internal/audio"
)

const (
	pulseLength     = 16
	pulsePhaseCount = 128
	// Lines above this mean pitch are mostly sung by women, whose formants are higher.
	womensRangePitch = 60.5
)

// getPulses returns a band-limited impulse for each fractional delay.
var getPulses = sync.OnceValue(func() *[pulsePhaseCount][pulseLength]float32 {
	var pulses [pulsePhaseCount][pulseLength]float32
	for phase := range pulses {
		for index := range pulseLength {
			angle := math.Pi * (float64(index+1-pulseLength/2) - (float64(phase)+0.5)/pulsePhaseCount)
			window := math.Cos(angle / pulseLength)
			pulses[phase][index] = float32(math.Sin(angle) / angle * window * window)
		}
	}
	return &pulses
})

// renderVoice is a source-filter model of one singer.
func renderVoice(random Random, controls voiceControls, line Line, syllables []syllable) []float32 {
	samples := createExcitation(random, controls.pitch)
	applyVocalTract(random, samples, controls)

	// Singers even out most of the loudness that a harmonic gains on a formant.
	gains := make([]float64, len(controls.gain))
	for block := range gains {
		start := min(block*controlLength, len(samples)-controlLength)
		gains[block] = float64(f32.SumOfSquares(samples[start:start+controlLength])) / controlLength
	}
	meanPower := stat.Mean(gains, nil)
	smoothControl(gains, 0.015)
	for block, power := range gains {
		gains[block] = (controls.gain[block] + 1e-6) * math.Exp(-0.4*math.Log(power/meanPower)) / math.Sqrt(meanPower)
	}
	applyEnvelope(samples, gains)
	addFrication(random, samples, line, syllables)
	return samples
}

// createExcitation returns glottal pulses with jitter and shimmer, and breath noise.
func createExcitation(random Random, pitch []float64) []float32 {
	samples := random.createWhiteNoise((len(pitch) - 1) * controlLength)
	breath := random.LogUniform(0.002, 0.035)
	applyFilters(samples, biquad{breath, -0.75 * breath})
	jitter, shimmer := random.Uniform(0.001, 0.005), random.Uniform(0.01, 0.06)
	pulses := getPulses()
	for position := random.Uniform(0, controlLength); int(position)+pulseLength < len(samples); {
		start, fraction := math.Modf(position)
		f32.AddScaled(samples[int(start):], float32(1+random.Normal(shimmer)), pulses[int(fraction*pulsePhaseCount)][:])
		block, blockFraction := math.Modf(position / controlLength)
		frequencyHz := audio.ConvertMIDIToHz(interpolate(pitch[int(block)], pitch[int(block)+1], blockFraction))
		position += audio.SampleRate / frequencyHz * (1 + random.Normal(jitter))
	}
	return samples
}

func applyVocalTract(random Random, samples []float32, controls voiceControls) {
	scale := random.Uniform(0.9, 1.08)
	if stat.Mean(controls.pitch, nil)+random.Normal(2.5) > womensRangePitch {
		scale *= 1.16
	}
	bandwidthHz := random.Uniform(70, 190)
	// The glottal resonance is near the first harmonic in a soft voice, and higher in a pressed one.
	glottalRatio, glottalWidth := random.LogUniform(0.6, 2.4), random.Uniform(0.7, 2)
	effort := random.createSmoothNoise(len(controls.pitch), 50, 0.15)
	coefficients := appendCoefficients(nil,
		createResonator(random.Uniform(3000, 3600)*scale, 2*bandwidthHz),
		createResonator(random.Uniform(3800, 4700)*scale, random.Uniform(300, 900)),
		createResonator(random.Uniform(5500, 7000), random.Uniform(700, 2000)),
		createLowPassFilter(random.LogUniform(500, 8000)))
	fixedCount := len(coefficients)
	const filterCount = 8
	state := make([]float32, filterCount*biquadStateSize)
	for block, chunk := range slices.Collect(slices.Chunk(samples, controlLength)) {
		frequencyHz := audio.ConvertMIDIToHz(controls.pitch[block])
		glottalHz := frequencyHz * glottalRatio * math.Exp(effort[block])
		glottis := createResonator(glottalHz, glottalHz*glottalWidth)
		glottis[0], glottis[1] = 1, -1 // radiation from the lips
		coefficients = appendCoefficients(coefficients[:fixedCount], glottis)
		for index, contour := range controls.formants {
			formantHz := max(contour[block]*scale, frequencyHz*(1.05+0.6*float64(index)))
			coefficients = appendCoefficients(coefficients, createResonator(formantHz, bandwidthHz*(1+0.3*float64(index))))
		}
		f32.BiquadCascade(chunk, chunk, coefficients, state)
	}
	Equalise(random, samples, 4)
}

// addFrication adds the noise of consonants, and of a breath before some phrases.
func addFrication(random Random, samples []float32, line Line, syllables []syllable) {
	for index, note := range line {
		if syllable := syllables[index]; syllable.fricationGain > 0 {
			durationSec := syllable.consonantSec * random.Uniform(0.4, 1.2)
			addAt(samples, createNoiseBurst(random, durationSec, syllable.fricationHz), note.OnsetSec-durationSec, syllable.fricationGain)
		}
		if line.startsPhrase(index) && random.Bernoulli(0.5) {
			addAt(samples, createNoiseBurst(random, 0.3, random.Uniform(900, 2000)), note.OnsetSec-0.4, random.LogUniform(0.01, 0.1))
		}
	}
}

// createNoiseBurst returns band-passed noise with an RMS of 1 under a sine window.
func createNoiseBurst(random Random, durationSec, centreHz float64) []float32 {
	burst := random.createWhiteNoise(convertSecToSamples(durationSec) + 1)
	applyFilters(burst, createHighPassFilter(centreHz/5), createResonator(centreHz, centreHz*random.Uniform(0.2, 0.6)))
	gain := 1 / math.Sqrt(float64(f32.SumOfSquares(burst))/float64(len(burst)))
	for index := range burst {
		burst[index] *= float32(gain * math.Sin(math.Pi*float64(index)/float64(len(burst))))
	}
	return burst
}
