package main

import (
	"math"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/notes"
	"dohray/server/internal/transcribe/pitch"
)

// The onset target is a bell curve with this standard deviation.
const onsetSpreadSec = 0.016

// example is audio with one or more equally valid labellings.
type example struct {
	samples          []float32
	labellings       []synth.Line
	hasMelismaLabels bool
}

// targets follows the features in each row. melismaWeight is 0 where isMelisma is unknown.
type targets struct {
	onset, sounding, isMelisma, melismaWeight float32
}

func (example example) computeRows() []float32 {
	frames, features := notes.ComputeFeatures(example.samples)
	var rows []float32
	for index := range frames {
		targets := example.computeTargets(float64(index) * pitch.FrameSec)
		rows = append(rows, features[index*notes.FeatureCount:(index+1)*notes.FeatureCount]...)
		rows = append(rows, targets.onset, targets.sounding, targets.isMelisma, targets.melismaWeight)
	}
	return rows
}

func (example example) computeTargets(timeSec float64) targets {
	var result targets
	share := 1 / float32(len(example.labellings))
	for _, line := range example.labellings {
		nearest := synth.Note{OnsetSec: math.Inf(1)}
		for _, note := range line {
			if math.Abs(note.OnsetSec-timeSec) < math.Abs(nearest.OnsetSec-timeSec) {
				nearest = note
			}
			if note.OnsetSec <= timeSec && timeSec < note.OffsetSec {
				result.sounding = min(1, result.sounding+share)
			}
		}
		distance := (nearest.OnsetSec - timeSec) / onsetSpreadSec
		if math.Abs(distance) < 4 {
			result.onset += share * float32(math.Exp(-distance*distance/2))
		}
		if nearest.IsMelisma {
			result.isMelisma = 1
		}
	}
	if example.hasMelismaLabels {
		result.melismaWeight = result.onset
	}
	return result
}
