package notation_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/notation"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/singer"
)

func writeMelody(events []performance.NoteEvent) score.Score {
	return notation.CreateScore([]performance.Part{{Name: score.Melody, Events: events}})
}

// formatLengths writes "|" for a bar line, "R" for a rest and "^" for a fermata.
func formatLengths(part score.Part) string {
	var tokens []string
	for index, note := range part.Notes {
		if index > 0 && note.Beat == 0 {
			tokens = append(tokens, "|")
		}
		token := fmt.Sprintf("%.2g", note.DurationBeats)
		if note.MIDIPitch == nil {
			token = "R" + token
		} else if note.Fermata {
			token += "^"
		}
		tokens = append(tokens, token)
	}
	return strings.Join(tokens, " ")
}

func TestRhythmIsWrittenAsAMusicianWould(t *testing.T) {
	tests := map[string]struct{ melody, timeSig, expected string }{
		"breaths are absorbed":          {"C4 D4 E4*2, E4 D4 C4*2,", "4/4", "1 1 2 | 1 1 2"},
		"long silence is a rest":        {"C4 D4 E4 F4 G4*2 R*2 G4 F4 E4 D4 C4*4", "4/4", "1 1 1 1 | 2 R2 | 1 1 1 1 | 4"},
		"long note keeps its breath":    {"C4 D4 E4 F4 G4*3 R G4 F4 E4 D4 C4*4", "4/4", "1 1 1 1 | 4 | 1 1 1 1 | 4"},
		"last note fills its bar":       {"C4 D4 E4 F4 G4*4, G4 F4 E4 D4 C4*2", "4/4", "1 1 1 1 | 4 | 1 1 1 1 | 4"},
		"dotted notes":                  {"C4*3/2 D4/2 E4 E4 D4*3/4 C4/4 D4 E4*2", "4/4", "1.5 0.5 1 1 | 0.75 0.25 1 2"},
		"triplet":                       {"C4 E4/3 F4/3 G4/3 E4*2, D4 D4 C4*2,", "4/4", "1 0.33 0.33 0.33 2 | 1 1 2"},
		"last bar completes the pickup": {"G3 C4*2 E4 D4*2 B3 C4*2 D4 C4*2,", "3/4", "1 | 2 1 | 2 1 | 2 1 | 2"},
		"compound time":                 {"C4 D4/2 E4 F4/2 G4/2 F4/2 E4/2 D4*3/2, C4 D4/2 E4 D4/2 C4*3,", "6/8", "1 0.5 1 0.5 | 0.5 0.5 0.5 1.5 | 1 0.5 1 0.5 | 3"},
		"anticipations": {
			"C4 E4/2 G4*3/2 G4/2 A4*3/2 A4/2 G4*5/2, F4 F4/2 E4*3/2 E4/2 D4*3/2 D4 C4*2,", "4/4",
			"1 0.5 1.5 0.5 0.5 | 1 0.5 2.5 | 1 0.5 1.5 0.5 0.5 | 1 1 2",
		},
		"fermata": {
			"G4 G4 F#4 E4 D4 G4 A4 B4^, B4 B4 B4 A4 G4 C5 B4 A4^, G4 A4 B4 A4 G4 E4 F#4 G4,", "4/4",
			"1 | 1 1 1 1 | 1 1 1^ 1 | 1 1 1 1 | 1 1 1^ 1 | 1 1 1 1 | 1 1 1",
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			written := writeMelody(singer.PerformExactly(test.melody, 88))

			assert.Equal(t, test.timeSig, written.TimeSig)
			assert.Equal(t, test.expected, formatLengths(written.Parts[0]))
		})
	}
}

func TestGradualSlowingKeepsTheNoteValues(t *testing.T) {
	events := singer.PerformExactly(strings.Repeat("C4 D4/2 E4/2 G4*2 ", 8), 110)
	slowDown := func(timeSec float64) float64 { return timeSec + 0.015*timeSec*timeSec }
	for index, event := range events {
		events[index].OnsetSec, events[index].OffsetSec = slowDown(event.OnsetSec), slowDown(event.OffsetSec)
	}

	assert.Equal(t, strings.Repeat("1 0.5 0.5 2 | ", 8), formatLengths(writeMelody(events).Parts[0])+" | ")
}

func TestFermataOnEveryLineDoesNotMakeTripleTime(t *testing.T) {
	// With its fermata, each line of eight beats lasts about three bars of 3/4.
	const couplet = "C4 E4 F4 G4 G4 A4 B4 C5^, G4 A4 G4 F4 E4 D4 D4 C4^, "

	written := writeMelody(singer.PerformExactly(strings.Repeat(couplet, 3), 100))

	assert.Equal(t, "4/4", written.TimeSig)
}

func TestEvenedOutNotesGetTheirFullLengths(t *testing.T) {
	// Relative to the eighths, every longer note loses about a third of its excess.
	const line = "C4*5/6 C4/2 D4/2 E4*5/6 D4/2 C4/2 G4*11/4, F4*7/6 E4/2 D4*5/6 E4/2 D4/2 C4*11/4, "

	written := writeMelody(singer.PerformExactly(strings.Repeat(line, 2), 92))

	assert.Equal(t, strings.Repeat("1 0.5 0.5 1 0.5 0.5 | 4 | 1.5 0.5 1 0.5 0.5 | 4 | ", 2), formatLengths(written.Parts[0])+" | ")
}

func TestRecordingThatStopsInsideAPhraseKeepsItsBarLines(t *testing.T) {
	written := writeMelody(singer.PerformExactly("C4 E4 F4 A4 G4*4, C4 E4 F4 G4 A4*4, A4 G4 F4 E4 D4*4, G4 F4 E4 D4", 100))

	assert.Equal(t, strings.Repeat("1 1 1 1 | 4 | ", 3)+"1 1 1 1", formatLengths(written.Parts[0]))
}

func TestGraceNoteIsNotWritten(t *testing.T) {
	written := writeMelody(singer.PerformExactly("C4 D4 D#4/9 E4*17/9 E4 D4 C4*2,", 88))

	assert.Equal(t, "1 1 2 | 1 1 2", formatLengths(written.Parts[0]))
}

func TestNoteBetweenTwoSyllablesHasLowConfidence(t *testing.T) {
	events := singer.PerformExactly("C4 D4 E4 F4 G4 E4 D4 C4", 88)
	events[5].MIDIPitch += 0.5

	notes := writeMelody(events).Parts[0].Notes

	assert.Greater(t, *notes[4].Confidence, 0.9)
	assert.Less(t, *notes[5].Confidence, 0.5)
}

func TestRaggedChordsAreWrittenTogether(t *testing.T) {
	bass := singer.PerformExactly("C3 B2/2 G2/2 C3*2, F3 G3 C3*2,", 80)
	for index := range bass {
		bass[index].OnsetSec += 0.08
		bass[index].OffsetSec += 0.08
	}

	written := notation.CreateScore([]performance.Part{
		{Name: score.Soprano, Events: singer.PerformExactly("E4 D4 E4*2, A4 G4 E4*2,", 80)},
		{Name: score.Bass, Events: bass},
	})

	assert.Equal(t, "1 1 2 | 1 1 2", formatLengths(written.Parts[0]))
	assert.Equal(t, "1 0.5 0.5 2 | 1 1 2", formatLengths(written.Parts[1]))
}

func TestLongNotesUnderAMovingPartStartTheBars(t *testing.T) {
	written := notation.CreateScore([]performance.Part{
		{Name: score.Soprano, Events: singer.PerformExactly(strings.Repeat("G4 ", 32)+"G4*2", 80)},
		{Name: score.Bass, Events: singer.PerformExactly("C3*2 "+strings.Repeat("C3*4 ", 8), 80)},
	})

	assert.Equal(t, "2"+strings.Repeat(" | 4", 8), formatLengths(written.Parts[1]))
}

func createRandomEvents(random synth.Random) []performance.NoteEvent {
	events := make([]performance.NoteEvent, 1+random.IntN(25))
	timeSec, longestSec := 0.0, random.LogUniform(0.05, 20)
	for index := range events {
		onsetSec := timeSec + synth.Choose(random, 0, 0, random.LogUniform(0.01, longestSec))
		timeSec = onsetSec + random.LogUniform(0.03, longestSec)
		events[index] = performance.NoteEvent{OnsetSec: onsetSec, OffsetSec: timeSec, MIDIPitch: random.Uniform(30, 104), Confidence: random.Float64()}
	}
	return events
}

func TestAnyEventsFillEveryBarOfEveryPart(t *testing.T) {
	for seed := range uint64(100) {
		random := synth.NewRandom(seed, 1)
		var parts []performance.Part
		for _, name := range []score.PartName{score.Soprano, score.Alto, score.Tenor, score.Bass}[:1+seed%4] {
			parts = append(parts, performance.Part{Name: name, Events: createRandomEvents(random)})
		}

		written := notation.CreateScore(parts)

		expectedTicks := map[int]int{}
		for _, bar := range written.Bars {
			expectedTicks[bar.Number] = score.ConvertBeatsToTicks(bar.DurationBeats)
		}
		for _, part := range written.Parts {
			ticks := map[int]int{}
			for _, note := range part.Notes {
				require.Positive(t, note.DurationBeats, "seed %d", seed)
				ticks[note.Bar] += score.ConvertBeatsToTicks(note.DurationBeats)
			}
			require.Equal(t, expectedTicks, ticks, "seed %d", seed)
		}
	}
}
