package features

import (
	"math"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
)

const (
	fftSize         = 8192
	binsPerSemitone = 3
	// The bins span E1 (41 Hz) to A8 (7 kHz).
	lowestBinPitch = 28
	binCount       = 270

	tuningStepsPerSemitone = 100
)

// band is a triangular weighting of adjacent FFT bins.
type band struct {
	firstIndex int
	weights    []float32
}

type filterbank []band

// filterbankCache maps a tuning in cents to its filterbank.
type filterbankCache map[int]filterbank

func (cache filterbankCache) get(tuning float64) filterbank {
	step := int(math.Round(tuning * tuningStepsPerSemitone))
	if cache[step] == nil {
		cache[step] = createFilterbank(float64(step) / tuningStepsPerSemitone)
	}
	return cache[step]
}

func createFilterbank(tuning float64) filterbank {
	relativeWidth := math.Exp2(1.0/(12*binsPerSemitone)) - 1
	bands := make(filterbank, binCount)
	for bin := range bands {
		centre := audio.ConvertMIDIToHz(lowestBinPitch+tuning+float64(bin)/binsPerSemitone) * fftSize / audio.SampleRate
		width := max(1, centre*relativeWidth)
		firstIndex := min(int(math.Ceil(centre-width)), fftSize/2)
		bands[bin].firstIndex = firstIndex
		for index := firstIndex; float64(index) < centre+width && index < fftSize/2; index++ {
			bands[bin].weights = append(bands[bin].weights, float32(1-math.Abs(float64(index)-centre)/width))
		}
	}
	return bands
}

// apply writes the weighted 4-norm of each band's magnitudes, and overwrites power. Unlike a sum
// of power, the 4-norm is higher for a narrow peak than for a broad one of the same energy.
func (bands filterbank) apply(magnitudes, power []float32) {
	f32.Mul(power, power, power)
	for bin, band := range bands {
		var sum float32
		values := power[band.firstIndex:][:len(band.weights)]
		for index, weight := range band.weights {
			sum += weight * values[index]
		}
		magnitudes[bin] = sum
	}
	f32.Sqrt(magnitudes, magnitudes)
	f32.Sqrt(magnitudes, magnitudes)
}
