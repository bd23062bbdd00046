package whisper_test

import (
	"context"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/transcribe/lyrics"
	"dohray/server/internal/transcribe/whisper"
)

// The bytes of "Ọ" are split over two tokens, as whisper.cpp can write them.
const output = `{"transcription": [{"text": " Holy Ọlọ́run", "tokens": [
	{"text": "[_BEG_]", "t_dtw": -1}, {"text": " Ho", "t_dtw": 50}, {"text": "ly", "t_dtw": 90},
	{"text": " ` + "\xe1\xbb" + `", "t_dtw": 170}, {"text": "` + "\x8c" + `lọ́run", "t_dtw": 200}]}]}`

var samples = make([]float32, 1600)

// createStandIn returns a recogniser whose executable is a shell script. The script runs in the
// returned directory, with the output prefix, which is the last argument, in $prefix.
func createStandIn(t *testing.T, script string) (*whisper.Recogniser, string) {
	t.Helper()
	directory := t.TempDir()
	executable := filepath.Join(directory, "whisper-cli")
	preamble := "#!/bin/sh\ncd \"$(dirname \"$0\")\"\nfor prefix; do :; done\n"
	require.NoError(t, os.WriteFile(executable, []byte(preamble+script), 0o700))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "output.json"), []byte(output), 0o600))
	return &whisper.Recogniser{Executable: executable, ModelPath: "model.bin", ModelSize: "small"}, directory
}

func TestWordsStartAtTheirFirstToken(t *testing.T) {
	recogniser, _ := createStandIn(t, `cp output.json "$prefix.json"`)

	words, err := recogniser.RecogniseWords(t.Context(), samples, "yo")

	require.NoError(t, err)
	assert.Equal(t, []lyrics.TimedWord{{Text: "Holy", StartSec: 0.5}, {Text: "Ọlọ́run", StartSec: 1.7}}, words)
}

func TestLanguageTagBecomesALanguageCode(t *testing.T) {
	for tag, expected := range map[string]string{"en-GB": "en", "": "auto", "--help": "auto"} {
		recogniser, directory := createStandIn(t, `echo "$@" > arguments; cp output.json "$prefix.json"`)

		_, err := recogniser.RecogniseWords(t.Context(), samples, tag)

		require.NoError(t, err)
		arguments, err := os.ReadFile(filepath.Join(directory, "arguments"))
		require.NoError(t, err)
		assert.Contains(t, string(arguments), " -l "+expected+" ")
	}
}

func TestBrokenRunIsAnError(t *testing.T) {
	scripts := map[string]string{
		"failure status":         "exit 1",
		"success without output": "exit 0",
		"invalid output":         `echo '{' > "$prefix.json"`,
	}
	for name, script := range scripts {
		t.Run(name, func(t *testing.T) {
			recogniser, _ := createStandIn(t, script)

			_, err := recogniser.RecogniseWords(t.Context(), samples, "en")

			assert.Error(t, err)
		})
	}
}

func TestSlowRunStopsBeforeTheCallersDeadline(t *testing.T) {
	recogniser, _ := createStandIn(t, "exec sleep 60")
	ctx, cancel := context.WithTimeout(t.Context(), 6*time.Second)
	defer cancel()

	_, err := recogniser.RecogniseWords(ctx, samples, "en")

	assert.Error(t, err)
	assert.NoError(t, ctx.Err())
}
