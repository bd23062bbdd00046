// Package audio decodes and encodes media through ffmpeg and computes spectra.
package audio

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"time"
)

// MaxDurationSec is the length of the longest excerpt that is decoded.
const MaxDurationSec = 180

const (
	ffmpegTimeout = 2 * time.Minute
	// Playlist formats are excluded because they can refer to other local files.
	allowedFormats     = "wav,mp3,mov,aac,flac,ogg,matroska,aiff,caf,amr,asf,avi"
	maxAllocationBytes = "268435456"
	maxMessageBytes    = 500
)

// Window selects an excerpt. The zero value is the first MaxDurationSec seconds.
type Window struct {
	StartSec float64
	// EndSec is limited to StartSec + MaxDurationSec, which is also its default.
	EndSec float64
}

func (window Window) durationSec() float64 {
	if window.EndSec <= window.StartSec {
		return MaxDurationSec
	}
	return min(window.EndSec-window.StartSec, MaxDurationSec)
}

// buildInputArguments selects a window of the first sound track of an untrusted file, as mono.
func buildInputArguments(path string, window Window) []string {
	start := strconv.FormatFloat(window.StartSec, 'f', 3, 64)
	duration := strconv.FormatFloat(window.durationSec(), 'f', 3, 64)
	return []string{
		"-max_alloc", maxAllocationBytes, "-threads", "1", "-filter_threads", "1",
		"-protocol_whitelist", "file", "-format_whitelist", allowedFormats,
		"-ss", start, "-t", duration, "-i", "file:" + path,
		"-map", "0:a:0", "-t", duration, "-ac", "1",
	}
}

// ffmpegError means that ffmpeg ran and exited with a failure status.
type ffmpegError struct {
	stderr string
}

func (err *ffmpegError) Error() string {
	return fmt.Sprintf("ffmpeg: %.*s", maxMessageBytes, err.stderr)
}

func runFFmpeg(ctx context.Context, arguments []string, stdin io.Reader, stdout io.Writer) error {
	ctx, cancel := context.WithTimeout(ctx, ffmpegTimeout)
	defer cancel()

	var stderr bytes.Buffer
	command := exec.CommandContext(ctx, "ffmpeg", slices.Concat([]string{"-nostdin", "-v", "error", "-y"}, arguments)...)
	command.Stdin, command.Stdout, command.Stderr = stdin, stdout, &stderr
	err := command.Run()
	if err == nil {
		return nil
	}
	if ctx.Err() != nil {
		return fmt.Errorf("run ffmpeg: %w", ctx.Err())
	}
	if exitError, ok := errors.AsType[*exec.ExitError](err); ok && exitError.Exited() {
		return &ffmpegError{stderr: strings.TrimSpace(stderr.String())}
	}
	return fmt.Errorf("run ffmpeg: %w", err)
}
