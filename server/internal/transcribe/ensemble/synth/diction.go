package synth

import (
	"math"

	"dohray/server/internal/audio"
)

// Diction is what a singer does with the mouth.
type Diction int

// The zero value is Words.
const (
	Words Diction = iota
	// Solfa has the pure vowels and deliberate consonants of sight-singing.
	Solfa
	La
	// Vowel separates notes only by a pulse of breath or a glottal stop.
	Vowel
	Hum
	Whistle
)

var (
	lateralFormants     = formants{350, 1200, 2700}
	closedMouthFormants = formants{250, 1000, 2300}
)

// pronounce adapts a syllable of random words to the diction.
func (diction Diction) pronounce(words syllable) syllable {
	// The random consonant's loudness decides how clearly a wordless note is separated.
	separated := syllable{consonantSec: words.consonantSec, consonantGain: 0.02 + 0.4*words.consonantGain}
	switch diction {
	case Solfa:
		words.consonantSec *= 1.5
		words.lastVowel = words.firstVowel
		return words
	case La:
		separated.consonantGain += 0.3
		return separated.withFormants(lateralFormants, vowelFormants[0])
	case Vowel:
		return separated.withFormants(vowelFormants[0], vowelFormants[0])
	case Hum, Whistle:
		return separated.withFormants(closedMouthFormants, closedMouthFormants)
	default:
		return words
	}
}

func (syllable syllable) withFormants(consonant, vowel formants) syllable {
	syllable.consonantFormants, syllable.firstVowel, syllable.lastVowel = consonant, vowel, vowel
	return syllable
}

func (diction Diction) render(random Random, controls voiceControls, line Line, syllables []syllable) []float32 {
	if diction == Whistle {
		return renderWhistle(random, controls)
	}
	samples := renderVoice(random, controls, line, syllables)
	if diction == Hum {
		applyFilters(samples, createLowPassFilter(random.Uniform(200, 800)))
	}
	return samples
}

// renderWhistle returns a nearly pure tone with breath noise.
func renderWhistle(random Random, controls voiceControls) []float32 {
	samples := random.createWhiteNoise((len(controls.pitch) - 1) * controlLength)
	breath, overtone := random.LogUniform(0.005, 0.08), random.LogUniform(0.003, 0.05)
	phase := 0.0
	for index, noise := range samples {
		block, fraction := index/controlLength, float64(index%controlLength)/controlLength
		phase += 2 * math.Pi * audio.ConvertMIDIToHz(interpolate(controls.pitch[block], controls.pitch[block+1], fraction)) / audio.SampleRate
		sine, cosine := math.Sincos(phase)
		samples[index] = float32(sine + overtone*2*sine*cosine + breath*float64(noise))
	}
	applyEnvelope(samples, controls.gain)
	return samples
}
