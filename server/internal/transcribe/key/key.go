// Package key decodes doh, its drift and the written pitch of every note together.
package key

import (
	"cmp"
	"math"
	"slices"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/performance"
)

const (
	maxCandidateCount = 3
	// The written key is the one in which this many opening notes were performed.
	openingNoteCount = 12
	// Notes are not independent evidence, so costs are divided by this before they become confidences.
	confidenceTemperature = 2.5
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
	roles := make([]role, len(parts))
	pitches := make([][]Pitch, len(parts))
	for index, part := range parts {
		roles[index], pitches[index] = getRole(index, part.Name), make([]Pitch, len(part.Events))
	}
	observations := listObservations(parts, roles)
	groups := groupByDoh(searchReadings(observations, roles))

	path := groups[0].best.TracePath()
	writtenDoh := int(math.Round(path[min(openingNoteCount, len(path))-1].doh))
	for index, observation := range observations {
		pitch := int(path[index].pitches[observation.partIndex])
		pitches[observation.partIndex][observation.eventIndex] = Pitch{
			MIDIPitch:      writtenDoh + pitch,
			ErrorSemitones: observation.midiPitch - path[index].doh - float64(pitch),
		}
	}
	return Reading{Candidates: createCandidates(groups, writtenDoh), Pitches: pitches}
}

func listObservations(parts []performance.Part, roles []role) []observation {
	var observations []observation
	for partIndex, part := range parts {
		for eventIndex, event := range part.Events {
			observations = append(observations, observation{
				partIndex: partIndex, eventIndex: eventIndex, role: roles[partIndex],
				onsetSec: event.OnsetSec, midiPitch: event.MIDIPitch,
				errorVariance: square(noteErrorSemitones) + square(shortNoteErrorSemitoneSec/event.DurationSec()),
			})
		}
	}
	slices.SortStableFunc(observations, func(left, right observation) int { return cmp.Compare(left.onsetSec, right.onsetSec) })
	return observations
}

// dohGroup sums the readings that end with one doh.
type dohGroup struct {
	best *hypothesis
	// shift is that doh's degree in the cheapest reading.
	shift  int
	weight float64
}

// groupByDoh returns the groups by descending weight.
func groupByDoh(hypotheses []*hypothesis) []dohGroup {
	slices.SortStableFunc(hypotheses, func(left, right *hypothesis) int { return cmp.Compare(left.Cost, right.Cost) })
	var groups []dohGroup
	for _, hypothesis := range hypotheses {
		shift := getDegree(int(math.Round(hypothesis.State.doh - hypotheses[0].State.doh)))
		if !slices.ContainsFunc(groups, func(group dohGroup) bool { return group.shift == shift }) {
			groups = append(groups, dohGroup{hypothesis, shift, math.Exp((hypotheses[0].Cost - hypothesis.Cost) / confidenceTemperature)})
		}
	}
	return groups
}

func createCandidates(groups []dohGroup, writtenDoh int) []score.KeyCandidate {
	totalWeight := 0.0
	for _, group := range groups {
		totalWeight += group.weight
	}
	var candidates []score.KeyCandidate
	for _, group := range groups[:min(maxCandidateCount, len(groups))] {
		tonic, mode := writtenDoh+group.shift, group.best.State.scale.mode
		if mode == score.Minor {
			tonic += lahDegree
		}
		candidates = append(candidates, score.KeyCandidate{Tonic: getDegree(tonic), Mode: mode, Confidence: group.weight / totalWeight})
	}
	return candidates
}
