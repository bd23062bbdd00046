package key

import (
	"math"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/key/melody"
)

const (
	maxCandidateCount = 3
	lahDegree         = 9
	// Notes are not independent evidence, so costs are divided by this before they become confidences.
	// The parts of a choir are not independent either.
	confidenceTemperature = 3.5
)

// listCandidates turns the cheapest hypothesis of each doh into a key. hypotheses is sorted by
// ascending cost, and the first is written with writtenDoh.
func listCandidates(hypotheses []*hypothesis, writtenDoh, partCount int) []score.KeyCandidate {
	var candidates []score.KeyCandidate
	var isListed [melody.DegreeCount]bool
	temperature := confidenceTemperature * math.Sqrt(float64(partCount))
	best, bestDoh, totalWeight := hypotheses[0], computeMeanDoh(hypotheses[0]), 0.0
	for _, hypothesis := range hypotheses {
		doh := melody.GetDegree(writtenDoh + int(math.Round(computeMeanDoh(hypothesis)-bestDoh)))
		if isListed[doh] {
			continue
		}
		isListed[doh] = true
		candidate := score.KeyCandidate{Tonic: doh, Mode: score.Major, Confidence: math.Exp((best.Cost - hypothesis.Cost) / temperature)}
		if hypothesis.State.mode == melody.Minor {
			candidate.Tonic, candidate.Mode = melody.GetDegree(doh+lahDegree), score.Minor
		}
		totalWeight += candidate.Confidence
		candidates = append(candidates, candidate)
	}
	for index := range candidates {
		candidates[index].Confidence /= totalWeight
	}
	return candidates[:min(maxCandidateCount, len(candidates))]
}

func computeMeanDoh(hypothesis *hypothesis) float64 {
	sum, count := 0.0, 0.0
	for ; hypothesis != nil; hypothesis = hypothesis.Parent {
		sum, count = sum+hypothesis.State.tuning.doh, count+1
	}
	return sum / count
}
