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
	// The parts of a choir are not independent either.
	confidenceTemperature = 3.5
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
	hypotheses := searchReadings(observations, roles)
	slices.SortStableFunc(hypotheses, func(left, right *hypothesis) int { return cmp.Compare(left.Cost, right.Cost) })

	path := hypotheses[0].TracePath()
	writtenDoh := int(math.Round(path[min(openingNoteCount, len(path))-1].tuning.doh))
	for index, observation := range observations {
		pitch := int(path[index].pitches[observation.partIndex])
		pitches[observation.partIndex][observation.eventIndex] = Pitch{
			MIDIPitch:      writtenDoh + pitch,
			ErrorSemitones: observation.midiPitch - path[index].tuning.doh - float64(pitch),
		}
	}
	temperature := confidenceTemperature * math.Sqrt(float64(len(parts)))
	return Reading{Candidates: listCandidates(hypotheses, writtenDoh, temperature), Pitches: pitches}
}

func listObservations(parts []performance.Part, roles []role) []observation {
	var observations []observation
	for partIndex, part := range parts {
		for eventIndex, event := range part.Events {
			observations = append(observations, observation{
				partIndex: partIndex, eventIndex: eventIndex, role: roles[partIndex],
				onsetSec: event.OnsetSec, midiPitch: event.MIDIPitch,
				errorVariance: computeNoteVariance(event.DurationSec()),
			})
		}
	}
	slices.SortStableFunc(observations, func(left, right observation) int { return cmp.Compare(left.onsetSec, right.onsetSec) })
	return observations
}

// listCandidates turns the cheapest hypothesis of each doh into a key. hypotheses is sorted by
// ascending cost, and the first is written with writtenDoh.
func listCandidates(hypotheses []*hypothesis, writtenDoh int, temperature float64) []score.KeyCandidate {
	var candidates []score.KeyCandidate
	var isListed [degreeCount]bool
	best, bestDoh, totalWeight := hypotheses[0], computeMeanDoh(hypotheses[0]), 0.0
	for _, hypothesis := range hypotheses {
		doh := getDegree(writtenDoh + int(math.Round(computeMeanDoh(hypothesis)-bestDoh)))
		if isListed[doh] {
			continue
		}
		isListed[doh] = true
		candidate := score.KeyCandidate{Tonic: doh, Mode: hypothesis.State.scale.mode, Confidence: math.Exp((best.Cost - hypothesis.Cost) / temperature)}
		if candidate.Mode == score.Minor {
			candidate.Tonic = getDegree(doh + lahDegree)
		}
		totalWeight += candidate.Confidence
		candidates = append(candidates, candidate)
	}
	for index := range candidates {
		candidates[index].Confidence /= totalWeight
	}
	return candidates[:min(maxCandidateCount, len(candidates))]
}

func computeMeanDoh(hypothesis *hypothesis) float64 {
	sum, count := 0.0, 0.0
	for ; hypothesis != nil; hypothesis = hypothesis.Parent {
		sum, count = sum+hypothesis.State.tuning.doh, count+1
	}
	return sum / count
}
