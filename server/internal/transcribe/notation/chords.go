package notation

import (
	"cmp"
	"slices"

	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/rhythm"
)

// A note joins a chord when it starts within this time of the chord's mean onset.
const maxChordSpreadSec = 0.12

// chords holds the moments at which notes start together. In a solo, every note is its own chord.
type chords struct {
	onsets []rhythm.Onset
	// indices gives the index in onsets, by part and event.
	indices [][]int
}

type partEvent struct {
	performance.NoteEvent
	partIndex int
}

func groupChords(parts []performance.Part) chords {
	var events []partEvent
	for partIndex, part := range parts {
		for _, event := range part.Events {
			events = append(events, partEvent{event, partIndex})
		}
	}
	slices.SortStableFunc(events, func(left, right partEvent) int { return cmp.Compare(left.OnsetSec, right.OnsetSec) })

	result := chords{indices: make([][]int, len(parts))}
	var memberParts []int
	releaseSec := 0.0
	for _, event := range events {
		if len(memberParts) == 0 || slices.Contains(memberParts, event.partIndex) ||
			event.OnsetSec-result.onsets[len(result.onsets)-1].TimeSec > maxChordSpreadSec {
			result.onsets, memberParts = append(result.onsets, rhythm.Onset{}), memberParts[:0]
		}
		memberParts = append(memberParts, event.partIndex)
		releaseSec = max(releaseSec, event.OffsetSec)
		onset := &result.onsets[len(result.onsets)-1]
		onset.TimeSec += (event.OnsetSec - onset.TimeSec) / float64(len(memberParts))
		onset.ReleaseSec = releaseSec
		result.indices[event.partIndex] = append(result.indices[event.partIndex], len(result.onsets)-1)
	}
	return result
}
