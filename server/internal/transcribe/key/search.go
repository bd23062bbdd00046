package key

import (
	"cmp"
	"math"
	"slices"

	"dohray/server/internal/transcribe/beam"
	"dohray/server/internal/transcribe/key/melody"
)

const (
	// The beam narrows after this many notes of each part, by which most dohs have been ruled out.
	wideBeamCount = 60

	maxPartCount = 4
	// Hypotheses merge when their dohs agree within about this many semitones.
	dohMergeSemitones = 0.3
)

// pass holds the settings of one beam search over all observations.
type pass struct {
	openingBeamWidth, laterBeamWidth int
	costMargin                       float64
	// accidentalFactor multiplies the probability of each note outside the scale.
	accidentalFactor float64
	// vowelWeight is the exponent of the evidence from vowels.
	vowelWeight float64
}

// state is the reading of one observation. An opening state precedes the first observation.
type state struct {
	mode      melody.Mode
	partIndex int8
	// pitches holds each part's latest written pitch, in semitones above doh.
	pitches [maxPartCount]int8
	note    melody.Note
	tuning  tuning
}

type hypothesis = beam.Hypothesis[state]

// searchReadings returns the surviving readings of the observations, sorted by ascending cost.
func (pass pass) searchReadings(openings []*hypothesis, observations []*observation, partCount int) []*hypothesis {
	search := beam.NewSearch[state](pass.openingBeamWidth, pass.costMargin*math.Sqrt(float64(partCount)))
	hypotheses, lastObservations := openings, make([]*observation, partCount)
	for index, observation := range observations {
		if index == wideBeamCount*partCount {
			search.Width = pass.laterBeamWidth
		}
		for _, parent := range hypotheses {
			pass.extend(search, parent, observation, partCount)
		}
		hypotheses, lastObservations[observation.partIndex] = search.FinishStep(), observation
	}
	for _, hypothesis := range hypotheses {
		for _, last := range lastObservations {
			degree := melody.GetDegree(int(hypothesis.State.pitches[last.partIndex]))
			hypothesis.Cost -= math.Log(float64(last.model.Last[hypothesis.State.mode][degree]))
		}
	}
	slices.SortStableFunc(hypotheses, func(left, right *hypothesis) int { return cmp.Compare(left.Cost, right.Cost) })
	return hypotheses
}

// extend offers the beam the written pitches that are near the observation.
func (pass pass) extend(search *beam.Search[state], parent *hypothesis, observation *observation, partCount int) {
	mode, tuning := parent.State.mode, &parent.State.tuning
	latest := findLatestNote(parent, observation)
	var intervals melody.Distribution
	if latest != nil {
		height := tuning.doh + float64(latest.Pitch) - observation.meanMIDIPitch
		intervals = observation.model.Predict(melody.Context{Mode: mode, Latest: latest, HeightSemitones: height, NextLength: observation.length})
	}
	names := observation.laterNames
	names.addEarlierNotes(observation.vowel, latest)

	nearest := int(math.Round(observation.MIDIPitch - tuning.doh))
	for pitch := nearest - tuning.intonation.maxError; pitch <= nearest+tuning.intonation.maxError; pitch++ {
		interval, probability := 0, float64(observation.model.First[mode][melody.GetDegree(pitch)])
		if latest != nil {
			interval = pitch - latest.Pitch
			probability = intervals.GetProbability(interval)
		}
		if melody.IsAccidental(pitch) {
			probability *= pass.accidentalFactor * tuning.intonation.accidentalFactor
		}
		next := parent.State
		next.partIndex, next.pitches[observation.partIndex] = int8(observation.partIndex), int8(pitch)
		next.note = melody.Note{Pitch: pitch, Length: observation.length, Previous: latest}
		next.tuning.predict(interval, partCount)
		probability *= next.tuning.correct(observation.MIDIPitch-float64(pitch), observation.DurationSec())
		cost := parent.Cost - math.Log(probability) + pass.vowelWeight*names.computeCost(pitch)
		search.Add(next.computeMergeKey(), hypothesis{State: next, Cost: cost, Parent: parent})
	}
}

// findLatestNote returns the note before observation in its part, or nil.
func findLatestNote(hypothesis *hypothesis, observation *observation) *melody.Note {
	if observation.eventIndex == 0 {
		return nil
	}
	for int(hypothesis.State.partIndex) != observation.partIndex {
		hypothesis = hypothesis.Parent
	}
	return &hypothesis.State.note
}

func (state *state) computeMergeKey() int {
	key := int(math.Floor(state.tuning.doh/dohMergeSemitones))<<2 | state.tuning.intonation.index<<1 | int(state.mode)
	for _, pitch := range state.pitches {
		key = key<<8 | int(uint8(pitch))
	}
	return key
}
