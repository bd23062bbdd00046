// Command priors fits the melody models and counts the rhythms of the training hymns, and writes
// the files that the key and rhythm decoders embed. Every run gives the same result.
//
//	go run ./training/priors
package main

import (
	"encoding/binary"
	"encoding/json"
	"log"
	"math"
	"os"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/key/melody"
	"dohray/server/internal/transcribe/prior"
	"dohray/server/internal/transcribe/rhythm"
	"dohray/server/training/corpus"
)

func main() {
	tunes, _, err := corpus.Load(corpus.DefaultPath)
	if err != nil {
		log.Fatal(err)
	}
	if err := writeMelodyModels("internal/transcribe/key/melody/models.f32", tunes); err != nil {
		log.Fatal(err)
	}
	if err := writeRhythmCounts("internal/transcribe/rhythm/counts.generated.json", tunes); err != nil {
		log.Fatal(err)
	}
}

func writeMelodyModels(path string, tunes []corpus.Tune) error {
	scores := make([]score.Score, len(tunes))
	for index, tune := range tunes {
		scores[index] = tune.Score
	}
	models, err := melody.Train(scores)
	if err != nil {
		return err
	}
	data, err := binary.Append(nil, binary.LittleEndian, models)
	if err != nil {
		return err
	}
	return os.WriteFile(path, data, 0o644)
}

func writeRhythmCounts(path string, tunes []corpus.Tune) error {
	totals, tuneCount := prior.Counts{}, 0
	for _, tune := range tunes {
		if counts := rhythm.CountTune(tune.Score); counts != nil {
			totals.AddTune(counts)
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
