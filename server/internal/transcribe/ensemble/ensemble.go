// Package ensemble detects the notes of recordings in which several things sound at once: the
// parts of a choir, or a melody over an accompaniment. docs/ensemble-network.md has the method.
package ensemble

import (
	"context"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/features"
	"dohray/server/internal/transcribe/ensemble/network"
	"dohray/server/internal/transcribe/performance"
)

// The sung melody is chosen when it lasts this share of the played one. Introductions and
// interludes then stay out of the sheet.
const minSungShare = 0.3

// DetectParts returns the parts that sound in samples, from soprano to bass. A single part is
// named score.Melody. Every part has at least one event.
func DetectParts(ctx context.Context, samples []float32) ([]performance.Part, error) {
	lines, err := predictLines(ctx, network.LoadParts(), samples)
	if err != nil {
		return nil, err
	}
	return decodeParts(lines), nil
}

func decodeParts(lines []line) []performance.Part {
	chords := listChords(lines)
	switch countDistinct(chords, getPitchClass) {
	case 0:
		return nil
	case 1:
		return nameParts([][]performance.NoteEvent{decodeUnison(lines, chords)})
	}
	partCount := countDistinct(chords, func(state int) int { return state })
	lines = removeDoublings(reduceLines(lines, partCount))
	var eventsByPart [][]performance.NoteEvent
	for _, line := range lines {
		eventsByPart = append(eventsByPart, line.decodeEvents())
	}
	return nameParts(eventsByPart)
}

// DetectMelody returns the sung melody of samples, or the top line where nobody sings.
func DetectMelody(ctx context.Context, samples []float32) (performance.Part, error) {
	lines, err := predictLines(ctx, network.LoadMelody(), samples)
	if err != nil {
		return performance.Part{}, err
	}
	sung, played := lines[0].decodeEvents(), lines[1].decodeEvents()
	if sumConfidentSec(sung) < minSungShare*sumConfidentSec(played) {
		return performance.Part{Name: score.Melody, Events: played}, nil
	}
	return performance.Part{Name: score.Melody, Events: sung}, nil
}

func predictLines(ctx context.Context, model *network.Network, samples []float32) ([]line, error) {
	spectrogram := features.ComputeSpectrogram(samples)
	estimatesByLine, err := model.Predict(ctx, spectrogram.Frames)
	if err != nil {
		return nil, err
	}
	lines := make([]line, len(estimatesByLine))
	for index, estimates := range estimatesByLine {
		lines[index] = line{estimates: estimates, lowestPitch: model.LowestPitch, tuning: spectrogram.Tuning}
	}
	return lines, nil
}

// sumConfidentSec returns the total duration of events, weighted by their confidence.
func sumConfidentSec(events []performance.NoteEvent) float64 {
	var sum float64
	for _, event := range events {
		sum += event.Confidence * event.DurationSec()
	}
	return sum
}
