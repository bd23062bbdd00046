package features

import (
	"math"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
)

// The highest side lobe of a Hann window is 31 dB below its main lobe.
const minRelativePeakPower = 1e-3

// Peak is a local maximum of a spectrum.
type Peak struct {
	FrequencyHz float64
	Magnitude   float64
}

// FindPeaks returns the peaks of power[firstIndex:endIndex] within 30 dB of the highest, by
// ascending frequency. power is a whole spectrum, and the range excludes its first and last bin.
func FindPeaks(power []float32, firstIndex, endIndex int) []Peak {
	binHz := audio.SampleRate / 2 / float64(len(power)-1)
	threshold := f32.Max(power[firstIndex:endIndex]) * minRelativePeakPower
	var peaks []Peak
	for index := firstIndex; index < endIndex; index++ {
		if power[index] <= threshold || power[index] <= power[index-1] || power[index] < power[index+1] {
			continue
		}
		left := math.Sqrt(float64(power[index-1]))
		centre := math.Sqrt(float64(power[index]))
		right := math.Sqrt(float64(power[index+1]))
		vertex := (left - right) / (2 * (left - 2*centre + right))
		peaks = append(peaks, Peak{FrequencyHz: (float64(index) + vertex) * binHz, Magnitude: centre})
	}
	return peaks
}
