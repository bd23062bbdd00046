package key_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/key"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/singer"
)

const (
	tuneInC          = "C4 E4 G4 G4 A4 F4 G4 C5 B4 A4 G4 F4 E4 D4 E4 F4 D4 C4 B3 C4"
	chooserThreshold = 0.75
)

// decode performs text with getError(index) semitones added to each note.
func decode(text string, getError func(index int) float64) key.Reading {
	events := singer.PerformExactly(text, 90)
	for index := range events {
		events[index].MIDIPitch += getError(index)
	}
	return key.Decode([]performance.Part{{Name: score.Melody, Events: events}})
}

func getNoError(int) float64 { return 0 }

func assertPitches(t *testing.T, expectedText string, pitches []key.Pitch) {
	t.Helper()
	for index, sound := range singer.MustParseMelody(expectedText) {
		assert.Equal(t, sound.MIDIPitch, pitches[index].MIDIPitch, "note %d", index)
	}
}

func TestOutOfTuneSingingIsReadAsIntended(t *testing.T) {
	tests := map[string]func(index int) float64{
		"between the semitones": func(index int) float64 { return 0.15 + 0.4*float64(index%2) },
		"sinking by a semitone": func(index int) float64 { return 0.2 - 0.05*float64(index) },
		"one note 60 cents off": func(index int) float64 { return map[int]float64{13: 0.6}[index] },
	}
	for name, getError := range tests {
		t.Run(name, func(t *testing.T) {
			assertPitches(t, tuneInC, decode(tuneInC, getError).Pitches[0])
		})
	}
}

func TestAccurateAccidentalsSurvive(t *testing.T) {
	const chromaticTune = "C4 E4 G4 F#4 G4 A4 G4 C5 Bb4 A4 F4 E4 D#4 E4 F4 D4 C4 B3 C4"

	assertPitches(t, chromaticTune, decode(chromaticTune, getNoError).Pitches[0])
}

func TestMinorTuneKeepsItsLeadingNote(t *testing.T) {
	const tuneInAMinor = "A3 B3 C4 B3 A3 G#3 A3*2 E4 E4 F4 E4 D4 C4 B3*2 C4 D4 E4 A3 B3 G#3 A3*2"

	reading := decode(tuneInAMinor, func(index int) float64 { return 0.2 * float64(index%3-1) })

	assert.Equal(t, score.Key{Tonic: 9, Mode: score.Minor}, score.Key{Tonic: reading.Candidates[0].Tonic, Mode: reading.Candidates[0].Mode})
	assertPitches(t, tuneInAMinor, reading.Pitches[0])
}

func TestAccurateNoteBeforeARareLeapIsKept(t *testing.T) {
	const tune = "C4 E4 G4 E4 F4 E4 D4 B3*4 G4 F4 E4 D4 C4*4"

	assertPitches(t, tune, decode(tune, func(index int) float64 { return 0.1 * float64(index%3-1) }).Pitches[0])
}

func TestSingleNoteKeepsItsPitch(t *testing.T) {
	assertPitches(t, "F4", decode("F4", getNoError).Pitches[0])
}

func TestCompleteTuneHasAConfidentKey(t *testing.T) {
	best := decode(tuneInC, getNoError).Candidates[0]

	assert.Equal(t, 0, best.Tonic)
	assert.GreaterOrEqual(t, best.Confidence, chooserThreshold)
}

func TestAmbiguousFragmentOffersThreeDohs(t *testing.T) {
	candidates := decode("G4 A4 G4 A4", getNoError).Candidates

	dohs := map[int]bool{}
	for _, candidate := range candidates {
		dohs[score.Key{Tonic: candidate.Tonic, Mode: candidate.Mode}.DohPitchClass()] = true
	}
	assert.Less(t, candidates[0].Confidence, chooserThreshold)
	assert.Len(t, dohs, 3)
}

func TestBassDecidesTheKeyOfAnAmbiguousSoprano(t *testing.T) {
	reading := key.Decode([]performance.Part{
		{Name: score.Soprano, Events: singer.PerformExactly("C5 C5 D5 C5 C5 D5 C5 C5", 90)},
		{Name: score.Bass, Events: singer.PerformExactly("F3 A2 Bb2 F3 A2 Bb2 C3 F2", 90)},
	})

	assert.Equal(t, 5, reading.Candidates[0].Tonic)
}

func BenchmarkDecode(b *testing.B) {
	events := singNames(strings.Repeat(tuneInC+" ", 18))
	for b.Loop() {
		key.Decode([]performance.Part{{Name: score.Melody, Events: events}})
	}
}
