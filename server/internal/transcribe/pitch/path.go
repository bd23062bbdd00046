package pitch

import "math"

// Costs are negative natural logarithms of probabilities.
const (
	unvoicedCost      = 3.8
	voicingChangeCost = 2.5
	costPerSemitone   = 0.6
)

// decodePath runs the Viterbi algorithm over each frame's few candidates.
func decodePath(lattice []candidateSet) []Frame {
	bestIndex := 0
	for frameIndex := 1; frameIndex < len(lattice); frameIndex++ {
		previous, current := &lattice[frameIndex-1], &lattice[frameIndex]
		lowestPreviousCost := previous.items[bestIndex].cost
		bestIndex = 0
		for index := range current.count {
			candidate := &current.items[index]
			candidate.cost += candidate.choosePrevious(previous) - lowestPreviousCost
			if candidate.cost < current.items[bestIndex].cost {
				bestIndex = index
			}
		}
	}

	frames := make([]Frame, len(lattice))
	for frameIndex := len(lattice) - 1; frameIndex >= 0; frameIndex-- {
		candidate := lattice[frameIndex].items[bestIndex]
		frames[frameIndex], bestIndex = candidate.Frame, int(candidate.previous)
	}
	return frames
}

// choosePrevious records the cheapest predecessor and returns the cost of arriving from it.
func (candidate *candidate) choosePrevious(set *candidateSet) float32 {
	lowestCost := float32(math.MaxFloat32)
	for index, previous := range set.items[:set.count] {
		cost := previous.cost + voicingChangeCost
		if previous.IsVoiced() == candidate.IsVoiced() {
			cost = previous.cost + costPerSemitone*float32(math.Abs(float64(candidate.MIDIPitch-previous.MIDIPitch)))
		}
		if cost < lowestCost {
			lowestCost, candidate.previous = cost, uint8(index)
		}
	}
	return lowestCost
}
