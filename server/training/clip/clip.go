// Package clip writes synthesised recordings with the label files that `npm run eval` reads.
package clip

import (
	"context"
	"encoding/json"
	"os"
	"path/filepath"

	"dohray/server/internal/audio"
	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/corpus"
)

// Labels has the shape of Labels in eval/transcription/types.ts. One voice has Notes and Score,
// and several voices have Parts and PartScores.
type Labels struct {
	TuneName   string                           `json:"tuneName"`
	Notes      synth.Line                       `json:"notes,omitzero"`
	Score      WrittenMelody                    `json:"score,omitzero"`
	Parts      map[score.PartName]synth.Line    `json:"parts,omitempty"`
	PartScores map[score.PartName]WrittenMelody `json:"partScores,omitempty"`
	// TypedWords and SeparateParts are passed to the transcriber.
	TypedWords    string `json:"typedWords,omitempty"`
	SeparateParts bool   `json:"separateParts,omitempty"`
}

// WrittenMelody is one part as a hymn book has it.
type WrittenMelody struct {
	KeyTonic int           `json:"keyTonic"`
	Mode     score.Mode    `json:"mode"`
	TimeSig  string        `json:"timeSig"`
	Notes    []WrittenNote `json:"notes"`
}

// WrittenNote counts StartBeat from the bar line before the first note.
type WrittenNote struct {
	StartBeat float64 `json:"startBeat"`
	MIDIPitch int     `json:"midiPitch"`
	Syllable  string  `json:"syllable,omitempty"`
}

// CreateWrittenMelody labels sounds, which belong to a part of tune.
func CreateWrittenMelody(tune corpus.Tune, sounds []score.Sound) WrittenMelody {
	melody := WrittenMelody{KeyTonic: tune.KeyTonic, Mode: tune.Mode, TimeSig: tune.TimeSig}
	for _, sound := range sounds {
		startBeat := score.ConvertTicksToBeats(sound.StartTick + tune.GetOpeningOffsetTicks())
		melody.Notes = append(melody.Notes, WrittenNote{startBeat, sound.MIDIPitch, sound.Syllable})
	}
	return melody
}

// Write creates pathPrefix.flac and pathPrefix.json, and their directory.
func Write(ctx context.Context, pathPrefix string, samples []float32, labels Labels) error {
	data, err := json.Marshal(labels)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(pathPrefix), 0o755); err != nil {
		return err
	}
	if err := os.WriteFile(pathPrefix+".json", data, 0o644); err != nil {
		return err
	}
	return audio.WriteFile(ctx, pathPrefix+".flac", samples)
}
