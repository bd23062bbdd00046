package key

import "dohray/server/internal/transcribe/key/melody"

const (
	// The mean match at a degree includes this many neutral ones.
	neutralMatchCount = 0.5
	// Names within a tone of each other differ in their vowels, so a match with a neighbouring
	// pitch counts against a pitch, with this weight.
	neighbourWeight = 0.7
)

// nameEvidence holds the matches between one note's vowel and the notes written at each degree.
type nameEvidence [melody.DegreeCount]vowelMatch

// addEarlierNotes adds the matches with latest and its predecessors.
func (evidence *nameEvidence) addEarlierNotes(comparison vowelComparison, latest *melody.Note) {
	for _, match := range comparison.earlier {
		evidence[melody.GetDegree(latest.Pitch)].add(match)
		latest = latest.Previous
	}
}

// addLaterNotes adds the matches with the following notes, whose pitches are in semitones above doh.
func (evidence *nameEvidence) addLaterNotes(comparison vowelComparison, pitches []int) {
	for index, match := range comparison.later {
		evidence[melody.GetDegree(pitches[index])].add(match)
	}
}

// computeCost returns the cost of writing the note at pitch. It is 0 without evidence.
func (evidence *nameEvidence) computeCost(pitch int) float64 {
	bestNeighbourMatch := 0.0
	for _, interval := range [...]int{-2, -1, 1, 2} {
		bestNeighbourMatch = max(bestNeighbourMatch, evidence.getMeanMatch(pitch+interval))
	}
	return neighbourWeight*bestNeighbourMatch - evidence.getMeanMatch(pitch)
}

func (evidence *nameEvidence) getMeanMatch(pitch int) float64 {
	sum := evidence[melody.GetDegree(pitch)]
	return float64(sum.logRatio) / (float64(sum.count) + neutralMatchCount)
}
