package melody

import (
	"slices"

	"dohray/server/internal/score"
)

// DegreeCount is the number of degrees. A degree is a number of semitones above doh, from 0 to 11.
const DegreeCount = 12

// GetDegree returns the degree of a pitch in any octave.
func GetDegree(semitonesAboveDoh int) int {
	return (semitonesAboveDoh%DegreeCount + DegreeCount) % DegreeCount
}

var isAccidentalByDegree = [DegreeCount]bool{1: true, 3: true, 6: true, 8: true, 10: true}

// IsAccidental reports whether a pitch is outside the scale.
func IsAccidental(semitonesAboveDoh int) bool {
	return isAccidentalByDegree[GetDegree(semitonesAboveDoh)]
}

// Note is a written note, linked to the notes before it in its part.
type Note struct {
	// Pitch is in semitones above doh.
	Pitch    int
	Length   Length
	Previous *Note
}

// Length classifies the time from one onset to the next, relative to the median of the part.
type Length int8

const (
	short Length = iota
	typical
	long
	veryLong
	lengthCount
)

// maxLengthRatios is indexed by Length. The values lie between the common ratios 1/2, 1, 3/2, 2 and 3.
var maxLengthRatios = []float64{short: 0.7, typical: 1.4, long: 2.45}

// ClassifyLengths returns the Length of each of a part's durations, which may be in any unit.
func ClassifyLengths(durations []float64) []Length {
	median := slices.Sorted(slices.Values(durations))[len(durations)/2]
	lengths := make([]Length, len(durations))
	for index, duration := range durations {
		length, _ := slices.BinarySearch(maxLengthRatios, duration/median)
		lengths[index] = Length(length)
	}
	return lengths
}

// Mode tells which degree is the tonic.
type Mode int8

// The tonic is doh in Major and lah in Minor.
const (
	Major Mode = iota
	Minor
	ModeCount
)

// role tells how a part moves.
type role int

const (
	topRole role = iota
	innerRole
	bassRole
	roleCount
)

func getRole(partIndex int, name score.PartName) role {
	switch {
	case partIndex == 0:
		return topRole
	case name == score.Bass:
		return bassRole
	default:
		return innerRole
	}
}
