// Package harmony writes alto, tenor and bass under a melody, in hymn-book style.
package harmony

import (
	"errors"
	"fmt"
	"math"
	"slices"

	"dohray/server/internal/harmony/progression"
	"dohray/server/internal/score"
)

const (
	maxNoteCount = 4000
	maxMIDIPitch = 127
	// sopranoCentrePitch (A♭4) is the middle of a hymn melody's usual range.
	sopranoCentrePitch = 68
	// A melody whose mean pitch is within this distance of the centre keeps its octave.
	sopranoToleranceSemitones = 7
)

var (
	// ErrNoMelody reports a score whose first part has no note to harmonise.
	ErrNoMelody = errors.New("score has no melody notes")
	// ErrTooLong reports a melody past the limit.
	ErrTooLong = fmt.Errorf("melody has more than %d notes", maxNoteCount)
)

// Harmonise returns soprano, alto, tenor and bass for the first part of music. The soprano is
// that part, moved by octaves when it was sung outside the soprano range.
func Harmonise(music score.Score) ([]score.Part, error) {
	if len(music.Parts) == 0 {
		return nil, ErrNoMelody
	}
	if len(music.Parts[0].Notes) > maxNoteCount {
		return nil, ErrTooLong
	}
	melody := moveToSopranoRange(music.Parts[0].Notes)
	music.Parts = []score.Part{{Name: score.Soprano, Notes: melody}}

	notes, voicings := searchVoicings(progression.GetTrainedModel(), progression.AnalyseMelody(music))
	if len(notes) == 0 {
		return nil, ErrNoMelody
	}
	return append(music.Parts,
		score.Part{Name: score.Alto, Generated: true, Notes: writeVoice(melody, notes, voicings, alto)},
		score.Part{Name: score.Tenor, Generated: true, Notes: writeVoice(melody, notes, voicings, tenor)},
		score.Part{Name: score.Bass, Generated: true, Notes: writeVoice(melody, notes, voicings, bass)},
	), nil
}

func moveToSopranoRange(notes []score.Note) []score.Note {
	sounds := score.ListSounds(notes)
	distance := 0.0
	for _, sound := range sounds {
		distance += float64(sopranoCentrePitch-sound.MIDIPitch) / float64(len(sounds))
	}
	if math.Abs(distance) <= sopranoToleranceSemitones {
		return notes
	}
	shift := octave * int(math.Round(distance/octave))
	leavesMIDIRange := func(sound score.Sound) bool {
		return sound.MIDIPitch+shift < 0 || sound.MIDIPitch+shift > maxMIDIPitch
	}
	if slices.ContainsFunc(sounds, leavesMIDIRange) {
		return notes
	}
	moved := slices.Clone(notes)
	for index, note := range notes {
		if note.MIDIPitch != nil {
			moved[index].MIDIPitch = new(*note.MIDIPitch + shift)
		}
	}
	return moved
}
