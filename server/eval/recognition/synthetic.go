package main

import (
	"fmt"
	"slices"
	"time"

	"dohray/server/internal/hymn"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/singer"
	"dohray/server/training/corpus"
)

const (
	seed = 1
	// A performance has from minSungNoteCount notes up to twice as many.
	minSungNoteCount = 18
	// Transpositions cover the octave below the written key, for men's and women's voices.
	maxTransposeSemitones = 14
)

// printFoundRate has a synthetic amateur sing the opening of every tune.
func printFoundRate(index *hymn.Index) error {
	training, heldOut, err := corpus.Load(corpus.DefaultPath)
	if err != nil {
		return err
	}
	tunes := slices.Concat(training, heldOut)
	random := synth.NewRandom(seed, 0)
	foundCount, matchTime := 0, time.Duration(0)
	for _, tune := range tunes {
		melody, err := detectMelody(singOpening(random, tune))
		if err != nil {
			return fmt.Errorf("transcribe %s: %w", tune.ID, err)
		}
		start := time.Now()
		matches := index.RankEntries(melody, hymn.MinSimilarity)
		matchTime += time.Since(start)
		if slices.ContainsFunc(matches, func(candidate hymn.Match) bool {
			return candidate.Hymn.ID == tune.ID
		}) {
			foundCount++
		}
	}
	fmt.Printf("synthetic amateur: %d of %d tunes found, %v a match\n", foundCount, len(tunes), matchTime/time.Duration(len(tunes)))
	return nil
}

func singOpening(random synth.Random, tune corpus.Tune) []float32 {
	melody := tune.Melody()
	melody = melody[:min(len(melody), minSungNoteCount+random.IntN(minSungNoteCount+1))]
	shift := random.IntN(maxTransposeSemitones + 1)
	for index := range melody {
		melody[index].MIDIPitch -= shift
	}
	samples, _ := singer.Sing(random, melody, singer.ChooseAmateurStyle(random, float64(tune.TempoBPM)))
	singer.RecordOnPhone(random, samples)
	return samples
}
