package audio

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
	"strconv"
	"strings"

	"github.com/tphakala/simd/f32"
)

// SampleRate is the rate, in hertz, of all decoded and synthesised samples.
const SampleRate = 16000

const (
	silencePeakDBFS = -50
	bytesPerSample  = 2
)

// The errors of Decode that the media causes. Any other error is the server's.
var (
	ErrCorrupt      = errors.New("media is corrupt or has an unsupported format")
	ErrNoSoundTrack = errors.New("media has no sound track")
	ErrSilent       = errors.New("excerpt is empty or its peak is below -50 dBFS")
)

// Decode returns a window of an audio or video file as mono samples at SampleRate.
func Decode(ctx context.Context, path string, window Window) ([]float32, error) {
	// The size limit holds even when the timestamps of the file are false.
	maxByteCount := int(window.durationSec()*SampleRate) * bytesPerSample
	var pcm bytes.Buffer
	pcm.Grow(maxByteCount + bytes.MinRead)
	arguments := append(buildInputArguments(path, window),
		"-ar", strconv.Itoa(SampleRate), "-f", "s16le", "-fs", strconv.Itoa(maxByteCount), "-flush_packets", "0", "pipe:1")
	if err := runFFmpeg(ctx, arguments, nil, &pcm); err != nil {
		return nil, classifyDecodeError(err)
	}

	samples := convertPCM(pcm.Next(maxByteCount))
	if 20*math.Log10(float64(f32.MaxAbs(samples))) < silencePeakDBFS {
		return nil, ErrSilent
	}
	return samples, nil
}

func classifyDecodeError(err error) error {
	failure, ok := errors.AsType[*ffmpegError](err)
	switch {
	case !ok:
		return err
	case strings.Contains(failure.stderr, "matches no streams"):
		return ErrNoSoundTrack
	default:
		return fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
}

func convertPCM(pcm []byte) []float32 {
	samples := make([]float32, len(pcm)/bytesPerSample)
	for index := range samples {
		samples[index] = float32(int16(binary.LittleEndian.Uint16(pcm[index*bytesPerSample:]))) / -math.MinInt16
	}
	return samples
}
