package key

import (
	"cmp"
	"slices"

	"dohray/server/internal/transcribe/key/melody"
	"dohray/server/internal/transcribe/performance"
)

// The last note is released about this long before its written end.
const earlyReleaseSec = 0.3

// observation is a performed note of any part.
type observation struct {
	performance.NoteEvent
	partIndex, eventIndex int
	model                 *melody.Model
	// meanMIDIPitch is that of the whole part.
	meanMIDIPitch float64
	length        melody.Length
	vowel         vowelComparison
	// laterNames is zero until a first search has given the later notes their degrees.
	laterNames nameEvidence
}

// listObservations returns the notes of all parts in order of onset.
func listObservations(parts []performance.Part) []*observation {
	var observations []*observation
	for partIndex, part := range parts {
		model, meanMIDIPitch := melody.GetModel(partIndex, part.Name), computeMeanPitch(part.Events)
		lengths, vowels := classifyLengths(part.Events), compareVowels(part.Events)
		for index, event := range part.Events {
			observations = append(observations, &observation{
				NoteEvent: event, partIndex: partIndex, eventIndex: index,
				model: model, meanMIDIPitch: meanMIDIPitch, length: lengths[index], vowel: vowels[index],
			})
		}
	}
	slices.SortStableFunc(observations, func(left, right *observation) int { return cmp.Compare(left.OnsetSec, right.OnsetSec) })
	return observations
}

func computeMeanPitch(events []performance.NoteEvent) float64 {
	sum := 0.0
	for _, event := range events {
		sum += event.MIDIPitch
	}
	return sum / float64(len(events))
}

func classifyLengths(events []performance.NoteEvent) []melody.Length {
	var durationsSec []float64
	for index, next := range events[1:] {
		durationsSec = append(durationsSec, next.OnsetSec-events[index].OnsetSec)
	}
	return melody.ClassifyLengths(append(durationsSec, events[len(events)-1].DurationSec()+earlyReleaseSec))
}
