package audio

import (
	"context"
	"errors"
	"fmt"
	"math"
	"strconv"
	"strings"

	"github.com/tphakala/simd/f32"
)

// SampleRate is the rate, in hertz, of all decoded and synthesised samples.
const SampleRate = 16000

const silencePeakDBFS = -50

// The errors of Decode that the media causes. Any other error is the server's.
var (
	ErrCorrupt      = errors.New("media is corrupt or has an unsupported format")
	ErrNoSoundTrack = errors.New("media has no sound track")
	ErrSilent       = errors.New("excerpt is empty or its peak is below -50 dBFS")
)

// Decode returns a window of an audio or video file as mono samples at SampleRate.
func Decode(ctx context.Context, path string, window Window) ([]float32, error) {
	// The size limit holds even when the timestamps of the file are false.
	maxSampleCount := int(window.durationSec() * SampleRate)
	arguments := append(buildInputArguments(path, window),
		"-ar", strconv.Itoa(SampleRate), "-f", "s16le", "-fs", strconv.Itoa(maxSampleCount*bytesPerSample), "-flush_packets", "0", "pipe:1")
	writer := sampleWriter{samples: make([]float32, 0, maxSampleCount)}
	if err := runFFmpeg(ctx, arguments, nil, &writer); err != nil {
		return nil, classifyDecodeError(err)
	}

	if 20*math.Log10(float64(f32.MaxAbs(writer.samples))) < silencePeakDBFS {
		return nil, ErrSilent
	}
	return writer.samples, nil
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
