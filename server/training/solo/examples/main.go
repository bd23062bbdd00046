// Command examples writes the training data of the onset network: rows of float32 features and targets.
package main

import (
	"context"
	"encoding/binary"
	"flag"
	"fmt"
	"log"
	"os"
	"path/filepath"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/soundbank"
	"dohray/server/training/vocadito"
)

const (
	syntheticExampleCount = 1400
	variantsPerRecording  = 24
)

func main() {
	recordingDirectory := flag.String("recordings", "", "directory of vocadito recordings and their labels")
	soundFontPath := flag.String("sound-font", "", "General MIDI SoundFont")
	outputDirectory := flag.String("output", "", "directory to write")
	seed := flag.Uint64("seed", 1, "seed of every random draw")
	flag.Parse()
	if err := writeExamples(context.Background(), *recordingDirectory, *soundFontPath, *outputDirectory, *seed); err != nil {
		log.Fatal(err)
	}
}

// writeExamples writes synthetic.f32 and one file per real singer, so that singers can be held out.
func writeExamples(ctx context.Context, recordingDirectory, soundFontPath, outputDirectory string, seed uint64) error {
	recordings, err := vocadito.Load(ctx, recordingDirectory)
	if err != nil {
		return err
	}
	bank, err := soundbank.Load(ctx, soundFontPath, filepath.Join(outputDirectory, "tones"))
	if err != nil {
		return err
	}
	rowsByName := map[string][]float32{}
	for index := range uint64(syntheticExampleCount) {
		rowsByName["synthetic"] = synthesiseExample(synth.NewRandom(seed, index), bank).appendRows(rowsByName["synthetic"])
	}
	random := synth.NewRandom(seed, syntheticExampleCount)
	for _, recording := range recordings {
		name := "singer-" + recording.Singer
		for range variantsPerRecording {
			rowsByName[name] = createVariant(random, recording).appendRows(rowsByName[name])
		}
	}

	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return err
	}
	for name, rows := range rowsByName {
		data, err := binary.Append(nil, binary.LittleEndian, rows)
		if err != nil {
			return fmt.Errorf("serialise %s: %w", name, err)
		}
		if err := os.WriteFile(filepath.Join(outputDirectory, name+".f32"), data, 0o644); err != nil {
			return err
		}
	}
	return nil
}
