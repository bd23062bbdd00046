package main

import (
	"slices"

	"dohray/server/internal/harmony/chord"
	"dohray/server/internal/harmony/progression"
	"dohray/server/internal/score"
	"dohray/server/training/corpus"
)

// example is a melody note with the chord that its published setting has under it.
type example struct {
	note           progression.Note
	melodyFeatures []string
	// previous is nil at the start of a tune and after a unison passage.
	previous *chord.Chord
	expected chord.Chord
}

func (example example) listFeatures() []string {
	if example.previous == nil {
		return example.melodyFeatures
	}
	return slices.Concat(example.melodyFeatures, progression.ListTransitionFeatures(*example.previous, example.note))
}

// listExamples reads each tune twice: as published, and as a transcription would have it.
func listExamples(tunes []corpus.Tune) []example {
	var examples []example
	for _, tune := range tunes {
		for _, music := range []score.Score{tune.Score, corpus.RemoveWords(tune.Score)} {
			notes := progression.AnalyseMelody(music)
			var previous *chord.Chord
			for index, harmony := range progression.IdentifyChords(notes, tune.Parts[1:]) {
				if harmony != nil {
					examples = append(examples, example{notes[index], progression.ListMelodyFeatures(notes, index), previous, *harmony})
				}
				previous = harmony
			}
		}
	}
	return examples
}
