package synth

import (
	"context"
	"fmt"
	"math"
	"math/bits"
	"os"
	"path/filepath"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/audio"
)

// AddReverb convolves samples in place with a random room. decaySec is its reverberation time
// (RT60), and wetDB the energy of the reflections relative to the direct sound.
func AddReverb(random Random, samples []float32, decaySec, wetDB float64) {
	const earlyReflectionCount = 8
	response := createDecayingNoise(random, decaySec)
	applyFilters(response, createLowPassFilter(random.Uniform(800, 3000)))
	f32.AddScaled(response, 0.5, createDecayingNoise(random, decaySec/2))
	clear(response[:min(convertSecToSamples(random.Uniform(0.004, 0.03)), len(response)/2)])
	f32.Normalize(response, response)
	for range earlyReflectionCount {
		addAt(response, []float32{1}, random.Uniform(0.002, 0.06), random.Normal(0.15))
	}
	f32.Normalize(response, response)
	f32.Scale(response, response, float32(convertDBToGain(wetDB)))
	response[0] = 1
	convolve(samples, response)
}

func createDecayingNoise(random Random, decaySec float64) []float32 {
	noise := random.createWhiteNoise(convertSecToSamples(decaySec))
	gain, decay := 1.0, convertDBToGain(-60/float64(len(noise)))
	for index := range noise {
		noise[index] *= float32(gain)
		gain *= decay
	}
	return noise
}

func convolve(samples, response []float32) {
	fftSize := 1 << bits.Len(uint(len(samples)+len(response)))
	plan, err := f32.NewSTFTPlan(fftSize)
	if err != nil {
		panic(fmt.Sprintf("fftSize %d: %v", fftSize, err))
	}
	spectrum, transfer := make([]complex64, plan.NumBins()), make([]complex64, plan.NumBins())
	plan.RFFT(spectrum, samples, nil)
	plan.RFFT(transfer, response, nil)
	for bin := range spectrum {
		spectrum[bin] *= transfer[bin]
	}
	plan.IRFFT(samples, spectrum)
}

// AddNoise adds steady noise of a random colour, at levelDB relative to samples.
func AddNoise(random Random, samples []float32, levelDB float64) {
	noise := random.createWhiteNoise(len(samples))
	applyFilters(noise, createLowPassFilter(random.LogUniform(30, 3000)))
	Equalise(random, noise, 6)
	Mix(samples, noise, levelDB+20*math.Log10(max(measureLevel(samples), 1e-3)))
}

// Equalise applies a few random peaks and dips, whose gains have the standard deviation deviationDB.
func Equalise(random Random, samples []float32, deviationDB float64) {
	filters := make([]biquad, 4)
	for index := range filters {
		filters[index] = createPeakingFilter(random.LogUniform(100, 6000), random.LogUniform(0.5, 3), random.Normal(deviationDB))
	}
	applyFilters(samples, filters...)
}

// ApplyMicrophone gives samples the uneven response of a phone, which loses the bass below cutoffHz.
func ApplyMicrophone(random Random, samples []float32, cutoffHz float64) {
	applyFilters(samples, createHighPassFilter(cutoffHz))
	Equalise(random, samples, 3)
}

// SetPeak scales samples to a peak amplitude, and clips what exceeds 1.
func SetPeak(samples []float32, peak float64) {
	if currentPeak := f32.MaxAbs(samples); currentPeak > 0 {
		f32.Scale(samples, samples, float32(peak)/currentPeak)
		f32.Clamp(samples, samples, -1, 1)
	}
}

// ApplyCodec encodes and decodes samples with ffmpeg. extension is "opus", "m4a" or "mp3".
func ApplyCodec(ctx context.Context, samples []float32, extension string, kilobitsPerSec int) ([]float32, error) {
	directory, err := os.MkdirTemp("", "dohray-codec-")
	if err != nil {
		return nil, fmt.Errorf("create codec directory: %w", err)
	}
	defer os.RemoveAll(directory)
	path := filepath.Join(directory, "encoded."+extension)
	if err := audio.WriteFile(ctx, path, samples, "-b:a", fmt.Sprintf("%dk", kilobitsPerSec)); err != nil {
		return nil, err
	}
	return audio.Decode(ctx, path, audio.Window{})
}
