package ensemble

import (
	"slices"

	"gonum.org/v1/gonum/floats"

	"dohray/server/internal/transcribe/ensemble/network"
)

const (
	// A line that is in unison or octaves with another for this share of its frames doubles it.
	minDoublingShare = 0.7
	// Of two lines that double each other, this favours the higher.
	activityPenaltyPerVoice = 0.08
	// A recording has N parts if this share of its sounding frames has N different pitches.
	minChordShare = 0.25
	// A line that is no part replaces one that is only where it is this much likelier to sound.
	replacementMargin = 0.2
)

// findVoices returns the indices of the lines that are separate parts, in ascending order.
func findVoices(lines []line) []int {
	restState := lines[0].getRestState()
	paths, activity := make([][]int, len(lines)), make([]float64, len(lines))
	for voice, line := range lines {
		paths[voice] = line.decodePath()
		for frame := range line.estimates {
			activity[voice] += line.getActivity(frame) * (1 - activityPenaltyPerVoice*float64(voice))
		}
	}
	var voices []int
	var independentPaths [][]int
	for _, voice := range rankByActivity(activity) {
		if !slices.ContainsFunc(independentPaths, func(path []int) bool { return isDoubling(paths[voice], path, restState) }) {
			voices, independentPaths = append(voices, voice), append(independentPaths, paths[voice])
		}
	}
	return slices.Sorted(slices.Values(voices[:countParts(independentPaths, restState)]))
}

// isDoubling reports whether path moves with otherPath in unison or octaves.
func isDoubling(path, otherPath []int, restState int) bool {
	var soundingCount, doublingCount float64
	doubledStates := map[int]bool{}
	for frame, state := range path {
		if state == restState {
			continue
		}
		soundingCount++
		if otherPath[frame] != restState && (otherPath[frame]-state)%12 == 0 {
			doublingCount++
			doubledStates[state] = true
		}
	}
	return doublingCount > minDoublingShare*soundingCount && len(doubledStates) > 1
}

func countParts(paths [][]int, restState int) int {
	var chordSizes []int
	for frame := range paths[0] {
		var chord []int
		for _, path := range paths {
			if path[frame] != restState && !slices.Contains(chord, path[frame]) {
				chord = append(chord, path[frame])
			}
		}
		if len(chord) > 0 {
			chordSizes = append(chordSizes, len(chord))
		}
	}
	if len(chordSizes) == 0 {
		return 0
	}
	slices.Sort(chordSizes)
	return chordSizes[int((1-minChordShare)*float64(len(chordSizes)))]
}

// reduceLines returns one line for each of voices. With fewer than four parts, the network may
// call one of them alto in one phrase and tenor in the next, so each frame contributes the lines
// that sound in it, from the top down.
func reduceLines(lines []line, voices []int) []line {
	reduced := make([]line, len(voices))
	for index, voice := range voices {
		reduced[index] = lines[voice]
		reduced[index].estimates = make([]network.Estimate, len(lines[voice].estimates))
	}
	activity := make([]float64, len(lines))
	for frame := range lines[0].estimates {
		for voice, line := range lines {
			activity[voice] = line.getActivity(frame)
			if slices.Contains(voices, voice) {
				activity[voice] += replacementMargin
			}
		}
		for index, voice := range slices.Sorted(slices.Values(rankByActivity(activity)[:len(voices)])) {
			reduced[index].estimates[frame] = lines[voice].estimates[frame]
		}
	}
	return reduced
}

// getActivity returns the probability that the line sounds in frame.
func (line line) getActivity(frame int) float64 {
	return 1 - float64(line.estimates[frame].Pitch[line.getRestState()])
}

// rankByActivity returns the indices of activity, from the largest value to the smallest.
func rankByActivity(activity []float64) []int {
	indices := make([]int, len(activity))
	floats.ArgsortStable(floats.ScaleTo(make([]float64, len(activity)), -1, activity), indices)
	return indices
}
