package pitch_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/pitch"
)

func renderTone(frequencyHz float64, harmonicAmplitudes ...float64) []float32 {
	samples := make([]float32, audio.SampleRate/2)
	for index := range samples {
		for harmonic, amplitude := range harmonicAmplitudes {
			samples[index] += float32(amplitude * math.Sin(2*math.Pi*frequencyHz*float64((harmonic+1)*index)/audio.SampleRate))
		}
	}
	return samples
}

func trackMiddleFrame(samples []float32) pitch.Frame {
	frames := pitch.Track(samples, func(int, []float32) {})
	return frames[len(frames)/2]
}

func TestTrackFindsTheFundamental(t *testing.T) {
	tests := map[string]struct {
		frequencyHz float64
		amplitudes  []float64
	}{
		"low bass":                 {70, []float64{1, 1, 0.7, 0.5, 0.3}},
		"missing fundamental":      {98, []float64{0, 0.5, 1, 1, 0.5}},
		"dominant second harmonic": {220, []float64{0.2, 1, 0.2}},
		"soprano":                  {880, []float64{1, 0.3}},
		"high whistle":             {2637, []float64{1}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			frame := trackMiddleFrame(renderTone(test.frequencyHz, test.amplitudes...))

			assert.InDelta(t, audio.ConvertHzToMIDI(test.frequencyHz), frame.MIDIPitch, 0.1)
		})
	}
}

func TestSilenceIsUnvoiced(t *testing.T) {
	assert.False(t, trackMiddleFrame(make([]float32, audio.SampleRate)).IsVoiced())
}

func TestTrackDoesNotAllocatePerFrame(t *testing.T) {
	tone := renderTone(220, 1)
	countAllocations := func(samples []float32) float64 {
		return testing.AllocsPerRun(5, func() { trackMiddleFrame(samples) })
	}

	assert.Equal(t, countAllocations(tone[:len(tone)/4]), countAllocations(tone))
}
