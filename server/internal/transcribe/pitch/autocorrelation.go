package pitch

import (
	"fmt"
	"math"

	"github.com/tphakala/simd/f32"
)

const halfSize = FFTSize / 2

// autocorrelator inverts a power spectrum. That spectrum is real and even, so its inverse is a
// DCT-I, which needs a real FFT of only halfSize points.
type autocorrelator struct {
	plan *f32.STFTPlan
	// With angle = π × bin / halfSize, these are 1/2 − sin(angle), 1/2 + sin(angle) and cos(angle).
	directWeights, mirroredWeights, cosines [halfSize]float32
	folded                                  [halfSize]float32
	transformed                             [halfSize/2 + 1]complex64
}

func newAutocorrelator() *autocorrelator {
	plan, err := f32.NewSTFTPlan(halfSize)
	if err != nil {
		panic(fmt.Sprintf("FFT size %d: %v", halfSize, err))
	}
	correlator := &autocorrelator{plan: plan}
	for bin := range halfSize {
		sine, cosine := math.Sincos(math.Pi * float64(bin) / halfSize)
		correlator.directWeights[bin], correlator.mirroredWeights[bin] = float32(0.5-sine), float32(0.5+sine)
		correlator.cosines[bin] = float32(cosine)
	}
	return correlator
}

// invert fills correlation, whose length is even and at most halfSize, from lag 0.
// power has binCount values.
func (correlator *autocorrelator) invert(correlation, power []float32) {
	folded := correlator.folded[:]
	f32.Reverse(folded, power[1:])
	f32.Mul(folded, folded, correlator.mirroredWeights[:])
	f32.MulAdd(folded, power[:halfSize], correlator.directWeights[:])
	correlator.plan.RFFT(correlator.transformed[:], folded, nil)

	// The real parts are the even lags, and the imaginary parts are the steps between odd lags.
	oddLag := f32.DotProduct(power[:halfSize], correlator.cosines[:]) - (power[0]+power[halfSize])/2
	for index, value := range correlator.transformed[:len(correlation)/2] {
		oddLag -= imag(value)
		correlation[2*index], correlation[2*index+1] = real(value), oddLag
	}
}
