// Command generate synthesises a training set for one of the two ensemble networks.
package main

import (
	"context"
	"flag"
	"fmt"
	"log"
	"os"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/corpus"
	"dohray/server/training/soundbank"
	"dohray/server/training/vocadito"
)

var (
	task            = flag.String("task", "parts", `"parts", "motets" or "melody"`)
	exampleCount    = flag.Int("example-count", 1000, "number of 8-second examples")
	seed            = flag.Uint64("seed", 1, "seed of every random choice")
	hymnsPath       = flag.String("hymns", corpus.DefaultPath, "compiled hymn collection")
	soundFontPath   = flag.String("sound-font", "", "General MIDI SoundFont")
	vocalsDirectory = flag.String("vocals", "", "directory of solo recordings, as NAME.flac with notes in NAME.json")
	cacheDirectory  = flag.String("cache", "", "directory for the tones rendered from the SoundFont")
	outputPath      = flag.String("output", "", "training set to write")
)

func main() {
	flag.Parse()
	if err := generateTrainingSet(context.Background()); err != nil {
		log.Fatal(err)
	}
}

func generateTrainingSet(ctx context.Context) error {
	arrange, isKnown := map[string]arranger{"parts": arrangePartsScene, "motets": arrangeMotetScene, "melody": arrangeMelodyScene}[*task]
	if !isKnown {
		return fmt.Errorf("unknown task %q", *task)
	}
	sources, err := loadSources(ctx)
	if err != nil {
		return err
	}
	file, err := os.Create(*outputPath)
	if err != nil {
		return err
	}
	defer file.Close()
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index := 0; index < *exampleCount && ctx.Err() == nil; index++ {
		group.Go(func() error {
			record, err := createRecord(ctx, newScene(synth.NewRandom(*seed, uint64(index)), sources), arrange)
			if err != nil {
				return fmt.Errorf("create example %d: %w", index, err)
			}
			_, err = file.WriteAt(record, int64(index*len(record)))
			return err
		})
	}
	return group.Wait()
}

// sources is the material that scenes draw from.
type sources struct {
	hymns  []corpus.Tune
	sounds soundbank.Bank
	vocals []vocadito.Recording
}

func loadSources(ctx context.Context) (sources, error) {
	hymns, _, err := corpus.Load(*hymnsPath)
	if err != nil {
		return sources{}, err
	}
	hymns = slices.DeleteFunc(hymns, func(hymn corpus.Tune) bool { return len(hymn.Parts) != synth.VoiceCount })
	sounds, err := soundbank.Load(ctx, *soundFontPath, *cacheDirectory)
	if err != nil {
		return sources{}, err
	}
	vocals, err := vocadito.Load(ctx, *vocalsDirectory)
	return sources{hymns, sounds, vocals}, err
}
