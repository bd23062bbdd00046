package key

import "math"

// A melody tends to continue as it did after the same notes before. This steadies the reading
// of a repeated phrase, and keeps it from counting twice as evidence for a key.
const (
	// Only this many of the latest notes are searched.
	repetitionSpan = 48
	// Each further matching note multiplies an earlier passage's weight, up to a limit.
	matchWeightFactor = 4
	maxMatchWeight    = 16
	// Earlier passages predict at most maxRepetitionShare of a note, and half of that at halfShareWeight.
	maxRepetitionShare = 0.5
	halfShareWeight    = 6
)

// continuations weighs the pitches that followed earlier occurrences of the latest notes.
type continuations struct {
	// weights is indexed by getIntervalIndex.
	weights     [intervalCount]float32
	totalWeight float32
}

func findContinuations(latest *hypothesis) continuations {
	var result continuations
	for follower, count := latest, 0; follower.Parent != nil && count < repetitionSpan; follower, count = follower.Parent, count+1 {
		if weight := weighMatch(latest, follower.Parent); weight > 0 {
			result.weights[getIntervalIndex(int(follower.State.pitches[0])-int(latest.State.pitches[0]))] += weight
			result.totalWeight += weight
		}
	}
	return result
}

func weighMatch(latest, earlier *hypothesis) float32 {
	var weight float32
	for earlier != nil && weight < maxMatchWeight && latest.State.pitches == earlier.State.pitches {
		weight = max(1, matchWeightFactor*weight)
		latest, earlier = latest.Parent, earlier.Parent
	}
	return weight
}

// adjustCost mixes the scale's cost of an interval with the earlier continuations.
func (continuations *continuations) adjustCost(cost float64, interval int) float64 {
	if continuations.totalWeight == 0 {
		return cost
	}
	sharePerWeight := maxRepetitionShare / float64(continuations.totalWeight+halfShareWeight)
	noveltyShare := 1 - sharePerWeight*float64(continuations.totalWeight)
	return -math.Log(noveltyShare*math.Exp(-cost) + sharePerWeight*float64(continuations.weights[getIntervalIndex(interval)]))
}
