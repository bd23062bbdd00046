package main

import (
	"math"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/vocadito"
)

// chooseExcerpt transposes a random excerpt of a real singer by changing its speed.
func chooseExcerpt(random synth.Random, vocal vocadito.Recording) ([]float32, synth.Line) {
	const marginSec = 1.5
	semitones := random.Uniform(-3.5, 5)
	speed := math.Exp2(semitones / 12)
	startSec := random.Uniform(0, max(0, float64(len(vocal.Samples))/audio.SampleRate-speed*durationSec+marginSec))
	notes := vocal.Notes.Crop(startSec, speed*durationSec).Transpose(semitones)
	for index := range notes {
		notes[index].OnsetSec /= speed
		notes[index].OffsetSec /= speed
	}
	return synth.ChangeSpeed(vocal.Samples, startSec, speed, durationSec), notes
}
