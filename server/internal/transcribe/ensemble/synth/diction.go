package synth

import (
	"math"
	"slices"

	"github.com/tphakala/simd/f32"
	"gonum.org/v1/gonum/floats"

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
		words.consonantSec *= 1.6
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
	switch diction {
	case Solfa:
		anticipatePitches(random, controls.pitch, line, syllables)
		floats.Add(controls.pitch, random.createSmoothNoise(len(controls.pitch), 25, random.Uniform(0, 0.25)))
		return muffleConsonants(random, renderVoice(random, controls, line, syllables), line, syllables)
	case Hum:
		samples := renderVoice(random, controls, line, syllables)
		applyFilters(samples, createLowPassFilter(random.Uniform(200, 800)))
		return samples
	case Whistle:
		return renderWhistle(random, controls)
	default:
		return renderVoice(random, controls, line, syllables)
	}
}

// anticipatePitches moves to the next pitch, or under it, while the consonant still sounds.
func anticipatePitches(random Random, pitch []float64, line Line, syllables []syllable) {
	meanDip := random.LogUniform(0.1, 1.5)
	for index, note := range line {
		if note.IsMelisma || random.Bernoulli(0.15) {
			continue
		}
		startSec := note.OnsetSec - syllables[index].consonantSec*random.Uniform(0.9, 1.6)
		endSec := note.OnsetSec + min(random.LogUniform(0.04, 0.25), 0.4*(note.OffsetSec-note.OnsetSec))
		if span := getControlSpan(pitch, startSec, endSec); len(span) > 0 {
			first, last := span[0], span[len(span)-1]
			turn := int(float64(len(span)) * random.Uniform(0.4, 1) * (note.OnsetSec - startSec) / (endSec - startSec))
			lowest := last - min(meanDip*random.ExpFloat64(), 4)
			fillRamp(span[:turn], first, lowest)
			fillRamp(span[turn:], lowest, last)
		}
	}
	smoothControl(pitch, 0.012)
}

// muffleConsonants cuts the upper harmonics until the mouth opens on the vowel.
func muffleConsonants(random Random, samples []float32, line Line, syllables []syllable) []float32 {
	openness := slices.Repeat([]float64{1}, len(samples)/controlLength+2)
	for index, note := range line {
		level := random.Uniform(0, 1)
		fillRamp(getControlSpan(openness, note.OnsetSec-syllables[index].consonantSec, note.OnsetSec), level, level*level)
	}
	muffled := slices.Clone(samples)
	applyFilters(muffled, createLowPassFilter(random.Uniform(300, 900)))
	f32.Sub(samples, samples, muffled)
	applyEnvelope(samples, openness)
	f32.Add(samples, samples, muffled)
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
