package pitch

import (
	"math"
	"slices"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
)

const (
	// The lags cover 63 Hz, under a bass's lowest note, to 3200 Hz, a high whistle.
	minLag = 5
	maxLag = 254
	// A peak at maxLag is interpolated from the lag after it.
	lagCount = maxLag + 2

	// Rumble below lowCutHz and hiss above highCutHz are faded out of the autocorrelation.
	lowCutHz  = 120
	highCutHz = 2800

	maxCandidateCount = 5
	minPeriodicity    = 0.25
	// YIN's threshold on aperiodicity is exponentially distributed with this mean.
	meanThreshold = 0.18
	// A peak that YIN would never choose keeps this share of the probability of its depth,
	// so that continuity can still select it.
	laterPeakShare = 0.02
)

type candidate struct {
	Frame
	cost float32
	// previous is the best candidate of the previous frame on a path to this one.
	previous uint8
}

// candidateSet holds the readings of one frame. The first is the unvoiced one.
type candidateSet struct {
	items [1 + maxCandidateCount]candidate
	count int
}

type peak struct {
	lag, height, probability float32
}

type candidateFinder struct {
	correlator *autocorrelator
	passband   []float32
	// inverseTaper undoes the decay that the window gives to the autocorrelation.
	inverseTaper []float32
	compressed   []float32
	correlation  []float32
	peaks        []peak
}

func newCandidateFinder(analyser *audio.SpectrumAnalyser) *candidateFinder {
	finder := &candidateFinder{
		correlator:   newAutocorrelator(),
		passband:     slices.Repeat([]float32{1}, binCount),
		inverseTaper: make([]float32, lagCount),
		compressed:   make([]float32, binCount),
		correlation:  make([]float32, lagCount),
	}
	windowMagnitudes := make([]float32, binCount)
	f32.Sqrt(windowMagnitudes, analyser.ComputePower(slices.Repeat([]float32{1}, windowLength), windowLength/2))
	finder.correlate(windowMagnitudes)
	f32.Reciprocal(finder.inverseTaper, finder.correlation)

	for bin := range finder.passband {
		frequencyHz := float64(bin) * audio.SampleRate / FFTSize
		finder.passband[bin] = float32(1 / (1 + math.Pow(lowCutHz/frequencyHz, 6)) / (1 + math.Pow(frequencyHz/highCutHz, 8)))
	}
	return finder
}

// correlate raises magnitudes to the power 1.5 instead of 2, so that one strong harmonic
// is not mistaken for the fundamental.
func (finder *candidateFinder) correlate(magnitudes []float32) {
	f32.Sqrt(finder.compressed, magnitudes)
	f32.Mul(finder.compressed, finder.compressed, magnitudes)
	f32.Mul(finder.compressed, finder.compressed, finder.passband)
	finder.correlator.invert(finder.correlation, finder.compressed)
}

func (finder *candidateFinder) findCandidates(set *candidateSet, magnitudes []float32) {
	set.items[0].cost, set.count = unvoicedCost, 1
	finder.correlate(magnitudes)
	f32.Mul(finder.correlation, finder.correlation, finder.inverseTaper)
	for _, peak := range finder.findLikeliestPeaks() {
		midiPitch := audio.ConvertHzToMIDI(audio.SampleRate / float64(peak.lag))
		set.items[set.count] = candidate{Frame: Frame{float32(midiPitch), peak.height}, cost: float32(-math.Log(float64(peak.probability)))}
		set.items[0].Periodicity = max(set.items[0].Periodicity, peak.height)
		set.count++
	}
}

// findLikeliestPeaks gives each peak the probability that it is the first to pass YIN's threshold.
func (finder *candidateFinder) findLikeliestPeaks() []peak {
	correlation, peaks := finder.correlation, finder.peaks[:0]
	energy, claimedProbability := correlation[0], float32(0)
	for lag := minLag; lag <= maxLag; lag++ {
		left, centre, right := correlation[lag-1], correlation[lag], correlation[lag+1]
		if centre <= minPeriodicity*energy || centre <= left || centre < right {
			continue
		}
		offset := (right - left) / (2 * (2*centre - left - right))
		height := min(1, (centre+(right-left)*offset/4)/energy)
		passProbability := float32(math.Exp(float64(height-1) / meanThreshold))
		probability := max(passProbability-claimedProbability, laterPeakShare*passProbability/float32(len(peaks)+1))
		claimedProbability = max(claimedProbability, passProbability)
		peaks = insertPeak(peaks, peak{float32(lag) + offset, height, probability})
	}
	finder.peaks = peaks
	return peaks
}

// insertPeak keeps the maxCandidateCount likeliest peaks in descending order.
func insertPeak(peaks []peak, added peak) []peak {
	index := len(peaks)
	for index > 0 && peaks[index-1].probability < added.probability {
		index--
	}
	peaks = slices.Insert(peaks, index, added)
	return peaks[:min(len(peaks), maxCandidateCount)]
}
