package key_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/key"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/singer"
)

const (
	exercise = "C4 D4 E4 F4 G4 E4 D4*2 E4 F4 G4 A4 G4 F4 E4*2 G4 G4 F4 D4 E4 F4 G4*2 A4 G4 F4 E4 D4 D4 C4*2"
	// mistunedIndex is the F4 between G4 and D4, where E4 would be as natural.
	mistunedIndex  = 16
	pitchE, pitchF = 64, 65
)

var (
	vowelA = performance.Vowel{4, 14, 12, 0, -10, -8, -12}
	vowelE = performance.Vowel{14, 2, -8, 0, 4, -2, -10}
	vowelI = performance.Vowel{20, -6, -14, -10, 2, 6, 2}
	vowelO = performance.Vowel{20, 16, 4, -8, -12, -8, -12}
)

// singNames performs text, which is in C, to its solfa names and up to 30 cents out of tune.
func singNames(text string) []performance.NoteEvent {
	vowelByDegree := map[int]performance.Vowel{0: vowelO, 2: vowelE, 4: vowelI, 5: vowelA, 7: vowelO, 9: vowelA, 11: vowelI}
	events := singer.PerformExactly(text, 90)
	for index := range events {
		events[index].Vowel = vowelByDegree[int(events[index].MIDIPitch)%12]
		events[index].MIDIPitch += 0.15 * float64(index%5-2)
	}
	return events
}

func decodeMistunedNote(events []performance.NoteEvent) int {
	events[mistunedIndex].MIDIPitch = pitchE + 0.2
	return key.Decode([]performance.Part{{Name: score.Melody, Events: events}}).Pitches[0][mistunedIndex].MIDIPitch
}

func TestSungNameDecidesAMistunedNote(t *testing.T) {
	assert.Equal(t, pitchF, decodeMistunedNote(singNames(exercise)))
}

func TestVowelsOfWordsDoNotDecideANote(t *testing.T) {
	events := singNames(exercise)
	for index := range events {
		events[index].Vowel = []performance.Vowel{vowelA, vowelO, vowelI, vowelE}[index%4]
	}

	assert.Equal(t, pitchE, decodeMistunedNote(events))
}
