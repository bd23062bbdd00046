package lyrics

import (
	"math"
	"slices"
)

// The costs of a recording that stops before the text does, or goes on after it.
const (
	stopAfterStanzaCost = 1
	stopAfterLineCost   = 3
	stopInLineCost      = 7
	wordlessEndingCost  = 4
)

// alignmentCell is the best way to have sung some syllables on some notes.
type alignmentCell struct {
	cost float64
	// syllableCount is the number of syllables that start on the last of those notes.
	syllableCount int
}

// alignSyllables returns, for each note under which the text runs, how many syllables
// have started by that note.
func alignSyllables(syllables []syllable, cues []cue) []int {
	cells := fillAlignmentCells(syllables[:min(len(syllables), 2*len(cues))], cues)
	noteCount, sungCount := findAlignmentEnd(cells, syllables, cues)
	sungCounts := make([]int, noteCount)
	for ; noteCount > 0; noteCount-- {
		sungCounts[noteCount-1] = sungCount
		sungCount -= cells[noteCount][sungCount].syllableCount
	}
	return sungCounts
}

// fillAlignmentCells returns a table indexed by the number of notes and of syllables.
func fillAlignmentCells(syllables []syllable, cues []cue) [][]alignmentCell {
	cells := make([][]alignmentCell, len(cues)+1)
	for index := range cells {
		cells[index] = slices.Repeat([]alignmentCell{{cost: math.Inf(1)}}, len(syllables)+1)
	}
	cells[0][0].cost = 0
	for noteIndex, cue := range cues {
		for sungCount, cell := range cells[noteIndex] {
			previous := syllable{endsLine: true}
			if sungCount > 0 {
				previous = syllables[sungCount-1]
			}
			startCost := cue.computeSyllableCost(previous)
			sharingCost := cue.computeSharingCost(syllables[min(sungCount, len(syllables)-1)])
			for syllableCount, cost := range [...]float64{cue.computeMelismaCost(), startCost, startCost + sharingCost} {
				nextCount := sungCount + syllableCount
				if nextCount > 0 && nextCount <= len(syllables) && cell.cost+cost < cells[noteIndex+1][nextCount].cost {
					cells[noteIndex+1][nextCount] = alignmentCell{cell.cost + cost, syllableCount}
				}
			}
		}
	}
	return cells
}

// findAlignmentEnd lets either the notes or the syllables run out first.
func findAlignmentEnd(cells [][]alignmentCell, syllables []syllable, cues []cue) (noteCount, sungCount int) {
	lowestCost := math.Inf(1)
	for count := 1; count < len(cells[0]); count++ {
		if cost := cells[len(cues)][count].cost + computeStopCost(syllables, count); cost < lowestCost {
			lowestCost, noteCount, sungCount = cost, len(cues), count
		}
	}
	if len(cells[0]) <= len(syllables) {
		return noteCount, sungCount
	}
	endingCost := float64(wordlessEndingCost)
	for count := len(cues) - 1; count > 0; count-- {
		cue := cues[count]
		cost := cells[count][len(syllables)].cost + cue.computeSyllableCost(syllable{endsLine: true}) + endingCost
		if cost < lowestCost {
			lowestCost, noteCount, sungCount = cost, count, len(syllables)
		}
		endingCost += min(cue.computeMelismaCost(), cue.computeSyllableCost(syllable{}))
	}
	return noteCount, sungCount
}

// computeStopCost is infinite inside a word, because the remaining text becomes another verse.
func computeStopCost(syllables []syllable, sungCount int) float64 {
	switch last := syllables[sungCount-1]; {
	case sungCount == len(syllables):
		return 0
	case last.endsStanza:
		return stopAfterStanzaCost
	case last.endsLine:
		return stopAfterLineCost
	case last.endsWord():
		return stopInLineCost
	default:
		return math.Inf(1)
	}
}
