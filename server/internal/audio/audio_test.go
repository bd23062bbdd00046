package audio_test

import (
	"bytes"
	"context"
	"math"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
)

const fftSize = 1024

func renderSine(frequencyHz, amplitude float64, durationSec int) []float32 {
	samples := make([]float32, durationSec*audio.SampleRate)
	for index := range samples {
		samples[index] = float32(amplitude * math.Sin(2*math.Pi*frequencyHz*float64(index)/audio.SampleRate))
	}
	return samples
}

func findStrongestHz(samples []float32) float64 {
	power := audio.NewSpectrumAnalyser(fftSize, fftSize).ComputePower(samples, len(samples)/2)
	return float64(f32.MaxIdx(power)) * audio.SampleRate / fftSize
}

func writeAudio(t *testing.T, name string, samples []float32, outputArguments ...string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, audio.WriteFile(t.Context(), path, samples, outputArguments...))
	return path
}

func writeBytes(t *testing.T, name string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func writeVideo(t *testing.T, name, filterGraph string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	output, err := exec.CommandContext(t.Context(), "ffmpeg", "-filter_complex", filterGraph, "-t", "1", "-c:v", "mpeg4", path).CombinedOutput()
	require.NoError(t, err, string(output))
	return path
}

func decode(t *testing.T, path string, window audio.Window) []float32 {
	t.Helper()
	samples, err := audio.Decode(t.Context(), path, window)
	require.NoError(t, err)
	return samples
}

func TestDecodeReadsAudioFormats(t *testing.T) {
	for _, extension := range []string{"wav", "mp3", "m4a", "opus", "flac", "webm"} {
		t.Run(extension, func(t *testing.T) {
			path := writeAudio(t, "tone."+extension, renderSine(500, 0.5, 1), "-ar", "48000", "-ac", "2")

			assert.Equal(t, 500.0, findStrongestHz(decode(t, path, audio.Window{})))
		})
	}
}

func TestDecodeReadsTheSoundOfVideos(t *testing.T) {
	for _, extension := range []string{"mp4", "mov"} {
		t.Run(extension, func(t *testing.T) {
			path := writeVideo(t, "video."+extension, "color=size=32x32;sine=500")

			assert.Equal(t, 500.0, findStrongestHz(decode(t, path, audio.Window{})))
		})
	}
}

// Common builds of ffmpeg cannot encode AMR, so the file holds 20 ms frames with arbitrary bits.
func TestDecodeReadsAMR(t *testing.T) {
	const frameHeader12kbps = 0x3c
	frame := append([]byte{frameHeader12kbps}, bytes.Repeat([]byte{0x5a}, 31)...)
	path := writeBytes(t, "voice.amr", append([]byte("#!AMR\n"), bytes.Repeat(frame, 50)...))

	assert.Len(t, decode(t, path, audio.Window{}), audio.SampleRate)
}

func TestDecodeReturnsOnlyTheWindow(t *testing.T) {
	path := writeAudio(t, "tones.wav", slices.Concat(renderSine(250, 0.5, 2), renderSine(1000, 0.5, 1), renderSine(250, 0.5, 3)))

	samples := decode(t, path, audio.Window{StartSec: 2, EndSec: 3})

	assert.Len(t, samples, audio.SampleRate)
	assert.Equal(t, 1000.0, findStrongestHz(samples))
}

func TestDecodeStopsAtThreeMinutes(t *testing.T) {
	path := writeAudio(t, "long.wav", renderSine(500, 0.5, 185))

	assert.Len(t, decode(t, path, audio.Window{EndSec: 185}), audio.MaxDurationSec*audio.SampleRate)
}

func TestDecodeNamesTheFaultOfTheMedia(t *testing.T) {
	tonePath := writeAudio(t, "tone.wav", renderSine(500, 0.5, 1))
	playlistPath := filepath.Join(filepath.Dir(tonePath), "playlist.wav")
	require.NoError(t, os.WriteFile(playlistPath, []byte("ffconcat version 1.0\nfile tone.wav\n"), 0o600))
	tests := map[string]struct {
		path     string
		window   audio.Window
		expected error
	}{
		"text file":           {path: writeBytes(t, "song.mp3", []byte("not audio")), expected: audio.ErrCorrupt},
		"empty file":          {path: writeBytes(t, "song.wav", nil), expected: audio.ErrCorrupt},
		"disguised playlist":  {path: playlistPath, expected: audio.ErrCorrupt},
		"video without sound": {path: writeVideo(t, "video.mp4", "color=size=32x32"), expected: audio.ErrNoSoundTrack},
		"peak of -54 dBFS":    {path: writeAudio(t, "quiet.wav", renderSine(500, 0.002, 1)), expected: audio.ErrSilent},
		"window past the end": {path: tonePath, window: audio.Window{StartSec: 5}, expected: audio.ErrSilent},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := audio.Decode(t.Context(), test.path, test.window)

			assert.ErrorIs(t, err, test.expected)
		})
	}
}

func TestDecodeDoesNotBlameTheMediaForCancellation(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := audio.Decode(ctx, writeAudio(t, "tone.wav", renderSine(500, 0.5, 1)), audio.Window{})

	assert.ErrorIs(t, err, context.Canceled)
	assert.NotErrorIs(t, err, audio.ErrCorrupt)
}

func TestEncodeExcerptKeepsTheTimeAxisOfTheWindow(t *testing.T) {
	inputPath := writeAudio(t, "late-tone.wav", slices.Concat(renderSine(500, 0, 3), renderSine(500, 0.5, 2)))
	outputPath := filepath.Join(t.TempDir(), "excerpt")

	require.NoError(t, audio.EncodeExcerpt(t.Context(), inputPath, audio.Window{StartSec: 2, EndSec: 4}, outputPath))

	toneStart := slices.IndexFunc(decode(t, outputPath, audio.Window{}), func(sample float32) bool { return sample > 0.25 })
	assert.InDelta(t, 1, float64(toneStart)/audio.SampleRate, 0.01)
}

func TestSpectrumPeakIsTheSquaredAmplitude(t *testing.T) {
	power := audio.NewSpectrumAnalyser(768, fftSize).ComputePower(renderSine(500, 0.5, 1), 4000)

	assert.InDelta(t, 0.25, f32.Max(power), 0.001)
}
