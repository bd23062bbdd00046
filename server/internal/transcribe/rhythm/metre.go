package rhythm

import (
	"math"

	"dohray/server/internal/score"
)

// The decoder's grid has 12 steps per quarter note, which covers sixteenths and triplet eighths.
const (
	quarterSteps   = 12
	eighthSteps    = 6
	tripletSteps   = 4
	sixteenthSteps = 3
	ticksPerStep   = score.TicksPerQuarter / quarterSteps
	// maxLengthSteps limits the written time between two onsets, so a long silence becomes a short rest.
	maxLengthSteps = 8 * quarterSteps
)

// metre is a time signature on the grid.
type metre struct {
	timeSig   string
	barSteps  int
	beatSteps int
}

var (
	quadruple = metre{"4/4", 4 * quarterSteps, quarterSteps}
	triple    = metre{"3/4", 3 * quarterSteps, quarterSteps}
	compound  = metre{"6/8", 6 * eighthSteps, 3 * eighthSteps}
)

// level is the metrical strength of a position, from strong to weak.
type level int

const (
	barLevel level = iota
	beatLevel
	eighthLevel
	sixteenthLevel
	tripletLevel
	offGrid
)

func (metre metre) getLevel(position int) level {
	switch {
	case position%metre.barSteps == 0:
		return barLevel
	case position%metre.beatSteps == 0:
		return beatLevel
	case position%eighthSteps == 0:
		return eighthLevel
	case position%sixteenthSteps == 0:
		return sixteenthLevel
	case position%tripletSteps == 0 && metre != compound:
		return tripletLevel
	default:
		return offGrid
	}
}

// stress classifies a position by the melodic contours that are typical of it.
type stress int

const (
	downbeatStress stress = iota
	// midBarStress is on the third beat of 4/4 and the second of 6/8.
	midBarStress
	// weakStress is on any other quarter note of simple time or eighth note of compound time.
	weakStress
	offBeatStress
	stressCount
)

func (metre metre) getStress(step int) stress {
	switch level := metre.getLevel(step); {
	case level == barLevel:
		return downbeatStress
	case level == beatLevel && 2*step%metre.barSteps == 0:
		return midBarStress
	case level == beatLevel || level == eighthLevel && metre == compound:
		return weakStress
	default:
		return offBeatStress
	}
}

// isWritable excludes the lengths that a musician would not write from this position.
func (metre metre) isWritable(position, length int) bool {
	start, end := metre.getLevel(position), metre.getLevel(position+length)
	switch {
	case start == offGrid || end == offGrid || length < sixteenthSteps || length > maxLengthSteps:
		return false
	case start == tripletLevel || end == tripletLevel:
		return position%tripletSteps == 0 && length == tripletSteps
	case start == sixteenthLevel && metre == compound:
		return length == sixteenthSteps
	case start == sixteenthLevel || end == sixteenthLevel:
		return length < 3*eighthSteps
	default:
		return true
	}
}

var onsetWeightByLevel = [...]float64{barLevel: 2, beatLevel: 1, eighthLevel: 0.5, sixteenthLevel: 0.08, tripletLevel: 0.35}

// lengthSpreadOctaves is the standard deviation of the base-2 logarithm of a generic length.
const lengthSpreadOctaves = 2.0

// computeGenericWeights weighs each length from a position without reference to any repertoire.
// syncopationWeight applies for each beat that an off-beat note is held across.
func (metre metre) computeGenericWeights(position int, typicalSteps, syncopationWeight float64) []float64 {
	weights := make([]float64, maxLengthSteps+1)
	for length := range weights {
		if metre.isWritable(position, length) {
			distance := math.Log2(float64(length)/typicalSteps) / lengthSpreadOctaves
			weights[length] = onsetWeightByLevel[metre.getLevel(position+length)] * math.Exp(-distance*distance/2)
			if offset := position % metre.beatSteps; offset > 0 {
				crossedBeatCount := (offset + length - 1) / metre.beatSteps
				weights[length] *= math.Pow(syncopationWeight, float64(crossedBeatCount))
			}
		}
	}
	return weights
}
