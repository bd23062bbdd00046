// Package chord describes chords by their semitones above doh, and identifies them in a setting.
package chord

import "slices"

// Quality is the interval structure of a chord.
type Quality int

// The qualities that hymn books use.
const (
	Major Quality = iota
	Minor
	Diminished
	DominantSeventh
	MinorSeventh
	HalfDiminishedSeventh
)

var intervalsByQuality = [...][]int{
	Major:                 {0, 4, 7},
	Minor:                 {0, 3, 7},
	Diminished:            {0, 3, 6},
	DominantSeventh:       {0, 4, 7, 10},
	MinorSeventh:          {0, 3, 7, 10},
	HalfDiminishedSeventh: {0, 3, 6, 10},
}

// Member is the role of a note in a chord.
type Member int

// The members of a chord, after NonMember for a note outside it.
const (
	NonMember Member = iota - 1
	Root
	Third
	Fifth
	Seventh
)

// Chord is a chord in one inversion.
type Chord struct {
	// RootDegree is the root's distance above doh, from 0 to 11 semitones.
	RootDegree int     `json:"rootDegree"`
	Quality    Quality `json:"quality"`
	Bass       Member  `json:"bass"`
}

// GetDegree returns the semitones from doh up to midiPitch, from 0 to 11.
func GetDegree(midiPitch, dohPitchClass int) int {
	return (midiPitch - dohPitchClass + 12) % 12
}

// GetMember returns the role of the note that lies degree semitones above doh.
func (chord Chord) GetMember(degree int) Member {
	return Member(slices.Index(intervalsByQuality[chord.Quality], (degree-chord.RootDegree+12)%12))
}

// HasSeventh reports whether the chord has four members.
func (chord Chord) HasSeventh() bool {
	return len(intervalsByQuality[chord.Quality]) > int(Seventh)
}

// IsConsonant reports whether the chord is a major or minor triad.
func (chord Chord) IsConsonant() bool {
	return chord.Quality == Major || chord.Quality == Minor
}

// HasSameTriad compares root, third and fifth, and ignores inversion and seventh.
func (chord Chord) HasSameTriad(other Chord) bool {
	return chord.RootDegree == other.RootDegree &&
		slices.Equal(intervalsByQuality[chord.Quality][:Seventh], intervalsByQuality[other.Quality][:Seventh])
}
