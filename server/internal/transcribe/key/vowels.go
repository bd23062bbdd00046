package key

import (
	"math"
	"slices"

	"dohray/server/internal/transcribe/key/melody"
	"dohray/server/internal/transcribe/performance"
)

// A singer who sings the names of the notes, with a movable or a fixed doh, has one vowel for
// each written pitch. A mistuned note then belongs with the notes whose vowel it shares.
const (
	// A note is compared with this many notes to either side.
	vowelSpan = 48
	// Two vowels that differ by this much in every band have a similarity of 1/8.
	vowelToleranceDB = 4.0
	// minTotalSimilarity keeps a unique vowel from matching the least different one.
	minTotalSimilarity = 0.1
	// The share of notes whose vowel is wrong or badly measured.
	wrongVowelProbability = 0.05
	// A similarity is divided by the mean one. That includes the notes of the same name, so the
	// ratio is too low by about this factor.
	sameNameFactor = 1.5

	// Vowels count when notes in unison match better than notes a tone apart by this log ratio,
	// over minPairCount pairs of each. Songs with words are near 0, and sung solfa is near 2.
	minVowelContrast = 0.8
	minPairCount     = 15
	// Above E5, as in whistling, the harmonics are so far apart that the spectrum shows only the pitch.
	maxVowelMIDIPitch = 76
)

// vowelMatch adds up the log likelihood ratios that a note shares its name with count other notes.
type vowelMatch struct {
	logRatio, count float32
}

func (sum *vowelMatch) add(match vowelMatch) {
	sum.logRatio, sum.count = sum.logRatio+match.logRatio, sum.count+match.count
}

// vowelComparison compares one note with the others of its part. Each slice starts at the adjacent note.
type vowelComparison struct {
	earlier, later []vowelMatch
}

// compareVowels returns a comparison for each event. All are empty unless the vowels follow the pitches.
func compareVowels(events []performance.NoteEvent) []vowelComparison {
	comparisons := make([]vowelComparison, len(events))
	if events[0].Vowel == (performance.Vowel{}) || computeMeanPitch(events) > maxVowelMIDIPitch {
		return comparisons
	}
	for index := range events {
		start := max(0, index-vowelSpan)
		matches := matchVowel(events[start:min(len(events), index+vowelSpan+1)], index-start)
		comparisons[index] = vowelComparison{earlier: matches[:index-start], later: matches[index-start+1:]}
		slices.Reverse(comparisons[index].earlier)
	}
	if !hasVowelPerPitch(events, comparisons) {
		clear(comparisons)
	}
	return comparisons
}

// matchVowel compares events[eventIndex] with each of events. Those in another octave do not count,
// because a vowel changes with the register.
func matchVowel(events []performance.NoteEvent, eventIndex int) []vowelMatch {
	event := &events[eventIndex]
	similarities, total := make([]float64, len(events)), minTotalSimilarity
	for index := range events {
		if index != eventIndex {
			similarities[index] = measureSimilarity(&event.Vowel, &events[index].Vowel)
			total += similarities[index]
		}
	}
	matches := make([]vowelMatch, len(events))
	for index, similarity := range similarities {
		if math.Abs(events[index].MIDIPitch-event.MIDIPitch) < melody.DegreeCount/2 {
			ratio := wrongVowelProbability + (1-wrongVowelProbability)*similarity*float64(len(events)-1)/total
			matches[index] = vowelMatch{logRatio: float32(math.Log(sameNameFactor * ratio)), count: 1}
		}
	}
	return matches
}

// measureSimilarity is 1 for equal vowels and falls towards 0.
func measureSimilarity(first, second *performance.Vowel) float64 {
	squareSum := 0.0
	for band := range first {
		squareSum += square(float64(first[band] - second[band]))
	}
	distance := 1 + squareSum/(float64(len(first))*square(vowelToleranceDB))
	return 1 / (distance * distance * distance)
}

// hasVowelPerPitch ignores adjacent notes, which may share a syllable of words.
func hasVowelPerPitch(events []performance.NoteEvent, comparisons []vowelComparison) bool {
	var unisons, tones vowelMatch
	for index, comparison := range comparisons {
		for distance := 2; distance <= len(comparison.later); distance++ {
			switch math.Round(math.Abs(events[index+distance].MIDIPitch - events[index].MIDIPitch)) {
			case 0:
				unisons.add(comparison.later[distance-1])
			case 2:
				tones.add(comparison.later[distance-1])
			}
		}
	}
	return min(unisons.count, tones.count) >= minPairCount && float64(unisons.logRatio/unisons.count-tones.logRatio/tones.count) > minVowelContrast
}
