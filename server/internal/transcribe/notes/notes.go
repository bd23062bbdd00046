// Package notes finds the notes of one voice or instrument.
package notes

import (
	"math"
	"slices"

	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/pitch"
)

const (
	minNoteFrameCount = 5
	maxNoteFrameCount = 400
	// noteCost is the squared pitch error, in semitones, that a further note must remove.
	noteCost = 4
)

// Detect segments each voiced stretch by dynamic programming, with a cost per note.
func Detect(samples []float32) []performance.NoteEvent {
	var events []performance.NoteEvent
	var pitches []float64
	for index, frame := range append(pitch.Track(samples, func(int, []float32) {}), pitch.Frame{}) {
		if frame.IsVoiced() {
			pitches = append(pitches, float64(frame.MIDIPitch))
			continue
		}
		if len(pitches) >= minNoteFrameCount {
			events = append(events, segment(pitches, index-len(pitches))...)
		}
		pitches = pitches[:0]
	}
	return events
}

func segment(pitches []float64, firstFrame int) []performance.NoteEvent {
	costs, starts := make([]float64, len(pitches)+1), make([]int, len(pitches)+1)
	for end := 1; end <= len(pitches); end++ {
		costs[end] = math.Inf(1)
		sum, squareSum := 0.0, 0.0
		for start := end - 1; start >= max(0, end-maxNoteFrameCount); start-- {
			sum, squareSum = sum+pitches[start], squareSum+pitches[start]*pitches[start]
			if cost := costs[start] + noteCost + squareSum - sum*sum/float64(end-start); end-start >= minNoteFrameCount && cost < costs[end] {
				costs[end], starts[end] = cost, start
			}
		}
	}
	var events []performance.NoteEvent
	for end := len(pitches); end > 0; end = starts[end] {
		sorted := slices.Sorted(slices.Values(pitches[starts[end]:end]))
		events = append(events, performance.NoteEvent{
			OnsetSec: float64(firstFrame+starts[end]) * pitch.FrameSec, OffsetSec: float64(firstFrame+end) * pitch.FrameSec,
			MIDIPitch: sorted[len(sorted)/2], Confidence: 1,
		})
	}
	slices.Reverse(events)
	return events
}
