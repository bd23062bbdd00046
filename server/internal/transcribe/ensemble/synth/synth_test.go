package synth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
)

var heldA4 = Line{{OnsetSec: 0.2, OffsetSec: 1.8, MIDIPitch: 69}}

// measurePitch returns the pitch of the strongest partial below 600 Hz, one second into samples.
func measurePitch(samples []float32) float64 {
	const fftSize = 16384
	power := audio.NewSpectrumAnalyser(8192, fftSize).ComputePower(samples, audio.SampleRate)
	return audio.ConvertHzToMIDI(float64(f32.MaxIdx(power[:600*fftSize/audio.SampleRate])) * audio.SampleRate / fftSize)
}

func TestSingerSoundsTheLabelledPitch(t *testing.T) {
	samples, labels := Sing(NewRandom(1, 1), heldA4, Style{SingerCount: 1, Intonation: 0.1}, 2)

	assert.InDelta(t, labels[0].MIDIPitch, measurePitch(samples), 0.15)
}

func TestInstrumentSoundsTheLabelledPitch(t *testing.T) {
	random := NewRandom(1, 1)

	samples, labels := Play(random, heldA4, CreateOrgan(random), OrganArticulation, 2)

	assert.InDelta(t, labels[0].MIDIPitch, measurePitch(samples), 0.05)
}

func TestSameSeedGivesSameAudio(t *testing.T) {
	render := func() []float32 {
		random := NewRandom(7, 1)
		samples, _ := SingAllVoices(random, ComposeChorale(random, 0, 0.5, 1), ChooseChoirStyle(random), 3, 1)
		return samples
	}

	assert.Equal(t, render(), render())
}

func TestComposedVoicesAreMonophonic(t *testing.T) {
	for _, line := range ComposeChorale(NewRandom(1, 1), 0, 0.6, 60).Lines {
		for index, note := range line[1:] {
			assert.LessOrEqual(t, line[index].OffsetSec, note.OnsetSec)
		}
	}
}

func TestReverbHasTheRequestedEnergy(t *testing.T) {
	impulse := CreateSilence(2)
	impulse[0] = 1

	AddReverb(NewRandom(1, 1), impulse, 1, -6)

	assert.InDelta(t, 0.25, f32.SumOfSquares(impulse[1:]), 0.01)
}
