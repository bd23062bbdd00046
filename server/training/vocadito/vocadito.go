// Package vocadito loads the solo recordings of vocadito (Bittner et al. 2021, CC BY 4.0).
package vocadito

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/ensemble/synth"
)

// Recording is an unaccompanied singer, with the notes that two musicians labelled.
type Recording struct {
	Singer               string     `json:"singer"`
	Notes                synth.Line `json:"notes"`
	NotesSecondAnnotator synth.Line `json:"notesSecondAnnotator"`
	Samples              []float32  `json:"-"`
}

// Load reads each NAME.json of directory with its NAME.flac.
func Load(ctx context.Context, directory string) ([]Recording, error) {
	labelPaths, err := filepath.Glob(filepath.Join(directory, "*.json"))
	if err != nil || len(labelPaths) == 0 {
		return nil, fmt.Errorf("vocadito directory %q has no .json label files", directory)
	}
	recordings := make([]Recording, len(labelPaths))
	for index, path := range labelPaths {
		labels, err := os.ReadFile(path)
		if err != nil {
			return nil, err
		}
		if err := json.Unmarshal(labels, &recordings[index]); err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		recordings[index].Samples, err = audio.Decode(ctx, strings.TrimSuffix(path, ".json")+".flac", audio.Window{})
		if err != nil {
			return nil, fmt.Errorf("decode the recording of %s: %w", path, err)
		}
	}
	return recordings, nil
}
