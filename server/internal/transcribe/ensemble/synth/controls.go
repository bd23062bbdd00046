package synth

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
)

// voiceControls holds one singer's values for each control block.
type voiceControls struct {
	pitch    []float64
	gain     []float64
	formants [len(formants{})][]float64
}

func createVoiceControls(random Random, line Line, syllables []syllable, style Style, count int) voiceControls {
	controls := voiceControls{
		pitch: createPitchContour(random, line, syllables, style, count),
		gain:  createGainContour(random, line, syllables, count),
	}
	for formant := range controls.formants {
		controls.formants[formant] = createFormantContour(random, line, syllables, formant, count)
	}
	return controls
}

func createPitchContour(random Random, line Line, syllables []syllable, style Style, count int) []float64 {
	pitch := createGlides(random, line, syllables, count)
	inflection := make([]float64, count)
	for index, note := range line {
		span := getControlSpan(inflection, note.OnsetSec, note.OffsetSec)
		if !note.IsMelisma && note.OnsetSec > 0 {
			depth := min(style.Scoop*random.ExpFloat64(), 4) * Choose(random, -1, -1, -1, 0.5)
			fillRamp(getControlSpan(inflection, note.OnsetSec-syllables[index].consonantSec, note.OnsetSec), depth/2, depth)
			decay := math.Exp(-1 / (random.LogUniform(0.02, 0.1) * controlRate))
			for position := range span {
				span[position] = depth
				depth *= decay
			}
		}
		if line.startsPhrase(index+1) && random.Bernoulli(0.5) {
			fall := getControlSpan(inflection, note.OffsetSec-random.Uniform(0.04, 0.15), note.OffsetSec+0.08)
			fillRamp(fall, 0, -min(2*style.Scoop*random.ExpFloat64(), 6))
		}
	}
	smoothControl(inflection, 0.012)
	floats.Add(pitch, inflection)
	floats.Add(pitch, createVibrato(random, line, style.Vibrato*random.Uniform(0.3, 1.4), count))
	floats.Add(pitch, random.createSmoothNoise(count, 30, style.Intonation*random.Uniform(0.3, 1)))
	floats.Add(pitch, random.createSmoothNoise(count, 8, random.Uniform(0.03, 0.13)))
	floats.Add(pitch, random.createSmoothNoise(count, 2, random.Uniform(0.01, 0.07)))
	return pitch
}

// createGlides follows the written pitches with a damped spring, which can overshoot as a larynx does.
func createGlides(random Random, line Line, syllables []syllable, count int) []float64 {
	pitch := make([]float64, count)
	baseFrequency := random.Uniform(28, 55)
	frequency, damping := baseFrequency, random.Uniform(0.5, 1)
	position, velocity := line[0].MIDIPitch, 0.0
	noteIndex := 0
	for index := range pitch {
		delaySec := (1 + 0.7*damping) / baseFrequency
		next := noteIndex + 1
		if next < len(line) && float64(index)/controlRate > min(line[next].OnsetSec-delaySec-0.3*syllables[next].consonantSec, line[noteIndex].OffsetSec+0.12) {
			noteIndex = next
			frequency = baseFrequency * random.Uniform(0.65, 1.35)
		}
		velocity += (frequency*frequency*(line[noteIndex].MIDIPitch-position) - 2*damping*frequency*velocity) / controlRate
		position += velocity / controlRate
		pitch[index] = position
	}
	return pitch
}

func createVibrato(random Random, line Line, amplitude float64, count int) []float64 {
	vibrato := make([]float64, count)
	initialDepth := random.Uniform(0, 1)
	for _, note := range line {
		finalDepth := initialDepth + min(note.OffsetSec-note.OnsetSec, 1)*(random.Uniform(0.7, 1.5)-initialDepth)
		fillRamp(getControlSpan(vibrato, note.OnsetSec, note.OffsetSec), initialDepth, finalDepth)
	}
	smoothControl(vibrato, 0.03)
	rateHz, phase := random.Uniform(4.5, 6.8), random.Uniform(0, 2*math.Pi)
	depthNoise := random.createSmoothNoise(count, 30, 0.3)
	for index, rateNoise := range random.createSmoothNoise(count, 25, 0.5) {
		phase += 2 * math.Pi * (rateHz + rateNoise) / controlRate
		vibrato[index] *= amplitude * (1 + depthNoise[index]) * math.Sin(phase)
	}
	return vibrato
}

func createGainContour(random Random, line Line, syllables []syllable, count int) []float64 {
	gain := make([]float64, count)
	dbPerSemitone := random.Uniform(0, 0.8)
	for index, note := range line {
		level := random.LogNormal(0.22) * convertDBToGain(dbPerSemitone*(note.MIDIPitch-line[0].MIDIPitch))
		lastLevel := level * random.LogNormal(0.22)
		if line.startsPhrase(index + 1) {
			lastLevel *= random.Uniform(0.25, 1)
		}
		fillRamp(getControlSpan(gain, note.OnsetSec, note.OffsetSec), level, lastLevel)
		if note.IsMelisma {
			continue
		}
		consonantLevel := level * syllables[index].consonantGain
		if line.startsPhrase(index) {
			consonantLevel *= 0.2
		}
		fillRamp(getControlSpan(gain, note.OnsetSec-syllables[index].consonantSec, note.OnsetSec), consonantLevel, consonantLevel)
		attack := getControlSpan(gain, note.OnsetSec, min(note.OnsetSec+random.LogUniform(0.02, 0.2), note.OffsetSec))
		fillRamp(attack, max(consonantLevel, level*random.Uniform(0.3, 1)), level)
	}
	smoothControl(gain, random.Uniform(0.006, 0.022))
	flutter := random.createSmoothNoise(count, 5, 0.06)
	for index, swell := range random.createSmoothNoise(count, 45, 0.2) {
		gain[index] *= math.Exp(swell + flutter[index])
	}
	return gain
}

func createFormantContour(random Random, line Line, syllables []syllable, formant, count int) []float64 {
	contour := slices.Repeat([]float64{syllables[0].firstVowel[formant]}, count)
	for index, note := range line {
		syllable := syllables[index]
		consonantHz := syllable.consonantFormants[formant]
		fillRamp(getControlSpan(contour, note.OnsetSec-syllable.consonantSec, note.OnsetSec), consonantHz, consonantHz)
		fillRamp(getControlSpan(contour, note.OnsetSec, note.OffsetSec+0.1), syllable.firstVowel[formant], syllable.lastVowel[formant])
	}
	smoothControl(contour, random.Uniform(0.01, 0.03))
	scale := random.LogNormal(0.06)
	for index, noise := range random.createSmoothNoise(count, 35, 0.04) {
		contour[index] *= scale * (1 + noise)
	}
	return contour
}
