// Command priors counts the degrees and rhythms of the training hymns, and writes the counts
// that the key and rhythm decoders embed. It draws nothing at random.
//
//	go run ./training/priors
package main

import (
	"encoding/json"
	"log"
	"math"
	"os"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/key"
	"dohray/server/internal/transcribe/prior"
	"dohray/server/internal/transcribe/rhythm"
	"dohray/server/training/corpus"
)

func main() {
	tunes, _, err := corpus.Load(corpus.DefaultPath)
	if err != nil {
		log.Fatal(err)
	}
	if err := writeCounts("internal/transcribe/key/counts.generated.json", tunes, key.CountTune); err != nil {
		log.Fatal(err)
	}
	if err := writeCounts("internal/transcribe/rhythm/counts.generated.json", tunes, rhythm.CountTune); err != nil {
		log.Fatal(err)
	}
}

func writeCounts(path string, tunes []corpus.Tune, countTune func(score.Score) prior.Counts) error {
	totals, tuneCount := prior.Counts{}, 0
	for _, tune := range tunes {
		if counts := countTune(tune.Score); counts != nil {
			addTuneCounts(totals, counts)
			tuneCount++
		}
	}
	for _, outcomes := range totals {
		for outcome, weight := range outcomes {
			outcomes[outcome] = math.Round(weight)
		}
	}
	data, err := json.Marshal(totals)
	if err != nil {
		return err
	}
	log.Printf("%s: %d of %d tunes", path, tuneCount, len(tunes))
	return os.WriteFile(path, data, 0o644)
}

// addTuneCounts adds square roots, because a tune that repeats a figure is little further evidence for it.
func addTuneCounts(totals, counts prior.Counts) {
	for context, outcomes := range counts {
		for outcome, count := range outcomes {
			totals.Add(context, outcome, math.Sqrt(count))
		}
	}
}
