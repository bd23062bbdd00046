package key

import (
	_ "embed"
	"fmt"
	"math"
	"slices"
	"sync"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/prior"
)

// countsJSON is written by `go run ./training/priors`.
//
//go:embed counts.generated.json
var countsJSON []byte

// A degree is a number of semitones above doh, from 0 to 11.
const (
	degreeCount = 12
	fahDegree   = 5
	feDegree    = 6
	lahDegree   = 9
)

const (
	// Wider intervals are modelled an octave narrower.
	maxInterval   = 12
	intervalCount = 2*maxInterval + 1
	maxStep       = 2

	// Each distribution falls back on a less specific one, which counts as this many occurrences.
	uniformWeight = 3
	profileWeight = 15
	degreeWeight  = 15
	// Other songs move more freely than hymns, so this share of intervals ignores the preceding notes.
	genericShare = 0.1
	// The share of recordings that start or stop elsewhere than the tune does.
	excerptProbability = 0.25
)

// motion classifies the interval that led to a note.
type motion int8

const (
	repetition motion = iota
	stepUp
	stepDown
	leapUp
	leapDown
	motionCount
)

func classifyMotion(interval int) motion {
	switch {
	case interval > maxStep:
		return leapUp
	case interval > 0:
		return stepUp
	case interval < -maxStep:
		return leapDown
	case interval < 0:
		return stepDown
	default:
		return repetition
	}
}

func getDegree(semitonesAboveDoh int) int {
	return (semitonesAboveDoh%degreeCount + degreeCount) % degreeCount
}

func getIntervalIndex(interval int) int {
	if interval < -maxInterval || interval > maxInterval {
		interval %= degreeCount
	}
	return interval + maxInterval
}

// The scales that the priors distinguish. Dorian is written as minor with fe.
const (
	majorScale  = "major"
	minorScale  = "minor"
	dorianScale = "dorian"
)

// scale holds the costs of melodic lines in one scale.
type scale struct {
	index int
	mode  score.Mode
	cost  float64
	// lines is indexed by role.
	lines [roleCount]lineModel
}

// role tells how a part moves: as a melody, an inner voice or a bass.
type role int

const (
	melodyRole role = iota
	innerRole
	bassRole
	roleCount
)

func getRole(partIndex int, name score.PartName) role {
	switch {
	case partIndex == 0:
		return melodyRole
	case name == score.Bass:
		return bassRole
	default:
		return innerRole
	}
}

type lineModel struct {
	// firstCosts and lastCosts are indexed by degree. lastCosts is relative to any other note's.
	firstCosts, lastCosts []float64
	// intervalCosts is indexed by the previous degree, the motion that led to it, and getIntervalIndex.
	intervalCosts [degreeCount][motionCount][]float64
}

var getScales = sync.OnceValue(func() []*scale {
	counts := prior.MustParseCounts(countsJSON)
	scales := []*scale{
		createScale(counts, majorScale, score.Major, 0.8),
		createScale(counts, minorScale, score.Minor, 0.17),
		createScale(counts, dorianScale, score.Minor, 0.03),
	}
	for index, scale := range scales {
		scale.index = index
	}
	return scales
})

func createScale(counts prior.Counts, name string, mode score.Mode, probability float64) *scale {
	scale := &scale{mode: mode, cost: -math.Log(probability)}
	for role := range roleCount {
		scale.lines[role] = estimateLineModel(counts, newContexts(name, role))
	}
	return scale
}

func estimateLineModel(counts prior.Counts, contexts contexts) lineModel {
	profile := counts.Estimate(contexts.profile, slices.Repeat([]float64{1}, degreeCount), uniformWeight)
	sizes := counts.Estimate(contexts.sizes, slices.Repeat([]float64{1}, intervalCount), uniformWeight)
	first := counts.Estimate(contexts.first, profile, uniformWeight)
	last := counts.Estimate(contexts.last, profile, uniformWeight)

	var model lineModel
	for degree := range degreeCount {
		first[degree] += excerptProbability * (profile[degree] - first[degree])
		last[degree] = excerptProbability + (1-excerptProbability)*last[degree]/profile[degree]

		generic := make([]float64, intervalCount)
		for index := range generic {
			generic[index] = sizes[index] * profile[getDegree(degree+index-maxInterval)]
		}
		generic = prior.Normalise(generic)
		fromDegree := counts.Estimate(contexts.formatDegree(degree), generic, profileWeight)
		for motion := range motionCount {
			probabilities := counts.Estimate(contexts.formatMotion(degree, motion), fromDegree, degreeWeight)
			model.intervalCosts[degree][motion] = prior.ConvertToCosts(prior.Blend(probabilities, generic, genericShare))
		}
	}
	model.firstCosts, model.lastCosts = prior.ConvertToCosts(first), prior.ConvertToCosts(last)
	return model
}

// contexts names the counts of one role in one scale.
type contexts struct {
	profile, first, last, sizes string
}

func newContexts(scaleName string, role role) contexts {
	roleName := [roleCount]string{"melody", "inner", "bass"}[role]
	prefix := scaleName + " " + roleName
	return contexts{profile: prefix, first: prefix + " first", last: prefix + " last", sizes: roleName + " intervals"}
}

func (contexts contexts) formatDegree(degree int) string {
	return fmt.Sprintf("%s from %d", contexts.profile, degree)
}

func (contexts contexts) formatMotion(degree int, motion motion) string {
	return fmt.Sprintf("%s from %d after %d", contexts.profile, degree, motion)
}
