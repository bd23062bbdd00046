// Package notation writes performed parts as one score, through the key and rhythm decoders.
package notation

import (
	"math"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/key"
	"dohray/server/internal/transcribe/performance"
)

// A note this far from its written pitch keeps half of its detector's confidence.
const halfConfidenceErrorSemitones = 0.4

// CreateScore gives one to four parts, each with at least one event, the same key, tempo and bars.
func CreateScore(parts []performance.Part) score.Score {
	timing := decodeTiming(parts)
	lines := timing.assignPositions(len(parts))
	reading := decodeKey(parts, lines)

	soundsByPart := make([][]score.Sound, len(parts))
	for partIndex, line := range lines {
		for index, event := range line {
			pitch := reading.Pitches[partIndex][index]
			sound := timing.createSound(line, index)
			sound.MIDIPitch = pitch.MIDIPitch
			sound.Confidence = new(roundToThousandths(computeConfidence(event.NoteEvent, pitch)))
			sound.RecordingSec = new(roundToThousandths(event.OnsetSec))
			soundsByPart[partIndex] = append(soundsByPart[partIndex], sound)
		}
	}

	result := score.Score{
		KeyTonic:      reading.Candidates[0].Tonic,
		Mode:          reading.Candidates[0].Mode,
		KeyCandidates: reading.Candidates,
		TimeSig:       timing.TimeSig,
		TempoBPM:      timing.TempoBPM,
		Bars:          timing.createBars(soundsByPart),
	}
	for index, part := range parts {
		extendLastSound(soundsByPart[index], result.Bars)
		result.Parts = append(result.Parts, score.Part{Name: part.Name, Notes: score.FillBars(soundsByPart[index], result.Bars)})
	}
	return result
}

func decodeKey(parts []performance.Part, lines [][]timedEvent) key.Reading {
	merged := make([]performance.Part, len(parts))
	for index, line := range lines {
		merged[index].Name = parts[index].Name
		for _, event := range line {
			merged[index].Events = append(merged[index].Events, event.NoteEvent)
		}
	}
	return key.Decode(merged)
}

func computeConfidence(event performance.NoteEvent, pitch key.Pitch) float64 {
	return event.Confidence / (1 + math.Pow(pitch.ErrorSemitones/halfConfidenceErrorSemitones, 4))
}

func roundToThousandths(value float64) float64 {
	return math.Round(value*1000) / 1000
}
