package notation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/notation"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/singer"
)

const (
	slowMelody   = "E5*3 D5 C5*2 G4*2, A4 B4 C5 E5 D5*3/2 E5/2 D5*2, E5*3 F5 G5*2 E5*2, F5 E5 D5 B4 C5*4,"
	slowLengths  = "3 1 | 2 2 | 1 1 1 1 | 1.5 0.5 2 | 3 1 | 2 2 | 1 1 1 1 | 4"
	slowTempoBPM = 66
)

// performRaggedly has four parts sing melody in parallel, taking turns to be late by up to spreadSec.
func performRaggedly(melody string, tempoBPM, spreadSec float64) []performance.Part {
	var parts []performance.Part
	for voice, name := range synth.VoiceNames {
		events := singer.PerformExactly(melody, tempoBPM)
		for index := range events {
			delaySec := spreadSec * float64((voice+index)%synth.VoiceCount) / (synth.VoiceCount - 1)
			events[index].OnsetSec += delaySec
			if index > 0 {
				events[index-1].OffsetSec += delaySec
			}
		}
		parts = append(parts, performance.Part{Name: name, Events: events})
	}
	return parts
}

// splitConsonants makes the start of every other note an event of its own.
func splitConsonants(events []performance.NoteEvent) []performance.NoteEvent {
	const consonantSec = 0.19
	var result []performance.NoteEvent
	for index, event := range events {
		if index%2 == 0 {
			consonant := event
			consonant.OffsetSec = event.OnsetSec + consonantSec
			event.OnsetSec, event.FalseOnsetProbability = consonant.OffsetSec, 0.3
			result = append(result, consonant)
		}
		result = append(result, event)
	}
	return result
}

func assertLengthsOfEveryPart(t *testing.T, expected string, parts []performance.Part) {
	t.Helper()
	for _, part := range notation.CreateScore(parts).Parts {
		assert.Equal(t, expected, formatLengths(part), "part %s", part.Name)
	}
}

func TestWidelySpreadEntriesOfASlowChoirAreWrittenTogether(t *testing.T) {
	assertLengthsOfEveryPart(t, slowLengths, performRaggedly(slowMelody, slowTempoBPM, 0.3))
}

func TestVoicedConsonantsAreNotWrittenAsNotes(t *testing.T) {
	parts := performRaggedly(slowMelody, slowTempoBPM, 0.15)
	for index, part := range parts {
		parts[index].Events = splitConsonants(part.Events)
	}

	assertLengthsOfEveryPart(t, slowLengths, parts)
}

func TestRepeatedSixteenthOfEveryPartIsKept(t *testing.T) {
	parts := performRaggedly("C4*3/4 E4/4 E4 G4*3/4 F4/4 F4 E4 C4 D4*2, C4*3/4 E4/4 E4 F4 D4 C4*4,", 100, 0.065)

	assertLengthsOfEveryPart(t, "0.75 0.25 1 0.75 0.25 1 | 1 1 2 | 0.75 0.25 1 1 1 | 4", parts)
}
