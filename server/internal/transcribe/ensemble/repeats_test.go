package ensemble

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const faintOnsetProbability = 0.1

// setOnset replaces the onset probabilities of the note of createLine at noteIndex, from its first frame.
func (line line) setOnset(noteIndex int, probabilities ...float32) {
	for offset, probability := range probabilities {
		line.estimates[noteIndex*noteFrameCount+offset].Onset = slices.Repeat([]float32{probability}, pitchCount)
	}
}

func TestUncertainRepeatIsMarkedAsDoubtful(t *testing.T) {
	repeated := createLine(60, 60, 60)
	repeated.setOnset(1, 0.6, 0.6)

	events := repeated.decodeEvents()

	require.Len(t, events, 3)
	assert.Greater(t, events[1].FalseOnsetProbability, events[2].FalseOnsetProbability)
}

func TestVowelAfterAConsonantAtTheSamePitchIsNoRepeat(t *testing.T) {
	sung := createLine(60, 62, 64)
	sung.setOnset(1, 0.8, 0.8, 0, 0, 1, 1)

	assert.Equal(t, []int{60, 62, 64}, roundPitches(sung.decodeEvents()))
}

func TestFaintRepeatIsKeptWhereOtherBarsHaveAnOnset(t *testing.T) {
	pitches := slices.Repeat([]int{60, 60, 62, 64}, 6)
	repeated := createLine(pitches...)
	repeated.setOnset(13, faintOnsetProbability, faintOnsetProbability)

	assert.Equal(t, pitches, roundPitches(repeated.decodeEvents()))
}

// createBarsWithHeldNotes returns six bars, each of which holds its first pitch for two notes.
func createBarsWithHeldNotes() line {
	held := createLine(slices.Repeat([]int{60, 60, 62, 64}, 6)...)
	for bar := range 6 {
		held.setOnset(4*bar+1, 0, 0)
	}
	return held
}

func TestFaintRepeatIsDroppedWhereOtherBarsHoldTheNote(t *testing.T) {
	held := createBarsWithHeldNotes()
	held.setOnset(13, 4*faintOnsetProbability, 4*faintOnsetProbability)

	assert.Equal(t, slices.Repeat([]int{60, 62, 64}, 6), roundPitches(held.decodeEvents()))
}

func TestClearRepeatIsKeptWhereOtherBarsHoldTheNote(t *testing.T) {
	varied := createBarsWithHeldNotes()
	varied.setOnset(13, 0.95, 0.95)

	assert.Equal(t, []int{60, 60, 62, 64}, roundPitches(varied.decodeEvents())[9:13])
}
