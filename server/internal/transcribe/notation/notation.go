// Package notation writes performed parts as one score, through the key and rhythm decoders.
package notation

import (
	"math"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/key"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/rhythm"
)

// A note this far from its written pitch keeps half of its detector's confidence.
const halfConfidenceErrorSemitones = 0.5

// CreateScore gives one to four parts, each with at least one event, the same key, tempo and bars.
func CreateScore(performedParts []performance.Part) score.Score {
	parts := make([]performance.Part, len(performedParts))
	for index, part := range performedParts {
		parts[index] = performance.Part{Name: part.Name, Events: absorbOrnaments(part.Events)}
	}
	reading := key.Decode(parts)
	chords := groupChords(parts)
	timing := timing{Rhythm: rhythm.Decode(chords.onsets), chords: chords}

	soundsByPart := make([][]score.Sound, len(parts))
	for partIndex, part := range parts {
		for eventIndex, event := range part.Events {
			pitch := reading.Pitches[partIndex][eventIndex]
			sound := timing.positionEvent(partIndex, eventIndex, event)
			sound.MIDIPitch = pitch.MIDIPitch
			sound.Confidence = new(roundToThousandths(computeConfidence(event, pitch)))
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
		result.Parts = append(result.Parts, score.Part{Name: part.Name, Notes: score.FillBars(soundsByPart[index], result.Bars)})
	}
	return result
}

func computeConfidence(event performance.NoteEvent, pitch key.Pitch) float64 {
	return event.Confidence / (1 + math.Pow(pitch.ErrorSemitones/halfConfidenceErrorSemitones, 4))
}

func roundToThousandths(value float64) float64 {
	return math.Round(value*1000) / 1000
}
