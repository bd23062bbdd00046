package ensemble

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/transcribe/ensemble/synth"
)

func TestIsPolyphonic(t *testing.T) {
	singSolo := func(semitones float64, addBackground func(samples []float32)) []float32 {
		samples := singPiece(createPiece(voicePitches{tune}, 0.8).Detune(semitones, 0), 1)
		addBackground(samples)
		return samples
	}
	random := synth.NewRandom(1, 7)
	trebleTriads := createPiece(voicePitches{{81, 83}, {78, 80}, {74, 76}}, 2)

	for _, test := range []struct {
		name     string
		samples  []float32
		expected bool
	}{
		{"silence", synth.CreateSilence(1), false},
		{"one sample", []float32{0.5}, false},
		{"solo in noise", singSolo(0, func(samples []float32) { synth.AddNoise(random, samples, -15) }), false},
		{"solo in a room", singSolo(0, func(samples []float32) { synth.AddReverb(random, samples, 0.8, -3) }), false},
		{"low solo on a phone", singSolo(-19, func(samples []float32) { synth.ApplyMicrophone(random, samples, 200) }), false},
		{"solo with organ", singSolo(0, func(samples []float32) { synth.Mix(samples, playOrgan(createPiece(cadence, 0.8)), -6) }), true},
		{"duet", singPiece(createPiece(voicePitches{cadence[synth.Soprano], cadence[synth.Alto]}, 0.8), 1), true},
		{"choir", singPiece(createPiece(cadence, 0.8), 4), true},
		{"treble triads", playOrgan(trebleTriads), true},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, IsPolyphonic(test.samples))
		})
	}
}

func BenchmarkIsPolyphonic(b *testing.B) {
	samples := createLongestRecording()
	for b.Loop() {
		IsPolyphonic(samples)
	}
}
