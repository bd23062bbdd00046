package harmony_test

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/harmony"
	"dohray/server/internal/harmony/harmonytest"
	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/singer"
)

const majorMelody = "E4 E4 F4 G4 A4 G4 E4 D4, E4 G4 A4 F4 E4 D4 C4*2"

var (
	cMajor = score.Key{Tonic: 0, Mode: score.Major}
	aMinor = score.Key{Tonic: 9, Mode: score.Minor}
)

func createScore(sounds []score.Sound, key score.Key) score.Score {
	var bars []score.Bar
	for tick := 0; tick < sounds[len(sounds)-1].EndTick(); tick += 4 * score.TicksPerQuarter {
		bars = append(bars, score.Bar{Number: len(bars) + 1, DurationBeats: 4})
	}
	melody := score.Part{Name: score.Melody, Notes: score.FillBars(sounds, bars)}
	return score.Score{KeyTonic: key.Tonic, Mode: key.Mode, TimeSig: "4/4", Bars: bars, Parts: []score.Part{melody}}
}

func harmoniseSounds(t testing.TB, sounds []score.Sound, key score.Key) []score.Part {
	t.Helper()
	parts, err := harmony.Harmonise(createScore(sounds, key))
	require.NoError(t, err)
	return parts
}

func harmoniseText(t testing.TB, text string, key score.Key) []score.Part {
	t.Helper()
	return harmoniseSounds(t, singer.MustParseMelody(text), key)
}

func TestOnlyTheLowerPartsAreMarkedGenerated(t *testing.T) {
	isGenerated := map[score.PartName]bool{}
	for _, part := range harmoniseText(t, majorMelody, cMajor) {
		isGenerated[part.Name] = part.Generated
	}
	assert.Equal(t, map[score.PartName]bool{"S": false, "A": true, "T": true, "B": true}, isGenerated)
}

func TestSopranoIsTheMelody(t *testing.T) {
	parts := harmoniseText(t, majorMelody, cMajor)
	assert.Equal(t, singer.MustParseMelody(majorMelody), score.ListSounds(parts[0].Notes))
}

func TestMelodyInALowRangeMovesUpAnOctave(t *testing.T) {
	parts := harmoniseText(t, "G3 E3 D3 C3", cMajor)
	assert.Equal(t, singer.MustParseMelody("G4 E4 D4 C4"), score.ListSounds(parts[0].Notes))
}

func TestMelodyIsNotMovedOutOfTheMIDIRange(t *testing.T) {
	const melody = "C2 D2 C2 D2 C2 C8 C2"
	assert.Equal(t, singer.MustParseMelody(melody), score.ListSounds(harmoniseText(t, melody, cMajor)[0].Notes))
}

func TestBassEndsWithAPerfectCadence(t *testing.T) {
	for melody, key := range map[string]score.Key{majorMelody: cMajor, "A4 B4 C5 D5 C5*2 B4*2 A4*4": aMinor} {
		chords := harmonytest.ListChords(harmoniseText(t, melody, key))
		actual := []int{chords[len(chords)-2][3] % 12, chords[len(chords)-1][3] % 12}
		assert.Equal(t, []int{(key.Tonic + 7) % 12, key.Tonic}, actual, key.Mode)
	}
}

func TestMinorCadenceHasTheRaisedLeadingNote(t *testing.T) {
	const gSharp = 8
	chords := harmonytest.ListChords(harmoniseText(t, "A4 B4 C5 D5 C5*2 B4*2 A4*4", aMinor))
	assert.True(t, slices.ContainsFunc(chords[len(chords)-2], func(pitch int) bool { return pitch%12 == gSharp }))
}

func TestLineEndingOnRayGetsTheDominant(t *testing.T) {
	chords := harmonytest.ListChords(harmoniseText(t, majorMelody, cMajor))
	assert.Equal(t, 7, chords[7][3]%12)
}

func TestBassHoldsUnderASlurredPassingNote(t *testing.T) {
	parts := harmoniseText(t, "E4/2~ F4/2 G4 G4 E4 F4 D4 C4*2", cMajor)
	assert.InDelta(t, 1, parts[3].Notes[0].DurationBeats, 0)
}

func TestLowerPartsSingTheWordsOfTheMelody(t *testing.T) {
	sounds := singer.MustParseMelody("G4 F4 D4 C4")
	expected := []string{"Ho-", "san-", "na", "Lord"}
	for index, syllable := range expected {
		sounds[index].Syllable = syllable
	}
	for _, part := range harmoniseSounds(t, sounds, cMajor) {
		var actual []string
		for _, note := range part.Notes {
			actual = append(actual, note.Syllable)
		}
		assert.Equal(t, expected, actual, part.Name)
	}
}

func TestLowerPartsRestWithTheMelody(t *testing.T) {
	for _, part := range harmoniseText(t, "G4 R D4 C4", cMajor) {
		assert.Nil(t, part.Notes[1].MIDIPitch, part.Name)
	}
}

func TestChordsFollowAKeyChange(t *testing.T) {
	music := createScore(singer.MustParseMelody("E4 F4 G4 G4 G#4 A4 G#4 F#4 E4*4"), cMajor)
	music.Bars[1].Key = &score.Key{Tonic: 4, Mode: score.Major}
	parts, err := harmony.Harmonise(music)
	require.NoError(t, err)
	for _, pitch := range harmonytest.ListChords(parts)[8] {
		assert.Contains(t, []int{4, 8, 11}, pitch%12)
	}
}

func TestRandomChromaticMelodiesHaveNoFaults(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	var faults harmonytest.Faults
	for range 60 {
		sounds := make([]score.Sound, 24)
		for index := range sounds {
			sounds[index] = score.Sound{StartTick: index * score.TicksPerQuarter, DurationTicks: score.TicksPerQuarter, MIDIPitch: 52 + random.IntN(34)}
		}
		mode := []score.Mode{score.Major, score.Minor}[random.IntN(2)]
		faults.Add(harmoniseSounds(t, sounds, score.Key{Tonic: random.IntN(12), Mode: mode}))
	}
	assert.Zero(t, faults)
}

func TestScoreOfRestsIsRefused(t *testing.T) {
	music := createScore(singer.MustParseMelody("C4*4"), cMajor)
	music.Parts[0].Notes[0].MIDIPitch = nil
	_, err := harmony.Harmonise(music)
	assert.ErrorIs(t, err, harmony.ErrNoMelody)
}

func TestMelodyPastTheLimitIsRefused(t *testing.T) {
	_, err := harmony.Harmonise(createScore(singer.MustParseMelody(strings.Repeat("G4 ", 4001)), cMajor))
	assert.ErrorIs(t, err, harmony.ErrTooLong)
}

func BenchmarkHarmonise60Notes(b *testing.B) {
	for b.Loop() {
		harmoniseText(b, strings.Repeat(majorMelody+" ", 4), cMajor)
	}
}
