package notes

import (
	"math"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/pitch"
)

const (
	bandCount     = 30
	lowestBandHz  = 50
	highestBandHz = 7600
	// melCornerHz is where the mel scale turns from linear to logarithmic.
	melCornerHz = 700
)

// band is a triangular filter over spectrum bins.
type band struct {
	firstBin int
	weights  []float32
}

// timbreMeter reduces consecutive magnitude spectra to the power of mel bands.
type timbreMeter struct {
	bands                   [bandCount]band
	power, shape, lastShape [pitch.FFTSize/2 + 1]float32
}

func newTimbreMeter() *timbreMeter {
	getEdgeBin := func(index int) float64 {
		ratio := math.Pow(float64(melCornerHz+highestBandHz)/(melCornerHz+lowestBandHz), float64(index)/(bandCount+1))
		return ((melCornerHz+lowestBandHz)*ratio - melCornerHz) * pitch.FFTSize / audio.SampleRate
	}
	meter := &timbreMeter{}
	for index := range meter.bands {
		low, centre, high := getEdgeBin(index), getEdgeBin(index+1), getEdgeBin(index+2)
		band := &meter.bands[index]
		band.firstBin = int(math.Ceil(low))
		for bin := math.Ceil(low); bin < high; bin++ {
			band.weights = append(band.weights, float32(min((bin-low)/(centre-low), (high-bin)/(high-centre))))
		}
	}
	return meter
}

// measure writes the power of each band, and the change of the whole spectrum, to a row of features.
func (meter *timbreMeter) measure(row, magnitudes []float32) {
	f32.Mul(meter.power[:], magnitudes, magnitudes)
	for index, band := range &meter.bands {
		row[index] = f32.DotProduct(band.weights, meter.power[band.firstBin:band.firstBin+len(band.weights)])
	}
	row[loudnessFeature] = f32.Sum(row[:bandCount])

	f32.Normalize(meter.shape[:], magnitudes)
	row[spectralChangeFeature] = 3 * f32.EuclideanDistance(meter.shape[:], meter.lastShape[:])
	meter.lastShape = meter.shape
}
