package synth

import (
	"math"
	"math/cmplx"

	"gonum.org/v1/gonum/dsp/fourier"
	"gonum.org/v1/gonum/floats"

	"dohray/server/internal/audio"
)

const (
	periodLength = 512
	// Cubic interpolation reads this many samples beyond its position.
	interpolationPadding = 3
	maxPartialCount      = 96
	maxPartialHz         = 7500
)

// CreateOrgan draws a registration of pipe ranks at 8-foot pitch and above.
func CreateOrgan(random Random) Instrument {
	var amplitudes [maxPartialCount + 1]float64
	brightness := random.Uniform(0.1, 0.9)
	for _, rank := range []int{1, 2, 3, 4, 6, 8} {
		if rank > 1 && !random.Bernoulli(2*brightness/math.Sqrt(float64(rank))) {
			continue
		}
		level, slope := random.LogNormal(0.3)*math.Pow(float64(rank), brightness-1.3), random.Uniform(1.2, 3)
		for harmonic := 1; harmonic*rank <= maxPartialCount; harmonic++ {
			amplitudes[harmonic*rank] += level * math.Pow(float64(harmonic), -slope)
		}
	}
	return createAdditiveInstrument(random, func(harmonic int, _ float64) float64 { return amplitudes[harmonic] })
}

// CreateWind draws a sustained timbre with fixed resonances. Some have the weak fundamental of
// a bassoon, or the weak even harmonics of a clarinet.
func CreateWind(random Random) Instrument {
	const midiPitchCount = 128
	resonances := random.createSmoothNoise(midiPitchCount, 5, 0.6)
	peakHz, rise, fall := random.LogUniform(250, 1500), random.Uniform(0, 1.8), random.Uniform(1.2, 3.5)
	evenGain := Choose(random, 1, 1, random.LogUniform(0.04, 0.5))
	return createAdditiveInstrument(random, func(harmonic int, frequencyHz float64) float64 {
		ratio := frequencyHz / peakHz
		amplitude := math.Exp(resonances[int(audio.ConvertHzToMIDI(frequencyHz))]) / (math.Pow(ratio, -rise) + math.Pow(ratio, fall))
		if harmonic == 2 || harmonic == 4 {
			return amplitude * evenGain
		}
		return amplitude
	})
}

func createAdditiveInstrument(random Random, getAmplitude func(harmonic int, frequencyHz float64) float64) Instrument {
	transform := fourier.NewFFT(periodLength)
	return func(midiPitch float64) Tone {
		fundamentalHz := audio.ConvertMIDIToHz(midiPitch)
		spectrum := make([]complex128, periodLength/2+1)
		for harmonic := 1; harmonic <= min(maxPartialCount, int(maxPartialHz/fundamentalHz)); harmonic++ {
			amplitude := getAmplitude(harmonic, fundamentalHz*float64(harmonic)) * random.LogNormal(0.3)
			spectrum[harmonic] = cmplx.Rect(amplitude, random.Uniform(0, 2*math.Pi))
		}
		period := transform.Sequence(nil, spectrum)
		norm := floats.Norm(period, 2)
		samples := make([]float32, periodLength+interpolationPadding)
		for index := range samples {
			samples[index] = float32(period[index%periodLength] / norm)
		}
		return Tone{Samples: samples, MIDIPitch: audio.ConvertHzToMIDI(float64(audio.SampleRate) / periodLength), IsPeriod: true}
	}
}
