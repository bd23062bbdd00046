package synth

import "math"

// formants holds the first three resonances of a man's vocal tract, in hertz.
type formants [3]float64

var (
	vowelFormants = []formants{
		{730, 1150, 2550}, {680, 1350, 2500}, {560, 1750, 2500}, {420, 1950, 2600}, {290, 2150, 2850},
		{540, 880, 2550}, {420, 760, 2500}, {320, 750, 2350}, {490, 1350, 2450}, {310, 1700, 2250},
	}
	voicedConsonantFormants = []formants{{250, 1000, 2300}, {250, 1500, 2600}, {350, 1200, 2700}, {280, 650, 2300}, {260, 2100, 2900}}
)

// syllable is a consonant, which ends at the note's onset, and a vowel or diphthong.
type syllable struct {
	consonantSec      float64
	consonantFormants formants
	// consonantGain scales the voice during the consonant. It is 0 for an unvoiced consonant.
	consonantGain float64
	fricationGain float64
	fricationHz   float64
	firstVowel    formants
	lastVowel     formants
}

// createSyllable depends only on textSeed and onsetSec, so voices that move together sing the
// same words.
func createSyllable(textSeed uint64, onsetSec float64) syllable {
	random := NewRandom(textSeed, math.Float64bits(math.Round(onsetSec*100)))
	vowel := Choose(random, vowelFormants...)
	result := syllable{
		consonantSec:      random.Uniform(0.04, 0.13),
		consonantFormants: Choose(random, voicedConsonantFormants...),
		fricationHz:       random.LogUniform(1500, 6500),
		firstVowel:        vowel,
		lastVowel:         Choose(random, vowel, vowel, Choose(random, vowelFormants...)),
	}
	switch kind := random.Float64(); {
	case kind < 0.4: // unvoiced plosive or fricative
		result.fricationGain = random.LogUniform(0.03, 0.5)
	case kind < 0.6: // voiced plosive or fricative
		result.consonantGain = random.Uniform(0.08, 0.35)
		result.fricationGain = random.LogUniform(0.01, 0.1)
	default: // nasal, liquid or glide
		result.consonantGain = random.Uniform(0.35, 0.9)
	}
	return result
}
