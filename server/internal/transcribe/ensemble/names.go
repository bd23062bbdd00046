package ensemble

import (
	"cmp"
	"math"
	"slices"

	"gonum.org/v1/gonum/stat/combin"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/performance"
)

var (
	voiceNames         = [...]score.PartName{score.Soprano, score.Alto, score.Tenor, score.Bass}
	typicalMeanPitches = [len(voiceNames)]float64{66, 62, 56.5, 50}
)

// nameParts names the non-empty lines of eventsByPart, which descend, by the voices that fit
// their pitches best.
func nameParts(eventsByPart [][]performance.NoteEvent) []performance.Part {
	var parts []performance.Part
	for _, events := range eventsByPart {
		if len(events) > 0 {
			parts = append(parts, performance.Part{Name: score.Melody, Events: events})
		}
	}
	if len(parts) <= 1 {
		return parts
	}
	measureDistance := func(voices []int) (distance float64) {
		for index, voice := range voices {
			distance += math.Abs(computeMeanPitch(parts[index].Events) - typicalMeanPitches[voice])
		}
		return distance
	}
	voices := slices.MinFunc(combin.Combinations(len(voiceNames), len(parts)), func(first, second []int) int {
		return cmp.Compare(measureDistance(first), measureDistance(second))
	})
	for index, voice := range voices {
		parts[index].Name = voiceNames[voice]
	}
	return parts
}

func computeMeanPitch(events []performance.NoteEvent) float64 {
	var sum float64
	for _, event := range events {
		sum += event.MIDIPitch
	}
	return sum / float64(len(events))
}
