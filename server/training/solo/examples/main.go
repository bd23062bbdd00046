// Command examples writes the training data of the onset network: rows of float32 features and targets.
package main

import (
	"context"
	"encoding/binary"
	"errors"
	"flag"
	"log"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/soundbank"
	"dohray/server/training/vocadito"
)

const (
	syntheticExampleCount = 1400
	variantsPerRecording  = 40
)

type settings struct {
	recordingDirectory, heldOutSingers, soundFontPath, outputDirectory string
	seed                                                               uint64
}

func main() {
	var settings settings
	flag.StringVar(&settings.recordingDirectory, "recordings", "", "directory of vocadito recordings and their labels")
	flag.StringVar(&settings.heldOutSingers, "held-out", "", "comma-separated singers to leave out")
	flag.StringVar(&settings.soundFontPath, "sound-font", "", "General MIDI SoundFont")
	flag.StringVar(&settings.outputDirectory, "output", "", "existing directory for recorded.f32 and synthetic.f32")
	flag.Uint64Var(&settings.seed, "seed", 1, "seed of every random draw")
	flag.Parse()
	if err := errors.Join(settings.writeRecorded(context.Background()), settings.writeSynthetic(context.Background())); err != nil {
		log.Fatal(err)
	}
}

func (settings settings) writeRecorded(ctx context.Context) error {
	recordings, err := vocadito.Load(ctx, settings.recordingDirectory)
	if err != nil {
		return err
	}
	recordings = slices.DeleteFunc(recordings, func(recording vocadito.Recording) bool {
		return slices.Contains(strings.Split(settings.heldOutSingers, ","), recording.Singer)
	})
	return settings.writeExamples("recorded.f32", variantsPerRecording*len(recordings), func(random synth.Random, index int) example {
		return createVariant(random, recordings[index%len(recordings)])
	})
}

func (settings settings) writeSynthetic(ctx context.Context) error {
	bank, err := soundbank.Load(ctx, settings.soundFontPath, settings.outputDirectory)
	if err != nil {
		return err
	}
	return settings.writeExamples("synthetic.f32", syntheticExampleCount, func(random synth.Random, _ int) example {
		return synthesiseExample(random, bank)
	})
}

func (settings settings) writeExamples(fileName string, count int, createExample func(random synth.Random, index int) example) error {
	file, err := os.Create(filepath.Join(settings.outputDirectory, fileName))
	if err != nil {
		return err
	}
	for index := 0; index < count && err == nil; index++ {
		err = binary.Write(file, binary.LittleEndian, createExample(synth.NewRandom(settings.seed, uint64(index)), index).computeRows())
	}
	return errors.Join(err, file.Close())
}
