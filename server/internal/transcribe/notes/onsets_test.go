package notes

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/transcribe/pitch"
)

// createNoteFrames returns one note whose pitch begins in frames 0 and 1, and its vowel in 2 and 3.
func createNoteFrames(durationSec float64) []frame {
	frames := slices.Repeat([]frame{{sounding: 1}}, int(durationSec/pitch.FrameSec))
	frames[0].pitchOnset, frames[1].pitchOnset = 1, 1
	frames[2].vowelOnset, frames[3].vowelOnset = 1, 1
	return frames
}

func TestSlowNoteStartsOnItsVowel(t *testing.T) {
	frames := createNoteFrames(0.8)

	blendOnsets(frames)

	assert.Equal(t, []int{2}, findStarts(frames))
}

func TestQuickNoteStartsOnItsPitch(t *testing.T) {
	frames := createNoteFrames(0.2)

	blendOnsets(frames)

	assert.Equal(t, []int{0}, findStarts(frames))
}

func TestOnsetIsInterpolatedBetweenFrames(t *testing.T) {
	frames := make([]frame, 30)
	frames[10].onset, frames[11].onset = 0.6, 0.2

	assert.InDelta(t, 10.25*pitch.FrameSec, locateOnset(frames, 0, segment{start: 10, end: 30}), 1e-4)
}

func TestOnsetProbabilityExcludesThePreviousOnset(t *testing.T) {
	frames := make([]frame, 30)
	frames[8].onset, frames[10].onset, frames[11].onset = 0.9, 0.4, 0.2

	assert.InDelta(t, 0.3, measureOnsetProbability(frames, 7, segment{start: 10, end: 30}), 1e-6)
}
