package lyrics_test

import (
	"cmp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/lyrics"
	"dohray/server/internal/transcribe/notation"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/singer"
)

// createMelody starts at 0.5 s, with a quarter note every 0.6 s.
func createMelody(text string) lyrics.Melody {
	events := singer.PerformExactly(text, 100)
	return lyrics.NewMelody(notation.CreateScore([]performance.Part{{Name: score.Melody, Events: events}}), events)
}

// formatUnderlay writes "_" for a note without a syllable, "~" for a slur and "/" for a line end.
func formatUnderlay(written score.Score) string {
	var tokens []string
	for _, sound := range score.ListSounds(written.Parts[0].Notes) {
		token := cmp.Or(sound.Syllable, "_")
		if sound.Slur {
			token += "~"
		}
		if sound.LineEnd {
			token += "/"
		}
		tokens = append(tokens, token)
	}
	return strings.Join(tokens, "|")
}

func TestSetText(t *testing.T) {
	tests := map[string]struct{ melody, text, expected string }{
		"one syllable per note":        {"C4 D4 E4 C4", "Ho-ly, ho-ly", "Ho-|ly,|ho-|ly/"},
		"audible melisma":              {"C4 D4~ E4 F4 G4*2", "A-maz-ing grace", "A-|maz-~|_|ing|grace/"},
		"line starts after the breath": {"C4 D4*3, E4 C4*3", "Sing\nto God", "Sing~|_/|to|God/"},
		"missed onset":                 {"C4*4, E4 D4 C4*2", "Je-sus\nis the Lord", "Je-|sus/|is|the|Lord/"},
		"elision under a short note":   {"C4, E4 D4 C4", "Heav-en\nis my home", "Heaven/|is|my|home/"},
		"missed onset within a line":   {"C4 D4*2 E4 F4 G4*3, E4 D4 C4*2", "Praise the name of Je-sus\nev-er-more", "Praise|the|name|of|Je-|sus/|ev-|er-|more/"},
		"text for the first line only": {"C4 D4 E4*2, F4 E4 D4 C4", "Praise the Lord", "Praise|the|Lord/|_|_|_|_"},
		"separate punctuation":         {"C4 D4 E4*2", "Chan-tez ! Oui", "Chan-|tez !|Oui/"},
		"combining marks":              {"C4 D4 E4*2", "Ọ-lọ́-run", "Ọ-|lọ́-|run/"},
		"text without letters":         {"C4 D4 E4*2", " -- \n ?", "_|_|_"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, formatUnderlay(createMelody(test.melody).SetText(test.text)))
		})
	}
}

func TestSecondHalfOfASplitNoteIsUncertain(t *testing.T) {
	sounds := score.ListSounds(createMelody("C4*4, E4 D4 C4*2").SetText("Je-sus\nis the Lord").Parts[0].Notes)

	assert.Less(t, *sounds[1].Confidence, 0.5)
}

func TestSplitNoteKeepsItsPitchAndTotalLength(t *testing.T) {
	melody := createMelody("C4*4, E4 D4 C4*2")
	whole := score.ListSounds(melody.MarkSlurs().Parts[0].Notes)[0]

	sounds := score.ListSounds(melody.SetText("Je-sus\nis the Lord").Parts[0].Notes)

	assert.Equal(t, whole.MIDIPitch, sounds[1].MIDIPitch)
	assert.Equal(t, whole.DurationTicks, sounds[0].DurationTicks+sounds[1].DurationTicks)
}

func TestUnsungStanzasAreKept(t *testing.T) {
	written := createMelody("C4 D4 C4*2").SetText("Praise the Lord\n\nEv-er-more\nA-men\n\nGlo-ry be")

	assert.Equal(t, []string{"Evermore\nAmen", "Glory be"}, written.ExtraVerses)
}

func TestWordIsNotSplitBetweenVerses(t *testing.T) {
	tests := map[string]struct{ melody, text, expectedVerse string }{
		"notes end inside a word": {"C4 D4 E4*2", "Sing of a-maz-ing grace to-day", "amazing grace today"},
		"first word does not fit": {"C4*4", "A-maz-ing grace", "Amazing grace"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{test.expectedVerse}, createMelody(test.melody).SetText(test.text).ExtraVerses)
		})
	}
}

func TestMarkSlursJoinsAMelisma(t *testing.T) {
	assert.Equal(t, "_|_~|_|_", formatUnderlay(createMelody("C4 D4~ E4 C4").MarkSlurs()))
}

func TestMarkSlursLeavesLegatoHummingUnmarked(t *testing.T) {
	assert.NotContains(t, formatUnderlay(createMelody("C4~ D4~ E4~ F4~ G4~ E4*3, D4~ C4*3").MarkSlurs()), "~")
}

func TestSetTimedWords(t *testing.T) {
	tests := map[string]struct {
		startsSec [2]float64
		expected  string
	}{
		"nearest onsets":          {[2]float64{0.45, 1.8}, "Holy|_|God|_"},
		"two words near one note": {[2]float64{0.5, 0.6}, "Holy|God|_|_"},
		"word long after the end": {[2]float64{0.5, 9}, "Holy|_|_|_"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			words := []lyrics.TimedWord{{Text: "Holy", StartSec: test.startsSec[0]}, {Text: "God", StartSec: test.startsSec[1]}}

			assert.Equal(t, test.expected, formatUnderlay(createMelody("C4 D4 E4 C4").SetTimedWords(words)))
		})
	}
}
