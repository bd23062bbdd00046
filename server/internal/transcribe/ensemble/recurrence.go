package ensemble

import (
	"math"

	"github.com/tphakala/simd/f32"
)

const (
	// A frame's context is the onsets within 4.5 s, or about two bars, each way.
	contextRadius = 140
	// Contexts are compared over 40 s each way, which reaches the previous verse of most hymns.
	searchRadius = 1250
	// An onset's own evidence spreads over this many frames each way, which its context leaves out.
	onsetRadius = 3
	// A frame's weight is exp(correlationGain * correlation).
	correlationGain = 16
)

// rhythmMatcher finds the frames of a line around which the onsets form the same pattern:
// the same position in another beat, bar, phrase or verse. It needs no tempo.
type rhythmMatcher struct {
	strengths []float32
	// envelope is strengths minus their mean, with contextRadius zeros at each end.
	envelope []float32
	window   []float32
	// norms holds the Euclidean norm of each frame's windowed context.
	norms []float32
}

func newRhythmMatcher(strengths []float32) rhythmMatcher {
	window := make([]float32, 2*contextRadius+1)
	for index := range window {
		if offset := float64(index - contextRadius); math.Abs(offset) > onsetRadius {
			window[index] = float32(1 + math.Cos(math.Pi*offset/contextRadius))
		}
	}
	envelope := make([]float32, len(strengths)+2*contextRadius)
	f32.AddScalar(envelope[contextRadius:], strengths, -f32.Mean(strengths))
	squares, norms := make([]float32, len(envelope)), make([]float32, len(strengths))
	f32.Mul(squares, envelope, envelope)
	f32.ConvolveValid(norms, squares, window)
	f32.AddScalar(norms, norms, minProbability)
	f32.Sqrt(norms, norms)
	return rhythmMatcher{strengths, envelope, window, norms}
}

// predictStrength returns a mean of the onset strengths of other frames, weighted by how well
// their contexts correlate with that of frame.
func (matcher rhythmMatcher) predictStrength(frame int) float32 {
	start, end := max(0, frame-searchRadius), min(frame+searchRadius, len(matcher.strengths))
	pattern, weights := make([]float32, len(matcher.window)), make([]float32, end-start)
	f32.Mul(pattern, matcher.window, matcher.envelope[frame:])
	f32.Scale(pattern, pattern, correlationGain/matcher.norms[frame])
	f32.ConvolveValid(weights, matcher.envelope[start:], pattern)
	f32.Div(weights, weights, matcher.norms[start:])
	f32.ExpInPlace(weights)
	// The onset itself counts only as one uncorrelated frame, which keeps the sum of weights positive.
	clear(weights[max(0, frame-start-2*onsetRadius):min(frame-start+2*onsetRadius, len(weights))])
	weights[frame-start] = 1
	return f32.DotProduct(weights, matcher.strengths[start:]) / f32.Sum(weights)
}
