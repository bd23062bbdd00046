package hymn_test

import (
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/hymn"
	"dohray/server/internal/transcribe/performance"
)

var (
	oldHundredth = []int{67, 67, 66, 64, 62, 67, 69, 71, 71, 71, 71, 69, 67, 72, 71, 69}
	eventide     = []int{67, 67, 65, 63, 70, 72, 70, 70, 68, 67, 67, 68, 70, 72, 70, 68}

	entries = []hymn.Entry{
		{ID: "old-hundredth", MelodyPitches: oldHundredth},
		{ID: "abide-with-me", MelodyPitches: eventide, FirstVerse: "A-bide with me"},
		{ID: "all-people", MelodyPitches: oldHundredth, FirstVerse: "All peo-ple"},
		{ID: "doxology", MelodyPitches: oldHundredth, FirstVerse: "Praise God"},
	}
)

// performMelody adds offsets to the pitches in rotation.
func performMelody(pitches []int, offsets ...float64) []performance.NoteEvent {
	events := make([]performance.NoteEvent, len(pitches))
	for index, pitch := range pitches {
		events[index] = performance.NoteEvent{OnsetSec: float64(index), OffsetSec: float64(index + 1), MIDIPitch: float64(pitch) + offsets[index%len(offsets)]}
	}
	return events
}

func TestImperfectPerformanceIsRecognised(t *testing.T) {
	for name, melody := range map[string][]performance.NoteEvent{
		"another key":  performMelody(oldHundredth, -9.4),
		"out of tune":  performMelody(oldHundredth, 0.4, -0.4, 0),
		"split note":   performMelody(slices.Insert(slices.Clone(oldHundredth), 4, 62), 0),
		"merged notes": performMelody(slices.Delete(slices.Clone(oldHundredth), 8, 9), 0),
		"false start":  performMelody(slices.Concat([]int{70, 70, 69, 60}, oldHundredth), 0),
	} {
		t.Run(name, func(t *testing.T) {
			match := hymn.NewIndex(entries).FindMatch(melody)
			require.NotNil(t, match)
			assert.Equal(t, "all-people", match.Hymn.ID)
		})
	}
}

func TestNothingIsOffered(t *testing.T) {
	for name, pitches := range map[string][]int{
		"another tune":     {60, 60, 67, 67, 69, 69, 67, 65, 65, 64, 64, 62, 62, 60, 67, 67},
		"only a few notes": oldHundredth[:7],
		"no notes":         nil,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Nil(t, hymn.NewIndex(entries).FindMatch(performMelody(pitches, 0)))
		})
	}
}

func TestOtherTextsOfTheTuneAreOffered(t *testing.T) {
	match := hymn.NewIndex(entries).FindMatch(performMelody(oldHundredth, 0))
	assert.Equal(t, entries[3:], match.OtherTexts)
}

func TestEmbeddedEditionHasTheOldHundredth(t *testing.T) {
	index, err := hymn.LoadIndex("")
	require.NoError(t, err)
	assert.Equal(t, "Old Hundredth", index.FindMatch(performMelody(oldHundredth, 0)).Hymn.Tune)
}

func TestMissingFingerprintFileIsAnError(t *testing.T) {
	_, err := hymn.LoadIndex(filepath.Join(t.TempDir(), "missing.json"))
	assert.ErrorContains(t, err, "missing.json")
}

func BenchmarkFindMatchAmong900Hymns(b *testing.B) {
	edition, err := hymn.LoadEntries("")
	require.NoError(b, err)
	index := hymn.NewIndex(slices.Repeat(edition, 900/len(edition)))
	melody := performMelody(slices.Repeat(oldHundredth, 4), 0.3, -0.2)
	for b.Loop() {
		index.FindMatch(melody)
	}
}
