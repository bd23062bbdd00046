package audio

import "math"

const (
	concertPitchHz   = 440
	concertPitchMIDI = 69
)

// ConvertHzToMIDI returns the fractional MIDI pitch of a frequency.
func ConvertHzToMIDI(frequencyHz float64) float64 {
	return concertPitchMIDI + 12*math.Log2(frequencyHz/concertPitchHz)
}

// ConvertMIDIToHz returns the frequency of a fractional MIDI pitch.
func ConvertMIDIToHz(midiPitch float64) float64 {
	return concertPitchHz * math.Exp2((midiPitch-concertPitchMIDI)/12)
}
