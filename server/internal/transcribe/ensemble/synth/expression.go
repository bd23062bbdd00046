package synth

import "gonum.org/v1/gonum/floats"

// ShapeDynamics lets a section that sings line swell slowly, and fade at the ends of phrases.
func ShapeDynamics(random Random, samples []float32, line Line) {
	levelsDB := random.createSmoothNoise(len(samples)/controlLength+2, 150, random.Uniform(0, 4))
	fadesDB := make([]float64, len(levelsDB))
	for index, note := range line {
		if line.startsPhrase(index + 1) {
			startSec := max(note.OnsetSec, note.OffsetSec-random.Uniform(0.15, 0.9))
			fillRamp(getControlSpan(fadesDB, startSec, note.OffsetSec+0.1), 0, random.Uniform(-24, 0))
		}
	}
	smoothControl(fadesDB, 0.012)
	floats.Add(levelsDB, fadesDB)
	gains := make([]float64, len(levelsDB))
	for index, levelDB := range levelsDB {
		gains[index] = convertDBToGain(levelDB)
	}
	applyEnvelope(samples, gains)
}

// Darken weakens the partials above cutoffHz by 12 dB an octave, as in a soft head voice.
func Darken(samples []float32, cutoffHz float64) {
	applyFilters(samples, createLowPassFilter(cutoffHz), createLowPassFilter(cutoffHz))
}
