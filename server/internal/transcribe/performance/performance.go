// Package performance describes notes as they were sung or played: in seconds and
// fractional pitches, before key and rhythm are decoded.
package performance

import "dohray/server/internal/score"

// NoteEvent is one performed note. Times count from the start of the excerpt.
type NoteEvent struct {
	OnsetSec  float64 `json:"onsetSec"`
	OffsetSec float64 `json:"offsetSec"`
	// MIDIPitch is fractional and relative to A4 = 440 Hz, with no correction for tuning or drift.
	MIDIPitch float64 `json:"midiPitch"`
	// Confidence is the detector's probability that the note exists at this pitch.
	Confidence float64 `json:"-"`
	// FalseOnsetProbability is the probability that the note is only the rest of the previous one.
	FalseOnsetProbability float64 `json:"-"`
	// MelismaProbability is the probability that the note continues the previous note's
	// syllable. Zero means that the detector does not estimate it.
	MelismaProbability float64 `json:"-"`
	// Vowel is zero when the detector does not measure it.
	Vowel Vowel `json:"-"`
	// Halves is nil, or the two notes that this one may really be.
	Halves []NoteEvent `json:"-"`
}

// Vowel holds a note's levels in wide bands from 400 Hz to 3.8 kHz, in decibels above their mean.
type Vowel [7]float32

// DurationSec returns the sounding length of the note.
func (event NoteEvent) DurationSec() float64 {
	return event.OffsetSec - event.OnsetSec
}

// Part is one monophonic line. Its events are sorted by onset and do not overlap.
type Part struct {
	Name   score.PartName
	Events []NoteEvent
}

// ExpandHalves returns parts with every event replaced by its Halves, if it has them.
// The rhythm decoder joins again those that fit no rhythm.
func ExpandHalves(parts []Part) []Part {
	expanded := make([]Part, len(parts))
	for index, part := range parts {
		var events []NoteEvent
		for _, event := range part.Events {
			if event.Halves == nil {
				events = append(events, event)
			}
			events = append(events, event.Halves...)
		}
		expanded[index] = Part{Name: part.Name, Events: events}
	}
	return expanded
}
