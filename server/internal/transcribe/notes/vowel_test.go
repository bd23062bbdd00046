package notes_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/notes"
)

// detectVowel returns the Vowel of a tone whose harmonics are loudest near formantHz.
func detectVowel(t *testing.T, midiPitch, formantHz float64) []float32 {
	t.Helper()
	tone, fundamentalHz := synth.CreateSilence(0.6), audio.ConvertMIDIToHz(midiPitch)
	for harmonicHz := fundamentalHz; harmonicHz < 5000; harmonicHz += fundamentalHz {
		distance := (harmonicHz - formantHz) / 500
		amplitude := 0.1 / (1 + distance*distance)
		for index := range tone {
			tone[index] += float32(amplitude * math.Sin(2*math.Pi*harmonicHz*float64(index)/audio.SampleRate))
		}
	}
	events := notes.Detect(slices.Concat(synth.CreateSilence(0.3), tone, synth.CreateSilence(0.3)))
	require.NotEmpty(t, events)
	return events[0].Vowel[:]
}

func TestVowelFollowsTheFormantRatherThanThePitch(t *testing.T) {
	vowel := detectVowel(t, 57, 700)

	pitchDistance := f32.EuclideanDistance(vowel, detectVowel(t, 59, 700))
	formantDistance := f32.EuclideanDistance(vowel, detectVowel(t, 57, 1200))

	assert.Greater(t, formantDistance, 4*pitchDistance)
}
