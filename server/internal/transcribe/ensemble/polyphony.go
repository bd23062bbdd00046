package ensemble

import (
	"cmp"
	"math"
	"slices"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/ensemble/features"
)

const (
	probeWindowLength = 1536
	probeFFTSize      = 4096
	// Of this many evenly spaced frames, the louder half is examined.
	probeCount = 320
	// Partials from 75 Hz, which is above mains hum, to 2.5 kHz are examined.
	firstProbeIndex = 75 * probeFFTSize / audio.SampleRate
	endProbeIndex   = 2500 * probeFFTSize / audio.SampleRate

	// A partial is sustained if it changes this little over sustainLength samples. The peaks of
	// noise and of a gliding voice change more.
	sustainLength        = 1024
	maxSustainedChangeHz = 6.0
	maxSustainedRatio    = 2.0

	minFundamentalHz = 70.0
	// A harmonic may miss its multiple by this share of the fundamental.
	harmonicTolerance = 0.12
	// A frame is a chord if a partial of this relative magnitude belongs to a second note.
	minForeignMagnitude = 0.12
	minPolyphonicShare  = 0.4
)

// IsPolyphonic reports whether several notes often sound together in samples. It examines a
// fixed number of frames, so it is cheap enough to precede every solo transcription.
func IsPolyphonic(samples []float32) bool {
	return measurePolyphony(samples) > minPolyphonicShare
}

// measurePolyphony returns the share of the loud frames that are chords.
func measurePolyphony(samples []float32) float64 {
	analyser := audio.NewSpectrumAnalyser(probeWindowLength, probeFFTSize)
	findPeaks := func(centre int) []features.Peak {
		return features.FindPeaks(analyser.ComputePower(samples, centre), firstProbeIndex, endProbeIndex)
	}
	centres := findLoudFrames(samples)
	chordCount := 0
	for _, centre := range centres {
		if isChord(findPeaks(centre), findPeaks(centre+sustainLength)) {
			chordCount++
		}
	}
	return float64(chordCount) / float64(len(centres))
}

func findLoudFrames(samples []float32) []int {
	const radius = probeWindowLength / 4
	centres, variances := make([]int, probeCount), map[int]float32{}
	for index := range centres {
		centre := index * len(samples) / probeCount
		centres[index], variances[centre] = centre, f32.Variance(samples[max(0, centre-radius):min(len(samples), centre+radius)])
	}
	slices.SortFunc(centres, func(first, second int) int { return cmp.Compare(variances[second], variances[first]) })
	return centres[:probeCount/2]
}

// isChord reports whether every harmonic series that contains the strongest of peaks leaves a
// strong, sustained partial unexplained.
func isChord(peaks, laterPeaks []features.Peak) bool {
	if len(peaks) == 0 {
		return false
	}
	strongest := slices.MaxFunc(peaks, func(first, second features.Peak) int { return cmp.Compare(first.Magnitude, second.Magnitude) })
	partials := slices.DeleteFunc(slices.Clone(peaks), func(peak features.Peak) bool {
		return peak.Magnitude < minForeignMagnitude*strongest.Magnitude || !isSustained(peak, laterPeaks)
	})
	for harmonic := range max(1, int(strongest.FrequencyHz/minFundamentalHz)) {
		fundamentalHz := strongest.FrequencyHz / float64(harmonic+1)
		isForeign := func(peak features.Peak) bool {
			return math.Abs(math.Remainder(peak.FrequencyHz/fundamentalHz, 1)) > harmonicTolerance
		}
		// A triad is harmonics 4, 5 and 6 of a note that is absent. A real note has harmonic 1 or 2.
		isAudible := slices.ContainsFunc(peaks, func(peak features.Peak) bool {
			return math.Round(peak.FrequencyHz/fundamentalHz) <= 2 && !isForeign(peak)
		})
		if isAudible && !slices.ContainsFunc(partials, isForeign) {
			return false
		}
	}
	return true
}

func isSustained(peak features.Peak, laterPeaks []features.Peak) bool {
	return slices.ContainsFunc(laterPeaks, func(later features.Peak) bool {
		return math.Abs(later.FrequencyHz-peak.FrequencyHz) < maxSustainedChangeHz &&
			max(later.Magnitude, peak.Magnitude) < maxSustainedRatio*min(later.Magnitude, peak.Magnitude)
	})
}
