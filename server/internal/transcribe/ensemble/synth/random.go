package synth

import (
	"math"
	"math/rand/v2"
)

// Random is a seeded source with the distributions that the synthesiser draws from.
type Random struct {
	*rand.Rand
}

// NewRandom returns a source that is determined by seed and stream.
func NewRandom(seed, stream uint64) Random {
	return Random{rand.New(rand.NewPCG(seed, stream))}
}

// Uniform draws from [low, high).
func (random Random) Uniform(low, high float64) float64 {
	return low + (high-low)*random.Float64()
}

// LogUniform draws from [low, high), with equal probability for equal ratios.
func (random Random) LogUniform(low, high float64) float64 {
	return low * math.Pow(high/low, random.Float64())
}

// Normal draws from a normal distribution with mean 0.
func (random Random) Normal(deviation float64) float64 {
	return deviation * random.NormFloat64()
}

// LogNormal draws a factor with median 1.
func (random Random) LogNormal(deviation float64) float64 {
	return math.Exp(random.Normal(deviation))
}

// Bernoulli returns true with the given probability.
func (random Random) Bernoulli(probability float64) bool {
	return random.Float64() < probability
}

// Choose draws one of options. An option that is listed twice is twice as likely.
func Choose[Option any](random Random, options ...Option) Option {
	return options[random.IntN(len(options))]
}

// createSmoothNoise interpolates between normal values that are period elements apart.
func (random Random) createSmoothNoise(count, period int, deviation float64) []float64 {
	values := make([]float64, count)
	var current float64
	next := random.Normal(deviation)
	for index := range values {
		if index%period == 0 {
			current, next = next, random.Normal(deviation)
		}
		values[index] = interpolate(current, next, float64(index%period)/float64(period))
	}
	return values
}

// createWhiteNoise returns samples with an RMS of 1.
func (random Random) createWhiteNoise(count int) []float32 {
	width := float32(math.Sqrt(12))
	samples := make([]float32, count)
	for index := range samples {
		samples[index] = (random.Float32() - 0.5) * width
	}
	return samples
}
