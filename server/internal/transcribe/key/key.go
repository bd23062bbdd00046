// Package key decodes doh, its drift and the written pitch of every note together.
package key

import (
	"math"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/key/melody"
	"dohray/server/internal/transcribe/performance"
)

// The written key is the one in which this many opening notes were performed.
const openingNoteCount = 12

var modeProbabilities = [melody.ModeCount]float64{melody.Major: 0.8, melody.Minor: 0.2}

var (
	// keyPass compares all dohs. Of two that fit equally, a reader prefers the one with fewer accidentals.
	keyPass = pass{openingBeamWidth: 150, laterBeamWidth: 24, costMargin: 13, accidentalFactor: 0.5, vowelWeight: 1}
	// notePass reads the notes again in the best doh, knowing the performer and the later notes.
	// When an accidental and a mistuned note are about equally likely, it writes what was performed.
	notePass = pass{openingBeamWidth: 10, laterBeamWidth: 10, costMargin: 7, accidentalFactor: 1.5, vowelWeight: 1.5}
)

// Reading is the written form of performed pitches.
type Reading struct {
	// Candidates have distinct dohs and are sorted by descending confidence.
	Candidates []score.KeyCandidate
	// Pitches is indexed by part and event, and is written in the first candidate.
	Pitches [][]Pitch
}

// Pitch is the written pitch of one event.
type Pitch struct {
	MIDIPitch int
	// ErrorSemitones is how sharp the event was performed, after drift is removed.
	ErrorSemitones float64
}

// Decode reads one to four parts, each with at least one event, in one key and with one drift curve.
func Decode(parts []performance.Part) Reading {
	observations := listObservations(parts)
	hypotheses := keyPass.searchReadings(listOpenings(observations[0]), observations, len(parts))
	path := hypotheses[0].TracePath()[1:]
	writtenDoh := int(math.Round(getOpeningDoh(path)))

	pitches := make([][]Pitch, len(parts))
	for index, state := range rereadNotes(path, observations, len(parts)) {
		pitches[state.partIndex] = append(pitches[state.partIndex], Pitch{
			MIDIPitch:      writtenDoh + state.note.Pitch,
			ErrorSemitones: observations[index].MIDIPitch - state.tuning.doh - float64(state.note.Pitch),
		})
	}
	return Reading{Candidates: listCandidates(hypotheses, writtenDoh, len(parts)), Pitches: pitches}
}

// listOpenings lets the first note be any degree of either mode, by either kind of performer.
func listOpenings(first *observation) []*hypothesis {
	var openings []*hypothesis
	for mode := range melody.ModeCount {
		for _, intonation := range intonations {
			for degree := range melody.DegreeCount {
				opening := state{mode: mode, tuning: newTuning(intonation, first.MIDIPitch-float64(degree))}
				openings = append(openings, &hypothesis{State: opening, Cost: -math.Log(modeProbabilities[mode] * intonation.probability)})
			}
		}
	}
	return openings
}

func getOpeningDoh(path []state) float64 {
	return path[min(openingNoteCount, len(path))-1].tuning.doh
}

// rereadNotes runs notePass with what path, which has a state for each observation, knew only at its end.
func rereadNotes(path []state, observations []*observation, partCount int) []state {
	pitchesByPart := make([][]int, partCount)
	for _, state := range path {
		pitchesByPart[state.partIndex] = append(pitchesByPart[state.partIndex], state.note.Pitch)
	}
	for _, observation := range observations {
		observation.laterNames.addLaterNotes(observation.vowel, pitchesByPart[observation.partIndex][observation.eventIndex+1:])
	}
	last := path[len(path)-1]
	opening := state{mode: last.mode, tuning: newTuning(last.tuning.intonation, getOpeningDoh(path))}
	opening.tuning.errorScale = last.tuning.errorScale
	return notePass.searchReadings([]*hypothesis{{State: opening}}, observations, partCount)[0].TracePath()[1:]
}
