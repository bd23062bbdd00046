// Package progression estimates which chord a hymn book would set under each note of a melody.
package progression

import (
	"slices"

	"dohray/server/internal/harmony/chord"
	"dohray/server/internal/score"
)

// Accent is the metrical strength of a note's onset.
type Accent int

// The accents, from weakest to strongest.
const (
	OffBeat Accent = iota
	WeakBeat
	MediumBeat
	Downbeat
)

// A melody without line ends closes a phrase on a long note, after at least this many notes.
const minPhraseNoteCount = 5

// Note is a sound of the melody with the context that decides its chord.
type Note struct {
	score.Sound
	Key score.Key
	// Degree is the distance above doh, from 0 to 11 semitones.
	Degree int
	Accent Accent
	// IsShort and IsLong compare the note with the melody's median length.
	IsShort, IsLong bool
	// IsStepwise means that the note is approached or left by a step.
	IsStepwise bool
	EndsPhrase bool
}

// CanBeDissonant reports whether the note may be a passing note, neighbour note or appoggiatura.
func (note Note) CanBeDissonant() bool {
	return note.IsStepwise && !note.IsLong && !note.EndsPhrase
}

// AnalyseMelody returns the notes of the first part of music.
func AnalyseMelody(music score.Score) []Note {
	sounds := score.ListSounds(music.Parts[0].Notes)
	if len(sounds) == 0 {
		return nil
	}
	medianTicks := computeMedianTicks(sounds)
	spans := listBarSpans(music)
	notes := make([]Note, len(sounds))
	for index, sound := range sounds {
		for len(spans) > 1 && spans[1].startTick <= sound.StartTick {
			spans = spans[1:]
		}
		previous, next := sounds[max(0, index-1)], sounds[min(len(sounds)-1, index+1)]
		notes[index] = Note{
			Sound:      sound,
			Key:        spans[0].key,
			Degree:     chord.GetDegree(sound.MIDIPitch, spans[0].key.DohPitchClass()),
			Accent:     spans[0].getAccent(sound.StartTick),
			IsShort:    sound.DurationTicks < medianTicks,
			IsLong:     sound.DurationTicks > medianTicks,
			IsStepwise: isStep(previous, sound) || isStep(sound, next),
		}
	}
	markPhraseEnds(notes, medianTicks)
	return notes
}

func computeMedianTicks(sounds []score.Sound) int {
	durations := make([]int, len(sounds))
	for index, sound := range sounds {
		durations[index] = sound.DurationTicks
	}
	slices.Sort(durations)
	return durations[len(durations)/2]
}

func isStep(from, to score.Sound) bool {
	distance := max(from.MIDIPitch-to.MIDIPitch, to.MIDIPitch-from.MIDIPitch)
	return distance == 1 || distance == 2
}

func markPhraseEnds(notes []Note, medianTicks int) {
	hasLineEnds := slices.ContainsFunc(notes[:len(notes)-1], func(note Note) bool { return note.LineEnd })
	phraseNoteCount := 0
	for index := range notes[:len(notes)-1] {
		note, next := &notes[index], notes[index+1]
		phraseNoteCount++
		spanTicks := next.StartTick - note.StartTick
		isPause := spanTicks >= 2*medianTicks && spanTicks > next.DurationTicks && phraseNoteCount >= minPhraseNoteCount
		if note.LineEnd || note.Fermata || isPause && !hasLineEnds {
			note.EndsPhrase, phraseNoteCount = true, 0
		}
	}
	notes[len(notes)-1].EndsPhrase = true
}
