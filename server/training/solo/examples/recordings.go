package main

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/singer"
	"dohray/server/training/vocadito"
)

// Only a note of this length has room for an added scoop or vibrato.
const minInflectedNoteSec = 0.22

// createVariant plays a recording at another speed, with other inflections, in another room.
func createVariant(random synth.Random, recording vocadito.Recording) example {
	// The first musician, whose labels are the reference, counts twice.
	labellings := []synth.Line{recording.Notes, recording.Notes, recording.NotesSecondAnnotator}
	variant := example{samples: slices.Clone(recording.Samples), labellings: labellings}
	variant.amplify(createSwells(random, variant.samples))

	semitones := newContour(variant.samples)
	floats.AddConst(random.Uniform(-7, 4.5), semitones)
	if random.Bernoulli(0.5) {
		addInflections(random, semitones, recording.Notes)
	}
	variant = variant.bend(semitones)
	if random.Bernoulli(0.6) {
		singer.RecordOnPhone(random, variant.samples)
	} else {
		synth.Equalise(random, variant.samples, 4)
	}
	return variant
}

// createSwells returns slow changes of level, in decibels, that have no relation to the notes.
func createSwells(random synth.Random, samples []float32) contour {
	levelsDB, deviationDB := newContour(samples), random.Uniform(0, 4)
	for timeSec := 0.0; timeSec < float64(len(levelsDB))*blockSec; timeSec += random.Uniform(0.2, 1) {
		levelsDB.addBump(timeSec, random.LogUniform(0.08, 1), random.LogUniform(0.08, 1), random.Normal(deviationDB))
	}
	return levelsDB
}

// addInflections gives the long notes of line the scoops and wobbles of an unsure singer.
func addInflections(random synth.Random, semitones contour, line synth.Line) {
	scoopDepth, vibratoDepth := random.Uniform(0.3, 1.5), random.LogUniform(0.05, 0.7)
	for _, note := range line {
		durationSec := note.OffsetSec - note.OnsetSec
		if durationSec < minInflectedNoteSec {
			continue
		}
		if random.Bernoulli(0.5) {
			scoopSec := min(random.Uniform(0.08, 0.3), durationSec/2)
			delaySec := scoopSec * random.Uniform(0, 0.4)
			semitones.addBump(note.OnsetSec+delaySec, delaySec+random.Uniform(0.02, 0.06), scoopSec-delaySec, -min(scoopDepth*random.ExpFloat64(), 3))
		}
		cycleCount, depth := durationSec*random.Uniform(3.5, 6.5), random.Normal(vibratoDepth)
		semitones.add(note.OnsetSec, note.OffsetSec, func(progress float64) float64 {
			return depth * math.Sin(math.Pi*progress) * math.Sin(2*math.Pi*cycleCount*progress)
		})
	}
}
