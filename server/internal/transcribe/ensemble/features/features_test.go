package features

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
)

func createGlide(firstPitch, lastPitch, amplitude, durationSec float64) []float32 {
	samples := make([]float32, int(durationSec*audio.SampleRate))
	phase := 0.0
	for index := range samples {
		pitch := firstPitch + (lastPitch-firstPitch)*float64(index)/float64(len(samples))
		phase += 2 * math.Pi * audio.ConvertMIDIToHz(pitch) / audio.SampleRate
		samples[index] = float32(amplitude * math.Sin(phase))
	}
	return samples
}

func TestMistunedToneLiesOnTheBinOfItsPitchInEveryWindow(t *testing.T) {
	frame := ComputeSpectrogram(createGlide(69.35, 69.35, 0.5, 2)).Frames[30]

	for spectrum := range slices.Chunk(frame, binCount) {
		assert.Equal(t, (69-lowestBinPitch)*binsPerSemitone, f32.MaxIdx(spectrum))
	}
}

func TestTuningFollowsDriftBeyondHalfASemitone(t *testing.T) {
	tuning := ComputeSpectrogram(createGlide(68.6, 67.6, 0.5, 40)).Tuning

	assert.InDelta(t, -0.4, tuning[0], 0.1)
	assert.InDelta(t, -1.4, tuning[len(tuning)-1], 0.1)
}

func TestFeaturesDoNotDependOnRecordingLevel(t *testing.T) {
	loud := ComputeSpectrogram(createGlide(60, 60, 0.9, 1))
	quiet := ComputeSpectrogram(createGlide(60, 60, 0.01, 1))

	assert.InDeltaSlice(t, loud.Frames[15], quiet.Frames[15], 1e-3)
}

func TestSilenceGivesZeros(t *testing.T) {
	for _, frame := range ComputeSpectrogram(make([]float32, audio.SampleRate)).Frames {
		assert.Equal(t, make([]float32, FrameSize), frame)
	}
}

func TestFilterbankTunedAboveTheNyquistFrequencyReadsZero(t *testing.T) {
	magnitudes := make([]float32, binCount)

	createFilterbank(9).apply(magnitudes, slices.Repeat([]float32{1}, fftSize/2+1))

	assert.Zero(t, magnitudes[binCount-1])
}

func TestFindPeaksInterpolatesBetweenBins(t *testing.T) {
	power := audio.NewSpectrumAnalyser(2048, 4096).ComputePower(createGlide(69, 69, 1, 1), 8000)

	peaks := FindPeaks(power, 1, len(power)-1)

	require.Len(t, peaks, 1)
	assert.InDelta(t, 440, peaks[0].FrequencyHz, 0.2)
}
