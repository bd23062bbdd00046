package pitch

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAutocorrelationOfOneBinIsACosine(t *testing.T) {
	const bin = 37
	power := make([]float32, binCount)
	power[bin] = 1
	expected, actual := make([]float32, lagCount), make([]float32, lagCount)
	for lag := range expected {
		expected[lag] = float32(math.Cos(2 * math.Pi * bin * float64(lag) / FFTSize))
	}

	newAutocorrelator().invert(actual, power)

	assert.InDeltaSlice(t, expected, actual, 1e-4)
}
