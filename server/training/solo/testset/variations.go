package main

import (
	"slices"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/corpus"
)

// Hymns have hardly any triplets or syncopation, so these functions write them in.

// addTriplets turns some quarter notes into a triplet that visits the next pitch.
func addTriplets(random synth.Random, tune corpus.Tune, melody []score.Sound) []score.Sound {
	const tripletProbability = 0.15
	var varied []score.Sound
	for index, sound := range melody {
		isOnBeat := (sound.StartTick+tune.GetOpeningOffsetTicks())%score.TicksPerQuarter == 0
		if index+1 == len(melody) || !isOnBeat || sound.DurationTicks != score.TicksPerQuarter || sound.LineEnd || !random.Bernoulli(tripletProbability) {
			varied = append(varied, sound)
			continue
		}
		for position, midiPitch := range []int{sound.MIDIPitch, melody[index+1].MIDIPitch, sound.MIDIPitch} {
			const durationTicks = score.TicksPerQuarter / 3
			varied = append(varied, score.Sound{StartTick: sound.StartTick + position*durationTicks, DurationTicks: durationTicks, MIDIPitch: midiPitch})
		}
	}
	return varied
}

// addSyncopation starts some notes of beats 1 and 3 an eighth early, as choruses do.
func addSyncopation(random synth.Random, tune corpus.Tune, melody []score.Sound) []score.Sound {
	const anticipationProbability, eighthTicks = 0.4, score.TicksPerQuarter / 2
	varied := slices.Clone(melody)
	for index := 1; index < len(varied); index++ {
		previous, sound := &varied[index-1], &varied[index]
		isOnStrongBeat := (sound.StartTick+tune.GetOpeningOffsetTicks())%(2*score.TicksPerQuarter) == 0
		if isOnStrongBeat && previous.DurationTicks >= score.TicksPerQuarter && !previous.LineEnd && random.Bernoulli(anticipationProbability) {
			previous.DurationTicks -= eighthTicks
			sound.StartTick -= eighthTicks
			sound.DurationTicks += eighthTicks
		}
	}
	return varied
}
