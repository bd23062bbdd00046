package main

import (
	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/singer"
	"dohray/server/training/vocadito"
)

// createVariant plays a recording at another speed, in another room.
func createVariant(random synth.Random, recording vocadito.Recording) example {
	speed := random.LogUniform(0.65, 1.3)
	samples := synth.ChangeSpeed(recording.Samples, 0, speed, float64(len(recording.Samples))/audio.SampleRate/speed)
	singer.RecordOnPhone(random, samples)

	variant := example{samples: samples}
	// The first musician, whose labels are the reference, counts twice.
	for _, line := range []synth.Line{recording.Notes, recording.Notes, recording.NotesSecondAnnotator} {
		scaled := make(synth.Line, len(line))
		for index, note := range line {
			scaled[index] = synth.Note{OnsetSec: note.OnsetSec / speed, OffsetSec: note.OffsetSec / speed}
		}
		variant.labellings = append(variant.labellings, scaled)
	}
	return variant
}
