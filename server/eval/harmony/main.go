// Command harmony harmonises every melody of the hymn collection, counts the faults, and
// compares the chords with the published settings of the held-out tunes.
package main

import (
	"fmt"
	"log"
	"slices"
	"time"

	"dohray/server/internal/harmony"
	"dohray/server/internal/harmony/harmonytest"
	"dohray/server/internal/harmony/progression"
	"dohray/server/internal/score"
	"dohray/server/training/corpus"
)

func main() {
	if err := printFaults(); err != nil {
		log.Fatal(err)
	}
	if err := printAgreement(); err != nil {
		log.Fatal(err)
	}
}

func printFaults() error {
	hymns, err := corpus.LoadAll(corpus.DefaultPath)
	if err != nil {
		return err
	}
	var faults harmonytest.Faults
	var durations []time.Duration
	for _, hymn := range hymns {
		start := time.Now()
		parts, err := harmony.Harmonise(hymn.Score)
		if err != nil {
			return fmt.Errorf("harmonise %s: %w", hymn.ID, err)
		}
		durations = append(durations, time.Since(start))
		faults.Add(parts)
	}
	slices.Sort(durations)
	fmt.Printf("%d melodies: %+v, median %v, slowest %v\n", len(hymns), faults, durations[len(durations)/2], slices.Max(durations))
	return nil
}

// agreement counts the melody notes under which two settings have the same chord.
type agreement struct {
	noteCount, triadCount, inversionCount float64
}

func printAgreement() error {
	_, heldOut, err := corpus.Load(corpus.DefaultPath)
	if err != nil {
		return err
	}
	var withWords, withoutWords agreement
	for _, tune := range heldOut {
		if err := withWords.add(tune.Score, tune.Score); err != nil {
			return err
		}
		if err := withoutWords.add(corpus.RemoveWords(tune.Score), tune.Score); err != nil {
			return err
		}
	}
	fmt.Printf("%d held-out tunes\n  with words and line ends: %v\n  bare melody: %v\n", len(heldOut), withWords, withoutWords)
	return nil
}

func (total *agreement) add(melody, published score.Score) error {
	parts, err := harmony.Harmonise(melody)
	if err != nil {
		return err
	}
	notes := progression.AnalyseMelody(published)
	actual := progression.IdentifyChords(notes, parts[1:])
	for index, expected := range progression.IdentifyChords(notes, published.Parts[1:]) {
		if expected == nil {
			continue
		}
		total.noteCount++
		if actual[index] != nil && actual[index].HasSameTriad(*expected) {
			total.triadCount++
			if actual[index].Bass == expected.Bass {
				total.inversionCount++
			}
		}
	}
	return nil
}

func (total agreement) String() string {
	return fmt.Sprintf("same triad %.3f, same triad and bass %.3f", total.triadCount/total.noteCount, total.inversionCount/total.noteCount)
}
