// Package synth composes and renders labelled audio: choirs, instruments, bands, rooms and
// phone microphones. Training and tests use it; the server does not link it.
//
// The numbers in this package are mostly the limits of random draws. They are deliberately wider
// than real performances, so that a real recording looks like one more draw to the network.
package synth

import (
	"math"
	"slices"
)

// The indices of the voices in Piece.Lines.
const (
	Soprano = iota
	Alto
	Tenor
	Bass
	VoiceCount
)

// Note is a note to perform, or the label of a performed note.
type Note struct {
	OnsetSec  float64 `json:"onsetSec"`
	OffsetSec float64 `json:"offsetSec"`
	MIDIPitch float64 `json:"midiPitch"`
	// IsMelisma means that the note continues the previous note's syllable.
	IsMelisma bool `json:"-"`
}

// Line is a monophonic sequence of notes, sorted by onset.
type Line []Note

// Piece is music in four voices. A voice that does not take part has an empty line.
type Piece struct {
	Lines   [VoiceCount]Line
	BeatSec float64
	// FirstBeatSec is the time of the first beat, which is negative in an excerpt.
	FirstBeatSec float64
}

// Transpose returns a copy of line that is higher by semitones.
func (line Line) Transpose(semitones float64) Line {
	return line.Detune(semitones, 0)
}

// Detune returns a copy of line whose tuning starts at startSemitones and drifts linearly.
func (line Line) Detune(startSemitones, semitonesPerSec float64) Line {
	detuned := slices.Clone(line)
	for index, note := range line {
		detuned[index].MIDIPitch += startSemitones + semitonesPerSec*note.OnsetSec
	}
	return detuned
}

// Crop returns the notes that sound from startSec for durationSec, timed from startSec.
func (line Line) Crop(startSec, durationSec float64) Line {
	var cropped Line
	for _, note := range line {
		note.OnsetSec -= startSec
		note.OffsetSec -= startSec
		if note.OffsetSec > 0 && note.OnsetSec < durationSec {
			cropped = append(cropped, note)
		}
	}
	return cropped
}

// Detune applies Line.Detune to every voice.
func (piece Piece) Detune(startSemitones, semitonesPerSec float64) Piece {
	for voice, line := range piece.Lines {
		piece.Lines[voice] = line.Detune(startSemitones, semitonesPerSec)
	}
	return piece
}

// Crop applies Line.Crop to every voice.
func (piece Piece) Crop(startSec, durationSec float64) Piece {
	for voice, line := range piece.Lines {
		piece.Lines[voice] = line.Crop(startSec, durationSec)
	}
	piece.FirstBeatSec -= startSec
	return piece
}

// DurationSec returns the offset of the last note.
func (piece Piece) DurationSec() float64 {
	var durationSec float64
	for _, note := range slices.Concat(piece.Lines[:]...) {
		durationSec = max(durationSec, note.OffsetSec)
	}
	return durationSec
}

// findChord returns the pitches that sound at timeSec, from the bass up.
func (piece Piece) findChord(timeSec float64) []float64 {
	var pitches []float64
	for _, line := range slices.Backward(piece.Lines[:]) {
		for _, note := range line {
			if note.OnsetSec <= timeSec && timeSec < note.OffsetSec {
				pitches = append(pitches, note.MIDIPitch)
			}
		}
	}
	return pitches
}

// moveToOctave returns the octave of pitch that is nearest to centre.
func moveToOctave(pitch, centre float64) float64 {
	return centre + math.Remainder(pitch-centre, 12)
}
