package main

import (
	"math"

	"dohray/server/internal/transcribe/ensemble/synth"
)

// addOrnaments divides some notes into a grace note and the main note, in either order, on one syllable.
func addOrnaments(random synth.Random, line synth.Line) synth.Line {
	var ornamented synth.Line
	probability := random.Uniform(0.1, 0.4)
	for _, note := range line {
		graceSec, graceStep := random.Uniform(0.08, 0.17), synth.Choose(random, -4.0, -3, -2, -2, -2, -1, 1, 2, 2)
		if note.OffsetSec-note.OnsetSec < 2.5*graceSec || !random.Bernoulli(probability) {
			ornamented = append(ornamented, note)
			continue
		}
		first, second := note, note
		if random.Bernoulli(0.7) {
			first.MIDIPitch, first.OffsetSec = note.MIDIPitch+graceStep, note.OnsetSec+graceSec
		} else {
			// The next consonant takes the end of a final grace note, so that note is longer.
			second.MIDIPitch, first.OffsetSec = note.MIDIPitch+graceStep, note.OffsetSec-1.5*graceSec
		}
		second.OnsetSec, second.IsMelisma = first.OffsetSec, true
		ornamented = append(ornamented, first, second)
	}
	for index := 1; index < len(ornamented); index++ {
		// Only a new syllable can repeat a pitch.
		if math.Abs(ornamented[index].MIDIPitch-ornamented[index-1].MIDIPitch) < 0.5 {
			ornamented[index].IsMelisma = false
		}
	}
	return ornamented
}
