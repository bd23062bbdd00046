package key

import (
	"math"

	"dohray/server/internal/transcribe/beam"
	"dohray/server/internal/transcribe/prior"
)

const (
	beamWidth      = 150
	beamCostMargin = 18
	maxPartCount   = 4
	// Hypotheses merge when their dohs agree within about this many semitones.
	dohMergeSemitones = 0.25
)

// Standard deviations of a typical amateur's intonation, in semitones.
const (
	// noteErrorSemitones affects one note only.
	noteErrorSemitones = 0.22
	// shortNoteErrorSemitoneSec, divided by the note's duration, adds to that error.
	shortNoteErrorSemitoneSec = 0.04
	// driftSemitones moves doh between two notes of a part.
	driftSemitones = 0.07
	// leapDriftRatio moves doh by a share of each interval, because a misjudged leap persists.
	leapDriftRatio = 0.025
)

// observation is a performed note of any part.
type observation struct {
	partIndex, eventIndex int
	role                  role
	onsetSec, midiPitch   float64
	errorVariance         float64
}

// state is the reading of one observation. doh and dohVariance form a Kalman filter.
type state struct {
	scale            *scale
	doh, dohVariance float64
	errorScale       prior.ErrorScale
	// pitches holds each part's latest written pitch, in semitones above doh.
	pitches [maxPartCount]int8
	motions [maxPartCount]motion
}

type hypothesis = beam.Hypothesis[state]

// searchReadings returns the surviving readings of the observations, with the cost of their endings.
func searchReadings(observations []observation, roles []role) []*hypothesis {
	search := beam.NewSearch[state](beamWidth, beamCostMargin)
	hypotheses := listOpenings(observations[0])
	for _, observation := range observations[1:] {
		for _, parent := range hypotheses {
			nearest := int(math.Round(observation.midiPitch - parent.State.doh))
			for pitch := nearest - 1; pitch <= nearest+1; pitch++ {
				child := extend(parent, observation, pitch, len(roles))
				search.Add(child.State.computeMergeKey(), child)
			}
		}
		hypotheses = search.FinishStep()
	}
	for _, hypothesis := range hypotheses {
		for partIndex, role := range roles {
			hypothesis.Cost += hypothesis.State.scale.lines[role].lastCosts[getDegree(int(hypothesis.State.pitches[partIndex]))]
		}
	}
	return hypotheses
}

func listOpenings(first observation) []*hypothesis {
	var openings []*hypothesis
	for _, scale := range getScales() {
		for degree, cost := range scale.lines[first.role].firstCosts {
			opening := state{scale: scale, doh: first.midiPitch - float64(degree), dohVariance: first.errorVariance}
			opening.pitches[first.partIndex] = int8(degree)
			openings = append(openings, &hypothesis{State: opening, Cost: scale.cost + cost})
		}
	}
	return openings
}

// extend reads the observation as the written pitch, in semitones above doh.
func extend(parent *hypothesis, observation observation, pitch, partCount int) hypothesis {
	next, partIndex := parent.State, observation.partIndex
	line := &next.scale.lines[observation.role]
	interval, cost := 0, line.firstCosts[getDegree(pitch)]
	if observation.eventIndex > 0 {
		previous := int(next.pitches[partIndex])
		interval = pitch - previous
		cost = line.intervalCosts[getDegree(previous)][next.motions[partIndex]][getIntervalIndex(interval)]
	}
	next.pitches[partIndex], next.motions[partIndex] = int8(pitch), classifyMotion(interval)

	next.dohVariance += (square(driftSemitones) + square(leapDriftRatio*float64(interval))) / square(float64(partCount))
	deviation := observation.midiPitch - next.doh - float64(pitch)
	typicalVariance := next.dohVariance + observation.errorVariance
	variance := typicalVariance * next.errorScale.Value()
	cost += prior.ComputeErrorCost(deviation, variance)

	gain := min(1, prior.ComputeInlierWeight(deviation, variance)) * next.dohVariance / typicalVariance
	next.doh += gain * deviation
	next.dohVariance *= 1 - gain
	next.errorScale = next.errorScale.AddError(deviation, typicalVariance)
	return hypothesis{State: next, Cost: parent.Cost + cost, Parent: parent}
}

func (state *state) computeMergeKey() int {
	key := int(math.Floor(state.doh/dohMergeSemitones))<<2 | state.scale.index
	for _, pitch := range state.pitches {
		key = key<<8 | int(uint8(pitch))
	}
	return key
}

func square(value float64) float64 {
	return value * value
}
