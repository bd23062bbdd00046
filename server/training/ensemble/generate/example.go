package main

import (
	"context"
	"encoding/binary"
	"math"

	"dohray/server/internal/transcribe/ensemble/features"
	"dohray/server/internal/transcribe/ensemble/synth"
)

// The record layout, which dataset.py reads.
const (
	frameCount  = 256
	durationSec = frameCount * features.FrameSec
	// A feature is stored as one byte, in steps of 1/featureScale.
	featureScale    = 36
	restPitch       = 0
	unlabelledPitch = -1
)

// label is the expected output of one line of the network. Its zero value is a line that rests.
type label struct {
	notes        synth.Line
	isUnlabelled bool
}

type frameLabels struct {
	// Pitch is relative to the tuning of the spectrogram.
	Pitch [frameCount]float32
	// IsOnset marks the first two frames of each note.
	IsOnset [frameCount]bool
}

// arranger adds performers to a scene, and returns one label for each line of the network.
type arranger func(*scene) []label

func createRecord(ctx context.Context, scene *scene, arrange arranger) ([]byte, error) {
	labels := arrange(scene)
	samples, err := scene.record(ctx)
	if err != nil {
		return nil, err
	}
	spectrogram := features.ComputeSpectrogram(samples)
	record := make([]byte, 0, frameCount*features.FrameSize)
	for _, frame := range spectrogram.Frames[:frameCount] {
		for _, value := range frame {
			record = append(record, byte(min(value*featureScale+0.5, math.MaxUint8)))
		}
	}
	lines := make([]frameLabels, len(labels))
	for index, label := range labels {
		lines[index] = label.rasterise(spectrogram.Tuning)
	}
	return binary.Append(record, binary.LittleEndian, lines)
}

func (label label) rasterise(tuning []float64) frameLabels {
	var frames frameLabels
	for index := range frames.Pitch {
		frames.Pitch[index] = restPitch
		if label.isUnlabelled {
			frames.Pitch[index] = unlabelledPitch
		}
	}
	for _, note := range label.notes {
		first := int(math.Ceil(note.OnsetSec / features.FrameSec))
		for index := max(first, 0); index < frameCount && float64(index)*features.FrameSec < note.OffsetSec; index++ {
			frames.Pitch[index] = float32(note.MIDIPitch - tuning[index])
			frames.IsOnset[index] = index < first+2
		}
	}
	return frames
}
