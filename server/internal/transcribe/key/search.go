package key

import (
	"math"

	"dohray/server/internal/transcribe/beam"
)

const (
	// The beam narrows after the opening notes, by which most dohs have been ruled out.
	openingBeamWidth = 150
	laterBeamWidth   = 40
	wideBeamCount    = 60
	beamCostMargin   = 16

	maxPartCount = 4
	// Hypotheses merge when their dohs agree within about this many semitones.
	dohMergeSemitones = 0.3
)

// observation is a performed note of any part.
type observation struct {
	partIndex, eventIndex int
	role                  role
	onsetSec, midiPitch   float64
	errorVariance         float64
}

// state is the reading of one observation.
type state struct {
	scale  *scale
	tuning tuning
	// pitches holds each part's latest written pitch, in semitones above doh.
	pitches [maxPartCount]int8
	motions [maxPartCount]motion
}

type hypothesis = beam.Hypothesis[state]

// searchReadings returns the surviving readings of the observations, with the cost of their endings.
func searchReadings(observations []observation, roles []role) []*hypothesis {
	search := beam.NewSearch[state](openingBeamWidth, beamCostMargin*math.Sqrt(float64(len(roles))))
	hypotheses := listOpenings(observations[0])
	for index, observation := range observations[1:] {
		if index == wideBeamCount*len(roles) {
			search.Width = laterBeamWidth
		}
		for _, parent := range hypotheses {
			extend(search, parent, observation, len(roles))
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
			opening := state{scale: scale, tuning: newTuning(first.midiPitch-float64(degree), first.errorVariance)}
			opening.pitches[first.partIndex] = int8(degree)
			openings = append(openings, &hypothesis{State: opening, Cost: scale.cost + cost})
		}
	}
	return openings
}

// extend offers the beam the three written pitches that are nearest to the observation.
func extend(search *beam.Search[state], parent *hypothesis, observation observation, partCount int) {
	var continuations continuations
	if partCount == 1 {
		continuations = findContinuations(parent)
	}
	nearest := int(math.Round(observation.midiPitch - parent.State.tuning.doh))
	for pitch := nearest - 1; pitch <= nearest+1; pitch++ {
		next := parent.State
		interval, melodyCost := next.moveTo(observation, pitch)
		next.tuning.predict(interval, partCount)
		errorCost := next.tuning.correct(observation.midiPitch-float64(pitch), observation.errorVariance)
		cost := parent.Cost + continuations.adjustCost(melodyCost, interval) + errorCost
		search.Add(next.computeMergeKey(), hypothesis{State: next, Cost: cost, Parent: parent})
	}
}

// moveTo sets the written pitch of the observation's part, and returns the interval and its cost.
func (state *state) moveTo(observation observation, pitch int) (interval int, cost float64) {
	line, partIndex := &state.scale.lines[observation.role], observation.partIndex
	cost = line.firstCosts[getDegree(pitch)]
	if observation.eventIndex > 0 {
		previous := int(state.pitches[partIndex])
		interval = pitch - previous
		cost = line.intervalCosts[getDegree(previous)][state.motions[partIndex]][getIntervalIndex(interval)]
	}
	state.pitches[partIndex], state.motions[partIndex] = int8(pitch), classifyMotion(interval)
	return interval, cost
}

func (state *state) computeMergeKey() int {
	key := int(math.Floor(state.tuning.doh/dohMergeSemitones))<<2 | state.scale.index
	for _, pitch := range state.pitches {
		key = key<<8 | int(uint8(pitch))
	}
	return key
}
