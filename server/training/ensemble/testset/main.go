// Command testset writes held-out hymns sung by synthetic choirs in a room, one directory per
// category, as the audio and label files that `npm run eval` reads.
package main

import (
	"context"
	"flag"
	"fmt"
	"log"
	"path/filepath"
	"slices"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/clip"
	"dohray/server/training/corpus"
)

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
	tunes = slices.DeleteFunc(tunes, func(tune corpus.Tune) bool { return len(tune.Parts) != synth.VoiceCount })
	if len(tunes) == 0 {
		log.Fatal("no tune has four parts: build the full hymn collection first")
	}
	for categoryIndex, category := range categories {
		random := synth.NewRandom(3, uint64(categoryIndex))
		for index := range category.clipCount {
			samples, labels := category.createClip(random, tunes[index*len(tunes)/category.clipCount])
			path := filepath.Join(*outputDirectory, category.name, fmt.Sprintf("%02d", index))
			if err := clip.Write(context.Background(), path, samples, labels); err != nil {
				log.Fatal(err)
			}
		}
	}
}
