// Package whisper recognises sung words by running whisper.cpp's command-line program.
package whisper

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"time"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/lyrics"
)

const maxTimeout = 3 * time.Minute

var primaryLanguagePattern = regexp.MustCompile(`^[a-z]{2,3}\b`)

// Recogniser locates a whisper.cpp installation.
type Recogniser struct {
	// Executable is the name or path of whisper-cli.
	Executable string
	// ModelPath is a ggml file converted from one of OpenAI's checkpoints.
	ModelPath string
	// ModelSize is the checkpoint's name, such as "small". Word timing depends on it.
	ModelSize string
}

// RecogniseWords returns the words in samples. language is a BCP 47 tag, or "" to detect it.
// It takes at most half of the time that ctx has left, so that the caller can go on without words.
func (recogniser *Recogniser) RecogniseWords(ctx context.Context, samples []float32, language string) ([]lyrics.TimedWord, error) {
	timeout := maxTimeout
	if deadline, hasDeadline := ctx.Deadline(); hasDeadline {
		timeout = min(timeout, time.Until(deadline)/2)
	}
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()

	directory, err := os.MkdirTemp("", "dohray-whisper-")
	if err != nil {
		return nil, fmt.Errorf("create working directory: %w", err)
	}
	defer os.RemoveAll(directory)

	inputPath, outputPrefix := filepath.Join(directory, "input.wav"), filepath.Join(directory, "output")
	if err := audio.WriteFile(ctx, inputPath, samples); err != nil {
		return nil, err
	}
	command := exec.CommandContext(ctx, recogniser.Executable,
		"-m", recogniser.ModelPath, "-f", inputPath, "-l", getLanguageCode(language),
		"-mc", "0", "-sns", "-nfa", "-dtw", recogniser.ModelSize, "-ojf", "-of", outputPrefix)
	if err := command.Run(); err != nil {
		return nil, fmt.Errorf("run %s: %w", recogniser.Executable, err)
	}
	// whisper-cli exits 0 without output for unreadable audio or an unknown language.
	output, err := os.ReadFile(outputPrefix + ".json")
	if err != nil {
		return nil, fmt.Errorf("read output of %s: %w", recogniser.Executable, err)
	}
	return parseWords(output)
}

func getLanguageCode(tag string) string {
	if code := primaryLanguagePattern.FindString(strings.ToLower(tag)); code != "" {
		return code
	}
	return "auto"
}
