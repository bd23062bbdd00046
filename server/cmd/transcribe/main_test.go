package main

import (
	"bytes"
	"encoding/json"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/audio"
	"dohray/server/internal/score"
	"dohray/server/internal/transcribe"
	"dohray/server/internal/transcribe/singer"
)

const amazingGrace = "D4 G4*2 B4/2~ G4/2 B4*2 A4 G4*2 E4 D4*2, D4 G4*2 B4/2~ G4/2 B4*2 A4 D5*5,"

func transcribeSinging(t *testing.T, melody string) report {
	t.Helper()
	path := filepath.Join(t.TempDir(), "singing.wav")
	require.NoError(t, audio.WriteFile(t.Context(), path, singer.SingCarefully(melody, 90)))
	var output bytes.Buffer
	require.NoError(t, writeReport(t.Context(), &output, path, transcribe.Options{}))
	var result report
	require.NoError(t, json.Unmarshal(output.Bytes(), &result))
	return result
}

func TestReportHasThePerformedAndTheWrittenNotes(t *testing.T) {
	result := transcribeSinging(t, "C4 D4 E4 C4")

	assert.Len(t, result.NoteEvents[score.Melody], 4)
	assert.Len(t, score.ListSounds(result.Sheet.Parts[0].Notes), 4)
}

func TestSungHymnGetsItsWordsOnTheSungSyllables(t *testing.T) {
	result := transcribeSinging(t, amazingGrace)

	require.NotNil(t, result.HymnMatch)
	assert.Equal(t, "amazing-grace", result.HymnMatch.HymnID)
	sounds := score.ListSounds(result.Sheet.Parts[0].Notes)
	assert.True(t, sounds[2].Slur)
	assert.Contains(t, sounds[4].Syllable, "grace")
}
