// Command testset writes hymn tunes sung by the synthetic amateur, one directory per category,
// as the audio and label files that `npm run eval` reads.
package main

import (
	"context"
	"flag"
	"fmt"
	"log"
	"path/filepath"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/clip"
	"dohray/server/training/corpus"
)

const clipsPerCategory = 24

func main() {
	outputDirectory := flag.String("output", "", "directory to write")
	useTrainingTunes := flag.Bool("training-tunes", false, "sing the training tunes, to tune parameters on, instead of the held-out ones")
	flag.Parse()

	trainingTunes, tunes, err := corpus.Load(corpus.DefaultPath)
	if err != nil {
		log.Fatal(err)
	}
	if *useTrainingTunes {
		tunes = trainingTunes
	}
	for index, category := range categories {
		random := synth.NewRandom(2, uint64(index))
		if err := writeCategory(context.Background(), random, category, tunes, filepath.Join(*outputDirectory, category.name)); err != nil {
			log.Fatal(err)
		}
	}
}

func writeCategory(ctx context.Context, random synth.Random, category category, tunes []corpus.Tune, directory string) error {
	tunes = category.selectTunes(random, tunes)
	if len(tunes) == 0 {
		return fmt.Errorf("no tune fits category %s: build the full hymn collection first", category.name)
	}
	log.Printf("%s: %d clips of %d tunes", category.name, clipsPerCategory, min(clipsPerCategory, len(tunes)))
	for index := range clipsPerCategory {
		samples, labels, err := category.createClip(ctx, random, tunes[index%len(tunes)])
		if err != nil {
			return err
		}
		if err := clip.Write(ctx, filepath.Join(directory, fmt.Sprintf("%02d", index)), samples, labels); err != nil {
			return err
		}
	}
	return nil
}
