package rhythm

import "math"

// A tune tends to repeat what it did a few bars earlier, and to breathe every two or four bars.

// repetitions gives the probability that a note is as long as the one barCount bars before it.
var repetitions = [...]struct {
	barCount    int
	probability float64
}{{1, 0.08}, {2, 0.2}, {4, 0.28}, {8, 0.18}}

// These costs are relative to chance.
const (
	// repeatedPitchCost applies to a note whose pitch one of those earlier notes has.
	repeatedPitchCost  = -0.5
	samePitchSemitones = 0.7

	evenBarsPhraseCost   = -1.8
	oneBarPhraseCost     = -0.8
	oddBarsPhraseCost    = 0.3
	partialBarPhraseCost = 1.2
	// offBeatCadenceCost applies to a phrase that ends off the beat or on a short note.
	offBeatCadenceCost = 2
)

// precedents describes the notes that started 1, 2, 4 and 8 bars before an onset.
type precedents struct {
	// lengths is indexed like repetitions, and is 0 where no note started.
	lengths [len(repetitions)]int
	// noveltyProbability is the probability of following none of them.
	noveltyProbability float64
	pitchCost          float64
}

func findPrecedents(latest *hypothesis, metre metre) precedents {
	result := precedents{noveltyProbability: 1}
	distance, earlier := latest.State.length, latest
	for index, repetition := range repetitions {
		for distance < repetition.barCount*metre.barSteps && earlier.Parent != nil {
			earlier = earlier.Parent
			distance += earlier.State.length
		}
		if distance != repetition.barCount*metre.barSteps {
			continue
		}
		result.lengths[index] = earlier.State.length
		result.noveltyProbability -= repetition.probability
		if math.Abs(earlier.Parent.State.midiPitch-latest.State.midiPitch) < samePitchSemitones {
			result.pitchCost = repeatedPitchCost
		}
	}
	return result
}

// computeCost mixes the style's probability of a length with that of repeating a precedent.
func (precedents *precedents) computeCost(choice lengthChoice) float64 {
	probability := precedents.noveltyProbability * choice.probability
	for index, length := range precedents.lengths {
		if length == choice.steps {
			probability += repetitions[index].probability
		}
	}
	return precedents.pitchCost - math.Log(probability)
}

// computeCadenceCost returns the cost of a breath after a phrase whose last note has this position and length.
func computeCadenceCost(position, length, phraseSteps int, metre metre) float64 {
	cost := 0.0
	if metre.getLevel(position) > beatLevel || length < quarterSteps {
		cost = offBeatCadenceCost
	}
	switch {
	case phraseSteps%(2*metre.barSteps) == 0:
		return cost + evenBarsPhraseCost
	case phraseSteps == metre.barSteps:
		return cost + oneBarPhraseCost
	case phraseSteps%metre.barSteps == 0:
		return cost + oddBarsPhraseCost
	default:
		return cost + partialBarPhraseCost
	}
}
