package ensemble

import (
	"slices"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/transcribe/ensemble/network"
)

const (
	// A recording has N parts if this share of its sounding frames has N different pitches.
	minChordShare = 0.35
	// A line doubles another if this share of its moves are parallel unisons or octaves.
	minParallelShare = 0.45
	// An omitted line that is certain of a pitch multiplies its odds by about this factor.
	reinforcementGain = 10.0
)

// listChords returns the pitch states of each frame in which a line sounds.
func listChords(lines []line) [][]int {
	chords := make([][]int, len(lines[0].estimates))
	for _, line := range lines {
		for frame, state := range line.decodePath() {
			if state != line.getRestState() {
				chords[frame] = append(chords[frame], state)
			}
		}
	}
	return slices.DeleteFunc(chords, func(chord []int) bool { return len(chord) == 0 })
}

// countDistinct returns the number of different keys that minChordShare of chords reach.
func countDistinct(chords [][]int, getKey func(state int) int) int {
	if len(chords) == 0 {
		return 0
	}
	counts := make([]int, len(chords))
	for index, chord := range chords {
		keys := map[int]bool{}
		for _, state := range chord {
			keys[getKey(state)] = true
		}
		counts[index] = len(keys)
	}
	slices.Sort(counts)
	return counts[int((1-minChordShare)*float64(len(counts)))]
}

func getPitchClass(state int) int {
	return state % semitonesPerOctave
}

// reduceLines returns partCount lines. With fewer than four parts, the network may call one of
// them alto in one phrase and tenor in the next, so the lines are selected frame by frame.
func reduceLines(lines []line, partCount int) []line {
	reduced := slices.Clone(lines[:partCount])
	for index := range reduced {
		reduced[index].estimates = make([]network.Estimate, len(lines[0].estimates))
	}
	for frame := range lines[0].estimates {
		selected := selectVoices(lines, frame, partCount)
		for index, voice := range selected {
			estimate := lines[voice].estimates[frame]
			for otherVoice, other := range lines {
				if !slices.Contains(selected, otherVoice) {
					estimate = reinforceEstimate(estimate, other.estimates[frame])
				}
			}
			reduced[index].estimates[frame] = estimate
		}
	}
	return reduced
}

// selectVoices greedily picks the lines that cover the most pitch probability, in ascending order.
func selectVoices(lines []line, frame, count int) []int {
	var selected []int
	covered := make([]float32, lines[0].getRestState())
	for range count {
		bestVoice, bestGain := 0, float32(-1)
		for voice, line := range lines {
			var gain float32
			for state, probability := range covered {
				gain += max(0, line.estimates[frame].Pitch[state]-probability)
			}
			if gain > bestGain && !slices.Contains(selected, voice) {
				bestVoice, bestGain = voice, gain
			}
		}
		selected = append(selected, bestVoice)
		f32.Add(covered, covered, lines[bestVoice].estimates[frame].Pitch[:len(covered)])
	}
	slices.Sort(selected)
	return selected
}

// reinforceEstimate favours the pitches of estimate that an omitted line has too. A note that
// the network shares between two lines would otherwise lose to the rest in both.
func reinforceEstimate(estimate, omitted network.Estimate) network.Estimate {
	estimate.Pitch = slices.Clone(estimate.Pitch)
	for state := range estimate.Deviation {
		estimate.Pitch[state] *= float32(1 + reinforcementGain*float64(omitted.Pitch[state]))
	}
	f32.Scale(estimate.Pitch, estimate.Pitch, 1/f32.Sum(estimate.Pitch))
	return estimate
}

// removeDoublings drops each line that doubles a higher one.
func removeDoublings(lines []line) []line {
	var independent []line
	var higherPaths [][]int
	for _, line := range lines {
		path := line.decodePath()
		if !slices.ContainsFunc(higherPaths, func(higher []int) bool { return isDoubling(path, higher, line.getRestState()) }) {
			independent, higherPaths = append(independent, line), append(higherPaths, path)
		}
	}
	return independent
}

// isDoubling reports whether path moves with higherPath. Pitches that both merely hold are a chord.
func isDoubling(path, higherPath []int, restState int) bool {
	notes := slices.DeleteFunc(listSegments(path), func(note segment) bool { return note.state == restState })
	notes = slices.CompactFunc(notes, func(first, second segment) bool { return first.state == second.state })
	isDoubled := func(note segment) bool {
		higherState := higherPath[(note.start+note.end)/2]
		return higherState != restState && getPitchClass(higherState) == getPitchClass(note.state)
	}
	var moveCount, parallelCount float64
	for index := 1; index < len(notes); index++ {
		moveCount++
		if isDoubled(notes[index-1]) && isDoubled(notes[index]) {
			parallelCount++
		}
	}
	return parallelCount > minParallelShare*moveCount
}
