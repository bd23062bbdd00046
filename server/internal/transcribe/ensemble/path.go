package ensemble

import (
	"math"

	"gonum.org/v1/gonum/floats"

	"dohray/server/internal/transcribe/ensemble/network"
)

// Costs are negative log probabilities.
const (
	noteStartCost = 1.5
	// onsetWeight scales the additional cost of starting a note where no onset is heard.
	onsetWeight   = 3.0
	restStartCost = 2.0
	// Each frame of a rest costs this much more, because the network takes faint notes for rests.
	restFrameCost = 0.5
	// Adjacent pitches whose deviations point this close together describe the same note.
	sameNoteSemitones = 0.5
)

const minProbability = 1e-4

var maxCost = computeCost(0)

// line holds the network's estimates for one monophonic line. A state of a frame is an index of
// network.Estimate.Pitch: a pitch, or the rest.
type line struct {
	estimates   []network.Estimate
	lowestPitch int
	tuning      []float64
}

func (line line) getRestState() int {
	return len(line.estimates[0].Pitch) - 1
}

// decodePath returns the state of each frame on the cheapest path, by the Viterbi algorithm.
func (line line) decodePath() []int {
	costs := make([]float64, line.getRestState()+1)
	predecessors := make([][]uint8, len(line.estimates))
	for frame, estimate := range line.estimates {
		predecessors[frame] = make([]uint8, len(costs))
		bestState := floats.MinIdx(costs)
		bestCost := costs[bestState]
		for state := range costs {
			startCost, frameCost := computeStateCosts(estimate, state)
			predecessors[frame][state] = uint8(state)
			if bestCost+startCost < costs[state] {
				costs[state], predecessors[frame][state] = bestCost+startCost, uint8(bestState)
			}
			costs[state] += frameCost
		}
	}

	path := make([]int, len(line.estimates))
	for frame, state := len(path)-1, floats.MinIdx(costs); frame >= 0; frame-- {
		path[frame] = state
		state = int(predecessors[frame][state])
	}
	return path
}

// computeStateCosts returns the costs of entering state in a frame, and of being in it.
func computeStateCosts(estimate network.Estimate, state int) (startCost, frameCost float64) {
	switch {
	case state == len(estimate.Onset):
		return restStartCost, restFrameCost + computeCost(estimate.Pitch[state])
	case estimate.Pitch[state] < minProbability:
		// Most states are impossible, and their logarithms would take most of the time.
		return maxCost, maxCost
	default:
		probability, _ := measureNote(estimate, state)
		return noteStartCost + onsetWeight*computeCost(estimate.Onset[state]), computeCost(probability)
	}
}

// measureNote returns the probability of the note at a pitch state, and its fractional pitch
// index. A note between two semitones shares its probability between both.
func measureNote(estimate network.Estimate, state int) (probability, pitchIndex float32) {
	centre := float32(state) + estimate.Deviation[state]
	var weightedSum float32
	for neighbour := max(0, state-1); neighbour < min(state+2, len(estimate.Deviation)); neighbour++ {
		distance := float32(neighbour) + estimate.Deviation[neighbour] - centre
		if math.Abs(float64(distance)) < sameNoteSemitones {
			probability += estimate.Pitch[neighbour]
			weightedSum += estimate.Pitch[neighbour] * distance
		}
	}
	return probability, centre + weightedSum/max(probability, minProbability)
}

func computeCost(probability float32) float64 {
	return -math.Log(float64(probability) + minProbability)
}
