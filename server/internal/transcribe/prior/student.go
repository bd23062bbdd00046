package prior

import "math"

// StudentT is a distribution of errors whose tails are heavier with fewer degrees of freedom.
type StudentT struct {
	degreesOfFreedom int
	peakDensity      float64
}

// NewStudentT takes an odd degreesOfFreedom, for which the density needs no fractional power.
func NewStudentT(degreesOfFreedom int) StudentT {
	half := float64(degreesOfFreedom) / 2
	return StudentT{degreesOfFreedom, math.Gamma(half+0.5) / (math.Gamma(half) * math.Sqrt(2*half*math.Pi))}
}

// ComputeDensity returns the probability density of deviation. variance is the square of the scale.
func (distribution StudentT) ComputeDensity(deviation, variance float64) float64 {
	tail := 1 + deviation*deviation/(variance*float64(distribution.degreesOfFreedom))
	divisor := math.Sqrt(variance)
	for range (distribution.degreesOfFreedom + 1) / 2 {
		divisor *= tail
	}
	return distribution.peakDensity / divisor
}
